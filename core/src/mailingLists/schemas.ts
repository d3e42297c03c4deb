import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  slugSchema,
} from '../common';
import { tagSchema } from '../contacts';

export const mailingListFieldsSchema = z.object({
  name: defineRequiredText(60),
  slug: slugSchema,
  /** Added to each contact who confirms. */
  tag: tagSchema,
  description: defineText(1000),
  consentWording: defineRequiredText(500),
  welcomeEmail: z
    .object({
      subject: defineRequiredText(200),
      text: defineRequiredText(5000),
    })
    .nullable(),
  /** Whether the hosted form accepts sign-ups. */
  active: z.boolean(),
});

export const mailingListSchema = z.object({
  id: z.string(),
  ...mailingListFieldsSchema.shape,
  url: z.string(),
  /** Opted-in contacts that have `tag`. */
  subscriberCount: z.number().int(),
  /** Addresses whose confirmation link is unused and has not expired. */
  pendingCount: z.number().int(),
  createdAt: z.string(),
});

/** The fields that a form posts to `/join/{slug}`. */
export const subscriberSchema = z.object({
  email: emailSchema,
  name: defineText(100).default(''),
});

export type MailingList = z.infer<typeof mailingListSchema>;
export type MailingListFields = z.infer<typeof mailingListFieldsSchema>;
export type Subscriber = z.infer<typeof subscriberSchema>;

export function suggestConsentWording(workspaceName: string): string {
  return `I’d like to get news and offers by email from ${workspaceName}. I can unsubscribe at any time.`;
}

import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  idSchema,
} from '../common';

export const CONSENT_STATES = ['unknown', 'opted_in', 'unsubscribed'] as const;

/** An address with this many bounces receives no further campaign. */
export const BOUNCE_LIMIT = 3;

export const consentSchema = z.enum(CONSENT_STATES);
export const tagSchema = defineRequiredText(60).normalize();
export const tagListSchema = z
  .array(tagSchema)
  .max(100)
  .overwrite(tags => [...new Set(tags)]);

export const contactFieldsSchema = z.object({
  email: emailSchema,
  firstName: defineText(100),
  lastName: defineText(100),
  phone: defineText(40).nullable(),
  tags: tagListSchema,
  notes: defineText(5000),
  consent: consentSchema,
  consentSource: defineText(200),
});

export const contactSchema = z.object({
  id: z.string(),
  email: z.string(),
  firstName: z.string(),
  lastName: z.string(),
  phone: z.string().nullable(),
  tags: z.array(z.string()),
  notes: z.string(),
  customFields: z.record(z.string(), z.string()),
  consent: consentSchema,
  consentSource: z.string(),
  consentAt: z.string().nullable(),
  bounceCount: z.number().int(),
  createdAt: z.string(),
});

export const contactFilterSchema = z
  .object({
    q: defineText(200),
    tag: tagSchema,
    segmentId: idSchema,
    consent: consentSchema,
  })
  .partial();

/** The target of a bulk action. Every given criterion must match. */
export const contactSelectionSchema = contactFilterSchema
  .extend({
    ids: z.array(idSchema).min(1).optional(),
    eventId: idSchema.optional(),
  })
  .refine(
    selection => Object.values(selection).some(Boolean),
    'Choose at least one contact.',
  );

export type Consent = z.infer<typeof consentSchema>;
export type Contact = z.infer<typeof contactSchema>;
export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type ContactFilter = z.infer<typeof contactFilterSchema>;
export type ContactSelection = z.infer<typeof contactSelectionSchema>;

export const CONSENT_SOURCE_MESSAGE = 'Say how this person opted in.';

export function lacksConsentSource(
  fields: Partial<Pick<ContactFields, 'consent' | 'consentSource'>>,
): boolean {
  return fields.consent === 'opted_in' && !fields.consentSource;
}

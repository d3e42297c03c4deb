import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  idSchema,
  isEmailAddress,
  linkSchema,
  slugSchema,
} from '../common';

export const PRESS_KIT_LIMITS = { logos: 10, assets: 40, links: 20 } as const;

export const pressKitFieldsSchema = z.object({
  title: defineRequiredText(120),
  slug: slugSchema,
  bio: defineText(10_000),
  logos: z
    .array(idSchema)
    .max(PRESS_KIT_LIMITS.logos)
    .describe('File ids of logos'),
  assets: z
    .array(idSchema)
    .max(PRESS_KIT_LIMITS.assets)
    .describe('File ids of images'),
  links: z.array(linkSchema).max(PRESS_KIT_LIMITS.links),
  contactName: defineText(100),
  contactEmail: defineText(254).refine(
    email => email === '' || isEmailAddress(email),
    'Enter an email address like name@example.com.',
  ),
  contactPhone: defineText(40).regex(
    /^(\+?[\d ().-]+)?$/,
    'Enter a phone number like +44 117 496 0123.',
  ),
  isPublic: z.boolean(),
});

export const pressKitSchema = z.object({
  id: z.string(),
  ...pressKitFieldsSchema.shape,
  url: z.string(),
  createdAt: z.string(),
});

export type PressKit = z.infer<typeof pressKitSchema>;
export type PressKitFields = z.infer<typeof pressKitFieldsSchema>;

import * as z from 'zod';
import {
  defineRequiredText,
  defineText,
  emailSchema,
  idSchema,
  splitSearchWords,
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

export const MAX_CUSTOM_FIELD_COUNT = 100;

export const customFieldNameSchema = defineRequiredText(60).normalize();
export const customFieldValueSchema = defineText(1000);

/** Text by field name. A write changes only the names that it gives, and an empty value removes one. */
export const customFieldsSchema = z.record(
  customFieldNameSchema,
  customFieldValueSchema,
);

export const contactFieldsSchema = z.object({
  email: emailSchema,
  firstName: defineText(100),
  lastName: defineText(100),
  phone: defineText(40).nullable(),
  tags: tagListSchema,
  notes: defineText(5000),
  customFields: customFieldsSchema,
  consent: consentSchema,
  consentSource: defineText(200),
});

export const contactSchema = z.object({
  id: z.string(),
  /** Absent only from a contact whose creation is still queued on a device. */
  workspaceId: z.string().optional(),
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
    /** Selects everyone, which an empty selection never does. */
    all: z.literal(true).optional(),
  })
  .refine(
    ({ q = '', ...criteria }) =>
      splitSearchWords(q).length > 0 || Object.values(criteria).some(Boolean),
    'Choose at least one contact.',
  );

export type Consent = z.infer<typeof consentSchema>;
export type Contact = z.infer<typeof contactSchema>;
export type ContactFields = z.infer<typeof contactFieldsSchema>;
export type CustomFields = Contact['customFields'];
export type ContactFilter = z.infer<typeof contactFilterSchema>;
export type ContactSelection = z.infer<typeof contactSelectionSchema>;

export const CONSENT_SOURCE_MESSAGE = 'Say how this person opted in.';

export function lacksConsentSource(
  fields: Partial<Pick<ContactFields, 'consent' | 'consentSource'>>,
): boolean {
  return fields.consent === 'opted_in' && !fields.consentSource;
}

/** A write that sends the whole record back must not carry its consent over to a new address. */
export function repeatsConsent(
  fields: Partial<Pick<ContactFields, 'consent' | 'consentSource'>>,
  previous: Contact,
): boolean {
  return (
    fields.consent === previous.consent &&
    fields.consentSource === previous.consentSource
  );
}

export function mergeCustomFields(
  current: CustomFields,
  changes: CustomFields = {},
): CustomFields {
  return Object.fromEntries(
    Object.entries({ ...current, ...changes }).filter(([, value]) => value),
  );
}

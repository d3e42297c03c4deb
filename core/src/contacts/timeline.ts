import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  idSchema,
  pageInputSchema,
  recordLinkSchema,
} from '../common';
import { consentSchema } from './contactSchemas';

export const TIMELINE_KINDS = [
  'opted_in',
  'unsubscribed',
  'consent_reset',
  'delivered',
  'opened',
  'clicked',
  'bounced',
  'event',
  'booked',
  'booking_cancelled',
  'agreement_sent',
  'signed',
  'agreement_declined',
  'enquiry',
] as const;

export const timelineEntrySchema = z.object({
  /** Unique among the entries of one contact. */
  id: z.string(),
  kind: z.enum(TIMELINE_KINDS),
  title: z.string(),
  at: z.string(),
  link: recordLinkSchema.nullable(),
});

export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

export const listContactTimeline = defineOperation({
  name: 'contacts_timeline',
  summary:
    'List the consent changes, mail, bookings and agreements of a contact',
  method: 'GET',
  path: '/contacts/{id}/timeline',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({ id: idSchema }),
  output: definePage(timelineEntrySchema),
});

export const listConsentHistory = defineOperation({
  name: 'contacts_consent_history',
  summary:
    'List every consent change of a contact with its evidence, newest first',
  method: 'GET',
  path: '/contacts/{id}/consent-history',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema.extend({ id: idSchema }),
  output: definePage(
    z.object({
      id: z.string(),
      consent: consentSchema,
      source: z.string(),
      /** The text that the person agreed to. */
      wording: z.string().nullable(),
      /** Set when the change concerns the address of a merged duplicate. */
      mergedEmail: z.string().nullable(),
      createdAt: z.string(),
    }),
  ),
});

import * as z from 'zod';
import {
  ALL_CALLERS,
  defineOperation,
  definePage,
  idSchema,
  pageInputSchema,
  recordLinkSchema,
} from '../common';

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

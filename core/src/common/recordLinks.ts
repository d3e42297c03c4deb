import * as z from 'zod';

/** App route of each record type. Screens, notifications, search and mail share it. */
export const RECORD_PATHS = {
  contact: 'contacts/:id',
  contactImport: 'contact-imports/:id',
  segment: 'segments/:id',
  followUp: 'follow-ups/:id',
  campaign: 'campaigns/:id',
  mailingList: 'mailing-lists/:id',
  event: 'events/:id',
  shift: 'shifts/:id',
  bookingPage: 'booking-pages/:id',
  design: 'designs/:id',
  site: 'sites/:id',
  pressKit: 'press-kits/:id',
  agreement: 'agreements/:id',
  agentRun: 'agent/runs/:id',
} as const;

export type RecordType = keyof typeof RECORD_PATHS;

export const recordLinkSchema = z.object({
  type: z.enum(Object.keys(RECORD_PATHS) as RecordType[]),
  id: z.string(),
});

export type RecordLink = z.infer<typeof recordLinkSchema>;

export function getRecordPath(link: RecordLink): string {
  return `/${RECORD_PATHS[link.type].replace(':id', link.id)}`;
}

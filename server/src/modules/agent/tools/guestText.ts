import { listOutputRecords } from './records';

// Reads that return only figures and members' own text. Any other read is assumed to hold
// guest text: guests write contact names, booking answers, enquiries and decline reasons.
const TRUSTED_READS = [
  'contacts_count',
  'contacts_list_tags',
  'contacts_list_fields',
  'segments_list',
  'segments_get',
  'campaigns_list',
  'campaigns_get',
  'campaigns_report',
  'rotas_list',
  'shifts_list',
  'shifts_get',
  'booking_pages_list',
  'booking_pages_get',
  'booking_pages_list_slots',
  'agreements_list_templates',
  'sites_list',
  'sites_get_page',
  'press_kits_list',
  'press_kits_get',
];

/** Whether the output of a read can hold text that someone outside the workspace wrote. */
export function containsGuestText(tool: string, output: unknown): boolean {
  const records = listOutputRecords(output);
  switch (tool) {
    case 'events_list':
      return records.some(event => event.source === 'booking');
    case 'segments_count':
      return records.some(counts => counts.sample !== undefined);
    default:
      return records.length > 0 && !TRUSTED_READS.includes(tool);
  }
}

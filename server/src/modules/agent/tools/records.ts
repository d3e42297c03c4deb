import type { NamedLink } from '@worksprig/core/agent';
import type { RecordType } from '@worksprig/core/common';

type JsonObject = Record<string, unknown>;

const RECORD_TYPES_BY_PREFIX: Record<string, RecordType> = {
  contacts_: 'contact',
  segments_: 'segment',
  follow_ups_: 'followUp',
  campaigns_: 'campaign',
  events_: 'event',
  shifts_: 'shift',
  booking_pages_: 'bookingPage',
  designs_: 'design',
  agreements_: 'agreement',
  sites_: 'site',
  press_kits_: 'pressKit',
};
// Their items are not records of the type that their prefix names.
const UNLINKED_TOOLS = ['contacts_timeline', 'agreements_list_templates'];
const NAME_FIELDS = [
  'title',
  'subject',
  'name',
  'contactName',
  'rotaName',
  'tag',
  'email',
  'path',
];
const MAX_LINK_COUNT = 5;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** The items of a list output, or else the output as a single record. */
export function listOutputRecords(output: unknown): JsonObject[] {
  const records: unknown[] =
    isJsonObject(output) && Array.isArray(output.items)
      ? output.items
      : [output];
  return records.filter(isJsonObject);
}

export function getRecordName(record: JsonObject): string {
  const personName = [record.firstName, record.lastName]
    .filter(Boolean)
    .join(' ');
  return (
    personName ||
    String(NAME_FIELDS.map(field => record[field]).find(Boolean) ?? 'Untitled')
  );
}

export function listOutputLinks(tool: string, output: unknown): NamedLink[] {
  const [, type] =
    Object.entries(RECORD_TYPES_BY_PREFIX).find(([prefix]) =>
      tool.startsWith(prefix),
    ) ?? [];
  if (!type || UNLINKED_TOOLS.includes(tool)) {
    return [];
  }
  return listOutputRecords(output)
    .filter(record => record.id)
    .slice(0, MAX_LINK_COUNT)
    .map(record => ({
      type,
      id: String(record.id),
      name: getRecordName(record),
    }));
}

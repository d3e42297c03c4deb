import type { StepPreview } from '@worksprig/core/agent';
import { formatCount, formatNumber, joinDetails } from '@worksprig/core/common';
import { formatLocalTime } from '../model/localTimes';
import { getRecordName, isJsonObject, listOutputRecords } from './records';
import { pickFields } from './writeTool';

/** Ends a text that was shortened for the model. */
export const TRUNCATION_MARKER = '…[cut]';

const MAX_RESULT_BYTES = 3500;
const SAMPLE_SIZE = 5;
const MAX_NAMED_ITEM_COUNT = 20;
const OMITTED_FIELDS = [
  'workspaceId',
  'updatedAt',
  'nextCursor',
  'fields',
  'opensByHour',
  'fileRef',
  'completedFileRef',
  'originalSha256',
  'completedSha256',
];
// A write returns no text of its record, which may be a guest's.
const WRITE_RESULT_FIELDS = ['id', 'changed', 'deleted', 'status', 'url'];
const UTC_INSTANT_PATTERN = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;

interface SizeLimits {
  listLength: number;
  textLength: number;
}

const DECREASING_LIMITS: SizeLimits[] = [
  { listLength: 31, textLength: 2000 },
  { listLength: 15, textLength: 300 },
  { listLength: 5, textLength: 120 },
  { listLength: 2, textLength: 60 },
];

export function countJsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

function isEmpty(value: unknown): boolean {
  return (
    value === null ||
    value === '' ||
    (typeof value === 'object' && Object.keys(value).length === 0)
  );
}

function shortenText(
  text: string,
  { textLength }: SizeLimits,
  timeZone: string,
): string {
  if (UTC_INSTANT_PATTERN.test(text) && Date.parse(text)) {
    return formatLocalTime(Date.parse(text), timeZone);
  }
  // Cutting by code point leaves no unpaired surrogate, which PostgreSQL would refuse.
  const characters = Array.from(text);
  return characters.length > textLength
    ? characters.slice(0, textLength).join('') + TRUNCATION_MARKER
    : text;
}

function shortenValue(
  value: unknown,
  limits: SizeLimits,
  timeZone: string,
): unknown {
  if (typeof value === 'string') {
    return shortenText(value, limits, timeZone);
  }
  if (Array.isArray(value)) {
    const sample = value
      .slice(0, limits.listLength)
      .map(item => shortenValue(item, limits, timeZone));
    return sample.length < value.length
      ? { count: value.length, sample }
      : sample;
  }
  if (isJsonObject(value)) {
    return Object.fromEntries(
      Object.entries(value)
        .filter(
          ([name, child]) => !OMITTED_FIELDS.includes(name) && !isEmpty(child),
        )
        .map(([name, child]) => [name, shortenValue(child, limits, timeZone)]),
    );
  }
  return value;
}

/** Cuts lists and text until `value` fits in a prompt, and converts instants to local time. */
export function shortenForModel(value: unknown, timeZone: string): unknown {
  for (const limits of DECREASING_LIMITS) {
    const shortened = shortenValue(value, limits, timeZone);
    if (countJsonBytes(shortened) <= MAX_RESULT_BYTES) {
      return shortened;
    }
  }
  return { note: 'Too large to show.' };
}

/** A list becomes a count, a few whole items and, except for people, the names of some more. */
export function buildReadResult(output: unknown, timeZone: string): unknown {
  if (!isJsonObject(output) || !('nextCursor' in output)) {
    return shortenForModel(output, timeZone);
  }
  const items = listOutputRecords(output);
  const result = {
    count: output.total ?? items.length,
    hasMore: output.total === undefined && output.nextCursor ? true : null,
    sample: items
      .slice(0, SAMPLE_SIZE)
      .map(item => ({ ...item, attendeeIds: null })),
    others: items
      .slice(SAMPLE_SIZE, MAX_NAMED_ITEM_COUNT)
      .filter(item => !item.email)
      .map(item => ({
        ...pickFields(item, ['id', 'start', 'dueAt', 'status']),
        name: getRecordName(item),
      })),
  };
  return shortenForModel(result, timeZone);
}

export function buildWriteResult(output: unknown): unknown {
  const records = listOutputRecords(output);
  const [record] = records;
  return record && records.length === 1
    ? pickFields(record, WRITE_RESULT_FIELDS)
    : { count: records.length };
}

/** The card's title, with the real count when a write affected fewer contacts than it targeted. */
export function describeWriteOutput(
  preview: StepPreview,
  output: unknown,
): string {
  const { changed, deleted } = output as { changed?: number; deleted?: number };
  const count = changed ?? deleted ?? preview.contactCount;
  return joinDetails(
    preview.title,
    count !== preview.contactCount && `${formatNumber(count)} changed`,
  );
}

function describeRecord(record: Record<string, unknown>): string {
  const { stats, slots, days, total, contactCount } = record;
  if (Array.isArray(days)) {
    return formatCount(
      days.reduce((sum, day) => sum + day.views, 0),
      'view',
    );
  }
  if (Array.isArray(slots)) {
    return formatCount(slots.length, 'free time');
  }
  if (typeof total === 'number') {
    return formatCount(total, 'contact');
  }
  if (isJsonObject(stats) && !record.id) {
    return joinDetails(
      ...['sent', 'opened', 'clicked'].map(
        name => `${formatNumber(Number(stats[name]))} ${name}`,
      ),
    );
  }
  return joinDetails(
    getRecordName(record),
    Boolean(contactCount) && formatCount(Number(contactCount), 'contact'),
  );
}

/** One line about the output of a read, for the run log. */
export function describeReadOutput(output: unknown): string {
  const records = listOutputRecords(output);
  if (records.length <= 1) {
    return records[0] ? describeRecord(records[0]) : 'Nothing found';
  }
  const { total, nextCursor } = output as {
    total?: number;
    nextCursor?: string | null;
  };
  const count =
    formatNumber(total ?? records.length) +
    (nextCursor && total === undefined ? '+' : '');
  const names = records.slice(0, 2).map(getRecordName).join(', ');
  return joinDetails(
    `${count} found`,
    records.length > 2 ? `${names}…` : names,
  );
}

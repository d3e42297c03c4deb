import {
  listArgumentFields,
  type ArgumentField,
  type StepReference,
  type ToolArguments,
} from '@worksprig/core/agent';
import { formatDuration, type WeeklyWindow } from '@worksprig/core/booking';
import { labelMergeTags } from '@worksprig/core/campaigns';
import { formatNumber, joinDetails } from '@worksprig/core/common';
import type { CustomFields, SegmentRule } from '@worksprig/core/contacts';
import dayjs from 'dayjs';
import { formatDate, formatTime } from '../../../utils/dates';
import { describeSegment } from '../../contacts/segments/ruleOptions';
import { formatTimeZone } from '../../workspaces/TimeZoneField';

const MAX_NAME_COUNT = 30;

function formatDateOrInstant(value: string): string {
  const day = `${dayjs(value).format('ddd')} ${formatDate(value)}`;
  return value.includes('T') ? `${day}, ${formatTime(value)}` : day;
}

function formatNames(ids: string[], references: StepReference[]): string {
  const names = ids
    .slice(0, MAX_NAME_COUNT)
    .map(
      id =>
        references.find(reference => reference.id === id)?.name ?? 'Not found',
    );
  const remainder =
    ids.length > names.length
      ? ` and ${formatNumber(ids.length - names.length)} more`
      : '';
  return names.join(', ') + remainder;
}

function formatRange(start: string, end: string): string {
  return dayjs(start).isSame(end, 'day')
    ? `${formatDateOrInstant(start)}–${formatTime(end)}`
    : `${formatDateOrInstant(start)} to ${formatDateOrInstant(end)}`;
}

/** The first field of a list item is its title. A time range takes the subtitle for itself. */
export function describeListItem(
  { start, end, ...item }: ToolArguments,
  references: StepReference[],
) {
  const [first = '', ...others] = listArgumentFields(item).map(field =>
    formatArgument(field, item[field.name], references),
  );
  return start && end
    ? {
        title: joinDetails(first, ...others),
        subtitle: formatRange(String(start), String(end)),
      }
    : { title: first, subtitle: joinDetails(...others) };
}

/** `value` in words, or an empty string for no value. The server has validated it for `field`. */
export function formatArgument(
  field: ArgumentField,
  value: unknown,
  references: StepReference[],
): string {
  if (value === null || value === undefined) {
    return field.kind === 'sendTime' ? 'As soon as it’s approved' : '';
  }
  switch (field.kind) {
    case 'text':
      return labelMergeTags(String(value));
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'minutes':
      return formatDuration(Number(value));
    case 'choice':
      return field.labels[String(value)] ?? '';
    case 'date':
    case 'instant':
    case 'sendTime':
      return formatDateOrInstant(String(value));
    case 'dates':
      return (value as string[]).map(formatDateOrInstant).join('\n');
    case 'timeZone':
      return formatTimeZone(String(value));
    case 'tags':
      return (value as string[]).join(', ');
    case 'questions':
    case 'links':
      return (value as string[]).join('\n');
    case 'member':
    case 'contact':
    case 'audience':
    case 'mailingList':
      return formatNames([String(value)], references);
    case 'attendees':
      return formatNames(value as string[], references);
    case 'customFields':
      return Object.entries(value as CustomFields)
        .map(([name, text]) => `${name}: ${text || 'none'}`)
        .join('\n');
    case 'rules':
      return (
        (value as SegmentRule[])
          .map(rule => describeSegment({ match: 'all', rules: [rule] }))
          .join('\n') || 'All contacts'
      );
    case 'windows':
      return (value as WeeklyWindow[])
        .map(
          ({ weekday, from, to }) =>
            `${dayjs().day(weekday).format('dddd')} ${from}–${to}`,
        )
        .join('\n');
    default:
      return String(value);
  }
}

import { dateSchema, foldText } from '@worksprig/core/common';
import { DATE_ORDERS, type DateOrder } from '@worksprig/core/contactImports';
import { LRUCache } from 'lru-cache';
import {
  DAY_MS,
  formatInstant,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../platform/time/clock';
import { addDays, resolveLocalTime } from '../../../platform/time/zones';

const MAX_DATE_LENGTH = 80;
const MONTH_NAME_LOCALES = 'en de fr es it pt nl sv da pl'.split(' ');
const TIME_PATTERN =
  /[T ,]+(?:at )?(?<hours>[01]?\d|2[0-3]):(?<minutes>[0-5]\d)(?::(?<seconds>[0-5]\d(?:\.\d+)?))?\s?(?:(?<meridiem>[ap])\.?m\.?)?(?<zone>\D.*)?$/i;
const OFFSET_PATTERN = /([+-])(\d{1,2}):?(\d{2})?\b/;
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const SPREADSHEET_SERIAL_PATTERN = /^([2-6]\d{4})(?:[.,](\d+))?$/;
const SPREADSHEET_EPOCH = '1899-12-30';
const UNIX_TIME_PATTERN = /^\d{10}(\d{3})?$/;
const LAST_TWO_DIGIT_YEAR_OF_2000S = 68;

let monthNames: string[][] | undefined;

/** The month, from 1, that `word` names or abbreviates. 0 when there is none or more than one. */
function findMonthNumber(word: string): number {
  monthNames ??= Array.from({ length: 12 }, (_, monthIndex) =>
    MONTH_NAME_LOCALES.map(locale =>
      foldText(
        new Date(2000, monthIndex, 15).toLocaleString(locale, {
          month: 'long',
        }),
      ),
    ),
  );
  const isMatch = (names: string[]) =>
    names.some(name => name.startsWith(word));
  const monthIndex = monthNames.findIndex(isMatch);
  return monthIndex === monthNames.findLastIndex(isMatch) ? monthIndex + 1 : 0;
}

/** Year, month and day, or fewer parts when `text` is no date. */
function splitDateParts(text: string, order: DateOrder): string[] {
  const foldedText = foldText(text)
    .replace(WEEKDAY_PATTERN, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3');
  const numbers = foldedText.match(/\d+/g) ?? [];
  const [first = '', second = '', third = ''] = numbers;
  const monthWord = /[a-z]{3,}/.exec(foldedText)?.[0];
  const hasOtherWord = !monthWord && /[a-z]/.test(foldedText);
  if (hasOtherWord || numbers.length !== (monthWord ? 2 : 3)) {
    return [];
  }
  if (monthWord) {
    const month = String(findMonthNumber(monthWord));
    return first.length === 4 ? [first, month, second] : [second, month, first];
  }
  if (first.length === 4) {
    return [first, second, third];
  }
  return order === 'day_first'
    ? [third, second, first]
    : [third, first, second];
}

function parseDateInOrder(text: string, order: DateOrder): string | undefined {
  const [year = '', month = '', day = ''] = splitDateParts(text, order);
  const century = Number(year) <= LAST_TWO_DIGIT_YEAR_OF_2000S ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  return dateSchema.safeParse(
    `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  ).data;
}

/** The distinct dates that `text` can mean: two when it is ambiguous, none when it is invalid. */
function listDateReadings(text: string, order: DateOrder | null): string[] {
  const orders = order ? [order] : DATE_ORDERS;
  return [
    ...new Set(orders.flatMap(each => parseDateInOrder(text, each) ?? [])),
  ];
}

function parseOffsetMs(zone: string): number | undefined {
  const [, sign, hours, minutes = 0] = OFFSET_PATTERN.exec(zone) ?? [];
  if (!sign) {
    return /^ ?(z|utc|gmt)$/i.test(zone) ? 0 : undefined;
  }
  const offsetMs = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return sign === '-' ? -offsetMs : offsetMs;
}

function splitTimestamp(text: string): {
  dateText: string;
  timeMs: number;
  offsetMs?: number;
} {
  const [, serialDay, fraction = 0] =
    SPREADSHEET_SERIAL_PATTERN.exec(text) ?? [];
  if (serialDay) {
    const seconds = Math.round((Number(`0.${fraction}`) * DAY_MS) / SECOND_MS);
    return {
      dateText: addDays(SPREADSHEET_EPOCH, Number(serialDay)),
      timeMs: seconds * SECOND_MS,
    };
  }
  const match = text.length <= MAX_DATE_LENGTH && TIME_PATTERN.exec(text);
  if (!match) {
    return { dateText: text.slice(0, MAX_DATE_LENGTH), timeMs: 0 };
  }
  const { hours, minutes, seconds, meridiem, zone } = match.groups ?? {};
  const hourOfDay = meridiem
    ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : Number(hours);
  return {
    dateText: text.slice(0, match.index),
    timeMs:
      hourOfDay * HOUR_MS +
      Number(minutes) * MINUTE_MS +
      Math.round(Number(seconds ?? 0) * SECOND_MS),
    offsetMs: parseOffsetMs(zone ?? ''),
  };
}

/** What the values of a date column reveal about the order of day and month. */
export function detectDateOrder(values: string[]): {
  dateOrder?: DateOrder;
  ambiguousDate?: string;
} {
  const provenOrders = new Set<DateOrder>();
  let ambiguousDate: string | undefined;
  for (const value of new Set(values)) {
    const { dateText } = splitTimestamp(value);
    const dayFirstDate = parseDateInOrder(dateText, 'day_first');
    const monthFirstDate = parseDateInOrder(dateText, 'month_first');
    if (dayFirstDate === monthFirstDate) {
      continue;
    }
    if (dayFirstDate && monthFirstDate) {
      ambiguousDate ??= dateText;
    } else {
      provenOrders.add(dayFirstDate ? 'day_first' : 'month_first');
    }
  }
  const [dateOrder] = provenOrders;
  return provenOrders.size === 1 ? { dateOrder } : { ambiguousDate };
}

export type ParsedTimestamp =
  | { status: 'valid'; instant: string }
  | { status: 'ambiguous' | 'invalid'; instant?: undefined };

export type TimestampParser = (text: string) => ParsedTimestamp;

/** A value without an offset is read in `timeZone`. */
export function createTimestampParser(
  order: DateOrder | null,
  timeZone: string,
): TimestampParser {
  // A file repeats few dates many times, and zone conversion is slow.
  const readings = new LRUCache<string, string[]>({
    max: 10_000,
    memoMethod: dateText => listDateReadings(dateText, order),
  });
  const dayStarts = new LRUCache<string, { startMs?: number }>({
    max: 10_000,
    memoMethod(date) {
      const startMs = resolveLocalTime(date, 0, timeZone);
      const endMs = resolveLocalTime(addDays(date, 1), 0, timeZone);
      // `startMs` is omitted on a day with a clock change, where times cannot be added to it.
      return endMs - startMs === DAY_MS ? { startMs } : {};
    },
  });

  function resolveEpochMs(date: string, timeMs: number, offsetMs?: number) {
    if (offsetMs !== undefined) {
      return Date.parse(date) + timeMs - offsetMs;
    }
    const { startMs } = dayStarts.memo(date);
    return startMs === undefined
      ? resolveLocalTime(date, timeMs / MINUTE_MS, timeZone)
      : startMs + timeMs;
  }

  return text => {
    if (UNIX_TIME_PATTERN.test(text)) {
      const epochMs = Number(text.padEnd(13, '0'));
      return { status: 'valid', instant: formatInstant(epochMs) };
    }
    const { dateText, timeMs, offsetMs } = splitTimestamp(text);
    const [date, otherDate] = readings.memo(dateText);
    if (!date || otherDate) {
      return { status: date ? 'ambiguous' : 'invalid' };
    }
    return {
      status: 'valid',
      instant: formatInstant(resolveEpochMs(date, timeMs, offsetMs)),
    };
  };
}

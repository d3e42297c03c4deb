import {
  hasOverlap,
  type RepeatFrequency,
  type TimeRange,
} from '@worksprig/core/calendar';
import { NotFoundError } from '../../platform/errors';
import { formatInstant } from '../../platform/time/clock';
import {
  addDays,
  countDaysBetween,
  getDayStart,
  getLocalDate,
  getLocalTime,
  resolveLocalTime,
} from '../../platform/time/zones';
import { resolveRangeFilter } from './ranges';
import type { EventRow } from './tables';

export interface Occurrence extends TimeRange {
  startDate: string;
  endDate: string;
}

export function getFirstOccurrence({
  start,
  end,
  timeZone,
}: TimeRange & { timeZone: string }): Occurrence {
  return {
    start,
    end,
    startDate: getLocalDate(Date.parse(start), timeZone),
    endDate: getLocalDate(Date.parse(end) - 1, timeZone),
  };
}

export function getAllDayRange(
  startDate: string,
  endDate: string,
  timeZone: string,
): TimeRange {
  return {
    start: getDayStart(startDate, timeZone),
    end: getDayStart(addDays(endDate, 1), timeZone),
  };
}

/** As in RFC 5545, a monthly series skips the months that lack its day. */
function isRepeatDate(
  frequency: RepeatFrequency,
  firstDate: string,
  date: string,
): boolean {
  switch (frequency) {
    case 'daily':
      return true;
    case 'weekly':
      return countDaysBetween(firstDate, date) % 7 === 0;
    case 'monthly':
      return date.slice(-2) === firstDate.slice(-2);
  }
}

function buildOccurrence(
  event: EventRow,
  first: Occurrence,
  startDate: string,
): Occurrence {
  const { timeZone } = event;
  if (startDate === first.startDate) {
    return first;
  }
  if (event.allDay) {
    const endDate = addDays(
      startDate,
      countDaysBetween(first.startDate, first.endDate),
    );
    return {
      startDate,
      endDate,
      ...getAllDayRange(startDate, endDate, timeZone),
    };
  }
  const firstStartMs = Date.parse(first.start);
  const startMs = resolveLocalTime(
    startDate,
    getLocalTime(firstStartMs, timeZone).minuteOfDay,
    timeZone,
  );
  const endMs = startMs + Date.parse(first.end) - firstStartMs;
  return {
    start: formatInstant(startMs),
    end: formatInstant(endMs),
    startDate,
    endDate: getLocalDate(endMs - 1, timeZone),
  };
}

/** Yields, in order, the occurrences of `event` that overlap `range`. */
export function* iterateOccurrences(
  event: EventRow,
  range: TimeRange,
): Generator<Occurrence, undefined> {
  const { repeat, repeatUntil, timeZone } = event;
  const first = getFirstOccurrence(event);
  if (!repeat) {
    if (hasOverlap(first, range)) {
      yield first;
    }
    return;
  }
  // An occurrence that began this many days before the range may still be running.
  const lookbackDayCount = countDaysBetween(first.startDate, first.endDate) + 1;
  const earliestDate = addDays(
    getLocalDate(Date.parse(range.start), timeZone),
    -lookbackDayCount,
  );
  const rangeEndDate = getLocalDate(Date.parse(range.end), timeZone);
  const firstDate =
    earliestDate > first.startDate ? earliestDate : first.startDate;
  const lastDate =
    repeatUntil && repeatUntil < rangeEndDate ? repeatUntil : rangeEndDate;

  for (let date = firstDate; date <= lastDate; date = addDays(date, 1)) {
    if (
      isRepeatDate(repeat, first.startDate, date) &&
      !event.excludedDates.includes(date)
    ) {
      const occurrence = buildOccurrence(event, first, date);
      if (hasOverlap(occurrence, range)) {
        yield occurrence;
      }
    }
  }
}

/** The occurrence that starts on `date`, or without a date the earliest. Throws a 404 if there is none. */
export function getOccurrence(event: EventRow, date?: string): Occurrence {
  const range = resolveRangeFilter(
    { from: date, to: date && addDays(date, 1) },
    event.timeZone,
  );
  for (const occurrence of iterateOccurrences(event, range)) {
    if (!date || occurrence.startDate === date) {
      return occurrence;
    }
  }
  throw new NotFoundError('event');
}

import {
  assignColumns,
  hasOverlap,
  type CalendarEvent,
  type TimeRange,
} from '@worksprig/core/calendar';
import { getRecordPath } from '@worksprig/core/common';
import type { Shift } from '@worksprig/core/rota';
import dayjs, { type ConfigType } from 'dayjs';
import type { Status } from '../../theme/colors';
import { getDayRange } from '../../utils/calendarDates';

export const MINUTES_PER_DAY = 24 * 60;

// A shorter block could not hold one line of text.
const MIN_BLOCK_MIN = 30;

export const SOURCE_STATUSES: Record<CalendarEvent['source'], Status> = {
  manual: 'success',
  booking: 'info',
  rota: 'warning',
};

/** An event or a shift, as the time grid draws it. */
export interface CalendarEntry extends TimeRange {
  title: string;
  detail: string;
  source: CalendarEvent['source'];
  /** The app route that opens it, unique to the entry. */
  path: string;
}

export function buildEventEntry({
  id,
  title,
  start,
  end,
  startDate,
  place,
  source,
}: CalendarEvent): CalendarEntry {
  return {
    title,
    start,
    end,
    source,
    detail: place,
    path: `${getRecordPath({ type: 'event', id })}?date=${startDate}`,
  };
}

export function buildShiftEntry({
  id,
  rotaName,
  start,
  end,
}: Shift): CalendarEntry {
  return {
    title: rotaName,
    start,
    end,
    source: 'rota',
    detail: 'Your shift',
    path: getRecordPath({ type: 'shift', id }),
  };
}

export function getMinuteOfDay(value: ConfigType): number {
  const time = dayjs(value);
  return time.hour() * 60 + time.minute();
}

/** The part of each entry that falls on `date`, by the wall clock and with overlaps side by side. */
export function layOutDay(entries: CalendarEntry[], date: string) {
  const day = getDayRange(date);
  const spans = entries
    .filter(entry => hasOverlap(entry, day))
    .map(entry => {
      const firstMinute =
        entry.start <= day.start ? 0 : getMinuteOfDay(entry.start);
      const lastMinute =
        entry.end >= day.end ? MINUTES_PER_DAY : getMinuteOfDay(entry.end);
      const startMinute = Math.min(
        firstMinute,
        MINUTES_PER_DAY - MIN_BLOCK_MIN,
      );
      return {
        entry,
        startMinute,
        endMinute: Math.max(lastMinute, startMinute + MIN_BLOCK_MIN),
      };
    });
  return assignColumns(spans);
}

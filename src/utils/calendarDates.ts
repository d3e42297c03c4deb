import type { TimeRange } from '@worksprig/core/calendar';
import dayjs from 'dayjs';
import {
  formatDate,
  formatIsoDate,
  formatTime,
  formatTimeRange,
} from './dates';

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(dayjs(date).add(dayCount, 'day'));
}

/** The Monday of the week of `date`. */
export function getWeekStart(date: string): string {
  return addDays(date, -((dayjs(date).day() + 6) % 7));
}

export function listDates(firstDate: string, lastDate: string): string[] {
  const length = dayjs(lastDate).diff(firstDate, 'day') + 1;
  return Array.from({ length }, (_, index) => addDays(firstDate, index));
}

export function listWeekDates(date: string): string[] {
  const weekStart = getWeekStart(date);
  return listDates(weekStart, addDays(weekStart, 6));
}

/** The instant of a wall-clock `time` (`HH:mm`) on the device. */
export function getLocalInstant(date: string, time = '00:00'): string {
  return dayjs(`${date}T${time}`).toISOString();
}

export function getDayRange(firstDate: string, dayCount = 1): TimeRange {
  return {
    start: getLocalInstant(firstDate),
    end: getLocalInstant(addDays(firstDate, dayCount)),
  };
}

export function getRangeFilter(firstDate: string, dayCount: number) {
  const { start, end } = getDayRange(firstDate, dayCount);
  return { from: start, to: end };
}

/** "Tuesday 9 March". */
export function formatWeekdayDate(value: string): string {
  return `${dayjs(value).format('dddd')} ${formatDate(value)}`;
}

/** "Tue 9 Mar". */
export function formatShortDate(value: string): string {
  return dayjs(value).format('ddd D MMM');
}

/** "9 Mar", "8–14 Mar" or "29 Mar – 4 Apr". */
export function formatDateSpan(firstDate: string, lastDate: string): string {
  const [first, last] = [dayjs(firstDate), dayjs(lastDate)];
  if (firstDate === lastDate) {
    return first.format('D MMM');
  }
  return first.isSame(last, 'month')
    ? `${first.format('D')}–${last.format('D MMM')}`
    : `${first.format('D MMM')} – ${last.format('D MMM')}`;
}

/** "Tue 9 Mar, 10:40–11:10". An end on a later day has its own date. */
export function formatDatedRange(
  { start, end }: TimeRange,
  formatDay = formatShortDate,
): string {
  return dayjs(end).subtract(1, 'ms').isSame(start, 'day')
    ? `${formatDay(start)}, ${formatTimeRange(start, end)}`
    : `${formatDay(start)}, ${formatTime(start)} to ${formatDay(end)}, ${formatTime(end)}`;
}

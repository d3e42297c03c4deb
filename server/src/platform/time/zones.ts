import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import { LRUCache } from 'lru-cache';
import { DAY_MS, formatInstant, MINUTE_MS } from './clock';

// All time zone arithmetic. Only offsets are taken from dayjs: its wall-clock fields are wrong
// around the clock changes of the process's own zone.

dayjs.extend(utc);
dayjs.extend(timezone);

const offsetMinutesByKey = new LRUCache<string, number>({ max: 20_000 });

const formatters = new LRUCache<string, Intl.DateTimeFormat>({
  max: 500,
  // Constructing a formatter costs about a hundred times more than using one.
  memoMethod: optionsJson =>
    new Intl.DateTimeFormat('en-GB', JSON.parse(optionsJson)),
});

export function formatInZone(
  epochMs: number,
  timeZone: string,
  options: Intl.DateTimeFormatOptions,
): string {
  return formatters
    .memo(JSON.stringify({ ...options, timeZone }))
    .format(epochMs);
}

export function getZoneOffsetMs(epochMs: number, timeZone: string): number {
  // dayjs's conversion is slow, and callers repeat the same day boundaries.
  const key = `${timeZone} ${Math.floor(epochMs / MINUTE_MS)}`;
  const offsetMinutes =
    offsetMinutesByKey.get(key) ?? dayjs(epochMs).tz(timeZone).utcOffset();
  offsetMinutesByKey.set(key, offsetMinutes);
  return offsetMinutes * MINUTE_MS;
}

/** The wall-clock date (`YYYY-MM-DD`) and minutes after midnight at an instant. */
export function getLocalTime(
  epochMs: number,
  timeZone: string,
): { date: string; minuteOfDay: number } {
  const wallClockMs = epochMs + getZoneOffsetMs(epochMs, timeZone);
  const date = formatInstant(wallClockMs).slice(0, 10);
  return { date, minuteOfDay: (wallClockMs - Date.parse(date)) / MINUTE_MS };
}

export function getLocalDate(epochMs: number, timeZone: string): string {
  return getLocalTime(epochMs, timeZone).date;
}

/**
 * The instant of a wall-clock time. As in RFC 5545, a repeated time resolves to its
 * first occurrence, and a skipped time uses the offset from before the gap.
 */
export function resolveLocalTime(
  date: string,
  minuteOfDay: number,
  timeZone: string,
): number {
  const wallClockMs = Date.parse(date) + minuteOfDay * MINUTE_MS;
  const earlierOffsetMs = getZoneOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffsetMs = getZoneOffsetMs(wallClockMs + DAY_MS, timeZone);
  if (earlierOffsetMs === laterOffsetMs) {
    return wallClockMs - earlierOffsetMs;
  }
  const validOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    offsetMs => getZoneOffsetMs(wallClockMs - offsetMs, timeZone) === offsetMs,
  );
  return wallClockMs - (validOffsetMs ?? earlierOffsetMs);
}

export function addDays(date: string, dayCount: number): string {
  return formatInstant(Date.parse(date) + dayCount * DAY_MS).slice(0, 10);
}

/** The first instant of `date` in `timeZone`. */
export function getDayStart(date: string, timeZone: string): string {
  return formatInstant(resolveLocalTime(date, 0, timeZone));
}

export function countDaysBetween(firstDate: string, lastDate: string): number {
  return (Date.parse(lastDate) - Date.parse(firstDate)) / DAY_MS;
}

/** "Tuesday 9 March 2027, 10:40–11:10". An end on a later day names its weekday. */
export function formatRangeInZone(
  range: { start: string; end: string },
  timeZone: string,
): string {
  const startMs = Date.parse(range.start);
  const endMs = Date.parse(range.end);
  const formatWeekday = (epochMs: number) =>
    formatInZone(epochMs, timeZone, { weekday: 'long' });
  const formatTime = (epochMs: number) =>
    formatInZone(epochMs, timeZone, { timeStyle: 'short' });
  const date = formatInZone(startMs, timeZone, { dateStyle: 'long' });
  const startText = `${formatWeekday(startMs)} ${date}, ${formatTime(startMs)}`;
  return getLocalDate(startMs, timeZone) === getLocalDate(endMs - 1, timeZone)
    ? `${startText}–${formatTime(endMs)}`
    : `${startText} to ${formatWeekday(endMs)} ${formatTime(endMs)}`;
}

/** Bisects to the first instant after `startMs` with another offset. One must exist up to `endMs`. */
function findOffsetChange(
  startMs: number,
  endMs: number,
  timeZone: string,
): number {
  const initialOffsetMs = getZoneOffsetMs(startMs, timeZone);
  let lowMs = startMs;
  let highMs = endMs;
  while (highMs - lowMs > 1) {
    const middleMs = Math.floor((lowMs + highMs) / 2);
    if (getZoneOffsetMs(middleMs, timeZone) === initialOffsetMs) {
      lowMs = middleMs;
    } else {
      highMs = middleMs;
    }
  }
  return highMs;
}

/** Splits a range at each clock change, with one offset lookup a day. */
export function listOffsetPeriods(
  startMs: number,
  endMs: number,
  timeZone: string,
) {
  let period = { startMs, endMs, offsetMs: getZoneOffsetMs(startMs, timeZone) };
  const periods = [period];
  for (let dayStartMs = startMs; dayStartMs < endMs; dayStartMs += DAY_MS) {
    const dayEndMs = Math.min(dayStartMs + DAY_MS, endMs);
    const offsetMs = getZoneOffsetMs(dayEndMs, timeZone);
    if (offsetMs !== period.offsetMs) {
      period.endMs = findOffsetChange(dayStartMs, dayEndMs, timeZone);
      period = { startMs: period.endMs, endMs, offsetMs };
      periods.push(period);
    }
  }
  return periods;
}

/** Whether clocks going back make the wall-clock time of `epochMs` occur twice. */
export function isRepeatedTime(epochMs: number, timeZone: string): boolean {
  const [before, after] = listOffsetPeriods(
    epochMs - DAY_MS,
    epochMs + DAY_MS,
    timeZone,
  );
  if (!before || !after) {
    return false;
  }
  const repeatedMs = before.offsetMs - after.offsetMs;
  return (
    after.startMs - repeatedMs <= epochMs &&
    epochMs < after.startMs + repeatedMs
  );
}

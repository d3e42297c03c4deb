import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

function getDayNumber(date: string): number {
  return dayjs.utc(date).diff(dayjs.utc(0), 'day');
}

/**
 * `streak` counts the consecutive `dates` that end today or yesterday. They may also end
 * after `today`, when the user has since moved to a zone that is a day behind.
 */
export function computeStreaks(
  dates: readonly string[],
  today: string,
): { streak: number; bestStreak: number } {
  let runLength = 0;
  let bestStreak = 0;
  let previousDay = -Infinity;
  for (const day of [...new Set(dates)].sort().map(getDayNumber)) {
    runLength = day === previousDay + 1 ? runLength + 1 : 1;
    bestStreak = Math.max(bestStreak, runLength);
    previousDay = day;
  }
  return {
    streak: previousDay >= getDayNumber(today) - 1 ? runLength : 0,
    bestStreak,
  };
}

/** Returns the sorted `checkIns` with or without `date`. */
export function applyCheckIn(
  checkIns: readonly string[],
  date: string,
  isChecked: boolean,
): string[] {
  const otherDates = checkIns.filter(checkIn => checkIn !== date);
  return isChecked ? [...otherDates, date].sort() : otherDates;
}

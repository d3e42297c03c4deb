import { hasOverlap, type TimeRange } from '../calendar';
import type { Shift } from './schemas';

export function isUnfilled(shift: Pick<Shift, 'status'>): boolean {
  return shift.status === 'declined';
}

/** Elapsed time, so a night with a clock change is an hour longer or shorter. */
export function getDurationMin({ start, end }: TimeRange): number {
  return Math.round((Date.parse(end) - Date.parse(start)) / 60_000);
}

export function sumFilledMinutes(shifts: readonly Shift[]): number {
  return shifts
    .filter(shift => !isUnfilled(shift))
    .reduce((total, shift) => total + shift.durationMin, 0);
}

/** The filled `shifts` that overlap any of `ranges`. */
export function findClashes(
  shifts: readonly Shift[],
  ranges: readonly TimeRange[],
): Shift[] {
  return shifts.filter(
    shift =>
      !isUnfilled(shift) && ranges.some(range => hasOverlap(shift, range)),
  );
}

/** `formatHours(450)` returns "7.5 h". */
export function formatHours(durationMin: number): string {
  return `${Number((durationMin / 60).toFixed(2))} h`;
}

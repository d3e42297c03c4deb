import type { RangeFilter, TimeRange } from '@worksprig/core/calendar';
import { ValidationError } from '../../platform/errors';
import { addDays, getDayStart } from '../../platform/time/zones';

/** Wider than every instant that `instantSchema` accepts. */
export const UNBOUNDED_RANGE: TimeRange = {
  start: '1899-12-30T00:00:00.000Z',
  end: '2200-01-03T00:00:00.000Z',
};

function isInstant(bound: string): boolean {
  return bound.includes('T');
}

export function resolveRangeFilter(
  { from = UNBOUNDED_RANGE.start, to = UNBOUNDED_RANGE.end }: RangeFilter,
  timeZone: string,
): TimeRange {
  const start = isInstant(from) ? from : getDayStart(from, timeZone);
  const end = isInstant(to) ? to : getDayStart(addDays(to, 1), timeZone);
  if (end < start) {
    throw new ValidationError({ to: 'Choose an end that is after the start.' });
  }
  return { start, end };
}

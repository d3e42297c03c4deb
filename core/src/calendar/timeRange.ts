import * as z from 'zod';
import { dateSchema, instantSchema } from '../common';

/** ISO instants in UTC. `end` is exclusive. */
export interface TimeRange {
  start: string;
  end: string;
}

export const END_BEFORE_START_ISSUE = {
  path: ['end'],
  error: 'Choose an end that is after the start.',
};

const rangeBoundSchema = z.union(
  [dateSchema, instantSchema],
  'Give a date, or a date and time.',
);

/** Each bound is an instant, or a date in the caller's zone that is included whole. */
export const rangeFilterSchema = z.object({
  from: rangeBoundSchema.optional(),
  to: rangeBoundSchema.optional(),
});

export type RangeFilter = z.infer<typeof rangeFilterSchema>;

export function isEndAfterStart({ start, end }: TimeRange): boolean {
  return end > start;
}

export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
  return first.start < second.end && second.start < first.end;
}

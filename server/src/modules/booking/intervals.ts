/** Epoch milliseconds. `endMs` is exclusive. */
export interface Interval {
  startMs: number;
  endMs: number;
}

export function hasIntersection(first: Interval, second: Interval): boolean {
  return first.startMs < second.endMs && second.startMs < first.endMs;
}

/** Sorts `intervals`, and joins those that overlap or touch. */
export function mergeIntervals(intervals: readonly Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const { startMs, endMs } of intervals.toSorted(
    (first, second) => first.startMs - second.startMs,
  )) {
    const last = merged.at(-1);
    if (last && startMs <= last.endMs) {
      last.endMs = Math.max(last.endMs, endMs);
    } else {
      merged.push({ startMs, endMs });
    }
  }
  return merged;
}

/** The parts of `interval` outside `removed`, which must be sorted and disjoint. */
export function subtractIntervals(
  interval: Interval,
  removed: readonly Interval[],
): Interval[] {
  const parts: Interval[] = [];
  let { startMs } = interval;
  for (const gap of removed) {
    if (hasIntersection(gap, interval)) {
      parts.push({ startMs, endMs: gap.startMs });
      startMs = gap.endMs;
    }
  }
  parts.push({ startMs, endMs: interval.endMs });
  return parts.filter(part => part.endMs > part.startMs);
}

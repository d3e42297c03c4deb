import type { BookingPageFields } from '@worksprig/core/booking';
import { DAY_MS, MINUTE_MS } from '../../platform/time/clock';
import { listOffsetPeriods } from '../../platform/time/zones';
import type { BusyTime } from '../calendar';
import {
  hasIntersection,
  mergeIntervals,
  subtractIntervals,
  type Interval,
} from './intervals';

const WEEK_MS = 7 * DAY_MS;
const REFERENCE_MONDAY_MS = Date.parse('2024-01-01');

type OpeningRules = Pick<BookingPageFields, 'windows' | 'daysOff' | 'timeZone'>;
type SlotRules = Pick<BookingPageFields, 'durationMin' | 'bufferMin'>;

interface SlotInterval extends Interval {
  eventId?: string;
}

function parseTimeOfDayMs(time: string): number {
  return (Number(time.slice(0, 2)) * 60 + Number(time.slice(3))) * MINUTE_MS;
}

/** The joined windows of one week. All values are wall-clock times, read as if in UTC. */
function listWeekWindows(
  windows: OpeningRules['windows'],
  mondayMs: number,
  daysOffMs?: Set<number>,
): Interval[] {
  return mergeIntervals(
    windows.flatMap(({ weekday, from, to }) => {
      const dayMs = mondayMs + ((weekday + 6) % 7) * DAY_MS;
      return daysOffMs?.has(dayMs)
        ? []
        : {
            startMs: dayMs + parseTimeOfDayMs(from),
            endMs: dayMs + parseTimeOfDayMs(to),
          };
    }),
  );
}

/**
 * The stretches that overlap `range` and whose wall-clock time is inside a window. Each is
 * whole, so slots do not depend on `range`. A page that never closes starts anew each Monday.
 */
export function listOpenings(
  { windows, daysOff, timeZone }: OpeningRules,
  range: Interval,
): Interval[] {
  const marginMs = WEEK_MS + DAY_MS;
  const periods = listOffsetPeriods(
    range.startMs - marginMs,
    range.endMs + marginMs,
    timeZone,
  );
  const convertToInstants = (wallClock: Interval) =>
    periods
      .map(({ startMs, endMs, offsetMs }) => ({
        startMs: Math.max(startMs, wallClock.startMs - offsetMs),
        endMs: Math.min(endMs, wallClock.endMs - offsetMs),
      }))
      .filter(({ startMs, endMs }) => endMs > startMs);

  const daysOffMs = new Set(daysOff.map(Date.parse));
  const firstWeekIndex = Math.floor(
    (range.startMs - marginMs - REFERENCE_MONDAY_MS) / WEEK_MS,
  );
  const openings: Interval[] = [];
  for (
    let mondayMs = REFERENCE_MONDAY_MS + firstWeekIndex * WEEK_MS;
    mondayMs < range.endMs + marginMs;
    mondayMs += WEEK_MS
  ) {
    openings.push(
      ...mergeIntervals(
        listWeekWindows(windows, mondayMs, daysOffMs).flatMap(
          convertToInstants,
        ),
      ),
    );
  }
  const isAlwaysOpen = listWeekWindows(windows, 0).some(
    ({ startMs, endMs }) => endMs - startMs === WEEK_MS,
  );
  return (isAlwaysOpen ? openings : mergeIntervals(openings)).filter(opening =>
    hasIntersection(opening, range),
  );
}

/**
 * Slots start at the beginning of each free stretch, and step by duration plus buffer.
 * An event in `joinableEventIds` has seats left, so it is itself a slot.
 */
export function layOutSlots(
  { durationMin, bufferMin }: SlotRules,
  openings: readonly Interval[],
  busyTimes: readonly BusyTime[],
  joinableEventIds: ReadonlySet<string | null>,
): SlotInterval[] {
  const durationMs = durationMin * MINUTE_MS;
  const bufferMs = bufferMin * MINUTE_MS;
  const addBuffer = ({ startMs, endMs }: Interval) => ({
    startMs: startMs - bufferMs,
    endMs: endMs + bufferMs,
  });
  const blockedIntervals = mergeIntervals(busyTimes.map(addBuffer));

  const slots: SlotInterval[] = busyTimes.filter(
    event =>
      joinableEventIds.has(event.eventId) &&
      openings.some(
        ({ startMs, endMs }) =>
          startMs <= event.startMs && event.endMs <= endMs,
      ) &&
      !busyTimes.some(
        other => other !== event && hasIntersection(addBuffer(other), event),
      ),
  );
  for (const stretch of openings.flatMap(opening =>
    subtractIntervals(opening, blockedIntervals),
  )) {
    for (
      let { startMs } = stretch;
      startMs + durationMs <= stretch.endMs;
      startMs += durationMs + bufferMs
    ) {
      slots.push({ startMs, endMs: startMs + durationMs });
    }
  }
  return slots.sort((first, second) => first.startMs - second.startMs);
}

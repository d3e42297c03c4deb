import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  layOutSlots,
  listOpenings,
} from '../../../server/src/modules/booking/slotLayout';
import { DAY_MS, MINUTE_MS } from '../../../server/src/platform/time/clock';
import { buildWindows } from './samples';

const MINUTES_PER_DAY = 1440;
// The reference reads far enough back to see where any stretch begins, and on past the last slot.
const LEAD_DAY_COUNT = 8;
const RANGE_DAY_COUNT = 3;
const TOTAL_DAY_COUNT = LEAD_DAY_COUNT + RANGE_DAY_COUNT + 1;

/** The wall clock of every minute around `firstDate`, read from Intl alone. */
function buildTimeline(timeZone, firstDate) {
  const formatter = new Intl.DateTimeFormat('sv-SE', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const startMs = Date.parse(firstDate);
  const minutes = Array.from(
    { length: TOTAL_DAY_COUNT * MINUTES_PER_DAY },
    (_, index) => {
      const epochMs = startMs - LEAD_DAY_COUNT * DAY_MS + index * MINUTE_MS;
      const [date, time] = formatter.format(epochMs).split(' ');
      return { epochMs, date, time, weekday: new Date(date).getUTCDay() };
    },
  );
  return {
    timeZone,
    minutes,
    range: { startMs, endMs: startMs + RANGE_DAY_COUNT * DAY_MS },
  };
}

// Clocks go forward, back, back by half an hour, and forward at midnight.
const TIMELINES = [
  buildTimeline('America/New_York', '2028-03-11'),
  buildTimeline('Europe/London', '2027-10-30'),
  buildTimeline('Australia/Lord_Howe', '2027-04-02'),
  buildTimeline('America/Santiago', '2027-09-04'),
];

/** The rule, read one minute at a time. */
function listExpectedStarts(page, events, { minutes, range }) {
  const bufferMs = page.bufferMin * MINUTE_MS;
  const isFree = ({ epochMs, date, time, weekday }) =>
    !page.daysOff.includes(date) &&
    page.windows.some(
      entry =>
        entry.weekday === weekday && entry.from <= time && time < entry.to,
    ) &&
    !events.some(
      event =>
        event.startMs - bufferMs <= epochMs && epochMs < event.endMs + bufferMs,
    );

  const starts = [];
  let freeMinuteCount = 0;
  for (const minute of minutes) {
    freeMinuteCount = isFree(minute) ? freeMinuteCount + 1 : 0;
    const precedingMin = freeMinuteCount - page.durationMin;
    if (
      precedingMin >= 0 &&
      precedingMin % (page.durationMin + page.bufferMin) === 0
    ) {
      starts.push(minute.epochMs - (page.durationMin - 1) * MINUTE_MS);
    }
  }
  return starts.filter(
    startMs => range.startMs <= startMs && startMs < range.endMs,
  );
}

function listActualStarts(page, events, range) {
  return layOutSlots(page, listOpenings(page, range), events, new Set())
    .map(slot => slot.startMs)
    .filter(startMs => range.startMs <= startMs && startMs < range.endMs);
}

function formatQuarterHour(index) {
  return [Math.floor(index / 4), (index % 4) * 15]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

// Biased to midnight and the small hours, where windows join and clocks change.
const quarterHourArbitrary = fc.oneof(
  fc.constantFrom(0, 96),
  fc.integer({ min: 0, max: 14 }),
  fc.integer({ min: 0, max: 96 }),
);

const windowsArbitrary = fc
  .array(
    fc.tuple(
      fc.uniqueArray(quarterHourArbitrary, { minLength: 2, maxLength: 2 }),
      fc.subarray([0, 1, 2, 4, 5, 6], { minLength: 2 }),
    ),
    { minLength: 1, maxLength: 3 },
  )
  .map(groups =>
    groups.flatMap(([bounds, weekdays]) =>
      buildWindows(...bounds.map(formatQuarterHour).sort(), weekdays),
    ),
  );

const scenarioArbitrary = fc.record({
  timelineIndex: fc.nat(TIMELINES.length - 1),
  windows: windowsArbitrary,
  durationMin: fc.integer({ min: 5, max: 150 }),
  bufferMin: fc.nat(60),
  dayOffOffsets: fc.array(fc.integer({ min: -2, max: 3 }), { maxLength: 1 }),
  eventSpans: fc.array(
    fc.tuple(
      fc.integer({ min: -MINUTES_PER_DAY, max: 4 * MINUTES_PER_DAY }),
      fc.integer({ min: 1, max: 300 }),
    ),
  ),
});

test('the slots equal a minute-by-minute reading of the rule', () => {
  fc.assert(
    fc.property(
      scenarioArbitrary,
      ({ timelineIndex, dayOffOffsets, eventSpans, ...rules }) => {
        const timeline = TIMELINES[timelineIndex];
        const originMs = timeline.range.startMs;
        const daysOff = dayOffOffsets.map(offset =>
          new Date(originMs + offset * DAY_MS).toISOString().slice(0, 10),
        );
        const page = { ...rules, daysOff, timeZone: timeline.timeZone };
        const events = eventSpans.map(([offsetMin, durationMin]) => ({
          startMs: originMs + offsetMin * MINUTE_MS,
          endMs: originMs + (offsetMin + durationMin) * MINUTE_MS,
        }));

        expect(listActualStarts(page, events, timeline.range)).toEqual(
          listExpectedStarts(page, events, timeline),
        );
      },
    ),
    { seed: 6, numRuns: 400 },
  );
});

test('a page that never closes offers the same slots whichever range is asked for', () => {
  const page = {
    windows: buildWindows('00:00', '24:00'),
    daysOff: [],
    timeZone: 'Europe/London',
    durationMin: 50,
    bufferMin: 3,
  };
  const firstMs = Date.parse('2027-10-20');
  const listStarts = (dayOffset, dayCount) =>
    listActualStarts(page, [], {
      startMs: firstMs + dayOffset * DAY_MS,
      endMs: firstMs + (dayOffset + dayCount) * DAY_MS,
    });

  const dailyStarts = Array.from({ length: 21 }, (_, dayOffset) =>
    listStarts(dayOffset, 1),
  ).flat();

  expect(dailyStarts.length).toBeGreaterThan(21 * 26);
  expect(dailyStarts).toEqual(listStarts(0, 21));
});

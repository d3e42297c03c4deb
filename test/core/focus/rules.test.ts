import {
  applyCheckIn,
  buildStatusChange,
  computeStreaks,
  formatCountdown,
  getRemainingMs,
} from '@worksprig/core/focus';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TODAY = '2028-03-02';
const PROPERTY_OPTIONS = { seed: 10, numRuns: 200 };

function getPastDate(dayCount) {
  return new Date(Date.parse(TODAY) - dayCount * 86_400_000)
    .toISOString()
    .slice(0, 10);
}

test.for([
  { daysAgo: [], streak: 0, bestStreak: 0 },
  { daysAgo: [0, 1, 2, 3], streak: 4, bestStreak: 4 },
  { daysAgo: [1, 2], streak: 2, bestStreak: 2 },
  { daysAgo: [2, 3, 4], streak: 0, bestStreak: 3 },
  { daysAgo: [0, 2, 3], streak: 1, bestStreak: 2 },
  { daysAgo: [-1, 0, 1], streak: 3, bestStreak: 3 },
])(
  'check-ins $daysAgo days ago give streak $streak and best $bestStreak',
  ({ daysAgo, ...expected }) => {
    expect(computeStreaks(daysAgo.map(getPastDate), TODAY)).toEqual(expected);
  },
);

test('the streak equals a day-by-day count back from today or yesterday', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(8)), daysAgo => {
      const firstDay = daysAgo.includes(0) ? 0 : 1;
      let expected = 0;
      while (daysAgo.includes(firstDay + expected)) {
        expected++;
      }

      expect(computeStreaks(daysAgo.map(getPastDate), TODAY).streak).toBe(
        expected,
      );
    }),
    PROPERTY_OPTIONS,
  );
});

test('a repeated check-in is stored once', () => {
  expect(applyCheckIn([TODAY], TODAY, true)).toEqual([TODAY]);
});

test('only running time counts down, for any sequence of pauses', () => {
  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.nat(600_000), fc.nat(600_000))),
      intervals => {
        let session = {
          plannedMin: 25,
          startedAt: new Date(0).toISOString(),
          pausedAt: null,
          pausedMs: 0,
        };
        let nowMs = 0;
        let expectedMs = 25 * 60_000;
        for (const [runMs, pauseMs] of intervals) {
          session = {
            ...session,
            ...buildStatusChange(session, 'paused', nowMs + runMs),
          };
          nowMs += runMs + pauseMs;
          session = {
            ...session,
            ...buildStatusChange(session, 'running', nowMs),
          };
          expectedMs -= runMs;
        }

        expect(getRemainingMs(session, nowMs)).toBe(Math.max(expectedMs, 0));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.for([
  [0, '00:00'],
  [1, '00:01'],
  [480_000, '08:00'],
  [10_800_000, '3:00:00'],
])('%i ms is shown as %s', ([remainingMs, expected]) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

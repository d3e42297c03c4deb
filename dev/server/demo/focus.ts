import {
  addCheckIn,
  createHabit,
  startFocusSession,
  updateFocusSession,
} from '@worksprig/core/focus';
import type { MemberContext } from '../../../server/src/platform/context';
import { runOperation } from '../../../server/src/platform/http/execute';
import { MINUTE_MS } from '../../../server/src/platform/time/clock';
import {
  addDays,
  getLocalDate,
  resolveLocalTime,
} from '../../../server/src/platform/time/zones';
import { rewindClock, type Demo } from './demoWorkspace';

const LABELS = [
  'Plan next week’s classes',
  'Write the newsletter',
  'Bookkeeping',
  'Retreat programme',
  'Answer enquiries',
];
// One entry for each day, ending yesterday.
const SESSION_MINUTES = [
  [25],
  [45, 25],
  [],
  [25, 25],
  [60],
  [15],
  [],
  [25],
  [45, 15],
  [25, 25],
  [60, 25],
  [45],
];
const FIRST_SESSION_MINUTE = 9 * 60 + 15;
const SESSION_INTERVAL_MINUTES = 5 * 60;

const HABITS = [
  { name: 'Morning practice', daysAgo: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] },
  {
    name: 'Reply to every enquiry',
    daysAgo: [1, 2, 3, 4, 6, 7, 8, 9, 10, 11, 12],
  },
  { name: 'Walk at lunch', daysAgo: [0, 1, 3, 5, 6, 9] },
  { name: 'Plan tomorrow', daysAgo: [3, 4, 5, 8] },
];

async function seedSession(
  owner: MemberContext,
  startMs: number,
  plannedMin: number,
  label: string | undefined,
) {
  const freezeClock = (epochMs: number) => ({
    ...owner,
    clock: { now: () => epochMs },
  });
  const { id } = await runOperation(freezeClock(startMs), startFocusSession, {
    plannedMin,
    label,
  });
  await runOperation(
    freezeClock(startMs + plannedMin * MINUTE_MS),
    updateFocusSession,
    { id, status: 'done' },
  );
}

export async function seedFocus({ owner }: Demo): Promise<void> {
  const { timeZone } = owner.actor;
  const today = getLocalDate(owner.clock.now(), timeZone);

  for (const [dayIndex, durations] of SESSION_MINUTES.entries()) {
    const date = addDays(today, dayIndex - SESSION_MINUTES.length);
    for (const [index, plannedMin] of durations.entries()) {
      const startMs = resolveLocalTime(
        date,
        FIRST_SESSION_MINUTE + index * SESSION_INTERVAL_MINUTES,
        timeZone,
      );
      await seedSession(
        owner,
        startMs,
        plannedMin,
        LABELS[(dayIndex * 2 + index) % LABELS.length],
      );
    }
  }
  await seedSession(owner, owner.clock.now() - 40 * MINUTE_MS, 25, LABELS[0]);

  for (const { name, daysAgo } of HABITS) {
    const { id } = await runOperation(rewindClock(owner, 14), createHabit, {
      name,
    });
    for (const dayCount of daysAgo) {
      await runOperation(owner, addCheckIn, {
        id,
        date: addDays(today, -dayCount),
      });
    }
  }
}

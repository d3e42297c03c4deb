import dayjs from 'dayjs';
import { FIXTURE_USER } from '../../../dev/app/fixtures';
import { formatIsoDate } from '../../../src/utils/dates';
import { renderApp } from '../support/renderApp';

const NOW = dayjs('2027-06-14T09:20');

export const TODAY = formatIsoDate(NOW);

export const HABIT = {
  id: '00000000-0000-4000-8000-000000000010',
  userId: FIXTURE_USER.id,
  name: 'Stretch',
  checkIns: ['2027-06-12', '2027-06-13'],
  streak: 2,
  bestStreak: 2,
  createdAt: FIXTURE_USER.createdAt,
};

/** Started at 09:00 and paused for 3 minutes. */
export const SESSION = {
  id: '00000000-0000-4000-8000-000000000011',
  userId: FIXTURE_USER.id,
  label: 'Accounts',
  plannedMin: 25,
  actualMin: 0,
  status: 'running',
  startedAt: NOW.minute(0).toISOString(),
  pausedAt: null,
  pausedMs: 3 * 60_000,
};

export const SESSION_END = NOW.minute(28).toISOString();

export function buildMessage(fields) {
  return {
    id: fields.text,
    role: 'user',
    creditsUsed: 0,
    isTruncated: false,
    isPending: false,
    failure: null,
    createdAt: NOW.toISOString(),
    ...fields,
  };
}

/** Freezes `Date` at 09:20 local time on `TODAY` in each test of the file. Timers stay real. */
export function freezeDate() {
  beforeEach(() => {
    jest.useFakeTimers({
      now: NOW.toDate(),
      doNotFake: [
        'hrtime',
        'nextTick',
        'performance',
        'queueMicrotask',
        'requestAnimationFrame',
        'cancelAnimationFrame',
        'setImmediate',
        'clearImmediate',
        'setInterval',
        'clearInterval',
        'setTimeout',
        'clearTimeout',
      ],
    });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export function renderFocus(tab, fixtures, services) {
  return renderApp(`focus?tab=${tab}`, {
    fixtures: {
      focus_summary: { streak: 0, bestStreak: 0, days: [] },
      coach_get: { isAvailable: true },
      ...fixtures,
    },
    services,
  });
}

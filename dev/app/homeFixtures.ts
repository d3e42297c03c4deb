import { METRIC_NAMES } from '@worksprig/core/analytics';
import type { Home } from '@worksprig/core/home';
import { addDays } from '../../src/utils/calendarDates';
import { formatIsoDate } from '../../src/utils/dates';

export function buildHomeFixture(fields: Partial<Home>): Home {
  return {
    date: formatIsoDate(),
    balance: 0,
    approvals: { count: 0, items: [] },
    focusStreak: 0,
    events: [],
    shifts: [],
    openShifts: [],
    followUps: { count: 0, items: [] },
    firstSteps: [],
    ...fields,
  };
}

/** Every metric is 3 a day, against 2 a day in the period before. */
export function buildAnalyticsFixture({ days = 30, to = formatIsoDate() }) {
  const metric = {
    total: 3 * days,
    previousTotal: 2 * days,
    values: new Array(days).fill(3),
    previousValues: new Array(days).fill(2),
  };
  return {
    timeZone: 'Europe/London',
    today: formatIsoDate(),
    period: { from: addDays(to, 1 - days), to },
    previousPeriod: { from: addDays(to, 1 - 2 * days), to: addDays(to, -days) },
    metrics: Object.fromEntries(METRIC_NAMES.map(name => [name, metric])),
    campaigns: [],
  };
}

import { computeStreaks, type FocusSummary } from '@worksprig/core/focus';
import { and, count, eq, sum } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { addDays, getLocalDate } from '../../platform/time/zones';
import { matchOwnRows } from './ownership';
import { focusSessions } from './tables';

const SUMMARY_DAY_COUNT = 14;

/** Counts finished sessions only. The last entry of `days` is today. */
export async function getFocusSummary(
  context: UserContext,
): Promise<FocusSummary> {
  const today = getLocalDate(context.clock.now(), context.actor.timeZone);
  const activeDays = await context.db
    .select({
      date: focusSessions.startDate,
      minutes: sum(focusSessions.actualMin).mapWith(Number),
      sessionCount: count(),
    })
    .from(focusSessions)
    .where(
      and(
        matchOwnRows(context, focusSessions),
        eq(focusSessions.status, 'done'),
      ),
    )
    .groupBy(focusSessions.startDate);
  const daysByDate = new Map(activeDays.map(day => [day.date, day]));
  return {
    ...computeStreaks([...daysByDate.keys()], today),
    days: Array.from({ length: SUMMARY_DAY_COUNT }, (_, index) => {
      const date = addDays(today, index + 1 - SUMMARY_DAY_COUNT);
      return daysByDate.get(date) ?? { date, minutes: 0, sessionCount: 0 };
    }),
  };
}

export async function getFocusStreak(context: UserContext): Promise<number> {
  return (await getFocusSummary(context)).streak;
}

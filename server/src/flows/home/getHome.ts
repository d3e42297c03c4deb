import { LIMITS } from '@worksprig/core/common';
import type { Home } from '@worksprig/core/home';
import { eq, lt } from 'drizzle-orm';
import { listPendingApprovals } from '../../modules/agent';
import { listTodayEvents, resolveRangeFilter } from '../../modules/calendar';
import { followUps, listFollowUps } from '../../modules/contacts';
import { getBalance } from '../../modules/credits';
import { getFocusStreak } from '../../modules/focus';
import {
  listShifts,
  listTodayShifts,
  listUnfilledShifts,
} from '../../modules/rota';
import type { MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { getLocalDate } from '../../platform/time/zones';
import { listFirstSteps } from './firstSteps';

const LISTED_FOLLOW_UP_COUNT = 5;

/** The actor's open follow-ups that are due on `date` or earlier, oldest first. */
async function listDueFollowUps(
  context: MemberContext,
  date: string,
): Promise<Home['followUps']> {
  const { userId, timeZone } = context.actor;
  const day = resolveRangeFilter({ from: date, to: date }, timeZone);
  const [count, page] = await Promise.all([
    context.db.$count(
      followUps,
      matchWorkspace(
        context,
        followUps,
        eq(followUps.assigneeId, userId),
        eq(followUps.done, false),
        lt(followUps.dueAt, day.end),
      ),
    ),
    listFollowUps(context, {
      assigneeId: userId,
      done: false,
      limit: LISTED_FOLLOW_UP_COUNT,
    }),
  ]);
  const items = page.items
    .filter(followUp => followUp.dueAt < day.end)
    .map(followUp => ({ ...followUp, isOverdue: followUp.dueAt < day.start }));
  return { count, items };
}

async function listOpenShifts(context: MemberContext) {
  const { role, userId } = context.actor;
  const [unfilledShifts, unansweredPage] = await Promise.all([
    role === 'owner' ? listUnfilledShifts(context) : [],
    listShifts(context, {
      from: getInstant(context.clock),
      memberId: userId,
      status: 'assigned',
      limit: LIMITS.pageSize,
    }),
  ]);
  return [...unfilledShifts, ...unansweredPage.items];
}

export async function getHome(context: MemberContext): Promise<Home> {
  const { actor, clock } = context;
  const date = getLocalDate(clock.now(), actor.timeZone);
  const canReadPrivateData = actor.caller === 'app';
  const [
    balance,
    approvals,
    focusStreak,
    events,
    shifts,
    openShifts,
    dueFollowUps,
    firstSteps,
  ] = await Promise.all([
    getBalance(context),
    canReadPrivateData ? listPendingApprovals(context) : null,
    canReadPrivateData ? getFocusStreak(context) : null,
    listTodayEvents(context),
    listTodayShifts(context),
    listOpenShifts(context),
    listDueFollowUps(context, date),
    listFirstSteps(context),
  ]);
  return {
    date,
    balance,
    approvals,
    focusStreak,
    events,
    shifts,
    openShifts,
    followUps: dueFollowUps,
    firstSteps,
  };
}

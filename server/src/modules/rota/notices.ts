import { getUserName } from '@worksprig/core/accounts';
import {
  formatCount,
  getRecordPath,
  joinDetails,
} from '@worksprig/core/common';
import { isUnfilled } from '@worksprig/core/rota';
import { eq, gt } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type MemberContext,
  type WorkspaceContext,
} from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { buildAppUrl } from '../../platform/http/appUrl';
import { defineJob, enqueueJob } from '../../platform/jobs/job';
import { getInstant, MINUTE_MS, SECOND_MS } from '../../platform/time/clock';
import { formatRangeInZone, getLocalDate } from '../../platform/time/zones';
import { getUser } from '../accounts';
import { notifyUser } from '../notifications';
import { createWorkspaceContext, workspaces } from '../workspaces';
import { buildShiftEmail } from './emails';
import { lockRota } from './lockRota';
import { findShifts } from './readShifts';
import { buildResponseUrl } from './responseLink';
import { shifts, type ShiftRow } from './tables';

const FIRST_NOTICE_DELAY_MS = 5 * SECOND_MS;
const FURTHER_NOTICE_DELAY_MS = 2 * MINUTE_MS;
const RECENT_NOTICE_WINDOW_MS = 10 * MINUTE_MS;

function describeShift(shift: ShiftRow, timeZone: string): string {
  return joinDetails(shift.rotaName, formatRangeInZone(shift, timeZone));
}

function getRotaPath(shift: ShiftRow, timeZone: string): string {
  return `/calendar?view=rota&date=${getLocalDate(Date.parse(shift.start), timeZone)}`;
}

async function sendShiftNotice(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  const { db, clock, settings, workspace } = context;
  const now = getInstant(clock);
  const pendingCondition = matchWorkspace(
    context,
    shifts,
    eq(shifts.memberId, userId),
    eq(shifts.isNoticePending, true),
  );
  await lockRota(context);
  const pendingShifts = await findShifts(
    context,
    pendingCondition,
    gt(shifts.end, now),
  );
  const [firstShift] = pendingShifts;
  if (!firstShift) {
    return;
  }
  await db
    .update(shifts)
    .set({ isNoticePending: false, notifiedAt: now })
    .where(pendingCondition);

  const { timeZone } = await getUser(context, userId);
  const isSingle = pendingShifts.length === 1;
  const title = `You have ${formatCount(pendingShifts.length, 'shift')} to confirm`;
  const path = isSingle
    ? getRecordPath({ type: 'shift', id: firstShift.id })
    : getRotaPath(firstShift, timeZone);
  const expiresAt = pendingShifts.reduce(
    (latest, { end }) => (end > latest ? end : latest),
    now,
  );
  await notifyUser(context, {
    userId,
    kind: 'shift',
    title,
    body: `${isSingle ? '' : 'First: '}${describeShift(firstShift, timeZone)}`,
    path,
    emailContent: buildShiftEmail({
      title,
      workspaceName: workspace.name,
      shifts: pendingShifts.map(shift => ({
        rotaName: shift.notifiedAt
          ? `${shift.rotaName} (changed)`
          : shift.rotaName,
        time: formatRangeInZone(shift, timeZone),
      })),
      responseUrl: buildResponseUrl(context, {
        workspaceId: workspace.id,
        userId,
        expiresAt,
      }),
      appUrl: buildAppUrl(settings, path),
    }),
  });
}

export const shiftNoticeJob = defineJob({
  name: 'shifts_notify',
  payload: z.object({ workspaceId: z.string(), userId: z.string() }),
  async run(context, { workspaceId, userId }) {
    if (await context.db.$count(workspaces, eq(workspaces.id, workspaceId))) {
      await runInTransaction(
        await createWorkspaceContext(context, workspaceId),
        transaction => sendShiftNotice(transaction, userId),
      );
    }
  },
});

/** Debounces the member's notice. A recent one means that the rota is still being edited, so the next waits longer. */
export async function scheduleShiftNotice(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  const { db, clock, workspace } = context;
  const recentCount = await db.$count(
    shifts,
    matchWorkspace(
      context,
      shifts,
      eq(shifts.memberId, userId),
      gt(shifts.notifiedAt, getInstant(clock, -RECENT_NOTICE_WINDOW_MS)),
    ),
  );
  await enqueueJob(
    context,
    shiftNoticeJob,
    { workspaceId: workspace.id, userId },
    {
      key: `${workspace.id}:${userId}`,
      runAt: getInstant(
        clock,
        recentCount > 0 ? FURTHER_NOTICE_DELAY_MS : FIRST_NOTICE_DELAY_MS,
      ),
    },
  );
}

export async function notifyShiftDeclined(
  context: WorkspaceContext,
  shift: ShiftRow,
  memberId: string,
): Promise<void> {
  const { ownerId } = context.workspace;
  if (memberId === ownerId) {
    return;
  }
  const owner = await getUser(context, ownerId);
  await notifyUser(context, {
    userId: ownerId,
    kind: 'shift',
    subjectId: memberId,
    title: `${getUserName(await getUser(context, memberId))} declined a shift`,
    body: `${describeShift(shift, owner.timeZone)} is now unfilled.`,
    path: getRecordPath({ type: 'shift', id: shift.id }),
  });
}

/** Tells a member who expects to work `shift` that they no longer do. */
export async function notifyShiftRemoved(
  context: MemberContext,
  shift: ShiftRow,
): Promise<void> {
  const { memberId } = shift;
  const isKnownToMember =
    shift.status === 'accepted' || shift.notifiedAt !== null;
  const isExpected =
    isKnownToMember &&
    !isUnfilled(shift) &&
    shift.end > getInstant(context.clock);
  if (!memberId || memberId === context.actor.userId || !isExpected) {
    return;
  }
  const { timeZone } = await getUser(context, memberId);
  await notifyUser(context, {
    userId: memberId,
    kind: 'shift',
    title: 'A shift was taken off your rota',
    body: describeShift(shift, timeZone),
    path: getRotaPath(shift, timeZone),
  });
}

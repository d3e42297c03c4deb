import {
  END_BEFORE_START_ISSUE,
  isEndAfterStart,
} from '@worksprig/core/calendar';
import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/rota';
import {
  isUnfilled,
  type NewShift,
  type ShiftResponse,
} from '@worksprig/core/rota';
import { eq, gt } from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import {
  ConflictError,
  ForbiddenError,
  ValidationError,
} from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { buildRecordValues, getMember } from '../workspaces';
import { lockRota } from './lockRota';
import {
  notifyShiftDeclined,
  notifyShiftRemoved,
  scheduleShiftNotice,
} from './notices';
import { findShifts, getShift } from './readShifts';
import { shifts } from './tables';

export async function createShifts(
  context: MemberContext,
  input: { shifts: NewShift[] },
) {
  await lockRota(context);
  for (const memberId of new Set(input.shifts.map(shift => shift.memberId))) {
    await getMember(context, memberId);
    await scheduleShiftNotice(context, memberId);
  }
  const rows = await context.db
    .insert(shifts)
    .values(
      input.shifts.map(shift => ({
        ...shift,
        ...buildRecordValues(context),
        isNoticePending: shift.memberId !== context.actor.userId,
      })),
    )
    .returning({ id: shifts.id });
  const shiftIds = rows.map(row => row.id);
  return { items: await findShifts(context, matchIds(shifts.id, shiftIds)) };
}

export async function createShift(context: MemberContext, shift: NewShift) {
  const { items } = await createShifts(context, { shifts: [shift] });
  return requireRow(items, 'shift');
}

export async function updateShift(
  context: MemberContext,
  changes: ParsedInput<typeof operations.updateShift>,
) {
  await lockRota(context);
  const previous = await getShift(context, changes);
  const shift = { ...previous, ...changes };
  if (!isEndAfterStart(shift)) {
    throw new ValidationError({ end: END_BEFORE_START_ISSUE.error });
  }
  const hasNewMember = shift.memberId !== previous.memberId;
  const hasNewTime =
    shift.start !== previous.start || shift.end !== previous.end;
  const isOfferedAgain = isUnfilled(previous) && changes.memberId !== undefined;

  if (shift.memberId && (hasNewMember || hasNewTime || isOfferedAgain)) {
    await getMember(context, shift.memberId);
    shift.status = 'assigned';
    shift.isNoticePending = shift.memberId !== context.actor.userId;
    await scheduleShiftNotice(context, shift.memberId);
  }
  if (hasNewMember) {
    shift.notifiedAt = null;
    await notifyShiftRemoved(context, previous);
  }
  await context.db
    .update(shifts)
    .set(shift)
    .where(matchRecord(context, shifts, shift.id));
  return getShift(context, shift);
}

export async function deleteShift(
  context: MemberContext,
  { id }: { id: string },
) {
  await lockRota(context);
  const shift = await getShift(context, { id });
  await context.db.delete(shifts).where(matchRecord(context, shifts, id));
  await notifyShiftRemoved(context, shift);
  return shift;
}

export async function respondToShift(
  context: WorkspaceContext,
  { id, userId, status }: { id: string; userId: string; status: ShiftResponse },
) {
  await lockRota(context);
  const shift = await getShift(context, { id });
  if (shift.memberId !== userId) {
    throw new ForbiddenError('This shift is assigned to someone else.');
  }
  if (shift.status === status) {
    return shift;
  }
  if (shift.end <= getInstant(context.clock)) {
    throw new ConflictError('shift_ended', 'This shift has already ended.');
  }
  await context.db
    .update(shifts)
    .set({ status, isNoticePending: false })
    .where(matchRecord(context, shifts, id));
  if (status === 'declined') {
    await notifyShiftDeclined(context, shift, userId);
  }
  return getShift(context, { id });
}

/** The coming shifts of a member who leaves become unfilled. */
export async function releaseMemberShifts(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .update(shifts)
    .set({ memberId: null, status: 'declined', isNoticePending: false })
    .where(
      matchWorkspace(
        context,
        shifts,
        eq(shifts.memberId, userId),
        gt(shifts.end, getInstant(context.clock)),
      ),
    );
}

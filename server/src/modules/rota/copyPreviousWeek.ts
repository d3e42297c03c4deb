import { isEndAfterStart } from '@worksprig/core/calendar';
import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/rota';
import type { Shift } from '@worksprig/core/rota';
import { eq, gte, inArray, lt } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { formatInstant } from '../../platform/time/clock';
import {
  addDays,
  getDayStart,
  getLocalTime,
  resolveLocalTime,
} from '../../platform/time/zones';
import { memberships } from '../workspaces';
import { lockRota } from './lockRota';
import { findShifts } from './readShifts';
import { shifts } from './tables';
import { createShifts } from './writeShifts';

/** Keeps the wall-clock time across a clock change. */
function addWeek(instant: string, timeZone: string): string {
  const { date, minuteOfDay } = getLocalTime(Date.parse(instant), timeZone);
  return formatInstant(
    resolveLocalTime(addDays(date, 7), minuteOfDay, timeZone),
  );
}

function getShiftKey(
  shift: Pick<Shift, 'rotaName' | 'memberId' | 'start' | 'end'>,
): string {
  return [shift.memberId, shift.start, shift.end, shift.rotaName].join();
}

/** The shifts of current members that start in the seven days from `weekStart`. */
function listWeekShifts(
  context: MemberContext,
  weekStart: string,
  rotaName: string | undefined,
) {
  const { timeZone } = context.actor;
  const memberIdQuery = context.db
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(matchWorkspace(context, memberships));
  return findShifts(
    context,
    gte(shifts.start, getDayStart(weekStart, timeZone)),
    lt(shifts.start, getDayStart(addDays(weekStart, 7), timeZone)),
    inArray(shifts.memberId, memberIdQuery),
    rotaName ? eq(shifts.rotaName, rotaName) : undefined,
  );
}

/** Skips the shifts that the week already has, so copying twice adds nothing. */
export async function listWeekCopies(
  context: MemberContext,
  { weekStart, rotaName }: ParsedInput<typeof operations.copyPreviousWeek>,
) {
  const { timeZone } = context.actor;
  await lockRota(context);
  const sourceShifts = await listWeekShifts(
    context,
    addDays(weekStart, -7),
    rotaName,
  );
  const existingShifts = await listWeekShifts(context, weekStart, rotaName);
  const existingKeys = new Set(existingShifts.map(getShiftKey));
  return sourceShifts
    .flatMap(shift =>
      shift.memberId
        ? {
            rotaName: shift.rotaName,
            memberId: shift.memberId,
            start: addWeek(shift.start, timeZone),
            end: addWeek(shift.end, timeZone),
          }
        : [],
    )
    .filter(
      copy => isEndAfterStart(copy) && !existingKeys.has(getShiftKey(copy)),
    );
}

export async function copyPreviousWeek(
  context: MemberContext,
  input: ParsedInput<typeof operations.copyPreviousWeek>,
) {
  const copies = await listWeekCopies(context, input);
  return copies.length > 0
    ? createShifts(context, { shifts: copies })
    : { items: [] };
}

import type { TimeRange } from '@worksprig/core/calendar';
import { LIMITS, type ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/rota';
import type { Shift } from '@worksprig/core/rota';
import {
  and,
  eq,
  exists,
  getTableColumns,
  gt,
  lt,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { getLocalDate } from '../../platform/time/zones';
import { resolveRangeFilter } from '../calendar';
import { shifts } from './tables';

const otherShifts = alias(shifts, 'other_shifts');

function selectShifts({ db }: WorkspaceContext) {
  const clashQuery = db
    .select({ id: otherShifts.id })
    .from(otherShifts)
    .where(
      and(
        eq(otherShifts.workspaceId, shifts.workspaceId),
        eq(otherShifts.memberId, shifts.memberId),
        ne(otherShifts.id, shifts.id),
        lt(otherShifts.start, shifts.end),
        gt(otherShifts.end, shifts.start),
        ne(otherShifts.status, 'declined'),
        ne(shifts.status, 'declined'),
      ),
    );
  return db
    .select({
      ...getTableColumns(shifts),
      durationMin: sql<number>`(extract(epoch from ${shifts.end} - ${shifts.start}) / 60)::int`,
      hasClash: exists(clashQuery).mapWith(Boolean),
    })
    .from(shifts)
    .$dynamic();
}

function matchOverlap(range: TimeRange) {
  return and(lt(shifts.start, range.end), gt(shifts.end, range.start));
}

/** The workspace's shifts that meet every condition, earliest first. */
export function findShifts(
  context: WorkspaceContext,
  ...conditions: (SQL | undefined)[]
) {
  return selectShifts(context)
    .where(matchWorkspace(context, shifts, ...conditions))
    .orderBy(shifts.start, shifts.id);
}

export async function getShift(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(await findShifts(context, eq(shifts.id, id)), 'shift');
}

export function listShifts(
  context: MemberContext,
  input: ParsedInput<typeof operations.listShifts>,
) {
  const { rotaName, memberId, status } = input;
  return queryPage(selectShifts(context), input, {
    where: matchWorkspace(
      context,
      shifts,
      matchOverlap(resolveRangeFilter(input, context.actor.timeZone)),
      rotaName ? eq(shifts.rotaName, rotaName) : undefined,
      memberId ? eq(shifts.memberId, memberId) : undefined,
      status ? eq(shifts.status, status) : undefined,
    ),
    orderBy: [shifts.start, shifts.id],
    direction: 'asc',
    getKey: row => [row.start, row.id],
  });
}

export async function listRotas(context: WorkspaceContext) {
  const items = await context.db
    .selectDistinct({ name: shifts.rotaName })
    .from(shifts)
    .where(matchWorkspace(context, shifts))
    .orderBy(shifts.rotaName);
  return { items };
}

/** The shifts of `userId` in `range`, except the declined ones. */
export function listMemberShifts(
  context: WorkspaceContext,
  userId: string,
  range: TimeRange,
): Promise<Shift[]> {
  return findShifts(
    context,
    eq(shifts.memberId, userId),
    ne(shifts.status, 'declined'),
    matchOverlap(range),
  );
}

export function listTodayShifts(context: MemberContext): Promise<Shift[]> {
  const { userId, timeZone } = context.actor;
  const today = getLocalDate(context.clock.now(), timeZone);
  return listMemberShifts(
    context,
    userId,
    resolveRangeFilter({ from: today, to: today }, timeZone),
  );
}

/** The declined shifts that are not over, which the owner has to reassign. */
export function listUnfilledShifts(
  context: WorkspaceContext,
): Promise<Shift[]> {
  return findShifts(
    context,
    eq(shifts.status, 'declined'),
    gt(shifts.end, getInstant(context.clock)),
  ).limit(LIMITS.pageSize);
}

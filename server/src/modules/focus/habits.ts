import type { PageInput } from '@worksprig/core/common';
import {
  applyCheckIn,
  computeStreaks,
  MAX_HABIT_COUNT,
  type Habit,
} from '@worksprig/core/focus';
import type { UserContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { acquireLock, requireRow } from '../../platform/database/queries';
import { ConflictError, ValidationError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { getLocalDate } from '../../platform/time/zones';
import { matchOwnRecord, matchOwnRows } from './ownership';
import { habits } from './tables';

type HabitRow = typeof habits.$inferSelect;

interface CheckInInput {
  id: string;
  date: string;
}

function getToday({ clock, actor }: UserContext): string {
  return getLocalDate(clock.now(), actor.timeZone);
}

function addStreaks(context: UserContext, row: HabitRow): Habit {
  return { ...row, ...computeStreaks(row.checkIns, getToday(context)) };
}

function selectHabit(context: UserContext, id: string) {
  return context.db
    .select()
    .from(habits)
    .where(matchOwnRecord(context, habits, id));
}

export async function listHabits(context: UserContext, pageInput: PageInput) {
  const page = await queryPage(
    context.db.select().from(habits).$dynamic(),
    pageInput,
    {
      where: matchOwnRows(context, habits),
      orderBy: [habits.createdAt, habits.id],
      direction: 'asc',
      getKey: habit => [habit.createdAt, habit.id],
    },
  );
  return { ...page, items: page.items.map(row => addStreaks(context, row)) };
}

export async function getHabit(context: UserContext, { id }: { id: string }) {
  return addStreaks(
    context,
    requireRow(await selectHabit(context, id), 'habit'),
  );
}

export async function createHabit(
  context: UserContext,
  input: { id?: string; name: string },
) {
  const { db, clock, actor } = context;
  await acquireLock(db, `habits:${actor.userId}`);
  if (
    (await db.$count(habits, matchOwnRows(context, habits))) >= MAX_HABIT_COUNT
  ) {
    throw new ConflictError(
      'too_many_habits',
      `You can track ${MAX_HABIT_COUNT} habits. Delete one to add another.`,
    );
  }
  const rows = await db
    .insert(habits)
    .values({
      ...input,
      userId: actor.userId,
      checkIns: [],
      createdAt: getInstant(clock),
    })
    .returning();
  return addStreaks(context, requireRow(rows, 'habit'));
}

export async function updateHabit(
  context: UserContext,
  { id, ...changes }: { id: string; name?: string; checkIns?: string[] },
) {
  const rows = await context.db
    .update(habits)
    .set(changes)
    .where(matchOwnRecord(context, habits, id))
    .returning();
  return addStreaks(context, requireRow(rows, 'habit'));
}

export async function deleteHabit(
  context: UserContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .delete(habits)
    .where(matchOwnRecord(context, habits, id))
    .returning();
  return requireRow(rows, 'habit');
}

async function setCheckIn(
  context: UserContext,
  { id, date }: CheckInInput,
  isChecked: boolean,
) {
  const { checkIns } = requireRow(
    await selectHabit(context, id).for('update'),
    'habit',
  );
  return updateHabit(context, {
    id,
    checkIns: applyCheckIn(checkIns, date, isChecked),
  });
}

export async function addCheckIn(context: UserContext, input: CheckInInput) {
  if (input.date > getToday(context)) {
    throw new ValidationError({
      date: 'You can’t check off a day that hasn’t come yet.',
    });
  }
  return setCheckIn(context, input, true);
}

export function removeCheckIn(context: UserContext, input: CheckInInput) {
  return setCheckIn(context, input, false);
}

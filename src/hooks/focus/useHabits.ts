import {
  addCheckIn,
  applyCheckIn,
  computeStreaks,
  createHabit,
  deleteHabit,
  listHabits,
  MAX_HABIT_COUNT,
  removeCheckIn,
  updateHabit,
  type Habit,
} from '@worksprig/core/focus';
import { useMemo } from 'react';
import type { QueuedEdit } from '../../repositories/editRepository';
import { formatIsoDate } from '../../utils/dates';
import { useLocalEdits } from '../useEditQueue';
import { useOperationQuery } from '../useOperationQuery';
import { useClock } from './useClock';

type HabitFields = Pick<Habit, 'id' | 'name' | 'checkIns'>;

/** A habit as this device knows it, including its queued edits. */
export type LocalHabit = Omit<Habit, 'userId' | 'createdAt'>;

function applyEdit(
  habits: HabitFields[],
  { operationName, recordId, input }: QueuedEdit,
): HabitFields[] {
  const changeHabit = (
    getChanges: (habit: HabitFields) => Partial<HabitFields>,
  ) =>
    habits.map(habit =>
      habit.id === recordId ? { ...habit, ...getChanges(habit) } : habit,
    );

  switch (operationName) {
    case createHabit.name:
      return habits.some(({ id }) => id === recordId)
        ? habits
        : [...habits, { id: recordId, name: String(input.name), checkIns: [] }];
    case updateHabit.name:
      return changeHabit(() => ({ name: String(input.name) }));
    case deleteHabit.name:
      return habits.filter(({ id }) => id !== recordId);
    case addCheckIn.name:
    case removeCheckIn.name:
      return changeHabit(({ checkIns }) => ({
        checkIns: applyCheckIn(
          checkIns,
          String(input.date),
          operationName === addCheckIn.name,
        ),
      }));
    default:
      return habits;
  }
}

/** Streaks are computed on the device, so they are right offline and after midnight. */
export function useHabits() {
  const {
    data: page,
    error,
    refetch,
  } = useOperationQuery(listHabits, { limit: MAX_HABIT_COUNT });
  const edits = useLocalEdits();
  const today = useClock(formatIsoDate);
  const data = useMemo((): LocalHabit[] | undefined => {
    const habits = edits
      .reduce<HabitFields[]>(applyEdit, page?.items ?? [])
      .map(habit => ({ ...habit, ...computeStreaks(habit.checkIns, today) }));
    return page || habits.length > 0 ? habits : undefined;
  }, [page, edits, today]);
  return { data, error, refetch, today };
}

export type HabitsQuery = ReturnType<typeof useHabits>;

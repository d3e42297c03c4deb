import {
  addCheckIn,
  createHabit,
  deleteHabit,
  removeCheckIn,
  updateHabit,
} from '@worksprig/core/focus';
import { generateId } from '../../api/generateId';
import { formatDate } from '../../utils/dates';
import { useEditQueue } from '../useEditQueue';
import type { LocalHabit } from './useHabits';

/** Habit writes, which go through the offline queue. */
export function useHabitEdits() {
  const { submit, enqueue } = useEditQueue();
  return {
    addHabit(name: string) {
      const id = generateId();
      return submit({
        operation: createHabit,
        input: { id, name },
        recordId: id,
        label: `Add the habit “${name}”`,
      });
    },
    renameHabit({ id }: LocalHabit, name: string) {
      return submit({
        operation: updateHabit,
        input: { id, name },
        recordId: id,
        label: `Rename a habit to “${name}”`,
      });
    },
    removeHabit({ id, name }: LocalHabit) {
      return enqueue({
        operation: deleteHabit,
        input: { id },
        recordId: id,
        label: `Delete the habit “${name}”`,
      });
    },
    setCheckIn({ id, name }: LocalHabit, date: string, isChecked: boolean) {
      return enqueue({
        operation: isChecked ? addCheckIn : removeCheckIn,
        input: { id, date },
        recordId: id,
        label: `${isChecked ? 'Check off' : 'Undo'} “${name}” for ${formatDate(date)}`,
      });
    },
  };
}

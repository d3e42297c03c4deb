import { createHabit } from '@worksprig/core/focus';
import { useHabitEdits } from '../../hooks/focus/useHabitEdits';
import type { LocalHabit } from '../../hooks/focus/useHabits';
import { useForm } from '../../hooks/useForm';
import { FormSheet, TextField } from '../ui';

interface HabitFormSheetProps {
  /** The habit to rename. Without it, the form adds one. */
  habit?: LocalHabit;
  onClose(): void;
}

export function HabitFormSheet({ habit, onClose }: HabitFormSheetProps) {
  const { addHabit, renameHabit } = useHabitEdits();
  const form = useForm({
    schema: createHabit.input,
    initialValues: { name: habit?.name ?? '' },
    async onSubmit({ name }) {
      await (habit ? renameHabit(habit, name) : addHabit(name));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={habit ? 'Rename habit' : 'New habit'}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        placeholder="Walk at lunch"
        autoFocus
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
    </FormSheet>
  );
}

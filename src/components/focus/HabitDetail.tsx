import { formatCount } from '@worksprig/core/common';
import { View } from 'react-native';
import { useHabitEdits } from '../../hooks/focus/useHabitEdits';
import type { LocalHabit } from '../../hooks/focus/useHabits';
import { useAction } from '../../hooks/useAction';
import { Button, FigureCard, Grid, useConfirm } from '../ui';
import { HabitCalendar } from './HabitCalendar';

interface HabitDetailProps {
  habit: LocalHabit;
  today: string;
  onRename(): void;
}

export function HabitDetail({ habit, today, onRename }: HabitDetailProps) {
  const confirm = useConfirm();
  const { removeHabit } = useHabitEdits();
  const deletion = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${habit.name}”?`,
      message: 'Its check-ins and its streak are deleted too.',
      confirmLabel: 'Delete habit',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeHabit(habit);
    }
  });

  return (
    <View className="gap-3">
      <Grid columnCount={2}>
        <FigureCard
          label="Streak"
          value={formatCount(habit.streak, 'day')}
          icon="fire"
          status="danger"
        />
        <FigureCard
          label="Best streak"
          value={formatCount(habit.bestStreak, 'day')}
          icon="check-decagram-outline"
          status="success"
        />
      </Grid>
      <HabitCalendar checkIns={habit.checkIns} today={today} />
      <View className="flex-row gap-2">
        <Button
          label="Rename"
          icon="pencil-outline"
          variant="secondary"
          className="flex-1"
          onPress={onRename}
        />
        <Button
          label="Delete"
          icon="trash-can-outline"
          variant="danger"
          className="flex-1"
          onPress={deletion.run}
        />
      </View>
    </View>
  );
}

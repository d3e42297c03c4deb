import { useState } from 'react';
import { View } from 'react-native';
import type { LocalHabit } from '../../hooks/focus/useHabits';
import { useIsWide } from '../../hooks/useIsWide';
import { Card, ProgressBar, Sheet } from '../ui';
import { HabitDetail } from './HabitDetail';
import { HabitFormSheet } from './HabitFormSheet';
import { HabitRow } from './HabitRow';

/** The selected habit's calendar sits beside the list on a wide window, and in a sheet on a phone. */
export function HabitList({
  habits,
  today,
}: {
  habits: LocalHabit[];
  today: string;
}) {
  const isWide = useIsWide();
  const [selectedId, setSelectedId] = useState<string>();
  const [isRenaming, setIsRenaming] = useState(false);
  const selectedHabit =
    habits.find(({ id }) => id === selectedId) ??
    (isWide ? habits[0] : undefined);
  const doneCount = habits.filter(habit =>
    habit.checkIns.includes(today),
  ).length;
  const detail = selectedHabit && (
    <HabitDetail
      habit={selectedHabit}
      today={today}
      onRename={() => setIsRenaming(true)}
    />
  );

  return (
    <View className={`gap-3 ${isWide ? 'flex-row items-start' : ''}`}>
      <View className={`gap-3 ${isWide ? 'max-w-[416px] flex-1' : ''}`}>
        <Card
          title={
            doneCount === habits.length
              ? 'All done for today'
              : `${doneCount} of ${habits.length} done today`
          }
        >
          <ProgressBar
            label="Habits done today"
            fraction={doneCount / habits.length}
          />
        </Card>
        {habits.map(habit => (
          <HabitRow
            key={habit.id}
            habit={habit}
            today={today}
            isSelected={habit === selectedHabit}
            onOpen={() => setSelectedId(habit.id)}
          />
        ))}
      </View>
      {selectedHabit && isWide && (
        <Card title={selectedHabit.name} className="flex-1">
          {detail}
        </Card>
      )}
      {selectedHabit && !isWide && !isRenaming && (
        <Sheet
          title={selectedHabit.name}
          onClose={() => setSelectedId(undefined)}
        >
          {detail}
        </Sheet>
      )}
      {selectedHabit && isRenaming && (
        <HabitFormSheet
          habit={selectedHabit}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

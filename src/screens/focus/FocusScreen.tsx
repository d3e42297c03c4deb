import { useState } from 'react';
import { View } from 'react-native';
import { CoachMenu } from '../../components/focus/CoachMenu';
import { CoachTab } from '../../components/focus/CoachTab';
import { HabitFormSheet } from '../../components/focus/HabitFormSheet';
import { HabitsTab } from '../../components/focus/HabitsTab';
import { TimerTab } from '../../components/focus/TimerTab';
import { IconButton, Page, SegmentedControl } from '../../components/ui';
import { useCoach } from '../../hooks/focus/useCoach';
import { useHabits } from '../../hooks/focus/useHabits';
import { useIsWide } from '../../hooks/useIsWide';
import type { ScreenProps } from '../../navigation/routeParams';

const TABS = [
  { value: 'timer', label: 'Timer' },
  { value: 'habits', label: 'Habits' },
  { value: 'coach', label: 'Coach' },
] as const;

export function FocusScreen({ navigation, route }: ScreenProps<'Focus'>) {
  const tab =
    TABS.find(({ value }) => value === route.params?.tab)?.value ?? 'timer';
  const isWide = useIsWide();
  const [isAddingHabit, setIsAddingHabit] = useState(false);
  // Held above the tabs, so that habits are cached for offline use and a draft survives a change of tab.
  const habits = useHabits();
  const coach = useCoach();

  const actions = {
    timer: (
      <IconButton
        icon="history"
        label="History"
        onPress={() => navigation.navigate('FocusHistory')}
      />
    ),
    habits: (
      <IconButton
        icon="plus"
        label="Add habit"
        variant="primary"
        onPress={() => setIsAddingHabit(true)}
      />
    ),
    coach: <CoachMenu />,
  };

  return (
    <Page
      title="Focus"
      subtitle="Only you can see this"
      layout="fill"
      actions={actions[tab]}
    >
      <View className={`px-4 pb-1 pt-3 ${isWide ? 'max-w-md' : ''}`}>
        <SegmentedControl
          label="Section"
          options={TABS}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === 'timer' && <TimerTab />}
      {tab === 'habits' && (
        <HabitsTab habits={habits} onAdd={() => setIsAddingHabit(true)} />
      )}
      {tab === 'coach' && <CoachTab coach={coach} />}
      {isAddingHabit && (
        <HabitFormSheet onClose={() => setIsAddingHabit(false)} />
      )}
    </Page>
  );
}

import { formatCount } from '@worksprig/core/common';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useHabitEdits } from '../../hooks/focus/useHabitEdits';
import type { LocalHabit } from '../../hooks/focus/useHabits';
import { useAction } from '../../hooks/useAction';
import { formatIsoDate } from '../../utils/dates';
import { Icon, LEFT_ACCENT_CLASSES, Text, Touchable } from '../ui';

function CheckInToggle({
  habit,
  date,
  dayName,
}: {
  habit: LocalHabit;
  date: string;
  dayName: string;
}) {
  const { setCheckIn } = useHabitEdits();
  const isChecked = habit.checkIns.includes(date);
  const toggle = useAction(() => setCheckIn(habit, date, !isChecked));
  return (
    <Touchable
      role="checkbox"
      aria-label={`${habit.name}, ${dayName.toLowerCase()}`}
      aria-checked={isChecked}
      onPress={toggle.run}
      className="min-w-14 items-center gap-1 px-1 py-2.5"
    >
      <View
        className={`h-9 w-9 items-center justify-center rounded-full border-2 ${isChecked ? 'border-action bg-action' : 'border-muted bg-page'}`}
      >
        {isChecked && <Icon name="check" tone="on-action" />}
      </View>
      <Text variant="caption" tone="muted">
        {dayName}
      </Text>
    </Touchable>
  );
}

interface HabitRowProps {
  habit: LocalHabit;
  today: string;
  isSelected: boolean;
  onOpen(): void;
}

export function HabitRow({ habit, today, isSelected, onOpen }: HabitRowProps) {
  const status = habit.checkIns.includes(today) ? 'success' : 'neutral';
  const hasStreak = habit.streak > 0;
  return (
    <View
      className={`flex-row items-center rounded-xl border border-line bg-surface pr-2 ${LEFT_ACCENT_CLASSES[status]} ${isSelected ? 'border-y-action border-r-action' : ''}`}
    >
      <Touchable
        onPress={onOpen}
        className="flex-1 justify-center gap-0.5 self-stretch py-2.5 pl-3.5 pr-1"
      >
        <Text variant="heading" numberOfLines={2}>
          {habit.name}
        </Text>
        <View className="flex-row items-center gap-1">
          <Icon name="fire" size={16} tone={hasStreak ? 'danger' : 'neutral'} />
          <Text variant="small" tone="muted" className="shrink">
            {hasStreak
              ? `${formatCount(habit.streak, 'day')} in a row`
              : 'No streak'}
          </Text>
        </View>
      </Touchable>
      <CheckInToggle
        habit={habit}
        date={formatIsoDate(dayjs(today).subtract(1, 'day'))}
        dayName="Yesterday"
      />
      <CheckInToggle habit={habit} date={today} dayName="Today" />
    </View>
  );
}

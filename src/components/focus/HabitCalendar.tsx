import dayjs from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { formatDate, formatIsoDate } from '../../utils/dates';
import { IconButton, Text } from '../ui';

const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];
// Every month gets six rows, so that the month buttons do not move.
const WEEK_INDEXES = [0, 1, 2, 3, 4, 5];

function CalendarDay({
  date,
  today,
  isChecked,
}: {
  date: string;
  today: string;
  isChecked: boolean;
}) {
  const uncheckedTone = date > today ? 'muted' : 'ink';
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatDate(date)}, ${isChecked ? 'done' : 'not done'}`}
      className={`min-h-9 min-w-9 items-center justify-center rounded-full ${isChecked ? 'bg-action' : ''} ${date === today ? 'border-2 border-action' : ''}`}
    >
      <Text
        variant={isChecked ? 'label' : 'small'}
        tone={isChecked ? 'on-action' : uncheckedTone}
      >
        {dayjs(date).date()}
      </Text>
    </View>
  );
}

export function HabitCalendar({
  checkIns,
  today,
}: {
  checkIns: string[];
  today: string;
}) {
  const [monthOffset, setMonthOffset] = useState(0);
  const month = dayjs(today).startOf('month').add(monthOffset, 'month');
  const firstMonday = month.subtract((month.day() + 6) % 7, 'day');

  return (
    <View className="gap-1">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          variant="plain"
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <Text variant="heading">{month.format('MMMM YYYY')}</Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          variant="plain"
          isDisabled={monthOffset === 0}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View className="flex-row">
        {WEEKDAY_NAMES.map(name => (
          <Text
            key={name}
            variant="caption"
            tone="muted"
            className="flex-1 text-center"
          >
            {name}
          </Text>
        ))}
      </View>
      {WEEK_INDEXES.map(weekIndex => (
        <View key={weekIndex} className="min-h-9 flex-row">
          {WEEKDAY_NAMES.map((name, dayIndex) => {
            const day = firstMonday.add(weekIndex * 7 + dayIndex, 'day');
            const date = formatIsoDate(day);
            return (
              <View key={name} className="flex-1 items-center">
                {day.isSame(month, 'month') && (
                  <CalendarDay
                    date={date}
                    today={today}
                    isChecked={checkIns.includes(date)}
                  />
                )}
              </View>
            );
          })}
        </View>
      ))}
    </View>
  );
}

import dayjs from 'dayjs';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { CalendarView } from '../../hooks/calendar/useCalendarView';
import { useIsWide } from '../../hooks/useIsWide';
import {
  addDays,
  formatDateSpan,
  formatShortDate,
  getWeekStart,
} from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import {
  buildOptions,
  Button,
  Icon,
  IconButton,
  SegmentedControl,
  Sheet,
  Text,
  Touchable,
} from '../ui';

const VIEW_OPTIONS = buildOptions({ day: 'Day', week: 'Week', rota: 'Rota' });

interface DateNavigatorProps extends CalendarView {
  onChange(changes: Partial<CalendarView>): void;
}

function DateNavigator({ view, date, onChange }: DateNavigatorProps) {
  const { DateTimeInput } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  const weekStart = getWeekStart(date);
  const [unit, dayCount, label] =
    view === 'day'
      ? ['day', 1, formatShortDate(date)]
      : ['week', 7, formatDateSpan(weekStart, addDays(weekStart, 6))];

  return (
    <View className="min-w-72 flex-row items-center">
      <Touchable
        aria-label={`${label}: go to a date`}
        className="min-h-11 flex-1 flex-row items-center gap-1"
        onPress={() => setIsSheetOpen(true)}
      >
        <Text variant="heading" numberOfLines={1} className="shrink">
          {label}
        </Text>
        <Icon name="chevron-down" size={18} tone="muted" />
      </Touchable>
      <IconButton
        icon="chevron-left"
        variant="plain"
        label={`Previous ${unit}`}
        onPress={() => onChange({ date: addDays(date, -dayCount) })}
      />
      <Button
        variant="link"
        label="Today"
        onPress={() => onChange({ date: formatIsoDate() })}
      />
      <IconButton
        icon="chevron-right"
        variant="plain"
        label={`Next ${unit}`}
        onPress={() => onChange({ date: addDays(date, dayCount) })}
      />
      {isSheetOpen && (
        <Sheet
          title="Go to a date"
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <DateTimeInput
            mode="date"
            label="Date"
            value={dayjs(date).toDate()}
            onChange={value => onChange({ date: formatIsoDate(value) })}
          />
        </Sheet>
      )}
    </View>
  );
}

export function CalendarToolbar({
  filter,
  ...navigatorProps
}: DateNavigatorProps & { filter: ReactNode }) {
  const { view, onChange } = navigatorProps;
  const isWide = useIsWide();
  return (
    <View
      className={`px-4 pt-2 ${isWide ? 'flex-row-reverse items-center justify-between gap-4 pb-2' : 'gap-1'}`}
    >
      <View className={`flex-row gap-2 ${isWide ? 'w-96 shrink' : ''}`}>
        <View className="shrink grow">
          <SegmentedControl
            label="View"
            options={VIEW_OPTIONS}
            value={view}
            onChange={name => onChange({ view: name })}
          />
        </View>
        <View className="max-w-[42%]">{filter}</View>
      </View>
      <DateNavigator {...navigatorProps} />
    </View>
  );
}

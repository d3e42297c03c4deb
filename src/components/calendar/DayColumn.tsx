import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { formatShortDate, getLocalInstant } from '../../utils/calendarDates';
import { Touchable } from '../ui';
import { layOutDay, type CalendarEntry } from './calendarEntries';
import { EntryBlock } from './EntryBlock';

export const HOUR_LABELS = Array.from(
  { length: 24 },
  (_, hour) => `${String(hour).padStart(2, '0')}:00`,
);

/** Points per minute. */
export const MINUTE_HEIGHT = 1;

const HourCells = memo(({ date }: { date: string }) => {
  const navigation = useNavigation();
  return HOUR_LABELS.map(time => (
    <Touchable
      key={time}
      aria-label={`Add an event on ${formatShortDate(date)} at ${time}`}
      // The keyboard has the Add button, and would otherwise stop at every hour.
      tabIndex={-1}
      className="flex-1 border-t border-line active:bg-action-tint web:hover:bg-surface"
      onPress={() =>
        navigation.navigate('NewEvent', { start: getLocalInstant(date, time) })
      }
    />
  ));
});

function NowLine({ minuteOfDay }: { minuteOfDay: number }) {
  return (
    <View
      testID="now-line"
      pointerEvents="none"
      className="absolute -left-1 right-0 -mt-1 flex-row items-center"
      style={{ top: minuteOfDay * MINUTE_HEIGHT }}
    >
      <View className="h-2 w-2 rounded-full bg-danger" />
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}

interface DayColumnProps {
  date: string;
  entries: CalendarEntry[];
  width: number;
  /** Set on today's column. */
  currentMinute: number | undefined;
}

export function DayColumn({
  date,
  entries,
  width,
  currentMinute,
}: DayColumnProps) {
  return (
    <View className="flex-1 border-l border-line">
      <HourCells date={date} />
      {layOutDay(entries, date).map(
        ({ entry, startMinute, endMinute, columnIndex, columnCount }) => {
          const frame = {
            top: startMinute * MINUTE_HEIGHT,
            height: (endMinute - startMinute) * MINUTE_HEIGHT,
            left: `${(100 * columnIndex) / columnCount}%`,
            width: `${100 / columnCount}%`,
          } as const;
          return (
            <View key={entry.path} className="absolute p-px" style={frame}>
              <EntryBlock
                entry={entry}
                width={width / columnCount}
                height={frame.height}
              />
            </View>
          );
        },
      )}
      {currentMinute !== undefined && <NowLine minuteOfDay={currentMinute} />}
    </View>
  );
}

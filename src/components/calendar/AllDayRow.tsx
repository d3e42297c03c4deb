import type { CalendarEvent } from '@worksprig/core/calendar';
import { ScrollView, View } from 'react-native';
import { Text } from '../ui';
import { buildEventEntry } from './calendarEntries';
import { EntryBlock } from './EntryBlock';

const BLOCK_STYLE = { minHeight: 32 };

interface AllDayRowProps {
  dates: string[];
  events: CalendarEvent[];
  columnWidth: number;
}

/** All-day events keep their dates, whatever the device's zone. */
export function AllDayRow({ dates, events, columnWidth }: AllDayRowProps) {
  const listEventsOn = (date: string) =>
    events.filter(
      ({ allDay, startDate, endDate }) =>
        allDay && startDate <= date && date <= endDate,
    );
  if (dates.flatMap(listEventsOn).length === 0) {
    return null;
  }
  return (
    <ScrollView
      className="max-h-28 shrink-0 grow-0 border-b border-line"
      contentContainerClassName="flex-row pr-1"
    >
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={1.2}
        className="w-12 pt-2 text-center"
      >
        All day
      </Text>
      {dates.map(date => (
        <View key={date} className="flex-1 border-l border-line">
          {listEventsOn(date)
            .map(buildEventEntry)
            .map(entry => (
              <View key={entry.path} className="p-px" style={BLOCK_STYLE}>
                <EntryBlock
                  isAllDay
                  entry={entry}
                  width={columnWidth}
                  height={BLOCK_STYLE.minHeight}
                />
              </View>
            ))}
        </View>
      ))}
    </ScrollView>
  );
}

import { useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { useCurrentTime } from '../../hooks/calendar/useCurrentTime';
import { formatIsoDate } from '../../utils/dates';
import { Text, useRefreshControl } from '../ui';
import {
  getMinuteOfDay,
  MINUTES_PER_DAY,
  type CalendarEntry,
} from './calendarEntries';
import { DayColumn, HOUR_LABELS, MINUTE_HEIGHT } from './DayColumn';

const GRID_STYLE = { height: MINUTES_PER_DAY * MINUTE_HEIGHT };
const MORNING_MINUTE = 7 * 60;
const VISIBLE_AFTER_NOW_MIN = 3 * 60;

interface TimeGridProps {
  dates: string[];
  entries: CalendarEntry[];
  columnWidth: number;
  onRefresh(): Promise<unknown>;
}

export function TimeGrid({
  dates,
  entries,
  columnWidth,
  onRefresh,
}: TimeGridProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const now = useCurrentTime();
  const today = formatIsoDate(now);

  /** Opens at the morning, or as much later as it takes to show the coming hours. */
  function scrollToInitialTime(viewportHeight: number) {
    if (!hasScrolled.current && viewportHeight > 0) {
      hasScrolled.current = true;
      const nowOffset = dates.includes(today)
        ? (getMinuteOfDay(now) + VISIBLE_AFTER_NOW_MIN) * MINUTE_HEIGHT -
          viewportHeight
        : 0;
      scrollViewRef.current?.scrollTo({
        y: Math.max(MORNING_MINUTE * MINUTE_HEIGHT, nowOffset),
        animated: false,
      });
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      refreshControl={useRefreshControl(onRefresh)}
      onLayout={event => scrollToInitialTime(event.nativeEvent.layout.height)}
    >
      <View
        className="my-3 flex-row border-b border-line pr-1"
        style={GRID_STYLE}
      >
        <View aria-hidden className="w-12">
          {HOUR_LABELS.map(label => (
            <View key={label} className="flex-1">
              <Text
                variant="caption"
                tone="muted"
                maxFontSizeMultiplier={1.2}
                className="-mt-2 text-center"
              >
                {label}
              </Text>
            </View>
          ))}
        </View>
        {dates.map(date => (
          <DayColumn
            key={date}
            date={date}
            entries={entries}
            width={columnWidth}
            currentMinute={date === today ? getMinuteOfDay(now) : undefined}
          />
        ))}
      </View>
    </ScrollView>
  );
}

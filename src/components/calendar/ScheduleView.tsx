import { hasOverlap } from '@worksprig/core/calendar';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSchedule, type Audience } from '../../hooks/calendar/useSchedule';
import {
  formatWeekdayDate,
  getDayRange,
  getRangeFilter,
  getWeekStart,
  listWeekDates,
} from '../../utils/calendarDates';
import { ErrorState, LoadingRows, Text, Touchable } from '../ui';
import { AllDayRow } from './AllDayRow';
import { buildEventEntry, buildShiftEntry } from './calendarEntries';
import { DayHeading } from './DayHeading';
import { TimeGrid } from './TimeGrid';

// The hour labels at the left and the padding at the right.
const GUTTER_WIDTH = 52;

interface ScheduleViewProps {
  date: string;
  isWeek: boolean;
  audience: Audience;
  onOpenDay(date: string): void;
}

function EmptyGridHint() {
  return (
    <View
      pointerEvents="none"
      className="absolute inset-0 items-center justify-center pl-14 pr-2"
    >
      <View className="items-center rounded-xl border border-line bg-surface px-6 py-4">
        <Text variant="heading">Nothing planned</Text>
        <Text variant="small" tone="muted">
          Tap a time to add an event.
        </Text>
      </View>
    </View>
  );
}

/** The day and week views. Both read the whole week, so moving between its days is instant. */
export function ScheduleView({
  date,
  isWeek,
  audience,
  onOpenDay,
}: ScheduleViewProps) {
  const { data, error, refetch } = useSchedule(
    getRangeFilter(getWeekStart(date), 7),
    audience,
  );
  const [width, setWidth] = useState(useWindowDimensions().width);
  const { events = [], shifts = [] } = data ?? {};
  const dates = isWeek ? listWeekDates(date) : [date];
  const columnWidth = (width - GUTTER_WIDTH) / dates.length;
  const entries = [
    ...events.filter(event => !event.allDay).map(buildEventEntry),
    ...shifts.map(buildShiftEntry),
  ];
  const visibleRange = getDayRange(
    isWeek ? getWeekStart(date) : date,
    dates.length,
  );
  const isEmpty = ![...events, ...shifts].some(record =>
    hasOverlap(record, visibleRange),
  );

  return (
    <View
      className="flex-1"
      onLayout={event => setWidth(event.nativeEvent.layout.width || width)}
    >
      <View
        className={`flex-row border-b border-line ${isWeek ? 'pl-12 pr-1' : 'px-1'}`}
      >
        {listWeekDates(date).map(day => (
          <Touchable
            key={day}
            aria-label={formatWeekdayDate(day)}
            className="flex-1"
            onPress={() => onOpenDay(day)}
          >
            <DayHeading date={day} isSelected={!isWeek && day === date} />
          </Touchable>
        ))}
      </View>
      <AllDayRow dates={dates} events={events} columnWidth={columnWidth} />
      {error && !data ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        // The grid stays mounted while another week loads, which keeps its scroll position.
        <View className="flex-1">
          <TimeGrid
            dates={dates}
            entries={entries}
            columnWidth={columnWidth}
            onRefresh={refetch}
          />
          {data ? (
            isEmpty && <EmptyGridHint />
          ) : (
            <View
              pointerEvents="none"
              className="absolute left-14 right-2 top-4"
            >
              <LoadingRows rowCount={3} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

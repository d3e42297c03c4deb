import type { EventDetail } from '@worksprig/core/calendar';
import { formatDatedRange, formatWeekdayDate } from '../../utils/calendarDates';
import { formatDate } from '../../utils/dates';
import { Card, Row, RowGroup, Text } from '../ui';
import { SOURCE_STATUSES } from './calendarEntries';
import { formatReminder, REPEAT_LABELS } from './eventLabels';

function formatEventTime(event: EventDetail): string {
  const { allDay, startDate, endDate } = event;
  if (!allDay) {
    return formatDatedRange(event, formatWeekdayDate);
  }
  return startDate === endDate
    ? `${formatWeekdayDate(startDate)}, all day`
    : `${formatWeekdayDate(startDate)} to ${formatWeekdayDate(endDate)}`;
}

export function EventSummary({ event }: { event: EventDetail }) {
  const { repeat, repeatUntil, place, reminderMin } = event;
  return (
    <Card accent={SOURCE_STATUSES[event.source]}>
      <Text role="heading" aria-level={2} variant="title">
        {event.title}
      </Text>
      <RowGroup>
        <Row icon="clock-outline" title={formatEventTime(event)} />
        {repeat ? (
          <Row
            icon="repeat"
            title={REPEAT_LABELS[repeat]}
            subtitle={
              repeatUntil ? `Until ${formatDate(repeatUntil)}` : undefined
            }
          />
        ) : null}
        {place ? <Row icon="map-marker-outline" title={place} /> : null}
        {reminderMin !== null && (
          <Row icon="bell-outline" title={formatReminder(reminderMin)} />
        )}
      </RowGroup>
    </Card>
  );
}

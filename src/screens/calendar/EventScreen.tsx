import { getEvent } from '@worksprig/core/calendar';
import { EventBookings } from '../../components/booking/EventBookings';
import { EventActions } from '../../components/calendar/EventActions';
import { EventPeople } from '../../components/calendar/EventPeople';
import { EventSummary } from '../../components/calendar/EventSummary';
import { Card, Page, QueryView, Text } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function EventScreen({ route }: ScreenProps<'EventDetail'>) {
  const { id, date } = route.params;
  return (
    <QueryView
      query={useOperationQuery(getEvent, { id, occurrenceDate: date })}
      pageTitle="Event"
    >
      {event => (
        <Page
          title={event.source === 'booking' ? 'Booking' : 'Event'}
          layout="form"
          actions={<EventActions event={event} />}
        >
          <EventSummary event={event} />
          {event.notes ? (
            <Card overline="Notes">
              <Text selectable>{event.notes}</Text>
            </Card>
          ) : null}
          {event.source === 'booking' && <EventBookings eventId={id} />}
          <EventPeople event={event} />
        </Page>
      )}
    </QueryView>
  );
}

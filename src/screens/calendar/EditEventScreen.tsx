import { getEvent } from '@worksprig/core/calendar';
import { EventForm } from '../../components/calendar/EventForm';
import { QueryView, showToast } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function EditEventScreen({
  navigation,
  route,
}: ScreenProps<'EditEvent'>) {
  const { id, date } = route.params;
  return (
    <QueryView
      query={useOperationQuery(getEvent, { id, occurrenceDate: date })}
      pageTitle="Edit event"
    >
      {event => (
        <EventForm
          event={event}
          onSaved={savedEvent => {
            showToast('Event saved');
            // An edited occurrence has a new id.
            navigation.popTo('EventDetail', {
              id: savedEvent.id,
              date: savedEvent.startDate,
            });
          }}
        />
      )}
    </QueryView>
  );
}

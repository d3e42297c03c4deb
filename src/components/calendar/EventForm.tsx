import { createEvent, updateEvent } from '@worksprig/core/calendar';
import {
  useEventForm,
  type EventFormOptions,
} from '../../hooks/calendar/useEventForm';
import {
  buildOptions,
  FormPage,
  Notice,
  SegmentedField,
  TextField,
} from '../ui';
import { formatReminder } from './eventLabels';
import { EventPeopleFields } from './EventPeopleFields';
import { EventRepeatFields, EventTimeFields } from './EventTimeFields';
import { ValueSelectField } from './ValueSelectField';

const REMINDER_CHOICES_MIN = [null, 0, 5, 10, 30, 60, 120, 1440, 10_080];
const SCOPE_OPTIONS = buildOptions({
  this: 'This one',
  following: 'This and following',
});

export function EventForm(options: EventFormOptions) {
  const { event, contact } = options;
  const form = useEventForm(options);
  const isBooking = event?.source === 'booking';
  const canRepeat =
    !isBooking && (!event?.repeat || form.values.scope === 'following');

  return (
    <FormPage
      form={form}
      title={event ? 'Edit event' : 'New event'}
      operation={event ? updateEvent : createEvent}
    >
      {isBooking && (
        <Notice message="Guests get an email if you change the time or the place." />
      )}
      {event?.repeat ? (
        <SegmentedField name="scope" label="Change" options={SCOPE_OPTIONS} />
      ) : null}
      <TextField name="title" label="Title" />
      <EventTimeFields />
      {canRepeat && <EventRepeatFields />}
      <TextField
        name="place"
        label="Place"
        placeholder="A room, an address or a call link"
      />
      <EventPeopleFields
        initialContacts={event?.contacts ?? (contact ? [contact] : [])}
      />
      <ValueSelectField
        name="reminderMin"
        label="Reminder"
        hint={
          form.values.allDay
            ? 'Counted from 09:00 on the first day.'
            : undefined
        }
        values={REMINDER_CHOICES_MIN}
        formatValue={formatReminder}
      />
      <TextField name="notes" label="Notes" multiline />
    </FormPage>
  );
}

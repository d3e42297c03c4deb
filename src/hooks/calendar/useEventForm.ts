import {
  createEvent,
  END_BEFORE_START_ISSUE,
  eventFieldsSchema,
  eventTargetSchema,
  isEndAfterStart,
  updateEvent,
  type EditScope,
  type EventDetail,
  type EventFields,
} from '@worksprig/core/calendar';
import dayjs from 'dayjs';
import { useEffect, useRef, useState } from 'react';
import { getLocalInstant } from '../../utils/calendarDates';
import { getDeviceTimeZone } from '../../utils/dates';
import { useNotificationPermissionPrompt } from '../notifications/useNotificationPermissionPrompt';
import { useApiCall } from '../useApiCall';
import { pickChangedFields, useForm } from '../useForm';

const DEFAULT_REMINDER_MIN = 10;

const eventFormSchema = eventFieldsSchema
  .omit({ timeZone: true })
  .extend({ scope: eventTargetSchema.shape.scope })
  .refine(isEndAfterStart, END_BEFORE_START_ISSUE);

export type EventFormValues = Omit<EventFields, 'timeZone'> & {
  scope: EditScope;
};

export interface EventFormOptions {
  event?: EventDetail;
  /** For a new event. */
  start?: string;
  contact?: { id: string; name: string };
  onSaved(event: EventDetail): void;
}

function buildInitialValues({
  event,
  start,
  contact,
}: EventFormOptions): EventFormValues {
  if (event) {
    // The server widens an all-day event to whole days, so any time on its first and last day will do.
    const allDayRange = {
      start: getLocalInstant(event.startDate, '09:00'),
      end: getLocalInstant(event.endDate, '17:00'),
    };
    return { ...event, ...(event.allDay && allDayRange), scope: 'this' };
  }
  const startTime = start
    ? dayjs(start)
    : dayjs().add(1, 'hour').startOf('hour');
  return {
    title: '',
    start: startTime.toISOString(),
    end: startTime.add(1, 'hour').toISOString(),
    allDay: false,
    place: '',
    notes: '',
    attendeeIds: [],
    contactId: contact?.id ?? null,
    repeat: null,
    repeatUntil: null,
    reminderMin: DEFAULT_REMINDER_MIN,
    scope: 'this',
  };
}

function buildChanges(
  fields: Omit<EventFields, 'timeZone'>,
  initialValues: EventFormValues,
): Partial<EventFields> {
  const changes = pickChangedFields(fields, initialValues);
  const { start, end, allDay } = fields;
  const hasNewDays =
    changes.allDay !== undefined ||
    (allDay && Boolean(changes.start ?? changes.end));
  return hasNewDays
    ? { ...changes, start, end, timeZone: getDeviceTimeZone() }
    : changes;
}

export function useEventForm(options: EventFormOptions) {
  const { event, onSaved } = options;
  const call = useApiCall();
  const promptForNotifications = useNotificationPermissionPrompt();
  const [initialValues] = useState(() => buildInitialValues(options));
  const form = useForm({
    schema: eventFormSchema,
    initialValues,
    async onSubmit({ scope, ...fields }) {
      const savedEvent = await (event
        ? call(updateEvent, {
            id: event.id,
            ...(event.repeat && { occurrenceDate: event.startDate, scope }),
            ...buildChanges(fields, initialValues),
          })
        : call(createEvent, { ...fields, timeZone: getDeviceTimeZone() }));
      onSaved(savedEvent);
      promptForNotifications();
    },
  });

  // Moving the start moves the end with it.
  const { setFieldValue } = form;
  const { start, end } = form.values;
  const previousStart = useRef(start);
  useEffect(() => {
    const shiftMs = dayjs(start).diff(previousStart.current);
    previousStart.current = start;
    if (shiftMs !== 0) {
      setFieldValue('end', dayjs(end).add(shiftMs, 'ms').toISOString());
    }
  }, [start, end, setFieldValue]);

  return form;
}

import { createEvent } from '@worksprig/core/calendar';
import { createSampleContact } from '../contacts/samples';

const SAMPLE_EVENT = {
  title: 'Team meeting',
  start: '2027-06-14T09:00:00.000Z',
  end: '2027-06-14T10:00:00.000Z',
};

export function createSampleEvent(client, fields = {}) {
  return client.call(createEvent, { ...SAMPLE_EVENT, ...fields });
}

async function createEventInput(owner) {
  const contact = await createSampleContact(owner);
  const { id } = await createSampleEvent(owner, {
    place: 'Studio 1',
    notes: 'Bring the figures',
    attendeeIds: [owner.user.id, contact.id],
    contactId: contact.id,
    repeat: 'weekly',
    repeatUntil: '2027-12-31',
    reminderMin: 10,
  });
  return { id };
}

export const operationSamples = {
  events_create: () => SAMPLE_EVENT,
  events_get: createEventInput,
  events_delete: createEventInput,
  events_update: async owner => ({
    ...(await createEventInput(owner)),
    title: 'Planning',
    start: '2027-06-14T08:00:00.000Z',
    end: '2027-06-14T11:00:00.000Z',
    timeZone: 'Europe/Paris',
    place: 'Studio 2',
    notes: '',
    attendeeIds: [],
    contactId: null,
    repeat: 'daily',
    repeatUntil: null,
    reminderMin: null,
  }),
};

import {
  createEvent,
  deleteEvent,
  getEvent,
  listEvents,
  updateEvent,
} from '@worksprig/core/calendar';
import {
  deleteContact,
  listContactTimeline,
  tagContacts,
} from '@worksprig/core/contacts';
import { beforeEach, expect, test } from 'vitest';
import {
  calendarModule,
  listTodayEvents,
} from '../../../server/src/modules/calendar';
import { createSampleContact } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import { createSampleEvent } from './samples';
import { buildRange } from './support';

const server = await startTestServer();
await server.setTime('2027-06-01T12:00:00Z');
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'Europe/London' });
});

async function listTitles(input) {
  return (await owner.call(listEvents, input)).items.map(event => event.title);
}

test('an end before the start is refused by its field', async () => {
  const response = await owner.send(createEvent, {
    title: 'Backwards',
    ...buildRange('2027-06-14', '10:00', '09:00'),
  });

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.errors)).toEqual(['end']);
});

test('a start moved past the stored end is refused by the end field', async () => {
  const { id } = await createSampleEvent(owner);

  const response = await owner.send(updateEvent, {
    id,
    start: '2027-06-15T09:00:00Z',
  });

  expect(Object.keys(response.body.errors)).toEqual(['end']);
});

test('an all-day event covers whole days in its zone', async () => {
  const event = await createSampleEvent(owner, {
    allDay: true,
    start: '2027-10-30T12:00:00Z',
    end: '2027-10-31T12:00:00Z',
  });

  expect(event).toMatchObject({
    start: '2027-10-29T23:00:00.000Z',
    end: '2027-11-01T00:00:00.000Z',
    startDate: '2027-10-30',
    endDate: '2027-10-31',
  });
});

test('events are found by folded words and by dates in the caller’s zone', async () => {
  await createSampleEvent(owner, {
    title: 'Café open day',
    ...buildRange('2027-03-31', '22:00', '22:30'),
  });
  await createSampleEvent(owner, {
    title: 'Open cafe night',
    ...buildRange('2027-03-31', '23:00', '23:30'),
  });
  await createSampleEvent(owner, {
    title: 'Stock check',
    ...buildRange('2027-03-10', '09:00', '10:00'),
  });

  expect(
    await listTitles({ q: 'OPEN cafe', from: '2027-03-01', to: '2027-03-31' }),
  ).toEqual(['Café open day']);
});

test('a member’s events are those that they organise or attend', async () => {
  const member = await server.createMember(owner);
  await createSampleEvent(member, { title: 'Organised' });
  await createSampleEvent(owner, {
    title: 'Attended',
    attendeeIds: [member.user.id],
  });
  await createSampleEvent(owner, { title: 'Unrelated' });

  expect(await listTitles({ memberId: member.user.id })).toEqual([
    'Organised',
    'Attended',
  ]);
});

test('today’s events follow the user’s zone', async () => {
  await createSampleEvent(owner, {
    title: 'Today',
    ...buildRange('2027-05-31', '23:00', '23:30'),
  });
  await createSampleEvent(owner, {
    title: 'Tomorrow',
    ...buildRange('2027-06-01', '23:00', '23:30'),
  });

  expect(await listTodayEvents(owner.context)).toMatchObject([
    { title: 'Today' },
  ]);
});

test('an attending member is told of the event, its move and its deletion', async () => {
  const member = await server.createMember(owner);
  const { id } = await createSampleEvent(owner, {
    attendeeIds: [member.user.id],
  });
  await owner.call(updateEvent, { id, notes: 'No notice for this' });
  await owner.call(updateEvent, {
    id,
    ...buildRange('2027-06-15', '09:00', '10:00'),
  });
  await owner.call(deleteEvent, { id });

  const subjects = (await server.readMail(member.user.email))
    .slice(1)
    .map(message => message.subject);

  expect(subjects.sort()).toEqual([
    'Cancelled: Team meeting',
    'Moved: Team meeting',
    'You’re invited: Team meeting',
  ]);
});

test('a contact of another workspace cannot attend', async () => {
  const foreignContact = await createSampleContact(await server.createOwner());

  await expect(
    createSampleEvent(owner, { attendeeIds: [foreignContact.id] }),
  ).rejects.toMatchObject({ problem: { status: 404 } });
  expect(await listTitles()).toEqual([]);
});

test('selecting by event gives the attending contacts and the event’s own contact', async () => {
  const [attendee, subject] = [
    await createSampleContact(owner),
    await createSampleContact(owner),
  ];
  await createSampleContact(owner);
  const event = await createSampleEvent(owner, {
    attendeeIds: [owner.user.id, attendee.id],
    contactId: subject.id,
  });

  expect(
    await owner.call(tagContacts, {
      select: { eventId: event.id },
      add: ['fair'],
    }),
  ).toMatchObject({ changed: 2 });
});

test('a list counts 5,000 attendees without their ids', async () => {
  const contacts = await server.query(
    `insert into contacts (workspace_id, id, created_at, email, search_text)
     select $1, gen_random_uuid(), now(), n || '@example.com', '' from generate_series(1, 5000) as n returning id`,
    [owner.workspace.id],
  );
  const event = await createSampleEvent(owner, {
    attendeeIds: contacts.map(contact => contact.id),
  });

  const [item] = (await owner.call(listEvents)).items;

  expect(event.attendeeIds).toHaveLength(5000);
  expect(item.contactCount).toBe(5000);
  expect(item).not.toHaveProperty('attendeeIds');
});

test('an event is on its contact’s timeline once', async () => {
  const { id } = await createSampleContact(owner);
  const event = await createSampleEvent(owner, {
    attendeeIds: [id],
    contactId: id,
  });

  const { items } = await owner.call(listContactTimeline, { id });

  expect(items).toMatchObject([
    { kind: 'event', link: { type: 'event', id: event.id } },
  ]);
});

test('an event outlives its contact', async () => {
  const { id } = await createSampleContact(owner);
  const event = await createSampleEvent(owner, {
    attendeeIds: [id],
    contactId: id,
  });

  await owner.call(deleteContact, { id });

  expect(await owner.call(getEvent, { id: event.id })).toMatchObject({
    attendeeIds: [],
    contactId: null,
  });
});

test('a merge moves attendance to the surviving contact', async () => {
  const [source, target] = [
    await createSampleContact(owner),
    await createSampleContact(owner),
  ];
  const { id } = await createSampleEvent(owner, {
    attendeeIds: [source.id, target.id],
    contactId: source.id,
  });

  await calendarModule.moveContactRecords(owner.context, source.id, target.id);
  await owner.call(deleteContact, { id: source.id });

  expect(await owner.call(getEvent, { id })).toMatchObject({
    attendeeIds: [target.id],
    contactId: target.id,
  });
});

test('the events of a member who leaves pass to the owner', async () => {
  const member = await server.createMember(owner);
  const { id } = await createSampleEvent(member, {
    attendeeIds: [member.user.id],
  });

  await calendarModule.reassignMemberRecords(owner.context, member.user.id);

  expect(await owner.call(getEvent, { id })).toMatchObject({
    organizerId: owner.user.id,
    attendeeIds: [],
  });
});

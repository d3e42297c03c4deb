import {
  bookSlot,
  cancelBooking,
  listBookings,
  updateBookingPage,
} from '@worksprig/core/booking';
import { deleteEvent, listEvents, updateEvent } from '@worksprig/core/calendar';
import { deleteContact, listContacts } from '@worksprig/core/contacts';
import { beforeEach, expect, test } from 'vitest';
import { buildInstants, buildRange, parseCalendar } from '../calendar/support';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { buildBookingInput, createSamplePage, listSlotStarts } from './samples';

const DATE = '2027-06-14';
const [FIRST_START, SECOND_START, THIRD_START] = buildInstants(
  DATE,
  '09:00',
  '10:00',
  '11:00',
);

const server = await startTestServer();
const { guest } = server;
let owner;
let page;
let booking;

beforeEach(async () => {
  await server.setTime('2027-06-01T12:00:00Z');
  owner = await server.createOwner({ timeZone: 'UTC' });
  page = await createSamplePage(owner, { place: 'Studio 1, Quay Street' });
  booking = await guest.call(
    bookSlot,
    buildBookingInput(page, FIRST_START, { timeZone: 'Asia/Tokyo' }),
  );
  await server.runJobs();
});

async function readLatestInvitation({ email }) {
  const { attachments } = (await server.readMail(email)).at(-1);
  const { method, events } = parseCalendar(
    attachments
      .find(file => file.contentType === 'text/calendar')
      .content.toString(),
  );
  return { method, ...events[0] };
}

async function countReminders() {
  return (await server.readMail(booking.email)).filter(message =>
    message.subject.startsWith('Reminder'),
  ).length;
}

function postReschedule({ manageUrl }, start) {
  return guest.request('POST', `${manageUrl}/reschedule`, {
    body: new URLSearchParams({ start }),
  });
}

function postCancel({ manageUrl }) {
  return guest.request('POST', `${manageUrl}/cancel`);
}

test('the confirmation carries a complete invitation', async () => {
  expect(await readLatestInvitation(booking)).toMatchObject({
    method: 'REQUEST',
    uid: booking.id,
    sequence: 0,
    stamp: '2027-06-01T12:00:00Z',
    start: '2027-06-14T09:00:00Z',
    end: '2027-06-14T10:00:00Z',
    location: 'Studio 1, Quay Street',
    organizer: `mailto:${owner.user.email}`,
    attendees: [{ name: 'Grace Guest', address: `mailto:${booking.email}` }],
  });
});

test('a name with quotes and punctuation leaves the invitation readable', async () => {
  const other = await guest.call(
    bookSlot,
    buildBookingInput(page, SECOND_START, {
      name: 'Zoë "Zo": D’Arcy; Jr, PhD',
    }),
  );

  expect((await readLatestInvitation(other)).attendees).toEqual([
    { name: "Zoë 'Zo': D’Arcy; Jr, PhD", address: `mailto:${other.email}` },
  ]);
});

test('the confirmation gives the time in the guest’s zone', async () => {
  const [message] = await server.readMail(booking.email);

  expect(message.text).toContain('Monday 14 June 2027, 18:00–19:00');
  expect(message.text).toContain('Asia/Tokyo (GMT+9)');
});

test('opening the links in the mail changes nothing', async () => {
  const url = extractLink(
    (await server.readMail(booking.email))[0],
    '/booking/',
  );

  for (const path of ['', '/cancel', '/reschedule', '/invitation.ics']) {
    expect((await guest.request('GET', url + path)).status).toBe(200);
  }
  expect((await owner.call(listBookings)).items).toMatchObject([
    { status: 'confirmed', start: FIRST_START },
  ]);
});

test('rescheduling moves the event and frees the old slot', async () => {
  await postReschedule(booking, SECOND_START);

  expect((await owner.call(listEvents)).items).toMatchObject([
    { id: booking.eventId, start: SECOND_START },
  ]);
  expect(await listSlotStarts(guest, page, DATE)).toEqual([
    FIRST_START,
    THIRD_START,
  ]);
});

test('rescheduling to a taken slot keeps the booking', async () => {
  await guest.call(bookSlot, buildBookingInput(page, SECOND_START));

  const response = await postReschedule(booking, SECOND_START);

  expect(response.body).toContain('Slot taken');
  expect((await owner.call(listBookings)).items[0]).toMatchObject({
    id: booking.id,
    start: FIRST_START,
  });
});

test('a guest who changes class leaves the others in theirs', async () => {
  const classPage = await createSamplePage(owner, { capacity: 3 });
  const mover = await guest.call(
    bookSlot,
    buildBookingInput(classPage, SECOND_START),
  );
  await guest.call(bookSlot, buildBookingInput(classPage, SECOND_START));

  await postReschedule(mover, THIRD_START);

  expect(
    (await owner.call(listEvents, { from: SECOND_START })).items,
  ).toMatchObject([
    { start: SECOND_START, contactCount: 1 },
    { start: THIRD_START, contactCount: 1 },
  ]);
});

test.each([
  ['the guest', () => postReschedule(booking, SECOND_START)],
  [
    'the host',
    () =>
      owner.call(updateEvent, {
        id: booking.eventId,
        ...buildRange(DATE, '10:00', '11:00'),
      }),
  ],
])(
  'a move by %s keeps the UID and raises SEQUENCE',
  async (_actor, moveBooking) => {
    await moveBooking();

    expect(await readLatestInvitation(booking)).toMatchObject({
      method: 'REQUEST',
      uid: booking.id,
      sequence: 1,
      start: '2027-06-14T10:00:00Z',
    });
  },
);

test.each([
  ['the guest cancels', () => postCancel(booking)],
  ['the host cancels', () => owner.call(cancelBooking, { id: booking.id })],
  [
    'the host deletes the event',
    () => owner.call(deleteEvent, { id: booking.eventId }),
  ],
])(
  'when %s, the guest gets a CANCEL and the slot is free',
  async (_cause, endBooking) => {
    await endBooking();

    expect(await readLatestInvitation(booking)).toMatchObject({
      method: 'CANCEL',
      status: 'CANCELLED',
      uid: booking.id,
      sequence: 1,
    });
    expect(
      (await owner.call(listBookings, { view: 'cancelled' })).items,
    ).toHaveLength(1);
    expect(await listSlotStarts(guest, page, DATE)).toContain(FIRST_START);
  },
);

test('cancelling twice tells the host once', async () => {
  await postCancel(booking);
  await postCancel(booking);

  expect(
    (await server.readMail(owner.user.email)).filter(message =>
      message.subject.includes('cancelled'),
    ),
  ).toHaveLength(1);
});

test('the host’s notes do not mail the guest', async () => {
  await owner.call(updateEvent, {
    id: booking.eventId,
    notes: 'Offer the discount',
  });

  expect(await server.readMail(booking.email)).toHaveLength(1);
});

test('a guest cannot cancel a booking that has begun', async () => {
  await server.setTime(FIRST_START);

  expect((await postCancel(booking)).body.code).toBe('booking_closed');
});

test('the guest is reminded a day before', async () => {
  await server.setTime('2027-06-13T08:00:00Z');
  expect(await countReminders()).toBe(0);

  await server.setTime('2027-06-13T09:01:00Z');
  expect(await countReminders()).toBe(1);
});

test('the reminder follows a move', async () => {
  await postReschedule(booking, '2027-06-20T09:00:00.000Z');

  await server.setTime('2027-06-13T09:01:00Z');
  expect(await countReminders()).toBe(0);

  await server.setTime('2027-06-19T09:01:00Z');
  expect(await countReminders()).toBe(1);
});

test('a cancelled booking has no reminder', async () => {
  await postCancel(booking);

  await server.setTime('2027-06-13T09:01:00Z');

  expect(await countReminders()).toBe(0);
});

async function deleteGuestContact() {
  const { items } = await owner.call(listContacts, { q: booking.email });
  await owner.call(deleteContact, { id: items[0].id });
}

test('deleting the guest’s contact frees the slot', async () => {
  await deleteGuestContact();

  expect(await listSlotStarts(guest, page, DATE)).toContain(FIRST_START);
});

test('deleting the guest’s contact mails a cancellation', async () => {
  await deleteGuestContact();

  expect((await readLatestInvitation(booking)).method).toBe('CANCEL');
});

test('a booked slot stays taken after the page gets another host', async () => {
  const member = await server.createMember(owner);

  await owner.call(updateBookingPage, { id: page.id, hostId: member.user.id });

  expect(await listSlotStarts(guest, page, DATE)).toEqual([
    SECOND_START,
    THIRD_START,
  ]);
});

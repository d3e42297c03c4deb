import { bookSlot, listBookings } from '@worksprig/core/booking';
import { listEvents } from '@worksprig/core/calendar';
import {
  countSegment,
  deleteContact,
  listContacts,
  listContactTimeline,
} from '@worksprig/core/contacts';
import {
  createMailingList,
  deleteMailingList,
} from '@worksprig/core/mailingLists';
import { beforeEach, describe, expect, test } from 'vitest';
import { bookingModule } from '../../../server/src/modules/booking';
import { createSampleEvent } from '../calendar/samples';
import { buildRange } from '../calendar/support';
import { createSampleContact } from '../contacts/samples';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { buildBookingInput, createSamplePage, listSlotStarts } from './samples';

const DATE = '2027-06-14';
const START = `${DATE}T09:00:00.000Z`;

const server = await startTestServer();
const { guest } = server;
await server.setTime('2027-06-01T12:00:00Z');
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

function bookFirstSlot(page, fields) {
  return guest.call(bookSlot, buildBookingInput(page, START, fields));
}

function postForm(page, fields) {
  return guest.request('POST', page.url, {
    headers: { Accept: 'text/html' },
    body: new URLSearchParams(buildBookingInput(page, START, fields)),
  });
}

async function getOnlyContact() {
  return (await owner.call(listContacts)).items[0];
}

test('a booking is an event on the host’s calendar', async () => {
  await bookFirstSlot(await createSamplePage(owner, { place: 'Studio 1' }));

  expect((await owner.call(listEvents)).items).toMatchObject([
    {
      title: 'Intro call with Grace Guest',
      start: START,
      place: 'Studio 1',
      source: 'booking',
      organizerId: owner.user.id,
      contactId: (await getOnlyContact()).id,
    },
  ]);
});

test('a booking is on the contact’s timeline', async () => {
  await bookFirstSlot(await createSamplePage(owner));

  const { items } = await owner.call(listContactTimeline, {
    id: (await getOnlyContact()).id,
  });

  expect(items).toMatchObject([
    { kind: 'booked', title: 'Booked “Intro call” for 14 June, 09:00' },
  ]);
});

test('a segment finds who booked a given page', async () => {
  const [bookedPage, otherPage] = [
    await createSamplePage(owner),
    await createSamplePage(owner),
  ];
  await bookFirstSlot(bookedPage);
  const countGuests = async page =>
    (
      await owner.call(countSegment, {
        rules: [{ field: 'booked', op: 'has', value: page.id }],
      })
    ).total;

  expect([await countGuests(bookedPage), await countGuests(otherPage)]).toEqual(
    [1, 0],
  );
});

test('a merge moves bookings to the surviving contact', async () => {
  await bookFirstSlot(await createSamplePage(owner));
  const [source, target] = [
    await getOnlyContact(),
    await createSampleContact(owner),
  ];

  await bookingModule.moveContactRecords(owner.context, source.id, target.id);
  await owner.call(deleteContact, { id: source.id });

  expect((await owner.call(listBookings)).items).toMatchObject([
    { contactId: target.id },
  ]);
});

test.each([
  { answers: ['', 'A knee'] },
  { answers: { 'Injuries?': 'A knee' } },
])(
  'answers given as $answers are stored with their questions',
  async fields => {
    await bookFirstSlot(
      await createSamplePage(owner, { questions: ['Why?', 'Injuries?'] }),
      fields,
    );

    expect((await owner.call(listBookings)).items[0].answers).toEqual([
      { question: 'Injuries?', answer: 'A knee' },
    ]);
  },
);

test('the host is notified, with the answers', async () => {
  const host = await server.createMember(owner);
  const page = await createSamplePage(owner, {
    hostId: host.user.id,
    questions: ['Why?'],
  });

  const message = await server.readNextMail(host.user.email, () =>
    bookFirstSlot(page, { answers: ['To learn'] }),
  );

  expect(message.subject).toBe('Grace Guest booked “Intro call”');
  expect(message.text).toContain('To learn');
});

describe('a class', () => {
  test('is offered until its seats are taken', async () => {
    const page = await createSamplePage(owner, { capacity: 2 });

    await bookFirstSlot(page);
    expect(await listSlotStarts(guest, page, DATE)).toContain(START);

    await bookFirstSlot(page);
    expect(await listSlotStarts(guest, page, DATE)).not.toContain(START);
  });

  test('is not offered once another event of its host overlaps it', async () => {
    const page = await createSamplePage(owner, { capacity: 2 });
    await bookFirstSlot(page);

    await createSampleEvent(owner, buildRange(DATE, '09:30', '09:45'));

    expect(await listSlotStarts(guest, page, DATE)).not.toContain(START);
  });

  test('gives a repeated submit no second seat', async () => {
    const input = buildBookingInput(
      await createSamplePage(owner, { capacity: 5 }),
      START,
    );
    await guest.call(bookSlot, input);

    expect((await guest.send(bookSlot, input)).body.code).toBe(
      'already_booked',
    );
  });
});

describe('the hosted form', () => {
  test('shows an invalid address by its field, and keeps the rest as text', async () => {
    const page = await createSamplePage(owner, { questions: ['Why?'] });

    const { status, body } = await postForm(page, {
      email: 'grace@',
      'answers.0': '<b>Curious</b>',
    });

    expect(status).toBe(422);
    expect(body).toContain('id="email-error"');
    expect(body).toContain('&lt;b&gt;Curious&lt;/b&gt;</textarea>');
  });

  test('refuses a character that cannot be stored, by its field', async () => {
    const { body } = await postForm(await createSamplePage(owner), {
      name: 'Grace\0',
    });

    expect(body).toContain('id="name-error"');
  });
});

describe('a page with a mailing list', () => {
  let list;
  let page;

  beforeEach(async () => {
    list = await owner.call(createMailingList, {
      name: 'Newsletter',
      slug: owner.workspace.id,
    });
    page = await createSamplePage(owner, { mailingListId: list.id });
  });

  async function countOptInMail(fields) {
    const email = generateEmail();
    await postForm(page, { email, ...fields });
    return (await server.readMail(email)).filter(message =>
      message.text.includes('/join/confirm/'),
    ).length;
  }

  test('shows an unticked box, whatever the link says', async () => {
    const { body } = await guest.request(
      'GET',
      `${page.url}?joinMailingList=on`,
    );

    expect(body).toContain('<input type="checkbox" name="joinMailingList"/>');
  });

  test('starts no opt-in while the box is unticked', async () => {
    expect(await countOptInMail()).toBe(0);
  });

  test('starts a double opt-in, which leaves consent unknown, when the box is ticked', async () => {
    expect(await countOptInMail({ joinMailingList: 'on' })).toBe(1);
    expect(await getOnlyContact()).toMatchObject({ consent: 'unknown' });
  });

  test('still takes bookings after the list is deleted', async () => {
    await owner.call(deleteMailingList, { id: list.id });

    expect((await postForm(page, { joinMailingList: 'on' })).status).toBe(303);
  });
});

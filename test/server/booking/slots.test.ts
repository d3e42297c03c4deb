import { bookSlot, listBookings, listSlots } from '@worksprig/core/booking';
import { listContacts } from '@worksprig/core/contacts';
import { createShift } from '@worksprig/core/rota';
import { beforeEach, expect, test } from 'vitest';
import { createSampleEvent } from '../calendar/samples';
import {
  buildInstants,
  buildRange,
  describeInServerZones,
} from '../calendar/support';
import { createSampleContact } from '../contacts/samples';
import { buildShiftInput } from '../rota/samples';
import { startTestServer } from '../support/testServer';
import {
  buildBookingInput,
  buildWindows,
  createSamplePage,
  listSlotStarts,
} from './samples';

const TODAY = '2027-06-01';
const MONDAY = '2027-06-14';

const server = await startTestServer();
const { guest } = server;
await server.setTime(`${TODAY}T09:20:00Z`);
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

async function readPicker(page, query) {
  const { body } = await guest.request(
    'GET',
    `${page.url}?${new URLSearchParams(query)}`,
  );
  return {
    day: body.match(/id="times-heading">([^<]+)/)[1],
    times: Array.from(
      body.matchAll(/type="radio"[^>]+>([^<]+)/g),
      match => match[1],
    ),
  };
}

describeInServerZones(() => {
  test('New York weekdays open at 09:00 on both sides of a clock change', async () => {
    const page = await createSamplePage(owner, {
      timeZone: 'America/New_York',
      windows: buildWindows('09:00', '10:00', [1, 2, 3, 4, 5]),
    });

    const starts = await listSlotStarts(
      guest,
      page,
      '2027-11-05',
      '2027-11-08',
    );

    expect(starts).toEqual([
      '2027-11-05T13:00:00.000Z',
      '2027-11-08T14:00:00.000Z',
    ]);
    for (const start of starts) {
      expect(
        await guest.call(bookSlot, buildBookingInput(page, start)),
      ).toMatchObject({ start });
    }
  });

  test('a skipped hour has no slot', async () => {
    const page = await createSamplePage(owner, {
      timeZone: 'America/New_York',
      windows: buildWindows('01:00', '04:00'),
    });

    expect(await listSlotStarts(guest, page, '2028-03-12')).toEqual(
      buildInstants('2028-03-12', '06:00', '07:00'),
    );
  });

  test('a repeated hour has two slots, labelled apart', async () => {
    const page = await createSamplePage(owner, {
      timeZone: 'America/New_York',
      windows: buildWindows('00:00', '03:00'),
    });

    expect(await listSlotStarts(guest, page, '2027-11-07')).toEqual(
      buildInstants('2027-11-07', '04:00', '05:00', '06:00', '07:00'),
    );
    expect((await readPicker(page, { date: '2027-11-07' })).times).toEqual([
      '00:00',
      '01:00 GMT-4',
      '01:00 GMT-5',
      '02:00',
    ]);
  });

  test('Kolkata slots are shown to a guest in Kathmandu', async () => {
    const page = await createSamplePage(owner, { timeZone: 'Asia/Kolkata' });

    expect(await listSlotStarts(guest, page, MONDAY)).toEqual(
      buildInstants(MONDAY, '03:30', '04:30', '05:30'),
    );
    expect(
      (await readPicker(page, { date: MONDAY, timeZone: 'Asia/Kathmandu' }))
        .times,
    ).toEqual(['09:15', '10:15', '11:15']);
  });

  test('a Sydney Tuesday is shown under Monday to a guest in Los Angeles', async () => {
    const page = await createSamplePage(owner, {
      timeZone: 'Australia/Sydney',
      windows: buildWindows('09:00', '12:00', [2]),
    });

    expect(
      await readPicker(page, {
        date: '2027-11-22',
        timeZone: 'America/Los_Angeles',
      }),
    ).toEqual({
      day: 'Monday 22 November',
      times: ['14:00', '15:00', '16:00'],
    });
  });

  test('windows that touch at midnight are joined, whichever day is asked for', async () => {
    const windows = [
      ...buildWindows('22:30', '24:00', [5]),
      ...buildWindows('00:00', '01:30', [6]),
    ];
    const page = await createSamplePage(owner, {
      timeZone: 'Europe/London',
      windows,
    });

    expect(
      await listSlotStarts(guest, page, '2027-06-18', '2027-06-19'),
    ).toEqual(buildInstants('2027-06-18', '21:30', '22:30', '23:30'));
    expect(await listSlotStarts(guest, page, '2027-06-19')).toEqual(
      buildInstants('2027-06-18', '23:30'),
    );
  });

  test('50-minute slots step by 50 minutes', async () => {
    const page = await createSamplePage(owner, {
      durationMin: 50,
      windows: buildWindows('15:00', '18:00'),
    });

    expect(await listSlotStarts(guest, page, MONDAY)).toEqual(
      buildInstants(MONDAY, '15:00', '15:50', '16:40'),
    );
  });

  test('the buffer pads an event on both sides, also against a stale page', async () => {
    const page = await createSamplePage(owner, {
      bufferMin: 60,
      windows: buildWindows('08:00', '14:00'),
    });
    await createSampleEvent(owner, buildRange(MONDAY, '10:00', '11:00'));

    const response = await guest.send(
      bookSlot,
      buildBookingInput(page, `${MONDAY}T11:00:00Z`),
    );

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'slot_taken' },
    });
    expect(await listSlotStarts(guest, page, MONDAY)).toEqual(
      buildInstants(MONDAY, '08:00', '12:00'),
    );
  });

  test('a guest neither renames nor resubscribes an existing contact', async () => {
    const nora = await createSampleContact(owner, {
      firstName: 'Nora',
      lastName: 'Pike',
      consent: 'unsubscribed',
    });
    const page = await createSamplePage(owner);

    await guest.call(
      bookSlot,
      buildBookingInput(page, `${MONDAY}T09:00:00Z`, {
        name: 'Ben Pike',
        email: nora.email,
      }),
    );

    expect((await owner.call(listContacts)).items).toMatchObject([
      { firstName: 'Nora', consent: 'unsubscribed' },
    ]);
    expect((await owner.call(listBookings)).items).toMatchObject([
      { name: 'Ben Pike', contactId: nora.id },
    ]);
    expect(await server.readMail(nora.email)).toMatchObject([
      { subject: expect.stringContaining('Booking confirmed') },
    ]);
  });

  test('a weekly 09:00 event blocks 09:00 on both sides of a clock change', async () => {
    const timeZone = 'Europe/London';
    const page = await createSamplePage(owner, {
      timeZone,
      windows: buildWindows('09:00', '11:00', [1]),
    });
    await createSampleEvent(owner, {
      timeZone,
      repeat: 'weekly',
      ...buildRange(MONDAY, '08:00', '09:00'),
    });

    expect(
      await listSlotStarts(guest, page, '2027-10-25', '2027-11-01'),
    ).toEqual(['2027-10-25T09:00:00.000Z', '2027-11-01T10:00:00.000Z']);
  });
});

test('acceptance check 6: no slot is offered before 10:40', async () => {
  const page = await createSamplePage(owner, {
    durationMin: 30,
    bufferMin: 10,
    windows: buildWindows('10:00', '13:00'),
  });
  await createSampleEvent(owner, buildRange(MONDAY, '10:00', '10:30'));

  expect(await listSlotStarts(guest, page, MONDAY)).toEqual(
    buildInstants(MONDAY, '10:40', '11:20', '12:00'),
  );
});

test('only events that the host organises or attends block, and shifts do not', async () => {
  const member = await server.createMember(owner);
  const page = await createSamplePage(owner);
  await createSampleEvent(member, buildRange(MONDAY, '09:00', '10:00'));
  await createSampleEvent(member, {
    attendeeIds: [owner.user.id],
    ...buildRange(MONDAY, '10:00', '11:00'),
  });
  await owner.call(
    createShift,
    buildShiftInput(owner, buildRange(MONDAY, '11:00', '12:00')),
  );

  expect(await listSlotStarts(guest, page, MONDAY)).toEqual(
    buildInstants(MONDAY, '09:00', '11:00'),
  );
});

test('past slots are dropped without moving the rest', async () => {
  expect(
    await listSlotStarts(guest, await createSamplePage(owner), TODAY),
  ).toEqual(buildInstants(TODAY, '10:00', '11:00'));
});

test('the minimum notice drops the nearest slots', async () => {
  const page = await createSamplePage(owner, { minNoticeMin: 60 });

  expect(await listSlotStarts(guest, page, TODAY)).toEqual(
    buildInstants(TODAY, '11:00'),
  );
});

test('the horizon includes its last day', async () => {
  const page = await createSamplePage(owner, { horizonDays: 2 });

  expect((await listSlotStarts(guest, page, TODAY, MONDAY)).at(-1)).toBe(
    '2027-06-03T11:00:00.000Z',
  );
});

test('a day off has no slots', async () => {
  const page = await createSamplePage(owner, { daysOff: [MONDAY] });

  expect(await listSlotStarts(guest, page, MONDAY)).toEqual([]);
});

test.each(['2027-06-13', '2029-01-01'])(
  'a range that ends on %s is refused by its field',
  async to => {
    const { slug } = await createSamplePage(owner);

    const response = await guest.send(listSlots, { slug, from: MONDAY, to });

    expect(Object.keys(response.body.errors)).toEqual(['to']);
  },
);

test('a mistyped date or zone shows the first free day in the page’s zone', async () => {
  const page = await createSamplePage(owner);

  expect(
    await readPicker(page, { date: 'soon', timeZone: 'Mars/Base' }),
  ).toEqual({ day: 'Tuesday 1 June', times: ['10:00', '11:00'] });
});

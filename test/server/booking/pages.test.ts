import {
  bookSlot,
  createBookingPage,
  deleteBookingPage,
  getBookingPage,
  listBookingPages,
  listSlots,
} from '@worksprig/core/booking';
import { beforeEach, expect, test } from 'vitest';
import { bookingModule } from '../../../server/src/modules/booking';
import { startTestServer } from '../support/testServer';
import {
  buildBookingInput,
  buildPageInput,
  buildWindows,
  createSamplePage,
} from './samples';

const START = '2027-06-14T09:00:00.000Z';

const server = await startTestServer();
const { guest } = server;
await server.setTime('2027-06-01T12:00:00Z');
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

test('a page defaults to its creator, one seat, no notice and a two-year horizon', async () => {
  expect(await createSamplePage(owner)).toMatchObject({
    hostId: owner.user.id,
    capacity: 1,
    minNoticeMin: 0,
    horizonDays: 730,
    active: true,
  });
});

test('a slug taken in any workspace is refused by its field', async () => {
  const { slug } = await createSamplePage(await server.createOwner());

  const response = await owner.send(
    createBookingPage,
    buildPageInput({ slug }),
  );

  expect(response.status).toBe(409);
  expect(Object.keys(response.body.errors)).toEqual(['slug']);
});

test.each([
  ['timeZone', { timeZone: 'Mars/Base' }],
  ['windows.0.to', { windows: buildWindows('12:00', '09:00', [1]) }],
  ['windows.0.weekday', { windows: buildWindows('09:00', '12:00', [7]) }],
  ['durationMin', { durationMin: 0 }],
])('an invalid %s is refused by its field', async (field, fields) => {
  const response = await owner.send(createBookingPage, buildPageInput(fields));

  expect(response.status).toBe(422);
  expect(Object.keys(response.body.errors)).toEqual([field]);
});

test('the host must be a member', async () => {
  const outsider = await server.createOwner();

  expect(
    (
      await owner.send(
        createBookingPage,
        buildPageInput({ hostId: outsider.user.id }),
      )
    ).status,
  ).toBe(404);
});

test('a page that is off offers and takes nothing', async () => {
  const page = await createSamplePage(owner, { active: false });

  expect((await guest.send(listSlots, { slug: page.slug })).status).toBe(404);
  expect(
    (await guest.send(bookSlot, buildBookingInput(page, START))).status,
  ).toBe(404);
});

test('each page counts its own upcoming bookings', async () => {
  await guest.call(
    bookSlot,
    buildBookingInput(await createSamplePage(owner), START),
  );
  await createSamplePage(owner);

  expect((await owner.call(listBookingPages)).items).toMatchObject([
    { upcomingCount: 0 },
    { upcomingCount: 1 },
  ]);
});

test('a deleted page frees its slug', async () => {
  const { id, slug } = await createSamplePage(owner);

  await owner.call(deleteBookingPage, { id });

  expect(await createSamplePage(owner, { slug })).toMatchObject({ slug });
});

test('a booking outlives its page', async () => {
  const page = await createSamplePage(owner);
  const { manageUrl } = await guest.call(
    bookSlot,
    buildBookingInput(page, START),
  );

  await owner.call(deleteBookingPage, { id: page.id });

  expect((await guest.request('GET', manageUrl)).body).toContain(
    'You’re booked',
  );
});

test('the pages of a member who leaves pass to the owner', async () => {
  const member = await server.createMember(owner);
  const { id } = await createSamplePage(member);

  await bookingModule.reassignMemberRecords(owner.context, member.user.id);

  expect(await owner.call(getBookingPage, { id })).toMatchObject({
    hostId: owner.user.id,
  });
});

import {
  acceptShift,
  createShift,
  declineShift,
  deleteShift,
  getShift,
  updateShift,
} from '@worksprig/core/rota';
import { beforeEach, expect, test } from 'vitest';
import { MINUTE_MS } from '../../../server/src/platform/time/clock';
import { buildRange } from '../calendar/support';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { buildShiftInput } from './samples';

const server = await startTestServer();
let owner;
let member;

beforeEach(async () => {
  await server.setTime('2027-06-01T12:00:00Z');
  owner = await server.createOwner();
  member = await server.createMember(owner, { timeZone: 'Europe/Paris' });
});

function assignShift(date = '2027-06-14') {
  return owner.call(
    createShift,
    buildShiftInput(member, buildRange(date, '08:00', '12:00')),
  );
}

/** The account's mail after its sign-in code, once every pending notice is due. */
async function readNotices(account) {
  await server.advanceTime(3 * MINUTE_MS);
  return (await server.readMail(account.user.email)).slice(1);
}

async function readResponseUrl() {
  return extractLink((await readNotices(member))[0], '/rota/');
}

function postResponse(url, shiftIds, status) {
  return server.guest.request('POST', url, {
    body: new URLSearchParams({ shiftIds: shiftIds.join(), status }),
  });
}

test('shifts assigned together cause one notice, in the member’s zone', async () => {
  for (const date of ['2027-06-14', '2027-06-15', '2027-06-16']) {
    await assignShift(date);
  }

  const notices = await readNotices(member);

  expect(notices).toMatchObject([
    { subject: 'You have 3 shifts to confirm at Harbour Studio' },
  ]);
  expect(notices[0].text).toContain(
    'Front desk: Tuesday 15 June 2027, 10:00–14:00',
  );
});

test('a shift deleted before its notice causes none', async () => {
  await owner.call(deleteShift, { id: (await assignShift()).id });

  expect(await readNotices(member)).toEqual([]);
});

test('a member is told when an accepted shift goes to someone else', async () => {
  const { id } = await member.call(acceptShift, await assignShift());

  await owner.call(updateShift, { id, memberId: owner.user.id });

  expect(await readNotices(member)).toMatchObject([
    { subject: 'A shift was taken off your rota' },
  ]);
});

test('the owner is told once of a decline', async () => {
  const { id } = await assignShift();

  await member.call(declineShift, { id });
  await member.call(declineShift, { id });

  expect(await readNotices(owner)).toMatchObject([
    { subject: 'Max Member declined a shift' },
  ]);
});

test('opening the link in the mail changes nothing', async () => {
  const { id } = await assignShift();

  const response = await server.guest.request('GET', await readResponseUrl());

  expect(response.body).toContain('Waiting for you');
  expect(await owner.call(getShift, { id })).toMatchObject({
    status: 'assigned',
  });
});

test.each(['accepted', 'declined'])(
  'a shift can be %s from the mail',
  async status => {
    const { id } = await assignShift();

    await postResponse(await readResponseUrl(), [id], status);

    expect(await owner.call(getShift, { id })).toMatchObject({ status });
  },
);

test('the link cannot answer a shift that was reassigned', async () => {
  const { id } = await assignShift();
  const url = await readResponseUrl();
  await owner.call(updateShift, { id, memberId: owner.user.id });

  expect((await postResponse(url, [id], 'declined')).status).toBe(403);
});

test('the link expires when its shifts are over', async () => {
  const shift = await assignShift();
  const url = await readResponseUrl();

  await server.setTime(shift.end);

  expect((await server.guest.request('GET', url)).status).toBe(410);
});

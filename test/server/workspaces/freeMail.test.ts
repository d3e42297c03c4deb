import { bookSlot } from '@worksprig/core/booking';
import { updateEvent } from '@worksprig/core/calendar';
import { createWorkspace } from '@worksprig/core/workspaces';
import { beforeEach, describe, expect, test } from 'vitest';
import { consumeFreeMailQuota } from '../../../server/src/modules/workspaces';
import { buildBookingInput, createSamplePage } from '../booking/samples';
import { selectWorkspace } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';

const RECIPIENT_CAP = 30;
const email = 'guest@example.com';

const server = await startTestServer();
await server.setTime('2027-06-01T12:00:00Z');

async function bookWithHost(host) {
  const page = await createSamplePage(host, { timeZone: 'UTC' });
  return server.guest.send(
    bookSlot,
    buildBookingInput(page, '2027-06-14T09:00:00Z', { email }),
  );
}

describe('once a recipient has reached the daily cap', () => {
  let owner;
  let booking;

  beforeEach(async () => {
    owner = await server.createOwner();
    booking = (await bookWithHost(owner)).body;
    for (let mailCount = 1; mailCount < RECIPIENT_CAP; mailCount++) {
      await consumeFreeMailQuota(owner.context, email);
    }
  });

  test('a change to their booking is refused', async () => {
    const response = await owner.send(updateEvent, {
      id: booking.eventId,
      place: 'Studio 2',
    });

    expect(response.status).toBe(429);
  });

  test('a second workspace of the same owner cannot mail them', async () => {
    const workspace = await owner.call(createWorkspace, {
      name: 'Second',
      timeZone: 'UTC',
    });

    const response = await bookWithHost(
      selectWorkspace(server, owner, workspace),
    );

    expect(response.status).toBe(429);
  });

  test('a workspace of another owner can still mail them', async () => {
    const response = await bookWithHost(await server.createOwner());

    expect(response.status).toBe(200);
  });
});

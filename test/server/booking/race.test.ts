import { bookSlot, listBookings } from '@worksprig/core/booking';
import { listEvents } from '@worksprig/core/calendar';
import { expect, test } from 'vitest';
import { startSecondProcess } from '../support/secondProcess';
import { startTestServer } from '../support/testServer';
import { buildBookingInput, createSamplePage, listSlotStarts } from './samples';

const GUEST_COUNT = 50;

const server = await startTestServer();
const clients = [server.guest, await startSecondProcess(server)];

test.each([1, 14])(
  'with %i seats, that many of 50 guests win across two processes and two pages of one host',
  async capacity => {
    const owner = await server.createOwner();
    const pages = [
      await createSamplePage(owner, { capacity }),
      await createSamplePage(owner, { capacity }),
    ];
    const start = (await listSlotStarts(clients[1], pages[0])).at(-1);

    const responses = await Promise.all(
      Array.from({ length: GUEST_COUNT }, (_, index) =>
        clients[index % 2].send(
          bookSlot,
          buildBookingInput(pages[Math.floor(index / 2) % 2], start),
        ),
      ),
    );

    expect(responses.filter(({ status }) => status === 200)).toHaveLength(
      capacity,
    );
    expect(
      responses.filter(({ body }) => body.code === 'slot_taken'),
    ).toHaveLength(GUEST_COUNT - capacity);
    expect((await owner.call(listBookings)).items).toHaveLength(capacity);
    expect((await owner.call(listEvents)).items).toMatchObject([
      { contactCount: capacity },
    ]);
  },
);

import { fork } from 'node:child_process';
import { once } from 'node:events';
import { bookSlot, listBookings } from '@worksprig/core/booking';
import { listEvents } from '@worksprig/core/calendar';
import getPort from 'get-port';
import { afterAll, expect, test } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/server/devServices';
import { createTestClient } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { buildBookingInput, createSamplePage, listSlotStarts } from './samples';

const GUEST_COUNT = 50;

async function startSecondProcess({ context, inbox, url }) {
  const PORT = String(await getPort());
  const child = fork(new URL('./secondServer.mts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...DEV_ENVIRONMENT,
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      DATABASE_URL: context.settings.DATABASE_URL,
      PORT,
      PUBLIC_URL: url,
      SMTP_URL: inbox.smtpUrl,
      ROLE: 'web',
    },
  });
  const exited = once(child, 'exit');
  afterAll(async () => {
    child.kill();
    await exited;
  });
  const [event] = await Promise.race([once(child, 'message'), exited]);
  if (event !== 'ready') {
    throw new Error(`The second server exited with code ${event}`);
  }
  return createTestClient(`http://localhost:${PORT}`);
}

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

import { randomUUID } from 'node:crypto';
import {
  requestSignInCode,
  updateProfile,
  verifySignIn,
} from '@worksprig/core/accounts';
import { getCredits } from '@worksprig/core/credits';
import { askCoach, listCoachMessages } from '@worksprig/core/focus';
import getPort from 'get-port';
import { expect, test, vi } from 'vitest';
import { extractCode } from '../server/support/testAccounts';
import { createTestClient, generateEmail } from '../server/support/testClient';
import { startTestModel } from '../server/support/testModel';
import { startTestServer } from '../server/support/testServer';
import { startFaultProxy } from './support/faultProxy';
import { spawnProductionProcess } from './support/productionProcess';

const WAIT_OPTIONS = { timeout: 90_000, interval: 200 };
const QUESTION = { text: 'How was my week?' };

const model = await startTestModel();
const server = await startTestServer();
const { DATABASE_URL, SMTP_URL } = server.context.settings;

async function startWebProcess() {
  const owner = await server.createOwner({ credits: 100 });
  const database = await startFaultProxy(DATABASE_URL);
  const port = await getPort();
  const spawnWeb = () =>
    spawnProductionProcess(server, {
      ROLE: 'web',
      PORT: String(port),
      DATABASE_URL: database.url,
      MODEL_URL: model.url,
    });
  const client = createTestClient(`http://localhost:${port}`, {
    ...owner.headers,
    'Idempotency-Key': randomUUID(),
  });
  return { database, client, spawnWeb, web: await spawnWeb() };
}

async function startWorkerProcess() {
  const database = await startFaultProxy(DATABASE_URL);
  const relay = await startFaultProxy(SMTP_URL);
  const worker = await spawnProductionProcess(server, {
    DATABASE_URL: database.url,
    SMTP_URL: relay.url,
  });
  return { database, relay, worker };
}

async function requestCode() {
  const email = generateEmail();
  await server.guest.call(requestSignInCode, { email });
  return email;
}

async function readMailWhenQueueIsEmpty(email) {
  await expect
    .poll(
      () =>
        server.query(
          `select id from graphile_worker.jobs where task_identifier = 'mail_send'`,
        ),
      WAIT_OPTIONS,
    )
    .toEqual([]);
  return server.inbox.messages.filter(({ recipient }) => recipient === email);
}

test('connections that die at BEGIN do not use up the pool', async () => {
  const { database, client } = await startWebProcess();

  for (let cutCount = 0; cutCount < 13; cutCount++) {
    database.cutAtNext({ request: /begin\0/ });
    const response = await client.send(updateProfile, { name: 'Ada' });
    expect(response.status).toBe(503);
  }

  expect(await client.call(updateProfile, { name: 'Ada' })).toMatchObject({
    name: 'Ada',
  });
});

test('a coach answer whose COMMIT is not acknowledged is replayed, and charged once', async () => {
  const { database, client } = await startWebProcess();
  model.enqueueReplies(() => {
    database.cutAtNext({ response: /COMMIT\0/ });
    return { content: 'Well done.', totalTokens: 1000 };
  });
  expect((await client.send(askCoach, QUESTION)).status).toBe(503);

  const answer = await client.call(askCoach, QUESTION);

  expect(answer.text).toBe('Well done.');
  expect(await client.call(getCredits)).toEqual({ balance: 99 });
  expect((await client.call(listCoachMessages)).items).toMatchObject([
    { role: 'assistant' },
    { role: 'user', failure: null },
  ]);
});

test('the idempotency key of a killed request is free again within a minute', async () => {
  const { client, web, spawnWeb } = await startWebProcess();
  model.deferReply();
  const interrupted = expect(client.send(askCoach, QUESTION)).rejects.toThrow();
  await model.waitForRequests(1);
  await web.kill();
  await interrupted;
  await spawnWeb();

  const answer = await vi.waitFor(() => client.call(askCoach, QUESTION), {
    timeout: 60_000,
    interval: 1000,
  });

  expect(await client.call(getCredits)).toEqual({
    balance: 100 - answer.creditsUsed,
  });
});

test('SIGTERM lets a request in flight finish', async () => {
  const { client, web } = await startWebProcess();
  const sendReply = model.deferReply();
  const answer = client.call(askCoach, QUESTION);
  await model.waitForRequests(1);

  const exitCode = web.stop();
  await vi.waitFor(
    () => expect(client.send(getCredits)).rejects.toThrow(),
    WAIT_OPTIONS,
  );
  sendReply({ content: 'Well done.' });

  expect((await answer).text).toBe('Well done.');
  expect(await exitCode).toBe(0);
});

test.for([
  ['completion is not written', { request: /complete_job\// }],
  ['fetch response is lost', { response: /encryptedMessage/ }],
])(
  'a job whose %s runs once, in a worker that lives on',
  async ([, patterns]) => {
    const { database, worker } = await startWorkerProcess();
    const cut = database.cutAtNext(patterns);

    const email = await requestCode();
    await cut;

    expect(await readMailWhenQueueIsEmpty(email)).toHaveLength(1);
    expect(await worker.stop()).toBe(0);
  },
);

test('a sign-in code requested during a relay outage arrives after it, and works', async () => {
  const { relay, worker } = await startWorkerProcess();
  relay.startOutage();
  const email = await requestCode();
  await vi.waitUntil(
    () => worker.logLines.some(line => line.includes('relay is unreachable')),
    WAIT_OPTIONS,
  );

  relay.endOutage();

  const [message] = await readMailWhenQueueIsEmpty(email);
  const response = await server.guest.send(verifySignIn, {
    email,
    code: extractCode(message),
  });
  expect(response.status).toBe(200);
});

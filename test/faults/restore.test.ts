import { createHash } from 'node:crypto';
import { requestSignInCode } from '@worksprig/core/accounts';
import { expect, test } from 'vitest';
import { DEMO_OWNER_EMAIL } from '../../dev/server/demo/demoWorkspace';
import { seedDemo } from '../../dev/server/demo/seedDemo';
import { dumpDatabase } from '../../dev/server/dumpDatabase';
import {
  createSentAgreement,
  readCompletedPdf,
  readSigningUrl,
  TYPED_SUBMISSION,
} from '../server/agreements/support/agreements';
import { readPageTexts } from '../server/agreements/support/readPdf';
import { createPublishedSite } from '../server/sites/samples';
import { listWorkspaceReads } from '../server/support/readWorkspace';
import { createTestClient, generateEmail } from '../server/support/testClient';
import { startTestModel } from '../server/support/testModel';
import { startTestServer } from '../server/support/testServer';

const model = await startTestModel();
const environment = {
  PUBLIC_URL: 'https://work.example.com',
  MODEL_URL: model.url,
};

const original = await startTestServer({ environment });
await seedDemo(original.context);
const dumpTimeMs = Date.now();
await original.setTime(dumpTimeMs);
const originalOwner = await original.signIn({ email: DEMO_OWNER_EMAIL });
const site = await createPublishedSite(originalOwner);
const agreement = await createSentAgreement(originalOwner, {
  signers: [{ name: 'Ada Byron' }],
});
const signingUrl = await readSigningUrl(original, agreement.signers[0]);
const waitingRecipient = generateEmail();
await original.guest.call(requestSignInCode, { email: waitingRecipient });

const restored = await startTestServer({
  environment,
  dump: await dumpDatabase(original.context.settings.DATABASE_URL),
});
await restored.setTime(dumpTimeMs);
const restoredOwner = createTestClient(restored.url, originalOwner.headers);

async function hashResponse(client, path) {
  const { status, bytes } = await client.request('GET', path);
  expect(status, path).toBe(200);
  return createHash('sha256').update(bytes).digest('hex');
}

test('a session from before the dump gets the same answer to every read', async () => {
  for (const { operation, input } of await listWorkspaceReads(originalOwner)) {
    const [expected, actual] = await Promise.all(
      [originalOwner, restoredOwner].map(async client => {
        const { body } = await client.send(operation, input);
        // An encrypted link has a new nonce each time.
        return JSON.stringify(body).replace(/[\w-]{80,}/g, 'TOKEN');
      }),
    );

    expect.soft(actual, operation.name).toBe(expected);
  }
});

test('every file and a published site have the same bytes', async () => {
  const files = await original.query('select id from files');

  for (const path of [
    `/s/${site.slug}/`,
    ...files.map(({ id }) => `/files/${id}`),
  ]) {
    expect(await hashResponse(restoredOwner, path)).toBe(
      await hashResponse(originalOwner, path),
    );
  }
});

test('mail that was waiting is sent', async () => {
  expect(await restored.readMail(waitingRecipient)).toHaveLength(1);
});

test('a signing link mailed before the dump completes its agreement', async () => {
  await restored.guest.request('POST', new URL(signingUrl).pathname, {
    body: TYPED_SUBMISSION,
  });

  const [pageText] = await readPageTexts(
    await readCompletedPdf(restored, restoredOwner, agreement),
  );
  expect(pageText).toContain('Ada Byron');
});

import { getAgreement } from '@worksprig/core/agreements';
import { expect, test, vi } from 'vitest';
import {
  createSentAgreement,
  signByEmail,
} from '../server/agreements/support/agreements';
import { buildPdf } from '../server/agreements/support/pdfs';
import { readPageTexts } from '../server/agreements/support/readPdf';
import { startTestServer } from '../server/support/testServer';
import { spawnProductionProcess } from './support/productionProcess';

const WAIT_OPTIONS = { timeout: 300_000, interval: 50 };

const server = await startTestServer();

async function isCompletionRunning() {
  const jobs = await server.query(
    `select from graphile_worker.jobs where task_identifier = 'agreements_complete' and locked_at is not null`,
  );
  return jobs.length > 0;
}

test('after kill -9 during flattening, another worker stamps each signature once', async () => {
  const owner = await server.createOwner();
  const { id, signers } = await createSentAgreement(owner, {
    pdf: await buildPdf({ pageCount: 500 }),
  });
  for (const signer of signers) {
    await signByEmail(server, signer, { signature: { text: signer.name } });
  }
  const readCompletedFileRef = async () =>
    (await owner.call(getAgreement, { id })).completedFileRef;
  const worker = await spawnProductionProcess(server);
  await vi.waitUntil(isCompletionRunning, WAIT_OPTIONS);

  await worker.kill();

  expect(await readCompletedFileRef()).toBeNull();
  await spawnProductionProcess(server);
  const fileId = await vi.waitUntil(readCompletedFileRef, {
    ...WAIT_OPTIONS,
    interval: 1000,
  });
  const [pageText] = await readPageTexts(
    (await owner.request('GET', `/files/${fileId}`)).bytes,
  );
  expect(pageText).toBe('Terms, page 1 Ada Byron Ben Pike');
});

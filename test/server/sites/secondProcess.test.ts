import { setTimeout as delay } from 'node:timers/promises';
import { publishSite, unpublishSite } from '@worksprig/core/sites';
import { expect, test } from 'vitest';
import { startSecondProcess } from '../support/secondProcess';
import { startTestServer } from '../support/testServer';
import { createSampleSite } from './samples';

const PROPAGATION_LIMIT_MS = 2000;

const server = await startTestServer();
const secondProcess = await startSecondProcess(server);

test('a publish and an unpublish each reach a second process within two seconds', async () => {
  const owner = await server.createOwner();
  const { id, slug } = await createSampleSite(owner);
  const getStatus = async () =>
    (await secondProcess.request('GET', `/s/${slug}`)).status;
  expect(await getStatus()).toBe(404);

  await owner.call(publishSite, { id });
  await delay(PROPAGATION_LIMIT_MS);
  expect(await getStatus()).toBe(200);

  await owner.call(unpublishSite, { id });
  await delay(PROPAGATION_LIMIT_MS);
  expect(await getStatus()).toBe(404);
});

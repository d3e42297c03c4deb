import { deleteWorkspace } from '@worksprig/core/privacy';
import { expect, test, vi } from 'vitest';
import { insertOptedInContacts } from '../server/campaigns/support/campaignHelpers';
import { startTestServer } from '../server/support/testServer';
import { spawnProductionProcess } from './support/productionProcess';

const WAIT_OPTIONS = { timeout: 120_000, interval: 100 };

const server = await startTestServer();

async function countRows(tableName) {
  const [{ count }] = await server.query(
    `select count(*)::int from ${tableName}`,
  );
  return count;
}

function listConfirmations() {
  return server.inbox.messages.filter(message =>
    message.subject.includes('erased'),
  );
}

test('another worker finishes a purge whose worker was killed', async () => {
  const owner = await server.createOwner();
  await insertOptedInContacts(server, owner.workspace.id, 5000);
  await owner.upload('list.csv', 'email');
  await owner.call(deleteWorkspace, { id: owner.workspace.id });
  await server.context.db.transaction(async transaction => {
    // This lock pauses the purge after the contacts, so the kill always comes part-way.
    await transaction.execute('select from files for update');
    const worker = await spawnProductionProcess(server);
    await vi.waitUntil(
      async () => (await countRows('contacts')) === 0,
      WAIT_OPTIONS,
    );
    await worker.kill();
  });
  expect(await countRows('workspaces')).toBe(1);

  await spawnProductionProcess(server);
  await vi.waitUntil(() => listConfirmations().length > 0, WAIT_OPTIONS);

  expect(await countRows('workspaces')).toBe(0);
  expect(listConfirmations()).toHaveLength(1);
});

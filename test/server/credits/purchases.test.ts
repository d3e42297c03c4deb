import {
  createPurchase,
  getCredits,
  listLedgerEntries,
} from '@worksprig/core/credits';
import { getWorkspace } from '@worksprig/core/workspaces';
import { expect, test } from 'vitest';
import { createServices } from '../../../server/src/services';
import { startTestServer } from '../support/testServer';
import { buildPurchase } from './samples';

const server = await startTestServer();
const productionServer = await startTestServer({
  services: {
    receiptVerifier: createServices(server.context.settings).receiptVerifier,
  },
});

test('a purchase adds the catalogue’s amount, whatever the request claims', async () => {
  const owner = await server.createOwner();

  await owner.call(createPurchase, { ...buildPurchase(), credits: 1_000_000 });

  expect((await owner.call(listLedgerEntries)).items).toMatchObject([
    { delta: 500, reason: 'purchase' },
  ]);
});

test('a plan sets the workspace’s plan and adds its credits', async () => {
  const owner = await server.createOwner();

  await owner.call(createPurchase, buildPurchase('pro'));

  expect(
    await owner.call(getWorkspace, { id: owner.workspace.id }),
  ).toMatchObject({ plan: 'pro', creditBalance: 3000 });
});

test('restoring an earlier plan’s receipt keeps the current plan', async () => {
  const owner = await server.createOwner();
  const earlierPurchase = buildPurchase('pro');
  await owner.call(createPurchase, earlierPurchase);
  await owner.call(createPurchase, buildPurchase('team'));

  await owner.call(createPurchase, earlierPurchase);

  expect(
    (await owner.call(getWorkspace, { id: owner.workspace.id })).plan,
  ).toBe('team');
});

test('a repeated receipt adds nothing', async () => {
  const owner = await server.createOwner();
  const purchase = buildPurchase();
  await owner.call(createPurchase, purchase);

  expect(await owner.call(createPurchase, purchase)).toEqual({
    creditsAdded: 0,
    balance: 500,
  });
});

test('a receipt stays used after its workspace is deleted', async () => {
  const [owner, otherOwner] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  const purchase = buildPurchase();
  await owner.call(createPurchase, purchase);

  await server.query('delete from workspaces where id = $1', [
    owner.workspace.id,
  ]);

  expect((await otherOwner.send(createPurchase, purchase)).body.code).toBe(
    'receipt_used',
  );
});

test.each([
  ['an unverifiable receipt', { productId: 'credits_500', receipt: 'paid' }],
  [
    'a receipt for another product',
    { ...buildPurchase(), productId: 'credits_10000' },
  ],
  ['an unknown product', buildPurchase('credits_7')],
])('%s is refused and adds nothing', async (_description, purchase) => {
  const owner = await server.createOwner();

  const response = await owner.send(createPurchase, purchase);

  expect(response.status).toBe(422);
  expect(await owner.call(getCredits)).toEqual({ balance: 0 });
});

test('the production services refuse a dev receipt', async () => {
  const owner = await productionServer.createOwner();

  expect(
    (await owner.send(createPurchase, buildPurchase())).body,
  ).toMatchObject({ status: 422, code: 'receipt_not_verified' });
});

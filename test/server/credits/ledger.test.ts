import { getCredits, listLedgerEntries } from '@worksprig/core/credits';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addCredits, spendCredits } from '../../../server/src/modules/credits';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

function changeBalance(owner, delta, uniqueKey) {
  const applyChange = delta < 0 ? spendCredits : addCredits;
  return applyChange(owner.context, {
    amount: Math.abs(delta),
    reason: 'campaign',
    description: 'Test',
    uniqueKey,
  });
}

test('concurrent spending stops at zero', async () => {
  const owner = await server.createOwner({ credits: 5 });

  const results = await Promise.allSettled(
    Array.from({ length: 50 }, () => changeBalance(owner, -1)),
  );

  expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(
    5,
  );
  expect(await owner.call(getCredits)).toEqual({ balance: 0 });
});

test('spending more than the balance is a 402 and writes no entry', async () => {
  const owner = await server.createOwner();

  await expect(changeBalance(owner, -1)).rejects.toMatchObject({
    problem: { status: 402, code: 'insufficient_credits' },
  });
  expect((await owner.call(listLedgerEntries)).items).toEqual([]);
});

test('a change with a used unique key is ignored', async () => {
  const owner = await server.createOwner();
  await changeBalance(owner, 10, 'receipt-1');

  await changeBalance(owner, 10, 'receipt-1');

  expect(await owner.call(getCredits)).toEqual({ balance: 10 });
});

test('the balance equals the ledger sum after any concurrent changes', async () => {
  const property = fc.asyncProperty(
    fc.array(fc.integer({ min: -20, max: 20 }), { maxLength: 30 }),
    async deltas => {
      const owner = await server.createOwner();
      await Promise.allSettled(
        deltas.map(delta => changeBalance(owner, delta)),
      );

      const { items } = await owner.call(listLedgerEntries);
      const { balance } = await owner.call(getCredits);
      expect(balance).toBe(
        items.reduce((total, entry) => total + entry.delta, 0),
      );
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 10 });
});

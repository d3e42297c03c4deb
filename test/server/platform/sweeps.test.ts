import {
  requestSignInCode,
  startPasskeyRegistration,
  updateProfile,
} from '@worksprig/core/accounts';
import { describe, expect, test } from 'vitest';
import { holdCredits } from '../../../server/src/modules/credits/holds';
import { DAY_MS, HOUR_MS } from '../../../server/src/platform/time/clock';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

const uploadFile = owner => owner.upload('list.csv', 'email\n');

describe.each([
  {
    tableName: 'one_time_codes',
    lifetimeMs: HOUR_MS,
    createRow: () =>
      server.guest.call(requestSignInCode, { email: generateEmail() }),
  },
  {
    tableName: 'passkey_challenges',
    lifetimeMs: HOUR_MS,
    createRow: owner => owner.call(startPasskeyRegistration),
  },
  {
    tableName: 'credit_holds',
    lifetimeMs: HOUR_MS,
    createRow: owner => holdCredits(owner.context, { minimum: 1, maximum: 1 }),
  },
  {
    tableName: 'idempotency_records',
    lifetimeMs: 31 * DAY_MS,
    createRow: owner =>
      owner.call(
        updateProfile,
        { name: 'Ada' },
        { headers: { 'Idempotency-Key': 'key' } },
      ),
  },
  { tableName: 'files', lifetimeMs: 22 * DAY_MS, createRow: uploadFile },
  { tableName: 'file_chunks', lifetimeMs: 22 * DAY_MS, createRow: uploadFile },
  {
    tableName: 'sessions',
    lifetimeMs: 366 * DAY_MS,
    createRow: () => server.signIn(),
  },
])('the sweep of $tableName', ({ tableName, lifetimeMs, createRow }) => {
  async function countRows() {
    return (await server.query(`select from ${tableName}`)).length;
  }

  test('keeps a current row', async () => {
    const owner = await server.createOwner({ credits: 1 });
    await server.runScheduledJobs();
    const previousRowCount = await countRows();
    await createRow(owner);

    await server.runScheduledJobs();

    expect(await countRows()).toBe(previousRowCount + 1);
  });

  test('deletes expired rows', async () => {
    await createRow(await server.createOwner({ credits: 1 }));
    await server.advanceTime(lifetimeMs);

    await server.runScheduledJobs();

    expect(await countRows()).toBe(0);
  });
});

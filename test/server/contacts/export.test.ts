import { exportContacts } from '@worksprig/core/contacts';
import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';
import { createSampleContact } from './samples';

const server = await startTestServer();

async function readExportedRows(client, filter) {
  const { bytes } = await client.send(exportContacts, filter);
  return parse(bytes, { bom: true, columns: true });
}

test('the export holds the filtered contacts and only their custom fields', async () => {
  const owner = await server.createOwner();
  await createSampleContact(owner, { customFields: { Size: 'M' } });
  const { email } = await createSampleContact(owner, {
    tags: ['vip', 'fair'],
    customFields: { City: 'Bath' },
  });

  const rows = await readExportedRows(owner, { tag: 'vip' });

  expect(rows).toMatchObject([{ email, tags: 'vip, fair', City: 'Bath' }]);
  expect(rows[0]).not.toHaveProperty('Size');
});

test('a cell or header that a spreadsheet would evaluate gets an apostrophe', async () => {
  const owner = await server.createOwner();
  await createSampleContact(owner, {
    firstName: '=1+1',
    lastName: '@SUM(A1)',
    phone: '+44 100',
    customFields: { '=Total': '-5' },
  });

  expect(await readExportedRows(owner)).toMatchObject([
    {
      firstName: "'=1+1",
      lastName: "'@SUM(A1)",
      phone: "'+44 100",
      "'=Total": "'-5",
    },
  ]);
});

test('an export of several batches holds each contact once', async () => {
  const owner = await server.createOwner();
  await server.query(
    `insert into contacts (workspace_id, id, created_at, email, search_text)
     select $1, gen_random_uuid(), now(), 'person' || index || '@example.com', '' from generate_series(1, 1234) as index`,
    [owner.workspace.id],
  );

  const emails = (await readExportedRows(owner)).map(row => row.email);

  expect([emails.length, new Set(emails).size]).toEqual([1234, 1234]);
});

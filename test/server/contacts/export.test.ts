import { exportContacts } from '@worksprig/core/contacts';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createDraft,
  importFile,
  readContacts,
} from '../contactImports/samples';
import { startTestServer } from '../support/testServer';
import { createSampleContact } from './samples';

const server = await startTestServer();

async function readExportedRows(client, filter) {
  const { bytes } = await client.send(exportContacts, filter);
  return parse(bytes, { bom: true, columns: true });
}

async function readFieldsByEmail(client) {
  const contacts = await readContacts(client);
  return Object.fromEntries(
    contacts.map(
      ({
        email,
        firstName,
        phone,
        tags,
        notes,
        customFields,
        consent,
        consentSource,
      }) => [
        email,
        { firstName, phone, tags, notes, customFields, consent, consentSource },
      ],
    ),
  );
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

test('importing an export restores any text and consent', async () => {
  const buildText = characters =>
    fc
      .string({
        unit: fc.constantFrom(...characters),
        minLength: 1,
        maxLength: 6,
      })
      .filter(text => text.trim() !== '');
  const textArbitrary = buildText(`'=+-@",;é林a `);
  const fieldsArbitrary = fc.record({
    firstName: textArbitrary,
    phone: fc.constantFrom(null, '+44 7700 900123', '0100'),
    tags: fc.subarray(['=vip', 'spring fair', 'été', 'a, b; "c"']),
    notes: buildText(`'=",a\n`),
    customFields: fc.record({ Locker: textArbitrary }),
    consent: fc.constantFrom('unknown', 'opted_in', 'unsubscribed'),
    consentSource: textArbitrary,
  });
  const [source, target] = [
    await server.createOwner(),
    await server.createOwner(),
  ];
  for (const fields of fc.sample(fieldsArbitrary, { seed: 4, numRuns: 60 })) {
    await createSampleContact(source, fields);
  }

  const { bytes } = await source.send(exportContacts);
  const { mapping } = await createDraft(target, bytes);

  await importFile(server, target, bytes, {
    mapping: { ...mapping, customFields: { Locker: ['Locker'] } },
  });

  expect(await readFieldsByEmail(target)).toEqual(
    await readFieldsByEmail(source),
  );
});

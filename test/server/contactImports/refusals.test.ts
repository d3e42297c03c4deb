import {
  createContactImport,
  deleteContactImport,
  downloadSkippedRows,
  startContactImport,
} from '@worksprig/core/contactImports';
import { beforeEach, describe, expect, test } from 'vitest';
import { scanRows } from '../../../server/src/modules/contactImports/batches';
import { createImageBytes } from '../files/samples';
import { startTestServer } from '../support/testServer';
import { createDraft, importFile, readContacts, SOURCE_FILL } from './samples';

const PLAIN_ROWS = `email,name\n${'ada@example.com,Ada\n'.repeat(5000)}`;
const WINDOWS_1252_CSV = Buffer.from(
  'email,name\nada@example.com,Ada\nzoe@example.com,Zoé',
  'latin1',
);

const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

async function sendFile(fileName, content) {
  const { id: fileId } = await owner.upload(fileName, content);
  return owner.send(createContactImport, { fileId });
}

async function sendStart(content, settings) {
  const { id } = await createDraft(owner, content);
  return owner.send(startContactImport, { id, fill: SOURCE_FILL, ...settings });
}

describe('a file', () => {
  test.for([
    ['list.xlsx', Buffer.from('504b0304'.padEnd(200, '0'), 'hex')],
    ['list.xls', Buffer.from('d0cf11e0a1b11ae1'.padEnd(200, '0'), 'hex')],
  ])('%s gets the advice to save it as CSV', async ([fileName, content]) => {
    const { status, body } = await sendFile(fileName, content);

    expect(status).toBe(422);
    expect(body.detail).toContain('save it as CSV');
  });

  test('that is an image is refused', async () => {
    const { body } = await sendFile('list.csv', await createImageBytes());

    expect(body.code).toBe('not_csv');
  });

  test.for(['email,name\n', '\n\n'])('with only %j is refused', async text => {
    expect((await sendFile('list.csv', text)).body.code).toBe('no_rows');
  });

  test('of another workspace is not found', async () => {
    const outsider = await server.createOwner();
    const { id: fileId } = await outsider.upload('list.csv', PLAIN_ROWS);

    expect((await owner.send(createContactImport, { fileId })).status).toBe(
      404,
    );
  });

  test('with a late unclosed quote fails by row number and imports nobody', async () => {
    const result = await importFile(server, owner, `${PLAIN_ROWS}b@c.co,"Bo\n`);

    expect(result).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('Row 5002'),
    });
    expect(await readContacts(owner)).toEqual([]);
  });

  test('with more than the maximum row count is refused by the first pass', async () => {
    const reader = { readConsent: () => ({ consent: 'unknown' }) };

    const scan = scanRows(Array(3).fill({ cells: [] }), reader, 2);

    await expect(scan).rejects.toThrow('more than 2 rows');
  });
});

describe('text that does not decode', () => {
  test('is refused with the name of the encoding, even in the last row', async () => {
    const content = Buffer.from(`${PLAIN_ROWS}zoe@example.com,Zoé`, 'latin1');

    const { status, body } = await sendFile('list.csv', content);

    expect(status).toBe(422);
    expect(body.errors.encoding).toContain('UTF-8');
  });

  test('imports once its encoding is chosen', async () => {
    await importFile(server, owner, WINDOWS_1252_CSV, {
      encoding: 'Windows-1252',
    });

    expect((await readContacts(owner))[1].firstName).toBe('Zoé');
  });

  test('is left out when the user keeps the encoding', async () => {
    const result = await importFile(server, owner, WINDOWS_1252_CSV, {
      skipUndecodableRows: true,
    });

    expect(result).toMatchObject({ created: 1, skipped: 1 });
  });
});

describe('starting', () => {
  const AMBIGUOUS_CSV = 'email,consent,consent date\na@b.co,yes,01/02/2024';

  test.for([
    ['fill.consentSource', 'email\na@b.co', { fill: {} }],
    ['mapping', 'name,city\nAda,Leeds', {}],
    ['mapping', 'email\na@b.co', { mapping: { email: ['Mail'] } }],
    ['dateOrder', AMBIGUOUS_CSV, {}],
  ])('asks for %s given %j', async ([field, content, settings]) => {
    const { status, body } = await sendStart(content, settings);

    expect(status).toBe(422);
    expect(Object.keys(body.errors)).toEqual([field]);
  });

  test.for([
    ['day_first', '2024-02-01T00:00:00.000Z'],
    ['month_first', '2024-01-02T00:00:00.000Z'],
  ])(
    'with the order %s reads 01/02/2024 as %s',
    async ([dateOrder, expected]) => {
      await importFile(server, owner, AMBIGUOUS_CSV, { dateOrder });

      expect((await readContacts(owner))[0].consentAt).toBe(expected);
    },
  );

  test.for([startContactImport, deleteContactImport])(
    'makes $name respond 409 while the import runs',
    async operation => {
      const { body } = await sendStart('email\na@b.co');

      expect((await owner.send(operation, { id: body.id })).status).toBe(409);
    },
  );
});

test('a formula in a skipped row is downloaded as text', async () => {
  const { id } = await importFile(server, owner, 'email\n=1+1');

  const { body } = await owner.send(downloadSkippedRows, { id });

  expect(body).toContain(",'=1+1");
});

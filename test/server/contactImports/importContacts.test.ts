import {
  previewContactImport,
  startContactImport,
} from '@worksprig/core/contactImports';
import {
  BOUNCE_LIMIT,
  deleteContact,
  exportContacts,
  listContactTimeline,
} from '@worksprig/core/contacts';
import { beforeEach, describe, expect, test } from 'vitest';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import {
  createDraft,
  importFile,
  OPTED_IN_FILL,
  readContacts,
  readSkippedRows,
  SOURCE_FILL,
} from './samples';

const email = 'omar@example.com';
const server = await startTestServer();
let owner;

beforeEach(async () => {
  owner = await server.createOwner({ timeZone: 'UTC' });
});

function importCsv(content, settings) {
  return importFile(server, owner, content, settings);
}

describe('rows', () => {
  test.for([';', '\t'])(
    'a byte-order mark, CRLF and the separator %j import with an empty request',
    async delimiter => {
      const lines = [
        ['\uFEFFemail', 'firstName', 'consentSource'],
        ['ines@example.com', 'Inês', '"Fair; stand 4"'],
      ].map(cells => cells.join(delimiter));
      const { id } = await createDraft(owner, lines.join('\r\n'));

      await owner.request('POST', `/contact-imports/${id}/start`);
      await server.runJobs();

      expect(await readContacts(owner)).toMatchObject([
        { firstName: 'Inês', consentSource: 'Fair; stand 4' },
      ]);
    },
  );

  describe('with an existing, a new, a repeated and an invalid address', () => {
    const CSV =
      'email\n Mira@Example.com \ntom@example.com\nTOM@example.com\nnot-an-address\n';

    beforeEach(async () => {
      await createSampleContact(owner, { email: 'mira@example.com' });
    });

    test('count once each', async () => {
      expect(await importCsv(CSV)).toMatchObject({
        status: 'done',
        rowCount: 4,
        updated: 1,
        created: 1,
        repeated: 1,
        skipped: 1,
      });
    });

    test('are listed with their numbers and reasons', async () => {
      expect(await readSkippedRows(owner, await importCsv(CSV))).toEqual([
        {
          Row: '4',
          Reason: 'Repeats the address of an earlier row',
          email: '',
        },
        { Row: '5', Reason: 'Invalid email address', email: 'not-an-address' },
      ]);
    });

    test('create nobody in a second import', async () => {
      await importCsv(CSV);

      expect(await importCsv(CSV)).toMatchObject({ created: 0, updated: 2 });
    });

    test('are counted by the preview, which writes nothing', async () => {
      const { id } = await createDraft(owner, CSV);

      const preview = await owner.call(previewContactImport, { id });

      expect(preview).toMatchObject({
        isWholeFile: true,
        updated: 1,
        created: 1,
        repeated: 1,
        skipped: 1,
      });
      expect(await readContacts(owner)).toHaveLength(1);
    });
  });

  test('an empty cell blanks nothing', async () => {
    const contact = await createSampleContact(owner, {
      email,
      firstName: 'Omar',
      phone: '0100',
      tags: ['vip'],
      notes: 'Call back',
      customFields: { Company: 'Acme' },
      ...OPTED_IN,
    });

    await importCsv(`email,firstName,phone,tags,notes,company\n${email},,,,,`);

    expect(await readContacts(owner)).toEqual([contact]);
  });

  test('tags, notes and custom fields are added to those of the contact', async () => {
    await createSampleContact(owner, {
      email,
      tags: ['vip'],
      notes: 'Call back',
      customFields: { Company: 'Acme' },
    });

    await importCsv(`a,b,c,d\n${email},"lead, vip",Vegan,Leeds\nx@y.co,,,`, {
      mapping: {
        email: ['a'],
        tags: ['b'],
        notes: ['c'],
        customFields: { City: ['d'] },
      },
      fill: { ...SOURCE_FILL, tags: ['fair'] },
    });

    expect((await readContacts(owner))[0]).toMatchObject({
      tags: ['vip', 'lead', 'fair'],
      notes: 'Call back\n\nVegan',
      customFields: { Company: 'Acme', City: 'Leeds' },
    });
  });

  test('search finds an updated contact by its old and new fields', async () => {
    await createSampleContact(owner, { email, firstName: 'Søren' });
    await importCsv(`email,surname\n${email},Weiß`);

    const { body } = await owner.request('GET', '/contacts?q=soren+weiss');

    expect(body.items).toHaveLength(1);
  });

  test('the suggested mapping can be sent back unchanged', async () => {
    const { id, mapping } = await createDraft(owner, `E-Mail,Tags\n${email},a`);

    await owner.call(startContactImport, { id, mapping, fill: SOURCE_FILL });
    await server.runJobs();

    expect(mapping).toEqual({ email: ['E-Mail'], tags: ['Tags'] });
    expect(await readContacts(owner)).toMatchObject([{ email, tags: ['a'] }]);
  });

  test('an export imports into another workspace unchanged', async () => {
    const exporter = await server.createOwner();
    const contact = await createSampleContact(exporter, {
      firstName: '=1+1',
      lastName: "'-Byron",
      phone: '+44 20 7946',
      tags: ['vip', 'March event'],
      notes: 'One\n"two"',
      ...OPTED_IN,
    });

    await importCsv((await exporter.send(exportContacts)).bytes, { fill: {} });

    expect(await readContacts(owner)).toEqual([
      {
        ...contact,
        id: expect.any(String),
        workspaceId: owner.workspace.id,
        createdAt: expect.any(String),
      },
    ]);
  });
});

describe('consent', () => {
  test('is unknown unless the file or the user says otherwise', async () => {
    await importCsv(`email\n${email}`);

    expect(await readContacts(owner)).toMatchObject([{ consent: 'unknown' }]);
  });

  test('an opt-in enters the history once, with its date and source', async () => {
    const csv = `email,consent,consent date\n${email},yes,2024-03-01`;
    await importCsv(csv);
    await importCsv(csv);
    const [{ id }] = await readContacts(owner);

    const { items } = await owner.call(listContactTimeline, { id });

    expect(items).toMatchObject([
      {
        kind: 'opted_in',
        title: expect.stringContaining('Old list'),
        at: '2024-03-01T00:00:00.000Z',
      },
    ]);
  });

  test('an opt-in without a source is skipped', async () => {
    const result = await importCsv(`email,consent,source\n${email},yes,`, {
      fill: {},
    });

    expect(result).toMatchObject({ created: 0, skipped: 1 });
  });

  test('an unsubscribed contact gets the new surname and keeps the opt-out', async () => {
    await createSampleContact(owner, { email, consent: 'unsubscribed' });

    const result = await importCsv(`email,surname\n${email},Haddad`, {
      fill: OPTED_IN_FILL,
    });

    expect(result).toMatchObject({ keptOptOuts: 1, mailable: 0 });
    expect(await readContacts(owner)).toMatchObject([
      { lastName: 'Haddad', consent: 'unsubscribed' },
    ]);
  });

  test('a deleted contact comes back with its unsubscribe', async () => {
    const { id } = await createSampleContact(owner, {
      email,
      consent: 'unsubscribed',
    });
    await owner.call(deleteContact, { id });

    await importCsv(`email\n${email}`, { fill: OPTED_IN_FILL });

    expect((await readContacts(owner))[0].consent).toBe('unsubscribed');
  });

  test('an imported withdrawal and bounce outlive the contact', async () => {
    await importCsv(`email,unsubscribed,bounced\n${email},yes,yes`);
    const [{ id }] = await readContacts(owner);
    await owner.call(deleteContact, { id });

    const contact = await createSampleContact(owner, { email, ...OPTED_IN });

    expect(contact).toMatchObject({
      consent: 'unsubscribed',
      bounceCount: BOUNCE_LIMIT,
    });
  });

  test('a withdrawal many batches after an opt-in wins', async () => {
    await importCsv(
      `email,consent\n${email},yes${'\n'.repeat(3000)}a@b.co,no\n${email},unsubscribed`,
    );

    expect((await readContacts(owner))[0].consent).toBe('unsubscribed');
  });

  test.for([
    ['unsubscribed', 'yes'],
    ['subscribed', 'false'],
    ['Einwilligung', 'abgemeldet'],
  ])(
    'the withdrawal %s: %s applies although its column is not mapped',
    async ([header, value]) => {
      await importCsv(`email,${header}\n${email},${value}`, {
        mapping: { email: ['email'] },
        fill: OPTED_IN_FILL,
      });

      expect((await readContacts(owner))[0].consent).toBe('unsubscribed');
    },
  );

  test('a withdrawal applies although its row is skipped', async () => {
    await createSampleContact(owner, { email, ...OPTED_IN });

    const result = await importCsv(
      `email,surname,unsubscribed\n${email},${'x'.repeat(101)},yes`,
    );

    expect(result.skipped).toBe(1);
    expect((await readContacts(owner))[0].consent).toBe('unsubscribed');
  });
});

describe('an export from another workspace', () => {
  async function importExportedContact(fields) {
    const otherOwner = await server.createOwner();
    await createSampleContact(otherOwner, fields);
    await importCsv((await otherOwner.send(exportContacts)).bytes);
    return (await readContacts(owner))[0];
  }

  test('brings its custom fields without a mapping', async () => {
    const customFields = { 'Shoe size': '39', Category: 'Retail' };

    const contact = await importExportedContact({ customFields, tags: [] });

    expect(contact).toMatchObject({ customFields, tags: [] });
  });

  test('does not read a custom field as an opt-in', async () => {
    const contact = await importExportedContact({
      customFields: { Newsletter: 'yes' },
    });

    expect(contact.consent).toBe('unknown');
  });

  test('honours a withdrawal in a further column', async () => {
    const contact = await importExportedContact({
      ...OPTED_IN,
      customFields: { Unsubscribed: 'yes' },
    });

    expect(contact.consent).toBe('unsubscribed');
  });
});

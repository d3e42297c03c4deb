import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { createAddressSet } from '../../../server/src/modules/contactImports/addressSet';
import {
  inspectText,
  LEADING_ROW_COUNT,
  readRows,
} from '../../../server/src/modules/contactImports/parsing/csvFile';
import {
  createTimestampParser,
  detectDateOrder,
} from '../../../server/src/modules/contactImports/parsing/dates';
import { detectLayout } from '../../../server/src/modules/contactImports/parsing/layout';
import { createRowReader } from '../../../server/src/modules/contactImports/parsing/rowReader';
import { suggestMapping } from '../../../server/src/modules/contactImports/parsing/suggestMapping';
import { OPTED_IN_FILL, SOURCE_FILL } from './samples';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 100 };

async function readTable(content, encoding = 'utf-8') {
  const chunks = [Buffer.from(content)];
  const { leadingText } = await inspectText(chunks, encoding);
  const { layout, columns } = detectLayout(leadingText);
  const rows = [];
  for await (const row of readRows(chunks, { encoding, layout })) {
    rows.push(row);
  }
  return { columns, rows };
}

/** Each row's contact under the suggested mapping, or the reason for skipping it. */
async function readResults(content, { fill = SOURCE_FILL, encoding } = {}) {
  const { columns, rows } = await readTable(content, encoding);
  const reader = createRowReader(
    { columns, ...suggestMapping(columns, rows, []), fill, dateOrder: null },
    'UTC',
  );
  return rows
    .map(({ cells }) => reader.readContact(cells))
    .map(({ contact, reason }) => contact ?? reason);
}

async function readRow(cellsByHeader, options) {
  const record = { email: 'ada@example.com', ...cellsByHeader };
  const csv = stringify([Object.keys(record), Object.values(record)]);
  return (await readResults(csv, options))[0];
}

describe('layout', () => {
  const INES = { email: 'ines@example.com', firstName: 'Inês' };

  test.for(
    Object.entries({
      semicolons: 'email;first name\nines@example.com;Inês',
      tabs: 'email\tx\tfirst name\nines@example.com\t\tInês',
      pipes: 'first name|email\nInês|ines@example.com',
      'old Mac line ends': 'email,first name\rines@example.com,Inês\r',
      'mixed line ends': 'email,first name\r\nines@example.com,Inês\n',
      'a sep= line': 'sep=^\nemail^first name\nines@example.com^Inês',
      'title rows':
        '"Our\r\ncustomers"\r\nEmail:,me@example.com\r\n\r\nemail,first name\r\nines@example.com,Inês',
      'blank rows': '\nemail,first name\n\n  \nines@example.com,Inês\n,\n',
      'spaces after separators': 'email, first name\nines@example.com, "Inês"',
      'decomposed accents': 'email,pre\u0301nom\nines@example.com,Ine\u0302s',
      'upper-case headers': 'E-MAIL ,FIRST_NAME\nines@example.com,Inês',
      'Russian headers': 'Электронная почта;Имя\nines@example.com;Inês',
      'Japanese headers': 'メールアドレス,名\nines@example.com,Inês',
      'an unknown email header': 'Title\nWho,Vorname\nines@example.com,Inês',
      'no header': 'Inês <ines@example.com>\n',
      'control characters': 'email,first name\nines@example.com\0,\u200BInês',
      'UTF-16 with a byte-order mark': Buffer.from(
        '\uFEFFemail,first name\nines@example.com,Inês',
        'utf16le',
      ),
    }),
  )('reads a file with %s', async ([_description, content]) => {
    expect(await readResults(content)).toMatchObject([INES]);
  });

  test('a byte-order mark overrides the chosen encoding', async () => {
    const results = await readResults(
      '\uFEFFemail,first name\nines@example.com,Inês',
      { encoding: 'windows-1252' },
    );

    expect(results).toMatchObject([INES]);
  });

  test('gives empty and repeated headers distinct names', async () => {
    const { columns } = await readTable(',email,Tag,Tag,\n1,a@b.co,x,y,');

    expect(columns).toEqual(['Column 1', 'email', 'Tag', 'Tag (2)']);
  });

  test('takes no data row for the header', async () => {
    const { rows } = await readTable('a@b.co,Post\nc@d.co,Post\n,Email');

    expect(rows).toHaveLength(3);
  });

  test('numbers rows as a spreadsheet does', async () => {
    const { rows } = await readTable(
      'Title\nemail,notes\na@b.co,"one\ntwo"\n\nc@d.co,',
    );

    expect(rows.map(row => row.rowNumber)).toEqual([3, 5]);
  });

  test('reads back any cells, whatever the separator and line end', async () => {
    const cellArbitrary = fc
      .string({ unit: fc.constantFrom(...'a é,;|\t"\r\n花🚀') })
      .map(text => text.trimStart());
    const property = fc.asyncProperty(
      fc.array(fc.tuple(fc.constant('a@b.co'), cellArbitrary, cellArbitrary), {
        minLength: 1,
      }),
      fc.constantFrom(',', ';', '\t', '|'),
      fc.constantFrom('\n', '\r\n', '\r'),
      async (records, delimiter, lineEnd) => {
        const csv = stringify([['email', 'name', 'notes'], ...records], {
          delimiter,
          record_delimiter: lineEnd,
          quoted_match: /[\r\n]/,
        });

        const { rows } = await readTable(csv);

        expect(rows.map(row => row.cells)).toEqual(records);
      },
    );

    await fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('fields', () => {
  test.for([
    [{ email: 'mailto:Ada@Example.com' }, { email: 'ada@example.com' }],
    [{ email: 'a@example.com; b@example.com' }, { email: 'a@example.com' }],
    [{ email: 'o’neil@example.com' }, { email: "o'neil@example.com" }],
    [
      { email: '"Byron, Ada" <ada@example.com>' },
      { email: 'ada@example.com', firstName: 'Ada', lastName: 'Byron' },
    ],
    [{ Name: 'Ada de Vries' }, { firstName: 'Ada', lastName: 'de Vries' }],
    [{ Name: 'Ada Byron, PhD' }, { firstName: 'Ada', lastName: 'Byron, PhD' }],
    [
      { Prénom: 'Ada', Nom: 'Le Gall' },
      { firstName: 'Ada', lastName: 'Le Gall' },
    ],
    [
      { Nombre: 'María José', Apellidos: 'Ruiz' },
      { firstName: 'María José', lastName: 'Ruiz' },
    ],
    [
      { 'First name': 'Ada', Name: 'Ada Byron' },
      { firstName: 'Ada', lastName: 'Byron' },
    ],
    [{ 'Phone (work)': "'+44 20 7946" }, { phone: '+44 20 7946' }],
    [{ Phone: '4.42079E+11' }, { phone: null }],
    [{ Reach: '+44 7700 900123' }, { phone: '+44 7700 900123' }],
    [{ Tags: 'a; b, c' }, { tags: ['a', 'b, c'] }],
    [{ Tags: '["a, b", "c"]' }, { tags: ['a, b', 'c'] }],
  ])('reads %j', async ([cells, expected]) => {
    expect(await readRow(cells)).toMatchObject(expected);
  });

  test.for([
    [{ email: 'ada byron@example.com' }, 'Invalid email address'],
    [{ email: 'ada,byron@example.com' }, 'Invalid email address'],
    [{ email: '', Name: 'Ada' }, 'No email address'],
    [{ Surname: 'x'.repeat(101) }, 'Last name: Use at most 100 characters.'],
    [{ Tags: 'x'.repeat(61) }, 'Tags: Use at most 60 characters.'],
    [
      { Consent: 'yes', 'Consent date': 'soon' },
      'The consent date can’t be read',
    ],
  ])('skips %j', async ([cells, expectedReason]) => {
    expect(await readRow(cells)).toBe(expectedReason);
  });

  test('skips a row that an unquoted separator has shifted', async () => {
    const results = await readResults('email,name,phone\na@b.co,Byron, Ada,01');

    expect(results).toEqual(['More cells than the header has columns']);
  });
});

describe('consent', () => {
  test.for([
    ['Consent', 'Oui', 'opted_in'],
    ['Consent', '✓', 'opted_in'],
    ['Consent', '1.0', 'opted_in'],
    ['Consent', '2024-03-01', 'opted_in'],
    ['Consent', 'maybe', 'unknown'],
    ['Consent', 'No 2024-03-01', 'unknown'],
    ['Consent', 'Opted out by phone', 'unsubscribed'],
    ['Consent (SMS)', 'yes', 'unknown'],
    ['Accepts Email Marketing', 'yes', 'opted_in'],
    ['Subscribed', 'FALSE', 'unsubscribed'],
    ['Status', 'active', 'unknown'],
    ['Status', 'Confirmed', 'unknown'],
    ['Statut', 'Désabonné', 'unsubscribed'],
    ['Stage', 'unsubscribed', 'unsubscribed'],
    ['Do not email', 'x', 'unsubscribed'],
    ['Email Opt Out', '0', 'unknown'],
    ['Fax Opt Out', '1', 'unknown'],
    ['Unsubscribe link', 'https://example.com/u', 'unknown'],
  ])('%s: %s is %s', async ([header, value, expected]) => {
    expect((await readRow({ [header]: value })).consent).toBe(expected);
  });

  test.for([
    ['Unsubscribed', 'no', 'opted_in'],
    ['Unsubscribed', 'yes', 'unsubscribed'],
    ['Status', 'active', 'opted_in'],
    ['Consent', 'no', 'unknown'],
    ['Status', 'cleaned', 'unknown'],
  ])(
    'in a file chosen as opted in, %s: %s is %s',
    async ([header, value, expected]) => {
      const row = await readRow({ [header]: value }, { fill: OPTED_IN_FILL });

      expect(row.consent).toBe(expected);
    },
  );
});

test('a consent column that is empty in the leading rows is still suggested', () => {
  const rows = Array(LEADING_ROW_COUNT).fill({ cells: ['a@b.co', ''] });

  const { mapping } = suggestMapping(['email', 'consent'], rows, []);

  expect(mapping.consent).toEqual(['consent']);
});

describe('dates', () => {
  const parseTimestamp = createTimestampParser(null, 'Europe/Berlin');

  test.for([
    '2024-01-31',
    '2024/01/31',
    '20240131',
    '31/01/2024',
    '1/31/24',
    '31.01.2024',
    '31-Jan-24',
    'Wednesday, January 31st, 2024',
    '31 janvier 2024',
    '31 de enero de 2024',
    '2024年1月31日',
    '45322',
    '1/31/2024 12:00 AM',
    '1/30/2024 11:00 PM UTC',
    '2024-01-30T23:00:00.000Z',
    '2024-01-30 18:00:00-05:00',
    '2024-01-30 23:00:00.000000 +0000 UTC',
    '1706655600',
  ])('reads %s', text => {
    expect(parseTimestamp(text).instant).toBe('2024-01-30T23:00:00.000Z');
  });

  test('reads a time after a clock change', () => {
    expect(parseTimestamp('2024-03-31 12:00').instant).toBe(
      '2024-03-31T10:00:00.000Z',
    );
  });

  test.for(['2023-02-29', '13/13/2024', '31 Foo 2024', '12'])(
    'rejects %s',
    text => {
      expect(parseTimestamp(text).status).toBe('invalid');
    },
  );

  test.for([
    [['01/02/2024', '13/02/2024'], { dateOrder: 'day_first' }],
    [['01/02/2024', '02/13/2024'], { dateOrder: 'month_first' }],
    [['02/02/2024', '01/02/2024'], { ambiguousDate: '01/02/2024' }],
    [['1/2/24', '13/2/24', '2/13/24'], { ambiguousDate: '1/2/24' }],
    [['2024-02-01'], {}],
  ])('finds what %j reveals about the order', ([values, expected]) => {
    expect(detectDateOrder(values)).toEqual(expected);
  });
});

test('an address set agrees with a Set', () => {
  const property = fc.property(fc.array(fc.nat(30).map(String)), addresses => {
    const addressSet = createAddressSet(addresses.length);

    expect(addresses.filter(addressSet.add)).toEqual([...new Set(addresses)]);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

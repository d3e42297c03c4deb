const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

// Just under the limit of a JSON body.
const FLOOD_LENGTH = 1_900_000;

function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString('base64url');
}

const WRONG_TYPES = [null, true, 7, 'text', [], {}, [null], { toString: 1 }];

const DATES = [
  '0000-01-01',
  '0001-01-01',
  '1899-12-31',
  '1900-01-01',
  '2199-12-31',
  '2027-02-30',
  '9999-12-31',
];

const INSTANTS = [
  ...DATES.map(date => `${date}T00:00:00.000Z`),
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '2097-06-17T08:00:00.123456789Z',
];

export const BAD_TEXTS = [
  '',
  ' ',
  '\u0000',
  'a\r\nb',
  '\u202e\u200b\u0007\uffff',
  '👩‍👩‍👧‍👦İß',
  `%_\\'"&|!(:*`,
  '<b>{{a|$&}}</b>{{',
  '__proto__',
  'constructor',
  '-1',
  '1e999',
  '99999999999999999999',
  'https://',
  'https://[',
  'a@b',
  '24:00',
  UNKNOWN_ID,
];

export const BAD_PARAMETERS = [...BAD_TEXTS, ...DATES, ...INSTANTS];

const BAD_CURSORS = [
  ['text', 'text'],
  ['\u0000', UNKNOWN_ID],
  ['', ''],
  ['-1', UNKNOWN_ID],
  ['9999-12-31T23:59:59.999Z', UNKNOWN_ID],
].map(encodeCursor);

const TEXTS_BY_FORMAT = {
  date: DATES,
  'date-time': INSTANTS,
  uuid: [UNKNOWN_ID],
};

function listBadStrings({ format, maxLength = 5000 }, fieldName) {
  return [
    ...(TEXTS_BY_FORMAT[format] ?? BAD_PARAMETERS),
    ...(fieldName === 'cursor' ? BAD_CURSORS : []),
    ...['x', '*', '[', '{', 'a '].map(unit => ''.padEnd(maxLength, unit)),
    'x'.repeat(maxLength + 1),
  ];
}

function listBadNumbers({ minimum = 0, maximum = 2 ** 31 }) {
  return [
    minimum - 1,
    minimum,
    maximum,
    maximum + 1,
    0.5,
    1e-300,
    1e300,
    2 ** 31,
  ];
}

function listBadArrays({ maxItems = 1000 }, [item]) {
  return [2, maxItems, maxItems + 1].map(length => Array(length).fill(item));
}

/** Values at and past the limits of a JSON Schema node. `validValue` is one that it accepts. */
export function listBadValues(schema, validValue, fieldName) {
  switch (schema.type) {
    case 'string':
      return [...WRONG_TYPES, ...listBadStrings(schema, fieldName)];
    case 'integer':
    case 'number':
      return [...WRONG_TYPES, ...listBadNumbers(schema)];
    case 'array':
      return [...WRONG_TYPES, ...listBadArrays(schema, validValue)];
    default:
      return [
        ...WRONG_TYPES,
        JSON.parse('{"__proto__":"a","constructor":"b","":"c"}'),
        JSON.parse('['.repeat(100) + ']'.repeat(100)),
      ];
  }
}

const FLOOD_TEXTS = ['a', 'a.', ' '].map(
  unit => `a${''.padEnd(FLOOD_LENGTH, unit)}!`,
);

/** Texts that fill a request body. A pattern that backtracks on one of them runs for minutes. */
export function listFloodValues(schema) {
  return schema.type === 'string' ? FLOOD_TEXTS : [];
}

import {
  ACTIVITY_RULE_FIELDS,
  countSegment,
  createSegment,
  listContacts,
  matchesSegment,
} from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { recordBounce } from '../../../server/src/modules/contacts';
import { startTestServer } from '../support/testServer';
import { createSampleContact, OPTED_IN } from './samples';

const server = await startTestServer();
const owner = await server.createOwner({
  workspace: { timeZone: 'America/New_York' },
});
const contacts = [];
for (const { createdAt, ...fields } of [
  {
    firstName: 'A',
    createdAt: '2027-06-15T02:00Z',
    lastName: 'Pike',
    tags: ['vip'],
    customFields: { City: 'Bath' },
    ...OPTED_IN,
  },
  {
    firstName: 'B',
    createdAt: '2027-06-15T04:00Z',
    lastName: 'Spike',
    tags: ['vip', 'fair'],
    phone: '0100',
  },
  {
    firstName: 'C',
    createdAt: '2027-06-16T04:00Z',
    lastName: '100%',
    ...OPTED_IN,
  },
]) {
  const contact = await createSampleContact(owner, fields);
  await server.query('update contacts set created_at = $1 where id = $2', [
    createdAt,
    contact.id,
  ]);
  contacts.push(contact);
}

const HAS_FAIR_TAG = { field: 'tag', op: 'has', value: 'fair' };
const IS_OPTED_IN = { field: 'consent', op: 'equals', value: 'opted_in' };

const joinFirstNames = items =>
  items
    .map(contact => contact.firstName)
    .sort()
    .join('');

async function listSegmentNames(criteria) {
  const { id } = await owner.call(createSegment, { name: 'Test', ...criteria });
  return joinFirstNames(
    (await owner.call(listContacts, { segmentId: id })).items,
  );
}

describe.each([
  ['any', [], 'ABC'],
  ['all', [{ field: 'tag', op: 'has', value: 'vip' }], 'AB'],
  ['all', [{ field: 'tag', op: 'lacks', value: 'vip' }], 'C'],
  ['all', [{ field: 'lastName', op: 'equals', value: 'pike' }], 'A'],
  ['all', [{ field: 'lastName', op: 'contains', value: 'PIKE' }], 'AB'],
  ['all', [{ field: 'lastName', op: 'contains', value: '%' }], 'C'],
  ['all', [{ field: 'phone', op: 'contains', value: '01' }], 'B'],
  [
    'all',
    [{ field: 'custom', name: 'City', op: 'equals', value: 'bath' }],
    'A',
  ],
  ['all', [IS_OPTED_IN], 'AC'],
  ['all', [HAS_FAIR_TAG, IS_OPTED_IN], ''],
  ['any', [HAS_FAIR_TAG, IS_OPTED_IN], 'ABC'],
])('%s of %j', (match, rules, expectedNames) => {
  test('selects its contacts on the server', async () => {
    expect(await listSegmentNames({ match, rules })).toBe(expectedNames);
  });

  test('selects the same contacts offline', () => {
    expect(
      joinFirstNames(
        contacts.filter(contact => matchesSegment(contact, { match, rules })),
      ),
    ).toBe(expectedNames);
  });
});

test.for([
  ['before', 'A'],
  ['after', 'C'],
])(
  'created %s a date excludes that day in the workspace zone',
  async ([op, expectedNames]) => {
    expect(
      await listSegmentNames({
        rules: [{ field: 'createdAt', op, value: '2027-06-15' }],
      }),
    ).toBe(expectedNames);
  },
);

test('a segment of any rule stays inside its workspace', async () => {
  const outsider = await server.createOwner();

  const counts = await outsider.call(countSegment, {
    match: 'any',
    rules: [HAS_FAIR_TAG, IS_OPTED_IN],
  });

  expect(counts.total).toBe(0);
});

test('the count returns a sample of the requested size', async () => {
  const counts = await owner.call(countSegment, { rules: [], sampleSize: 2 });

  expect(counts).toMatchObject({
    total: 3,
    mailable: 2,
    sample: { length: 2 },
  });
});

test.for([
  [2, 1],
  [3, 0],
])(
  'after %i bounces, %i opted-in contact is mailable',
  async ([bounceCount, mailable]) => {
    const client = await server.createOwner();
    const { email } = await createSampleContact(client, OPTED_IN);
    for (let index = 0; index < bounceCount; index++) {
      await recordBounce(client.context, email);
    }

    expect(await client.call(countSegment, { rules: [] })).toEqual({
      total: 1,
      mailable,
    });
  },
);

test('a rule without a value is refused by its field', async () => {
  const { body } = await owner.send(countSegment, {
    rules: [{ ...HAS_FAIR_TAG, value: '' }],
  });

  expect(Object.keys(body.errors)).toEqual(['rules.0.value']);
});

test.for(ACTIVITY_RULE_FIELDS)(
  'contacts without activity match only the negated %s rule',
  async field => {
    expect(await listSegmentNames({ rules: [{ field, op: 'has' }] })).toBe('');
    expect(await listSegmentNames({ rules: [{ field, op: 'lacks' }] })).toBe(
      'ABC',
    );
  },
);

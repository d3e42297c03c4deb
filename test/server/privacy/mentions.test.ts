import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createMentionFinder,
  createRedactor,
} from '../../../server/src/platform/erasure/mentions';

const IDENTITY = {
  subjectId: '0195b1a2-7c3d-7e4f-8a5b-6c7d8e9f0a1b',
  name: 'Zoë O’Neill',
  email: 'zoe@example.com',
  phone: '+44 117 496 0000',
  hasNamesake: false,
  isOverdue: false,
};

test.each([
  ["Call ZOE O'NEILL today", 'Call [deleted] today'],
  ['Zoë’s lesson', '[deleted]’s lesson'],
  ['Write to zoe@example.com.', 'Write to [deleted].'],
  ['Ring 44 117 496 0000', 'Ring [deleted]'],
  ['Zoey and ann.zoe@example.com', 'Zoey and ann.zoe@example.com'],
])('redacts %s to %s', (text, expected) => {
  expect(createRedactor([IDENTITY])(text)).toBe(expected);
});

test.each(
  [
    { args: { ids: [IDENTITY.subjectId] } },
    ['Sent by zoe o’neill'],
    '<ZOE@example.com>',
  ].map(value => ({ value })),
)('finds a mention in $value', ({ value }) => {
  expect(createMentionFinder([IDENTITY])(value)).toEqual([IDENTITY]);
});

test.each(['Zoë Martin', 'zoe@example.com.au', 'ann.zoe@example.com'])(
  'finds no mention in %s',
  text => {
    expect(createMentionFinder([IDENTITY])(text)).toEqual([]);
  },
);

test('a one-word name alone is not a mention', () => {
  expect(
    createMentionFinder([{ ...IDENTITY, name: 'May' }])('Due on 3 May'),
  ).toEqual([]);
});

test('no mention survives redaction, whatever text surrounds it', () => {
  const redact = createRedactor([IDENTITY]);
  const findMentions = createMentionFinder([IDENTITY]);
  const fragment = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom(IDENTITY.name, IDENTITY.email),
  );
  fc.assert(
    fc.property(fc.array(fragment), fragments => {
      expect(findMentions(redact(fragments.join(' ')))).toEqual([]);
    }),
    { seed: 1 },
  );
});

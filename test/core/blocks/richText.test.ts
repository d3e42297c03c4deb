import { getInlineText, parseRichText } from '@worksprig/core/blocks';
import { isAllowedLink } from '@worksprig/core/common';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function formatNodes(nodes) {
  return nodes
    .map(({ type, text, url, children }) =>
      type === 'text' ? text : `<${url ?? type}|${formatNodes(children)}>`,
    )
    .join('');
}

function listUrls(nodes) {
  return nodes.flatMap(({ url = [], children = [] }) =>
    [url, listUrls(children)].flat(),
  );
}

function parseLine(source) {
  return parseRichText(source).flatMap(section => section.lines.flat());
}

test.for([
  ['a **b** _c_ *d*', 'a <bold|b> <italic|c> <italic|d>'],
  ['**_both_**', '<bold|<italic|both>>'],
  ['***both***', '<bold|<italic|both>>'],
  [
    '[**Go**](https://a.example/x_(y)?z=1&w)',
    '<https://a.example/x_(y)?z=1&w|<bold|Go>>',
  ],
  [
    'See https://a.example/_x_.',
    'See <https://a.example/_x_|https://a.example/_x_>.',
  ],
  ['[https://a.example](tel:123)', '<tel:123|https://a.example>'],
])('%s is formatted', ([source, expected]) => {
  expect(formatNodes(parseLine(source))).toBe(expected);
});

test.for([
  '5 * 3 * 2 and 2*3*4',
  'snake_case_name and {{first_name}} {{last_name}}',
  'Sign here: ______ ******',
  '<b>bold</b> & **unclosed',
  '[file](ftp://a.example)',
])('%s stays text', source => {
  expect(formatNodes(parseLine(source))).toBe(source);
});

test('lines group into paragraphs and lists', () => {
  const sections = parseRichText('One\nTwo\n- a\n- b\n\n3. c');

  expect(
    sections.map(section => ({
      ...section,
      lines: section.lines.map(getInlineText),
    })),
  ).toEqual([
    { type: 'paragraph', lines: ['One', 'Two'] },
    { type: 'bulletList', lines: ['a', 'b'] },
    { type: 'numberedList', lines: ['c'], start: 3 },
  ]);
});

test('every parsed link has an allowed scheme', () => {
  const unit = fc.constantFrom(
    ...'**|_|*|[|](|)| |a|https://|ftp://|tel:1'.split('|'),
  );

  fc.assert(
    fc.property(fc.string({ unit, maxLength: 30, size: 'max' }), source => {
      expect(
        listUrls(parseLine(source)).filter(url => !isAllowedLink(url)),
      ).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

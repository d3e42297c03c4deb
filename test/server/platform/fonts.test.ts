import { expect, test } from 'vitest';
import { splitIntoFontRuns } from '../../../server/src/platform/fonts/fontRuns';

function listRunTexts(line, fontName = 'NotoSansArabic-Regular') {
  return splitIntoFontRuns(line, fontName).map(run => run.text);
}

test.for([
  '林小雨',
  'Олена',
  'ليلى',
  'Łucja',
  'שרה',
  '김민수',
  'さくら',
  'สมชาย',
  'प्रिया',
  '🎉',
])('some font has every glyph of %s', name => {
  const glyphIds = splitIntoFontRuns(name, 'Caveat-Regular').flatMap(
    ({ font, text }) => font.layout(text).glyphs.map(glyph => glyph.id),
  );

  expect(glyphIds).not.toHaveLength(0);
  expect(glyphIds).not.toContain(0);
});

test('a line that starts in Arabic places its later runs to the left', () => {
  expect(listRunTexts('ليلى Smith')).toEqual(['Smith', 'ليلى ']);
});

test('a line that starts in English keeps an Arabic name in its position', () => {
  expect(listRunTexts('By ليلى حداد today')).toEqual([
    'By ',
    'ليلى حداد',
    ' today',
  ]);
});

test('Arabic digits read from left to right', () => {
  const [{ font, text }] = splitIntoFontRuns('١٢٣', 'Inter-Regular');

  expect(font.layout(text).glyphs.map(glyph => glyph.id)).toEqual(
    font.glyphsForString('١٢٣').map(glyph => glyph.id),
  );
});

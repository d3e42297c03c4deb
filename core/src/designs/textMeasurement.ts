import FONT_METRICS from './fontMetrics.json';
import type { FontName } from './fonts';

type CodePointRange = [first: number, last: number];

export const METRIC_UNITS_PER_EM = 1000;

// ASCII, then Latin-1 and Latin Extended-A, punctuation, and the euro sign.
const LATIN_RANGES: CodePointRange[] = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x2010, 0x2026],
  [0x20ac, 0x20ac],
];
const GREEK_AND_CYRILLIC_RANGES: CodePointRange[] = [
  [0x391, 0x3ce],
  [0x400, 0x45f],
  [0x490, 0x491],
];
const ARABIC_RANGES: CodePointRange[] = [[0x60c, 0x6d3]];

const JOINER = '\u200D';
const ARABIC_LETTER_PATTERN = /[\u0622-\u064A\u0671-\u06D3]/;
// Letters, such as alef and dal, that never join the letter after them.
const RIGHT_JOINING_PATTERN =
  /[\u0622-\u0625\u0627\u0629\u062F-\u0632\u0648\u0671-\u0677\u0688-\u0699\u06C0\u06C3-\u06CB\u06CD\u06CF\u06D2\u06D3]/;
const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/gu;

// Estimates, in metric units, for characters that have no measured width.
const FIRST_FULL_WIDTH_CODE_POINT = 0x2190;
const FIRST_EMOJI_CODE_POINT = 0x1f000;
const ESTIMATED_WIDTHS = { letter: 620, fullWidth: 1000, emoji: 1270 };

const widthsByFont = new Map<FontName, Map<string, number>>();

function listCharacters(ranges: CodePointRange[]): string[] {
  return ranges.flatMap(([first, last]) =>
    Array.from({ length: last - first + 1 }, (_, offset) =>
      String.fromCodePoint(first + offset),
    ),
  );
}

/** The strings whose widths `fontMetrics.json` lists, in order. A zero-width joiner marks a side on which an Arabic letter joins. */
export function listMetricKeys(fontName: FontName): string[] {
  const scriptKeys = fontName.startsWith('NotoSansArabic')
    ? listCharacters(ARABIC_RANGES).flatMap(letter => [
        letter,
        letter + JOINER,
        JOINER + letter,
        JOINER + letter + JOINER,
      ])
    : listCharacters(GREEK_AND_CYRILLIC_RANGES);
  return [...listCharacters(LATIN_RANGES), ...scriptKeys];
}

function getWidths(fontName: FontName): Map<string, number> {
  let widths = widthsByFont.get(fontName);
  if (!widths) {
    const values = FONT_METRICS[fontName].split(' ');
    widths = new Map(
      listMetricKeys(fontName).map((key, index) => [
        key,
        Number(values[index]),
      ]),
    );
    widthsByFont.set(fontName, widths);
  }
  return widths;
}

function getJoinMarker(previous = '', next = ''): string {
  const isJoined =
    ARABIC_LETTER_PATTERN.test(previous) &&
    !RIGHT_JOINING_PATTERN.test(previous) &&
    ARABIC_LETTER_PATTERN.test(next);
  return isJoined ? JOINER : '';
}

function estimateWidth(character: string): number {
  const codePoint = character.codePointAt(0) ?? 0;
  if (codePoint >= FIRST_EMOJI_CODE_POINT) {
    return ESTIMATED_WIDTHS.emoji;
  }
  return codePoint >= FIRST_FULL_WIDTH_CODE_POINT
    ? ESTIMATED_WIDTHS.fullWidth
    : ESTIMATED_WIDTHS.letter;
}

/** Sums advance widths from a table, without kerning, so every platform gets the same result. */
export function measureText(
  text: string,
  fontName: FontName,
  fontSize: number,
): number {
  const widths = getWidths(fontName);
  const characters = Array.from(text.replace(ZERO_WIDTH_PATTERN, ''));
  const totalWidth = characters.reduce((total, character, index) => {
    const key =
      getJoinMarker(characters[index - 1], character) +
      character +
      getJoinMarker(character, characters[index + 1]);
    return total + (widths.get(key) ?? estimateWidth(character));
  }, 0);
  return (totalWidth / METRIC_UNITS_PER_EM) * fontSize;
}

import {
  FONT_FAMILIES,
  FONT_WEIGHTS,
  getFontName,
  listMetricKeys,
  measureText,
  METRIC_UNITS_PER_EM,
} from '@worksprig/core/designs';
import { expect, test } from 'vitest';
import {
  loadBundledFont,
  measureLine,
} from '../../../server/src/platform/fonts';

const FONT_NAMES = [
  ...FONT_FAMILIES.flatMap(fontFamily =>
    FONT_WEIGHTS.map(fontWeight => getFontName({ fontFamily, fontWeight })),
  ),
  'NotoSansArabic-Regular',
  'NotoSansArabic-Bold',
];

function measureMetricKey(key, fontName) {
  return Math.round(
    measureLine(key, { fontName, fontSize: METRIC_UNITS_PER_EM }),
  );
}

// After changing a font, run this test with --update to rewrite the table.
test('the width table matches the bundled fonts', async () => {
  const metrics = Object.fromEntries(
    FONT_NAMES.map(fontName => [
      fontName,
      listMetricKeys(fontName)
        .map(key => measureMetricKey(key, fontName))
        .join(' '),
    ]),
  );

  await expect(`${JSON.stringify(metrics, null, 2)}\n`).toMatchFileSnapshot(
    '../../../core/src/designs/fontMetrics.json',
  );
});

test.for(FONT_NAMES)('the file %s has that PostScript name', fontName => {
  expect(loadBundledFont(fontName).postscriptName).toBe(fontName);
});

test.for([
  ['Fresh bread every Saturday morning', 'Inter-Bold'],
  ['Fresh bread every Saturday morning', 'PlayfairDisplay-Regular'],
  ['Fresh bread every Saturday morning', 'Caveat-Bold'],
  ['Свіжий хліб щосуботи', 'Oswald-Bold'],
  ['Świeży chleb w każdą sobotę', 'Nunito-Regular'],
  ['خبز طازج كل صباح يوم السبت', 'NotoSansArabic-Regular'],
  ['每周六早上的新鲜面包', 'Inter-Regular'],
])(
  'the table measures "%s" in %s within 4 percent of its shaped width',
  ([text, fontName]) => {
    const ratio =
      measureText(text, fontName, 48) /
      measureLine(text, { fontName, fontSize: 48 });

    expect(Math.abs(ratio - 1)).toBeLessThan(0.04);
  },
);

import {
  buildTemplateSample,
  designFieldsSchema,
  fillTemplate,
  layerSchema,
  layOutLayer,
  measureText,
  TEMPLATE_NAMES,
  wrapText,
} from '@worksprig/core/designs';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 200 };

function buildTextLayer(text, w = 400, props = {}) {
  return layerSchema.parse({
    type: 'text',
    x: 100,
    y: 0,
    w,
    h: 100,
    props: { text, fontSize: 48, fontWeight: 'bold', ...props },
  });
}

function listLines(...layerArguments) {
  return wrapText(buildTextLayer(...layerArguments)).map(line => line.text);
}

test('text wraps after the last word that fits', () => {
  expect(listLines('Fresh bread every Saturday morning')).toEqual([
    'Fresh bread',
    'every Saturday',
    'morning',
  ]);
});

test('typed line breaks and empty lines are kept', () => {
  expect(listLines('One\n\nTwo\r\nThree')).toEqual(['One', '', 'Two', 'Three']);
});

test('Chinese wraps between characters, but not before a comma', () => {
  expect(listLines('新鲜面包，每周六', 4 * 48)).toEqual([
    '新鲜面',
    '包，每周',
    '六',
  ]);
});

test('right-aligned Arabic lines end at the right edge of their box', () => {
  const { origin, content } = layOutLayer(
    buildTextLayer('خبز طازج\nكل صباح سبت', 400, { align: 'right' }),
  );

  expect(origin.x + content.x).toBe(500);
  expect(content.lines.map(line => line.fontName)).toEqual([
    'NotoSansArabic-Bold',
    'NotoSansArabic-Bold',
  ]);
});

test('wrapping loses no visible character', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: 'grapheme' }), fc.string({ size: 'medium' })),
      fc.nat(600),
      (text, width) => {
        expect(listLines(text, width).join('').replace(/\s/g, '')).toBe(
          text.replace(/\s/g, ''),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('no line is wider than its box', () => {
  fc.assert(
    fc.property(
      fc.string({ size: 'medium' }),
      fc.integer({ min: 60, max: 600 }),
      (text, width) => {
        const lineWidths = listLines(text, width).map(line =>
          measureText(line, 'Inter-Bold', 48),
        );
        expect(Math.max(...lineWidths)).toBeLessThanOrEqual(width);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.for(TEMPLATE_NAMES)('the %s template is a valid design', name => {
  const sample = buildTemplateSample(name, 'Harbour Studio');

  expect(designFieldsSchema.parse(sample)).toEqual(sample);
});

test.for(TEMPLATE_NAMES)(
  'the %s template keeps the longest text on the slide',
  name => {
    const longText = 'Wholemeal sourdough '.repeat(6).trim();
    const sections = Array(12).fill({ heading: longText, body: longText });
    const { slides, height } = fillTemplate(name, {
      headline: longText,
      subheading: longText,
      details: longText,
      footer: longText,
      sections,
    });

    const textLayers = slides
      .flatMap(slide => slide.layers)
      .filter(layer => layer.type === 'text');

    expect(
      textLayers.filter(layer => layer.y < 0 || layer.y + layer.h > height),
    ).toEqual([]);
  },
);

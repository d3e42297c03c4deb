import { DESIGN_FORMATS } from '../designSchemas';
import {
  buildLine,
  buildShape,
  buildSlide,
  buildText,
  type Template,
} from './builders';
import type { TemplateText } from './schemas';

const [TEAL, MID_TEAL, LIME, PAPER] = [
  '#0B2F33',
  '#14565A',
  '#CDF263',
  '#F5F6F0',
];

function buildCoverSlide({ headline, subheading, footer }: TemplateText) {
  return buildSlide(TEAL, [
    ...[MID_TEAL, '#3E9A82', LIME].map((fill, index) =>
      buildShape(
        'rectangle',
        [1240 + index * 200, 700 - index * 220, 170, 1000],
        fill,
        { radius: 85 },
      ),
    ),
    buildShape('ellipse', [1440, 280, 170, 170], PAPER),
    buildText(footer, [120, 110, 1000, 56], {
      fontWeight: 'bold',
      fontSize: 40,
      color: LIME,
    }),
    buildText(headline, [114, 290, 1060, 480], {
      fontWeight: 'bold',
      fontSize: 148,
      lineHeight: 1.05,
      color: '#FFFFFF',
      verticalAlign: 'bottom',
    }),
    buildText(subheading, [120, 820, 1000, 140], {
      fontSize: 50,
      color: '#B5D2CE',
      verticalAlign: 'top',
    }),
  ]);
}

function buildSectionSlide(
  { heading, body }: TemplateText['sections'][number],
  index: number,
  footer: string,
) {
  const [panelColor, circleColor, numberColor] =
    index % 2 === 0 ? [LIME, '#B4DE45', TEAL] : [TEAL, MID_TEAL, LIME];
  return buildSlide(PAPER, [
    buildShape('rectangle', [0, 0, 600, 1080], panelColor),
    buildShape('ellipse', [-300, 600, 800, 800], circleColor),
    buildText(String(index + 1).padStart(2, '0'), [114, 130, 420, 280], {
      fontWeight: 'bold',
      fontSize: 230,
      color: numberColor,
    }),
    buildText(heading, [730, 150, 1070, 240], {
      fontWeight: 'bold',
      fontSize: 104,
      lineHeight: 1.1,
      color: TEAL,
    }),
    buildText(body, [734, 430, 1020, 440], {
      fontSize: 56,
      lineHeight: 1.5,
      color: '#38514F',
      verticalAlign: 'top',
    }),
    buildLine('line', [734, 912, 1066, 24], '#C9D1C6', 3),
    buildText(footer, [734, 952, 1066, 44], { fontSize: 32, color: '#566B68' }),
  ]);
}

function buildClosingSlide({ details, footer }: TemplateText) {
  return buildSlide(TEAL, [
    buildShape('ellipse', [1300, 440, 1000, 1000], MID_TEAL),
    buildShape('ellipse', [1520, 660, 280, 280], LIME),
    buildLine('arrow', [1595, 788, 130, 24], TEAL, 14),
    buildText(footer, [120, 110, 1000, 56], {
      fontWeight: 'bold',
      fontSize: 40,
      color: LIME,
    }),
    buildText(details, [114, 280, 1150, 560], {
      fontWeight: 'bold',
      fontSize: 132,
      lineHeight: 1.08,
      color: '#FFFFFF',
    }),
  ]);
}

export const pitchTemplate: Template = {
  label: 'Pitch deck',
  format: DESIGN_FORMATS.widescreen,
  sampleText: {
    headline: 'Our plan for the year ahead',
    subheading: 'Where we are, and where we go next',
    details: 'Thank you. Let’s talk about next steps.',
    sections: [
      {
        heading: 'Where we are',
        body: 'More people come back each month, and most of them first heard about us from a friend.',
      },
      {
        heading: 'The opportunity',
        body: 'Our busiest hours are full, with a waiting list. Longer opening times would make room for everyone.',
      },
      {
        heading: 'What comes next',
        body: '•  Open two more evenings a week\n•  Welcome a new member of the team\n•  Launch a monthly membership',
      },
    ],
  },
  buildSlides: text => [
    buildCoverSlide(text),
    ...text.sections.map((section, index) =>
      buildSectionSlide(section, index, text.footer),
    ),
    ...(text.details ? [buildClosingSlide(text)] : []),
  ],
};

import { DESIGN_FORMATS } from '../designSchemas';
import {
  buildLine,
  buildShape,
  buildSlide,
  buildText,
  type Template,
} from './builders';

export const posterTemplate: Template = {
  label: 'Event poster',
  format: DESIGN_FORMATS.a4,
  sampleText: {
    headline: 'Open day',
    subheading: 'Saturday 12 June, 10 am to 4 pm',
    details:
      'Look around, meet the team and try something new. Entry is free, and everyone is welcome.',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [paper, ink, red, blue, yellow, pink] = [
      '#F6F0E4',
      '#17171C',
      '#D5401F',
      '#1F4BA8',
      '#F4B728',
      '#F2B8AE',
    ];
    return [
      buildSlide(paper, [
        buildShape('rectangle', [52, 52, 230, 230], blue),
        buildShape('ellipse', [52, 52, 230, 230], paper),
        buildShape('ellipse', [112, 112, 110, 110], red),
        buildShape('rectangle', [282, 52, 230, 230], yellow),
        buildShape('triangle', [282, 52, 230, 230], ink),
        buildShape('rectangle', [512, 52, 230, 460], pink),
        buildShape('rectangle', [512, 52, 230, 460], red, { radius: 115 }),
        buildShape('ellipse', [552, 322, 150, 150], yellow),
        buildShape('rectangle', [52, 282, 230, 230], ink),
        buildShape('star', [82, 312, 170, 162], paper),
        ...[0, 1, 2].map(index =>
          buildShape('rectangle', [282, 320 + index * 77, 230, 38], blue),
        ),
        buildText(headline.toUpperCase(), [48, 548, 698, 230], {
          fontFamily: 'Oswald',
          fontWeight: 'bold',
          fontSize: 172,
          lineHeight: 1.05,
          color: ink,
        }),
        buildText(subheading, [52, 790, 690, 56], {
          fontWeight: 'bold',
          fontSize: 38,
          color: red,
        }),
        buildText(details, [52, 862, 640, 130], {
          fontSize: 26,
          lineHeight: 1.45,
          color: ink,
          verticalAlign: 'top',
        }),
        buildLine('line', [52, 1000, 690, 24], ink, 3),
        buildText(footer, [52, 1034, 590, 38], {
          fontWeight: 'bold',
          fontSize: 26,
          color: ink,
        }),
        buildLine('arrow', [672, 1041, 68, 24], ink, 3),
      ]),
    ];
  },
};

export const priceListTemplate: Template = {
  label: 'Price list',
  format: DESIGN_FORMATS.a4,
  sampleText: {
    headline: 'Price list',
    subheading: 'Something for everyone',
    details: 'Gift cards are available at the desk.',
    sections: [
      { heading: 'First visit', body: '£8' },
      { heading: 'Single session', body: '£14' },
      { heading: 'Five sessions', body: '£60' },
      { heading: 'Monthly pass', body: '£85' },
      { heading: 'One to one', body: '£48' },
      { heading: 'Private group', body: '£120' },
    ],
  },
  buildSlides({ headline, subheading, details, footer, sections }) {
    const [paper, green, clay] = ['#FBF7EF', '#233F34', '#A9502B'];
    const rowHeight = Math.min(110, 510 / sections.length);
    const rows = sections.flatMap(({ heading, body }, index) => {
      const y = 420 + index * rowHeight;
      return [
        buildText(heading, [104, y, 430, rowHeight], {
          fontFamily: 'Playfair Display',
          fontSize: 32,
          color: green,
        }),
        buildText(body, [550, y, 140, rowHeight], {
          fontWeight: 'bold',
          fontSize: 28,
          align: 'right',
          color: clay,
        }),
        buildLine('line', [104, y + rowHeight - 6, 586, 12], '#DDD3BF', 1.5),
      ];
    });
    return [
      buildSlide(green, [
        buildShape('rectangle', [40, 40, 714, 760], paper, { radius: 357 }),
        buildShape('rectangle', [40, 400, 714, 683], paper),
        buildShape('ellipse', [384, 104, 26, 68], green),
        buildShape('ellipse', [350, 130, 24, 58], '#8FAE8B', { rotation: -50 }),
        buildShape('ellipse', [420, 130, 24, 58], '#8FAE8B', { rotation: 50 }),
        buildText(headline, [130, 204, 534, 124], {
          fontFamily: 'Playfair Display',
          fontWeight: 'bold',
          fontSize: 96,
          lineHeight: 1.1,
          align: 'center',
          color: green,
        }),
        buildText(subheading, [104, 330, 586, 56], {
          fontFamily: 'Caveat',
          fontSize: 44,
          align: 'center',
          color: clay,
        }),
        ...rows,
        buildText(details, [104, 950, 586, 54], {
          fontSize: 20,
          align: 'center',
          color: '#5D6B62',
        }),
        buildText(footer.toUpperCase(), [104, 1012, 586, 32], {
          fontWeight: 'bold',
          fontSize: 20,
          align: 'center',
          color: green,
        }),
      ]),
    ];
  },
};

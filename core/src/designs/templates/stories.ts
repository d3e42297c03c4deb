import { DESIGN_FORMATS } from '../designSchemas';
import {
  buildLine,
  buildShape,
  buildSlide,
  buildText,
  type Template,
} from './builders';

const NIGHT_STARS = [
  { x: 300, y: 480, size: 44 },
  { x: 420, y: 330, size: 28 },
  { x: 250, y: 660, size: 24 },
  { x: 780, y: 640, size: 32 },
  { x: 430, y: 590, size: 20 },
];

export const invitationTemplate: Template = {
  label: 'Invitation',
  format: DESIGN_FORMATS.story,
  sampleText: {
    headline: 'An evening under the stars',
    subheading: 'You’re invited',
    details: 'Friday 21 May, from 7 pm\nMusic, supper and good company',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [night, sky, gold] = ['#0E1836', '#24397A', '#F0CD83'];
    return [
      buildSlide(night, [
        buildShape('rectangle', [160, 190, 760, 1200], null, {
          radius: 380,
          stroke: gold,
          strokeWidth: 3,
        }),
        buildShape('rectangle', [190, 220, 700, 1140], sky, { radius: 350 }),
        buildShape('ellipse', [530, 370, 210, 210], gold),
        buildShape('ellipse', [592, 342, 186, 186], sky),
        ...NIGHT_STARS.map(({ x, y, size }) =>
          buildShape('star', [x, y, size, size], gold),
        ),
        buildShape('triangle', [430, 770, 460, 240], '#4A62B0', { radius: 16 }),
        buildShape('triangle', [190, 700, 520, 310], '#17265A', { radius: 16 }),
        buildShape('rectangle', [0, 1000, 1080, 920], night),
        buildLine('line', [110, 988, 860, 24], gold, 3),
        buildText(subheading, [120, 1050, 840, 110], {
          fontFamily: 'Caveat',
          fontSize: 90,
          align: 'center',
          color: gold,
        }),
        buildText(headline, [90, 1170, 900, 300], {
          fontFamily: 'Playfair Display',
          fontSize: 124,
          lineHeight: 1.1,
          align: 'center',
          color: '#FFFFFF',
        }),
        buildText(details, [120, 1500, 840, 150], {
          fontSize: 44,
          lineHeight: 1.5,
          align: 'center',
          color: '#C9D3F2',
        }),
        buildText(footer.toUpperCase(), [120, 1720, 840, 50], {
          fontWeight: 'bold',
          fontSize: 34,
          align: 'center',
          color: gold,
        }),
      ]),
    ];
  },
};

export const hiringTemplate: Template = {
  label: 'We’re hiring',
  format: DESIGN_FORMATS.story,
  sampleText: {
    headline: 'Come and join our little team',
    subheading: 'We’re hiring!',
    details: 'Front desk, part time\nThree mornings a week\nTraining provided',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [ink, pink, teal] = ['#1D1B2F', '#FF9DBB', '#0B7A75'];
    const outline = { stroke: ink, strokeWidth: 8 };
    return [
      buildSlide('#FFD95A', [
        buildShape('ellipse', [660, -200, 640, 640], teal),
        buildShape('ellipse', [-260, 1500, 700, 700], pink),
        buildShape('star', [770, 290, 220, 210], '#FFFFFF', {
          ...outline,
          radius: 14,
          rotation: 14,
        }),
        buildShape('rectangle', [90, 260, 560, 160], pink, {
          ...outline,
          radius: 80,
          rotation: -5,
        }),
        buildText(subheading, [130, 278, 480, 120], {
          fontFamily: 'Caveat',
          fontWeight: 'bold',
          fontSize: 96,
          align: 'center',
          color: ink,
          rotation: -5,
        }),
        buildText(headline, [90, 510, 900, 560], {
          fontFamily: 'Nunito',
          fontWeight: 'bold',
          fontSize: 182,
          lineHeight: 1,
          color: ink,
        }),
        buildShape('rectangle', [110, 1150, 880, 350], ink, { radius: 44 }),
        buildShape('rectangle', [90, 1130, 880, 350], '#FFFFFF', {
          ...outline,
          radius: 44,
        }),
        buildText(details, [150, 1165, 760, 280], {
          fontFamily: 'Nunito',
          fontWeight: 'bold',
          fontSize: 58,
          lineHeight: 1.5,
          color: ink,
        }),
        buildShape('rectangle', [90, 1580, 900, 140], ink, { radius: 70 }),
        buildText(footer, [150, 1605, 640, 90], {
          fontFamily: 'Nunito',
          fontWeight: 'bold',
          fontSize: 54,
          color: '#FFFFFF',
        }),
        buildLine('arrow', [830, 1638, 96, 24], '#FFD95A', 9),
      ]),
    ];
  },
};

import { DESIGN_FORMATS } from '../designSchemas';
import {
  buildLine,
  buildShape,
  buildSlide,
  buildText,
  type Template,
} from './builders';

export const announcementTemplate: Template = {
  label: 'Announcement',
  format: DESIGN_FORMATS.post,
  sampleText: {
    headline: 'Spring retreat',
    subheading: 'Three slow days away',
    details: '16–18 April · Booking is open',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [cream, gold, forest] = ['#FBF1DE', '#F5B947', '#1B4D37'];
    return [
      buildSlide(cream, [
        buildShape('ellipse', [590, 400, 480, 480], gold, { opacity: 0.25 }),
        buildShape('ellipse', [660, 470, 340, 340], gold),
        buildShape('ellipse', [380, 700, 1200, 700], '#8DBB8E'),
        buildShape('ellipse', [-480, 650, 1300, 800], '#2F7D5B'),
        buildShape('ellipse', [-420, 815, 1800, 700], forest),
        buildText(subheading, [84, 76, 900, 84], {
          fontFamily: 'Caveat',
          fontWeight: 'bold',
          fontSize: 70,
          color: '#B4531F',
        }),
        buildText(headline, [80, 176, 620, 380], {
          fontFamily: 'Playfair Display',
          fontWeight: 'bold',
          fontSize: 176,
          lineHeight: 1.02,
          color: forest,
          verticalAlign: 'top',
        }),
        buildText(details, [84, 880, 912, 84], {
          fontWeight: 'bold',
          fontSize: 48,
          color: '#FFFFFF',
          verticalAlign: 'bottom',
        }),
        buildText(footer, [84, 972, 912, 46], {
          fontSize: 36,
          color: '#CFE6D3',
        }),
      ]),
    ];
  },
};

export const saleTemplate: Template = {
  label: 'Sale',
  format: DESIGN_FORMATS.post,
  sampleText: {
    headline: 'Big summer sale',
    subheading: '30% off',
    details: 'This weekend only, in store and online',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [red, cream, yellow, ink] = [
      '#DE3618',
      '#FFF4E0',
      '#FFD23F',
      '#24100B',
    ];
    return [
      buildSlide(red, [
        buildShape('ellipse', [380, -240, 940, 940], '#EC5226'),
        buildShape('ellipse', [520, -100, 660, 660], '#F7772F'),
        buildShape('ellipse', [680, 60, 340, 340], yellow),
        buildText(subheading.toUpperCase(), [735, 115, 230, 230], {
          fontFamily: 'Oswald',
          fontWeight: 'bold',
          fontSize: 108,
          lineHeight: 1,
          align: 'center',
          color: ink,
          rotation: 10,
        }),
        buildText(footer, [72, 68, 520, 52], {
          fontWeight: 'bold',
          fontSize: 38,
          color: cream,
        }),
        buildText(headline.toUpperCase(), [66, 400, 950, 470], {
          fontFamily: 'Oswald',
          fontWeight: 'bold',
          fontSize: 184,
          lineHeight: 1.04,
          color: cream,
          verticalAlign: 'bottom',
        }),
        buildShape('star', [80, 250, 130, 124], yellow, {
          rotation: -14,
          radius: 8,
        }),
        buildShape('star', [236, 208, 66, 63], cream, {
          rotation: 16,
          radius: 4,
        }),
        buildShape('rectangle', [0, 920, 1080, 160], ink),
        buildText(details, [72, 944, 790, 112], { fontSize: 40, color: cream }),
        buildLine('arrow', [896, 988, 112, 24], yellow, 8),
      ]),
    ];
  },
};

export const reviewTemplate: Template = {
  label: 'Customer review',
  format: DESIGN_FORMATS.post,
  sampleText: {
    headline: '“The one hour of my week that I never move.”',
    subheading: 'Kind words',
    details: 'Priya, with us for three years',
    sections: [],
  },
  buildSlides({ headline, subheading, details, footer }) {
    const [plum, violet] = ['#2B1A57', '#6A4BD8'];
    return [
      buildSlide('#E3DBFB', [
        buildShape('ellipse', [-220, -220, 600, 600], '#FFC9BC'),
        buildShape('ellipse', [720, 700, 600, 600], '#C7B8F7'),
        buildShape('rectangle', [110, 130, 860, 760], violet, {
          radius: 48,
          rotation: -4,
        }),
        buildShape('rectangle', [110, 130, 860, 760], '#FFFFFF', {
          radius: 48,
        }),
        buildText(subheading, [190, 184, 700, 84], {
          fontFamily: 'Caveat',
          fontWeight: 'bold',
          fontSize: 70,
          align: 'center',
          color: violet,
        }),
        buildText(headline, [180, 290, 720, 370], {
          fontFamily: 'Playfair Display',
          fontSize: 86,
          lineHeight: 1.18,
          align: 'center',
          color: plum,
        }),
        ...[0, 1, 2, 3, 4].map(index =>
          buildShape('star', [376 + index * 68, 688, 56, 53], '#F5A623', {
            radius: 4,
          }),
        ),
        buildText(details, [190, 764, 700, 76], {
          fontSize: 34,
          align: 'center',
          color: '#5B5078',
        }),
        buildText(footer, [140, 962, 800, 52], {
          fontWeight: 'bold',
          fontSize: 38,
          align: 'center',
          color: plum,
        }),
      ]),
    ];
  },
};

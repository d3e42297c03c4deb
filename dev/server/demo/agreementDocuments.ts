import { buffer as readToBuffer } from 'node:stream/consumers';
import type { FieldKind } from '@worksprig/core/agreements';
import PDFDocument from 'pdfkit';
import { resolveServerPath } from '../../../server/src/platform/paths';

const PAGE = { width: 595.28, height: 841.89 };
const MARGIN = 56;
const COLUMN_WIDTH = 225;
const COLUMN_LEFTS = {
  left: MARGIN,
  right: PAGE.width - MARGIN - COLUMN_WIDTH,
};
const FIELD_HEIGHTS: Record<FieldKind, number> = {
  signature: 48,
  initials: 36,
  date: 26,
  text: 26,
  checkbox: 18,
};

interface Blank {
  kind: FieldKind;
  caption: string;
  column: keyof typeof COLUMN_LEFTS;
  /** Points from the top of the page. */
  bottom: number;
  signerIndex?: number;
}

export interface DemoDocument {
  title: string;
  clauses: Record<string, string>;
  blanks: Blank[];
}

export const WAIVER: DemoDocument = {
  title: 'Studio waiver',
  clauses: {
    'Your health':
      'Yoga is physical exercise and carries a risk of injury. I confirm that I am fit to take part, and that I will tell my teacher about any injury, condition or pregnancy before class.',
    'Practising safely':
      'I will work within my own limits, rest when I need to, and stop if I feel pain or dizziness. I may decline hands-on adjustments at any time.',
    'Bookings and belongings':
      'I can cancel a class up to 12 hours before it starts. Lockers are provided, and the studio is not responsible for belongings left elsewhere.',
    'Your details':
      'Riverside Yoga keeps this form to run classes safely, and shares my emergency contact only with the teacher on duty.',
  },
  blanks: [
    { kind: 'text', caption: 'Emergency contact', column: 'left', bottom: 565 },
    {
      kind: 'text',
      caption: 'Their phone number',
      column: 'right',
      bottom: 565,
    },
    {
      kind: 'checkbox',
      caption: 'I’m happy to appear in studio photos',
      column: 'left',
      bottom: 625,
    },
    {
      kind: 'signature',
      caption: 'Student’s signature',
      column: 'left',
      bottom: 710,
    },
    { kind: 'date', caption: 'Date', column: 'right', bottom: 710 },
  ],
};

export const TEACHING_AGREEMENT: DemoDocument = {
  title: 'Teaching agreement',
  clauses: {
    Classes:
      'The teacher leads the classes agreed on the rota, as a self-employed instructor, and arrives 15 minutes before each one to welcome students.',
    Fees: 'The studio pays £45 for each class of up to 75 minutes, and £2 for each student above twelve. Invoices are paid within seven days.',
    'Insurance and cover':
      'The teacher holds public liability insurance and a current first-aid certificate, and gives 48 hours’ notice where cover is needed.',
    'Ending this agreement':
      'Either side may end this agreement with four weeks’ written notice. Fees for classes already taught remain due.',
  },
  blanks: [
    {
      kind: 'signature',
      caption: 'Teacher’s signature',
      column: 'left',
      bottom: 600,
    },
    { kind: 'date', caption: 'Date', column: 'right', bottom: 600 },
    {
      kind: 'signature',
      caption: 'For Riverside Yoga',
      column: 'left',
      bottom: 700,
      signerIndex: 1,
    },
    {
      kind: 'date',
      caption: 'Date',
      column: 'right',
      bottom: 700,
      signerIndex: 1,
    },
  ],
};

function getBlankRect({ kind, column, bottom }: Blank) {
  const height = FIELD_HEIGHTS[kind];
  return {
    left: COLUMN_LEFTS[column],
    top: bottom - height,
    width: kind === 'checkbox' ? height : COLUMN_WIDTH,
    height,
  };
}

/** The fields that cover the blanks of one signer. */
export function listDemoFields(
  { blanks }: DemoDocument,
  signerIndex: number,
  signerId: string,
) {
  return blanks
    .filter(blank => (blank.signerIndex ?? 0) === signerIndex)
    .map(blank => {
      const { left, top, width, height } = getBlankRect(blank);
      return {
        page: 1,
        x: left / PAGE.width,
        y: top / PAGE.height,
        w: width / PAGE.width,
        h: height / PAGE.height,
        signerId,
        kind: blank.kind,
        label: blank.kind === 'signature' ? '' : blank.caption,
        isRequired: blank.kind === 'text',
      };
    });
}

function drawBlank(pdf: typeof PDFDocument, blank: Blank): void {
  const { left, top, width, height } = getBlankRect(blank);
  pdf.font('Regular').lineWidth(0.75).strokeColor('#9CA3AF');
  if (blank.kind === 'checkbox') {
    pdf.roundedRect(left, top, width, height, 3).stroke();
    pdf
      .fontSize(11)
      .fillColor('#374151')
      .text(blank.caption, left + width + 10, top + 2);
  } else {
    pdf
      .moveTo(left, blank.bottom)
      .lineTo(left + width, blank.bottom)
      .stroke();
    pdf
      .fontSize(9)
      .fillColor('#5F6673')
      .text(blank.caption, left, blank.bottom + 6);
  }
}

export function drawDemoPdf({
  title,
  clauses,
  blanks,
}: DemoDocument): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margin: MARGIN,
  });
  for (const weight of ['Regular', 'Bold']) {
    pdf.registerFont(
      weight,
      resolveServerPath(`../src/assets/fonts/Inter-${weight}.ttf`),
    );
  }
  pdf.rect(0, 0, PAGE.width, 150).fill('#1B4D36');
  pdf.circle(490, 78, 34).fill('#F4B948');
  pdf
    .path('M300 150C380 80 440 140 500 108S570 90 596 100V150Z')
    .fill('#2F7D5B');
  pdf
    .font('Bold')
    .fontSize(11)
    .fillColor('#BFE6CF')
    .text('RIVERSIDE YOGA', MARGIN, 52, { characterSpacing: 2 });
  pdf.fontSize(30).fillColor('#FFFFFF').text(title, MARGIN, 72);

  pdf.y = 190;
  Object.entries(clauses).forEach(([heading, text], index) => {
    pdf
      .font('Bold')
      .fontSize(12)
      .fillColor('#1B4D36')
      .text(`${index + 1}. ${heading}`)
      .moveDown(0.35);
    pdf
      .font('Regular')
      .fontSize(11)
      .fillColor('#374151')
      .text(text, { lineGap: 4 })
      .moveDown(1.4);
  });
  blanks.forEach(blank => drawBlank(pdf, blank));
  pdf
    .fontSize(9)
    .fillColor('#5F6673')
    .text('Riverside Yoga · 12 Mill Lane, Bristol BS1 4QA', MARGIN, 772);
  pdf.end();
  return readToBuffer(pdf);
}

import { ops, PDF, type PDFPage } from '@libpdf/core';
import { drawPdf } from './canvas';
import { buildDrawing, fitDrawing, type Drawing } from './drawings';
import { flattenPdf } from './flattenPdf';
import { placeBox } from './geometry';
import type { PlacedMark, Stamp } from './types';

function getPage(pages: PDFPage[], pageIndex: number): PDFPage {
  const page = pages[pageIndex];
  if (!page) {
    throw new RangeError(
      `pageIndex ${pageIndex} is outside the PDF's ${pages.length} pages`,
    );
  }
  return page;
}

/** Groups the marks that look the same, such as one signer's initials on every page. */
function groupByDrawing(placedMarks: PlacedMark[]) {
  const groups = new Map<unknown, { drawing: Drawing; marks: PlacedMark[] }>();
  for (const placedMark of placedMarks) {
    const drawing = buildDrawing(placedMark.mark, placedMark);
    const group = groups.get(drawing.key) ?? { drawing, marks: [] };
    group.marks.push(placedMark);
    groups.set(drawing.key, group);
  }
  return [...groups.values()];
}

async function paintMarks(pdf: PDF, placedMarks: PlacedMark[]): Promise<void> {
  const groups = groupByDrawing(placedMarks);
  if (groups.length === 0) {
    return;
  }
  const artwork = await drawPdf(canvas => {
    for (const { drawing } of groups) {
      drawing.draw(
        canvas.addPage({ size: [drawing.width, drawing.height], margin: 0 }),
      );
    }
  });
  // One object per page: each new one would wrap the content again, and viewers limit the nesting.
  const pages = pdf.getPages();
  for (const [groupIndex, { drawing, marks }] of groups.entries()) {
    const xObject = await pdf.embedPage(artwork, groupIndex);
    for (const { pageIndex, matrix, width, height } of marks) {
      const page = getPage(pages, pageIndex);
      // `drawOperators` first wraps the existing content in q and Q, so its transforms do not leak.
      page.drawOperators([
        ops.pushGraphicsState(),
        ops.concatMatrix(...matrix),
        ops.concatMatrix(...fitDrawing(drawing, { width, height })),
        ops.paintXObject(page.registerXObject(xObject)),
        ops.popGraphicsState(),
      ]);
    }
  }
}

export async function flattenAndStamp(
  pdf: PDF,
  stamps: Stamp[],
): Promise<{ hasDigitalSignature: boolean }> {
  const { formMarks, hasDigitalSignature } = flattenPdf(pdf);
  const pages = pdf.getPages();
  const fieldMarks = stamps.map(({ pageIndex, box, mark }) => ({
    ...placeBox(getPage(pages, pageIndex), box),
    pageIndex,
    mark,
  }));
  await paintMarks(pdf, [...formMarks, ...fieldMarks]);
  return { hasDigitalSignature };
}

export async function stampPdf({
  bytes,
  stamps,
}: {
  bytes: Uint8Array;
  stamps: Stamp[];
}): Promise<Uint8Array> {
  const pdf = await PDF.load(bytes);
  await flattenAndStamp(pdf, stamps);
  return pdf.save();
}

import { ops, PDF, type PDFPage } from '@libpdf/core';
import { drawPdf } from './canvas';
import { drawMark } from './drawMark';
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
function groupIdenticalMarks(
  placedMarks: PlacedMark[],
): [PlacedMark, ...PlacedMark[]][] {
  const groups = new Map<string, [PlacedMark, ...PlacedMark[]]>();
  for (const placedMark of placedMarks) {
    const key = JSON.stringify([
      placedMark.width,
      placedMark.height,
      placedMark.mark,
    ]);
    groups.set(key, [placedMark, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()];
}

async function paintMarks(pdf: PDF, placedMarks: PlacedMark[]): Promise<void> {
  const groups = groupIdenticalMarks(placedMarks);
  if (groups.length === 0) {
    return;
  }
  const artwork = await drawPdf(canvas => {
    for (const [{ mark, width, height }] of groups) {
      drawMark(canvas.addPage({ size: [width, height], margin: 0 }), mark, {
        width,
        height,
      });
    }
  });
  // One object per page: each new one would wrap the content again, and viewers limit the nesting.
  const pages = pdf.getPages();
  for (const [groupIndex, group] of groups.entries()) {
    const xObject = await pdf.embedPage(artwork, groupIndex);
    for (const { pageIndex, matrix } of group) {
      const page = getPage(pages, pageIndex);
      // `drawOperators` first wraps the existing content in q and Q, so its transforms do not leak.
      page.drawOperators([
        ops.pushGraphicsState(),
        ops.concatMatrix(...matrix),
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

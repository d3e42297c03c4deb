import { buffer as readToBuffer } from 'node:stream/consumers';
import { PDF } from '@libpdf/core';
import PDFDocument from 'pdfkit';
import { measureLine, type LineStyle } from '../../../platform/fonts';

export type Canvas = typeof PDFDocument;

const graphemeSegmenter = new Intl.Segmenter();

/** pdfkit shapes text in every script but cannot edit a PDF, so its pages are handed to libpdf. */
export async function drawPdf(draw: (canvas: Canvas) => void): Promise<PDF> {
  const canvas = new PDFDocument({ autoFirstPage: false, bufferPages: true });
  draw(canvas);
  canvas.end();
  return PDF.load(await readToBuffer(canvas));
}

/** Breaks at spaces, and between characters in a word that is wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  style: LineStyle,
): string[] {
  const isTooWide = (line: string) =>
    measureLine(line.trimEnd(), style) > maxWidth;
  const pieces = text
    .replace(/\s+/g, ' ')
    .split(/(?<= )/)
    .flatMap(word =>
      isTooWide(word)
        ? Array.from(graphemeSegmenter.segment(word), ({ segment }) => segment)
        : word,
    );
  const lines: string[] = [];
  let line = '';
  for (const piece of pieces) {
    if (line && isTooWide(line + piece)) {
      lines.push(line.trimEnd());
      line = '';
    }
    line += piece;
  }
  return [...lines, line];
}

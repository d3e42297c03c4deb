import { buffer as readToBuffer } from 'node:stream/consumers';
import { PDF } from '@libpdf/core';
import PDFDocument from 'pdfkit';

export type Canvas = typeof PDFDocument;

/** pdfkit shapes text in every script but cannot edit a PDF, so its pages are handed to libpdf. */
export async function drawPdf(draw: (canvas: Canvas) => void): Promise<PDF> {
  const canvas = new PDFDocument({ autoFirstPage: false, bufferPages: true });
  draw(canvas);
  canvas.end();
  return PDF.load(await readToBuffer(canvas));
}

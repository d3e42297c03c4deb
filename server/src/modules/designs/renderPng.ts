import { PDFiumLibrary } from '@hyzyla/pdfium';
import type { Size } from '@worksprig/core/designs';
import sharp from 'sharp';
import { renderPdf, type RenderInput } from './renderPdf';

const pdfium = await PDFiumLibrary.init();

/** Rasterizes the first page of the design's PDF, so that the two formats cannot differ. */
export async function renderPng({
  size,
  ...input
}: RenderInput & { size: Size }): Promise<Uint8Array> {
  const document = await pdfium.loadDocument(await renderPdf(input));
  try {
    const { data } = await document
      .getPage(0)
      .render({ ...size, scale: 1, render: 'bitmap' });
    return await sharp(data, { raw: { ...size, channels: 4 } })
      .removeAlpha()
      .png()
      .toBuffer();
  } finally {
    document.destroy();
  }
}

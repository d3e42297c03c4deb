import { PDF } from '@libpdf/core';
import type { Size } from '@worksprig/core/agreements';
import { LIMITS } from '@worksprig/core/common';
import { listPageSizes } from './geometry';
import { countRenderablePages } from './renderPdfPage';
import { flattenAndStamp } from './stampPdf';
import type { Stamp } from './types';

export type PdfRefusal =
  'pdf_needs_password' | 'pdf_dynamic_form' | 'pdf_damaged' | 'pdf_too_long';

type Inspection =
  { pages: Size[]; hasDigitalSignature: boolean } | { refusal: PdfRefusal };

async function runTrialCompletion(bytes: Uint8Array): Promise<Inspection> {
  const pageCount = await countRenderablePages(bytes);
  if (pageCount > LIMITS.pdfPages) {
    return { refusal: 'pdf_too_long' };
  }
  const pdf = await PDF.load(bytes);
  // The pages of a dynamic XFA form hold only a "please wait" notice.
  if (pdf.getCatalog().getBool('NeedsRendering')?.value) {
    return { refusal: 'pdf_dynamic_form' };
  }
  const pages = listPageSizes(pdf.getPages());
  const stamps = pages.map((_, pageIndex): Stamp => ({
    pageIndex,
    box: { x: 0, y: 0, w: 1, h: 1 },
    mark: { type: 'check' },
  }));
  const { hasDigitalSignature } = await flattenAndStamp(pdf, stamps);
  const savedPageCount = await countRenderablePages(await pdf.save());
  const isIntact =
    pageCount > 0 && pages.length === pageCount && savedPageCount === pageCount;
  return isIntact ? { pages, hasDigitalSignature } : { refusal: 'pdf_damaged' };
}

/** Flattens and stamps a copy, so that a PDF that would fail after signing fails now. */
export async function inspectPdf(bytes: Uint8Array): Promise<Inspection> {
  try {
    return await runTrialCompletion(bytes);
  } catch (error) {
    // The PDFium wrapper reports FPDF_ERR_PASSWORD only through its message.
    return {
      refusal: /password/i.test(String(error))
        ? 'pdf_needs_password'
        : 'pdf_damaged',
    };
  }
}

import { P12Signer, PDF, PdfArray, PdfNumber } from '@libpdf/core';
import type { Size } from '@worksprig/core/agreements';
import { drawPdf } from './canvas';
import { drawAuditTrail } from './drawAuditTrail';
import { listPageSizes } from './geometry';
import { flattenAndStamp } from './stampPdf';
import type { AuditTrail, Seal, Stamp } from './types';

interface CompletionInput {
  bytes: Uint8Array;
  stamps: Stamp[];
  trail: AuditTrail;
  seal?: Seal;
}

async function sealPdf(
  bytes: Uint8Array,
  seal: Seal,
  signingTime: Date,
): Promise<Uint8Array> {
  const pdf = await PDF.load(bytes);
  const signer = await P12Signer.create(seal.certificate, seal.password);
  const result = await pdf.sign({
    signer,
    signingTime,
    reason: 'Completed with Worksprig',
  });
  return result.bytes;
}

export async function completePdf({
  bytes,
  stamps,
  trail,
  seal,
}: CompletionInput): Promise<{ bytes: Uint8Array; pages: Size[] }> {
  const pdf = await PDF.load(bytes);
  await flattenAndStamp(pdf, stamps);

  const trailPdf = await drawPdf(canvas =>
    drawAuditTrail(canvas, trail, pdf.getPageCount()),
  );
  const trailPages = await pdf.copyPagesFrom(trailPdf, [
    ...trailPdf.getPages().keys(),
  ]);
  for (const page of trailPages) {
    // Otherwise the page would inherit these from the original's page tree.
    page.dict.set('Rotate', PdfNumber.of(0));
    const { width, height } = page.getMediaBox();
    page.dict.set(
      'CropBox',
      new PdfArray([0, 0, width, height].map(PdfNumber.of)),
    );
  }
  if (trail.hasDigitalSignature) {
    pdf.addAttachment('original.pdf', bytes, {
      mimeType: 'application/pdf',
      overwrite: true,
    });
  }

  const completedBytes = await pdf.save();
  return {
    bytes: seal
      ? await sealPdf(completedBytes, seal, new Date(trail.completedAt))
      : completedBytes,
    pages: listPageSizes(pdf.getPages()),
  };
}

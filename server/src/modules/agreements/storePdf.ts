import { LIMITS } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../platform/context';
import { TooLargeError, ValidationError } from '../../platform/errors';
import { hasPdfHeader, storeFile, type FileRow } from '../files';
import type { inspectPdf, PdfRefusal } from './pdf/inspectPdf';

const REFUSAL_MESSAGES: Record<PdfRefusal, string> = {
  pdf_needs_password:
    'This PDF needs a password. Open it, save or print a copy without the password, then upload that.',
  pdf_dynamic_form:
    'This form only opens in Adobe Reader. Print it to a new PDF from there, then upload that.',
  pdf_damaged:
    'This PDF is damaged. Export it again, or print it to a new PDF, then upload that.',
  pdf_too_long: `This PDF has too many pages. The limit is ${LIMITS.pdfPages}, so split it into parts.`,
};

/** Stores a PDF byte for byte, or refuses one that could not be completed after signing. */
export async function storePdf(
  context: WorkspaceContext,
  { id, name, bytes }: { id?: string; name: string; bytes: Uint8Array },
): Promise<FileRow> {
  if (!hasPdfHeader(bytes)) {
    throw new ValidationError(
      {
        file: 'This file isn’t a PDF. Save or export it as a PDF, then upload that.',
      },
      'not_a_pdf',
    );
  }
  const inspection = await context.cpuPool.run<typeof inspectPdf>(
    'inspectPdf',
    bytes,
  );
  if ('refusal' in inspection) {
    const message = REFUSAL_MESSAGES[inspection.refusal];
    throw inspection.refusal === 'pdf_too_long'
      ? new TooLargeError(message)
      : new ValidationError({ file: message }, inspection.refusal);
  }
  return storeFile(
    context,
    { ...inspection, id, name, kind: 'pdf', contentType: 'application/pdf' },
    [bytes],
  );
}

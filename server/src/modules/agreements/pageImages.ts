import { LIMITS, MEGABYTE } from '@worksprig/core/common';
import type { Response } from 'express';
import { LRUCache } from 'lru-cache';
import type { WorkspaceContext } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { MINUTE_MS } from '../../platform/time/clock';
import { getFile, readFileBytes, type FileRow } from '../files';
import type { renderPdfPage } from './pdf/renderPdfPage';
import type { stampPdf } from './pdf/stampPdf';
import { buildStamps, listSignatures } from './stamps';
import type { AgreementRecord } from './tables';

interface DocumentSource {
  context: WorkspaceContext;
  file: FileRow;
  /** Adds the signatures that this agreement has so far. */
  agreement?: AgreementRecord;
}

export type SendPageImage = (
  response: Response,
  page: Omit<DocumentSource, 'file'> & { fileId: string; pageNumber: number },
) => Promise<void>;

export function countSignatures(agreement: AgreementRecord): number {
  return agreement.signers.filter(signer => signer.status === 'signed').length;
}

function getDocumentKey({ file, agreement }: DocumentSource): string {
  const signatureCount = agreement ? countSignatures(agreement) : 0;
  return [
    file.workspaceId,
    file.id,
    signatureCount,
    signatureCount > 0 && agreement?.id,
  ].join();
}

/** Flattened as at completion, so that signers see exactly the pages that they will get. */
async function buildPreviewPdf({
  context,
  file,
  agreement,
}: DocumentSource): Promise<Uint8Array> {
  const bytes = await context.cpuPool.run<typeof stampPdf>('stampPdf', {
    bytes: await readFileBytes(context, file),
    stamps: agreement
      ? buildStamps(
          agreement.fields,
          await listSignatures(context, agreement.id),
        )
      : [],
  });
  // Shared memory reaches a worker without a copy for each page.
  const sharedBytes = new Uint8Array(new SharedArrayBuffer(bytes.length));
  sharedBytes.set(bytes);
  return sharedBytes;
}

export function createPageImageSender(): SendPageImage {
  const cacheOptions = {
    sizeCalculation: (bytes: Uint8Array) => bytes.length,
    ignoreFetchAbort: true,
    ttl: 10 * MINUTE_MS,
    ttlAutopurge: true,
  };
  const documents = new LRUCache<string, Uint8Array, DocumentSource>({
    ...cacheOptions,
    maxSize: 1.5 * LIMITS.pdfBytes,
    fetchMethod: (_key, _stale, { context: source }) => buildPreviewPdf(source),
  });
  const images = new LRUCache<
    string,
    Uint8Array,
    { source: DocumentSource; pageIndex: number }
  >({
    ...cacheOptions,
    maxSize: 16 * MEGABYTE,
    fetchMethod: async (_key, _stale, { context: { source, pageIndex } }) =>
      source.context.cpuPool.run<typeof renderPdfPage>('renderPdfPage', {
        bytes: await documents.forceFetch(getDocumentKey(source), {
          context: source,
        }),
        pageIndex,
      }),
  });

  return async (response, { context, fileId, agreement, pageNumber }) => {
    const source = { context, agreement, file: await getFile(context, fileId) };
    const pageIndex = pageNumber - 1;
    if (!source.file.pages?.[pageIndex]) {
      throw new NotFoundError('page');
    }
    const image = await images.forceFetch(
      `${getDocumentKey(source)},${pageIndex}`,
      { context: { source, pageIndex } },
    );
    response
      .set('Cache-Control', 'private, max-age=3600')
      .type('webp')
      .send(image);
  };
}

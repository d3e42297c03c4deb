import { Readable } from 'node:stream';
import { LIMITS, MEGABYTE } from '@worksprig/core/common';
import type { FileKind } from '@worksprig/core/files';
import busboy from 'busboy';
import type { Request } from 'express';
import { fileTypeStream, type Detector } from 'file-type/node';
import { TooLargeError, ValidationError } from '../../platform/errors';

const SIZE_LIMITS: Record<FileKind, { label: string; maxBytes: number }> = {
  image: { label: 'image', maxBytes: LIMITS.imageBytes },
  pdf: { label: 'PDF', maxBytes: LIMITS.pdfBytes },
  data: { label: 'file', maxBytes: LIMITS.csvBytes },
};
const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const PDF_HEADER_RANGE_BYTES = 1024;
// Only formats with long signatures: a CSV that starts with "BM" is not a bitmap.
const DETECTED_TYPE_PATTERN =
  /^(image\/(jpeg|png|apng|webp|tiff|avif|hei[cf])|application\/pdf)$/;

export interface Upload {
  name: string;
  kind: FileKind;
  /** Throws a 413 once it passes the limit for `kind`. */
  content: AsyncIterable<Uint8Array>;
}

/** Readers accept a header anywhere in the first 1,024 bytes, such as after a printer's job commands. */
export function hasPdfHeader(bytes: Uint8Array): boolean {
  const prefix = Buffer.from(bytes.subarray(0, PDF_HEADER_RANGE_BYTES));
  return /%PDF-\d\.\d/.test(prefix.toString('latin1'));
}

// file-type's own PDF detector looks only at the first bytes.
const PDF_DETECTOR: Detector = {
  id: 'pdf',
  async detect(tokenizer) {
    const prefix = new Uint8Array(PDF_HEADER_RANGE_BYTES);
    await tokenizer.peekBuffer(prefix, { mayBeLess: true });
    return hasPdfHeader(prefix)
      ? { ext: 'pdf', mime: 'application/pdf' }
      : undefined;
  },
};

function assertWithinLimit(kind: FileKind, byteCount: number): void {
  const { label, maxBytes } = SIZE_LIMITS[kind];
  if (byteCount > maxBytes) {
    throw new TooLargeError(
      `This ${label} is too large. The limit is ${maxBytes / MEGABYTE} MB.`,
    );
  }
}

async function* limitSize(
  kind: FileKind,
  stream: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let byteCount = 0;
  for await (const part of stream) {
    byteCount += part.length;
    assertWithinLimit(kind, byteCount);
    yield part;
  }
  if (byteCount === 0) {
    throw new ValidationError({ file: 'This file is empty.' });
  }
}

function getFileKind(mediaType: string, fileName: string): FileKind {
  if (mediaType === 'application/pdf' || /\.pdf$/i.test(fileName)) {
    return 'pdf';
  }
  if (mediaType.startsWith('image/')) {
    return 'image';
  }
  return /\.(jpe?g|png|gif|webp|heic)$/i.test(fileName) ? 'image' : 'data';
}

async function* readPart(part: Readable): AsyncGenerator<Uint8Array> {
  try {
    yield* part;
  } catch {
    throw new ValidationError({
      file: 'The upload was cut short. Please try again.',
    });
  }
}

function openFilePart(
  request: Request,
): Promise<{ stream: Readable; info: busboy.FileInfo }> {
  return new Promise<{ stream: Readable; info: busboy.FileInfo }>(
    (resolve, reject) => {
      const parser = busboy({
        headers: request.headers,
        defParamCharset: 'utf8',
        limits: { files: 1, fields: 0 },
      });
      parser.on('file', (_fieldName, part, info) => {
        part.on('error', reject);
        resolve({
          stream: Readable.from(readPart(part), { objectMode: false }),
          info,
        });
      });
      parser.on('error', reject).on('close', reject);
      request.on('error', error => parser.destroy(error)).pipe(parser);
    },
  ).catch(() => {
    throw new ValidationError({
      file: 'Send one file as the multipart field “file”.',
    });
  });
}

export async function readUpload(request: Request): Promise<Upload> {
  // Discarding the rest of a refused upload lets the client read the error.
  request.res?.on('finish', () => request.unpipe().resume());
  const { stream, info } = await openFilePart(request);
  const typedStream = await fileTypeStream(stream, {
    customDetectors: [PDF_DETECTOR],
  });
  const detectedType = typedStream.fileType?.mime ?? '';
  const name = (info.filename || 'file')
    .replace(/\p{Control}/gu, '')
    .slice(-200);
  const kind = getFileKind(
    DETECTED_TYPE_PATTERN.test(detectedType) ? detectedType : info.mimeType,
    name,
  );
  assertWithinLimit(
    kind,
    Number(request.get('Content-Length') ?? 0) - MULTIPART_OVERHEAD_BYTES,
  );
  return { name, kind, content: limitSize(kind, typedStream) };
}

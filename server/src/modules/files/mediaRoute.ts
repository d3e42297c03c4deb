import { pipeline } from 'node:stream/promises';
import { idSchema, MEGABYTE } from '@worksprig/core/common';
import { IMAGE_WIDTHS } from '@worksprig/core/files';
import { and, eq } from 'drizzle-orm';
import type { Request, Router } from 'express';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { sendDownload } from '../../platform/http/routes';
import { hashToken } from '../../platform/tokens';
import { createWorkspaceContext } from '../workspaces';
import { resizeImage } from './images';
import { signMediaPath } from './mediaUrls';
import {
  buildFileDownload,
  getFile,
  readFileBytes,
  streamFile,
} from './storage';
import { fileReferences, type FileRow } from './tables';

function hasValidSignature(
  { settings, clock }: Context,
  request: Request,
): boolean {
  const expiresAtMs = Number(request.query.expires);
  const expectedSignature = signMediaPath(settings, request.path, expiresAtMs);
  // Comparing hashes leaks nothing about the signature through timing.
  return (
    expiresAtMs > clock.now() &&
    hashToken(String(request.query.signature)) === hashToken(expectedSignature)
  );
}

async function isPublicImage({ db }: Context, file: FileRow): Promise<boolean> {
  const isPublicReference = and(
    eq(fileReferences.workspaceId, file.workspaceId),
    eq(fileReferences.fileId, file.id),
    eq(fileReferences.isPublic, true),
  );
  return (
    file.kind === 'image' &&
    (await db.$count(fileReferences, isPublicReference)) > 0
  );
}

export function registerMediaRoute(router: Router, context: Context): void {
  const resizedImages = new LRUCache<
    string,
    Buffer,
    { file: FileRow; width: number }
  >({
    maxSize: 24 * MEGABYTE,
    sizeCalculation: bytes => bytes.length,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, { context: { file, width } }) =>
      resizeImage(await readFileBytes(context, file), width),
  });

  router.get('/media/:workspaceId/:fileId', async (request, response) => {
    const { workspaceId, fileId } = request.params;
    if (![workspaceId, fileId].every(id => idSchema.safeParse(id).success)) {
      throw new NotFoundError('file');
    }
    const file = await getFile(
      await createWorkspaceContext(context, workspaceId),
      fileId,
    );
    const isSigned = hasValidSignature(context, request);
    if (!isSigned && !(await isPublicImage(context, file))) {
      throw new NotFoundError('file');
    }

    response
      .set('Cache-Control', `${isSigned ? 'private' : 'public'}, max-age=3600`)
      .type(file.contentType);
    const width = IMAGE_WIDTHS.find(
      candidate => String(candidate) === request.query.width,
    );
    if (file.kind !== 'image') {
      await sendDownload(response, buildFileDownload(context, file));
    } else if (width) {
      response.send(
        await resizedImages.fetch(`${file.sha256} ${width}`, {
          context: { file, width },
        }),
      );
    } else {
      await pipeline(
        streamFile(context, file),
        response.set('Content-Length', String(file.size)),
      );
    }
  });
}

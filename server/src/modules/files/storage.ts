import { createHash } from 'node:crypto';
import { buffer as readToBuffer } from 'node:stream/consumers';
import { MEGABYTE } from '@worksprig/core/common';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import type {
  Context,
  MemberContext,
  WorkspaceContext,
} from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { NotFoundError, ProblemError } from '../../platform/errors';
import type { Download } from '../../platform/http/handler';
import { getInstant } from '../../platform/time/clock';
import { buildRecordValues } from '../workspaces';
import { fileChunks, files, type FileRow } from './tables';

const CHUNK_BYTES = MEGABYTE;

export type FileContent = Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
export type FileMetadata = Pick<FileRow, 'name' | 'kind' | 'contentType'> &
  Partial<
    Pick<
      FileRow,
      'id' | 'width' | 'height' | 'pages' | 'hasDigitalSignature' | 'readerIds'
    >
  >;

async function* splitIntoChunks(content: FileContent): AsyncGenerator<Buffer> {
  let pendingParts: Uint8Array[] = [];
  let pendingBytes = 0;
  for await (const part of content) {
    pendingParts.push(part);
    pendingBytes += part.length;
    if (pendingBytes >= CHUNK_BYTES) {
      let remainder = Buffer.concat(pendingParts);
      while (remainder.length >= CHUNK_BYTES) {
        yield remainder.subarray(0, CHUNK_BYTES);
        remainder = remainder.subarray(CHUNK_BYTES);
      }
      pendingParts = [remainder];
      pendingBytes = remainder.length;
    }
  }
  if (pendingBytes > 0) {
    yield Buffer.concat(pendingParts);
  }
}

async function insertChunks(
  { db, workspace }: WorkspaceContext,
  fileId: string,
  content: FileContent,
): Promise<Pick<FileRow, 'size' | 'sha256'>> {
  const hash = createHash('sha256');
  let size = 0;
  for await (const chunk of splitIntoChunks(content)) {
    await db.insert(fileChunks).values({
      workspaceId: workspace.id,
      fileId,
      chunkIndex: size / CHUNK_BYTES,
      content: chunk,
    });
    hash.update(chunk);
    size += chunk.length;
  }
  return { size, sha256: hash.digest('hex') };
}

/** Stores a stream, or bytes passed as `[bytes]`. Needs no transaction: a partial file is unreadable. */
export async function storeFile(
  context: WorkspaceContext,
  metadata: FileMetadata,
  content: FileContent,
): Promise<FileRow> {
  const { db } = context;
  const id = metadata.id ?? generateId();
  const lastUsedAt = getInstant(context.clock);
  const isPartialFile = and(
    matchRecord(context, files, id),
    isNull(files.sha256),
  );
  // A retried upload that brings its own id replaces what the interrupted one left.
  await db.delete(files).where(isPartialFile);
  await db.insert(files).values({
    ...metadata,
    ...buildRecordValues(context),
    id,
    lastUsedAt,
  });

  const { size, sha256 } = await insertChunks(context, id, content).catch(
    async error => {
      if (error instanceof ProblemError) {
        // Refused content is not kept. The time spares a retry that has already replaced the row.
        await db
          .delete(files)
          .where(and(isPartialFile, eq(files.lastUsedAt, lastUsedAt)));
      }
      throw error;
    },
  );
  const rows = await db
    .update(files)
    .set({ size, sha256 })
    .where(matchRecord(context, files, id))
    .returning();
  return requireRow(rows, 'file');
}

/** Does not check `readerIds`. Use `getReadableFile` for an id that a user supplied. */
export async function getFile(
  context: Pick<Context, 'db'> & { workspace: { id: string } },
  id: string,
): Promise<FileRow> {
  return requireRow(
    await context.db
      .select()
      .from(files)
      .where(and(matchRecord(context, files, id), isNotNull(files.sha256))),
    'file',
  );
}

export async function getReadableFile(
  context: MemberContext,
  id: string,
): Promise<FileRow> {
  const file = await getFile(context, id);
  const { role, userId } = context.actor;
  if (file.readerIds && role !== 'owner' && !file.readerIds.includes(userId)) {
    throw new NotFoundError('file');
  }
  return file;
}

export async function* streamFile(
  { db }: Context,
  file: FileRow,
): AsyncGenerator<Buffer> {
  for (let chunkIndex = 0; chunkIndex * CHUNK_BYTES < file.size; chunkIndex++) {
    const rows = await db
      .select({ content: fileChunks.content })
      .from(fileChunks)
      .where(
        and(
          eq(fileChunks.workspaceId, file.workspaceId),
          eq(fileChunks.fileId, file.id),
          eq(fileChunks.chunkIndex, chunkIndex),
        ),
      );
    yield requireRow(rows, 'file').content;
  }
}

export function readFileBytes(
  context: Context,
  file: FileRow,
): Promise<Buffer> {
  return readToBuffer(streamFile(context, file));
}

export function buildFileDownload(context: Context, file: FileRow): Download {
  return {
    fileName: file.name,
    contentType: file.contentType,
    size: file.size,
    content: streamFile(context, file),
  };
}

export async function setFileReaders(
  context: WorkspaceContext,
  id: string,
  readerIds: string[] | null,
): Promise<void> {
  await context.db
    .update(files)
    .set({ readerIds })
    .where(matchRecord(context, files, id));
}

export async function deleteFiles(
  context: WorkspaceContext,
  ids: string[],
): Promise<void> {
  await context.db
    .delete(files)
    .where(matchWorkspace(context, files, matchIds(files.id, ids)));
}

import type { RecordType } from '@worksprig/core/common';
import { and, eq, lt, notExists } from 'drizzle-orm';
import { v5 as deriveUuid } from 'uuid';
import type { WorkspaceContext } from '../../platform/context';
import { matchIds, matchWorkspace } from '../../platform/database/queries';
import { NotFoundError } from '../../platform/errors';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { fileReferences, files } from './tables';

// Long enough for an offline device to replay an edit that still uses the file.
const UNUSED_FILE_RETENTION_MS = 21 * DAY_MS;

interface FileOwner {
  type: RecordType | 'agreementTemplate' | 'campaignTest' | 'siteVersion';
  id: string;
}

/** A client may give records of different types the same id, and their references must stay apart. */
function deriveReferenceId({ type, id }: FileOwner): string {
  return deriveUuid(`${type}:${id.toLowerCase()}`, deriveUuid.URL);
}

/**
 * Replaces the set of files that `owner` uses; pass no `fileIds` when deleting the record.
 * `isPublic` lets anyone fetch the images among them, for a published page or a sent mail.
 */
export async function setFileReferences(
  context: WorkspaceContext,
  owner: FileOwner,
  fileIds: readonly string[],
  { isPublic = false } = {},
): Promise<void> {
  const { db, clock, workspace } = context;
  const recordId = deriveReferenceId(owner);
  const uniqueIds = new Set(fileIds);
  const previous = await db
    .delete(fileReferences)
    .where(
      matchWorkspace(
        context,
        fileReferences,
        eq(fileReferences.recordId, recordId),
      ),
    )
    .returning({ fileId: fileReferences.fileId });
  const releasedIds = previous
    .map(reference => reference.fileId)
    .filter(fileId => !uniqueIds.has(fileId));
  if (releasedIds.length > 0) {
    await db
      .update(files)
      .set({ lastUsedAt: getInstant(clock) })
      .where(matchWorkspace(context, files, matchIds(files.id, releasedIds)));
  }
  if (uniqueIds.size > 0) {
    await db.insert(fileReferences).values(
      [...uniqueIds].map(fileId => ({
        workspaceId: workspace.id,
        recordId,
        fileId,
        isPublic,
      })),
    );
  }
}

/** Returns the images by id. Throws a 404 if any of `fileIds` is not an image of this workspace. */
export async function getImages(
  context: WorkspaceContext,
  fileIds: readonly string[],
) {
  const rows = await context.db
    .select()
    .from(files)
    .where(
      matchWorkspace(
        context,
        files,
        matchIds(files.id, fileIds),
        eq(files.kind, 'image'),
      ),
    );
  if (rows.length !== new Set(fileIds).size) {
    throw new NotFoundError('image');
  }
  return new Map(rows.map(file => [file.id, file]));
}

export const sweepFilesJob = defineScheduledJob(
  'files_sweep',
  HOURLY,
  async ({ db, clock }) => {
    const references = db
      .select()
      .from(fileReferences)
      .where(
        and(
          eq(fileReferences.workspaceId, files.workspaceId),
          eq(fileReferences.fileId, files.id),
        ),
      );
    await db
      .delete(files)
      .where(
        and(
          lt(files.lastUsedAt, getInstant(clock, -UNUSED_FILE_RETENTION_MS)),
          notExists(references),
        ),
      );
  },
);

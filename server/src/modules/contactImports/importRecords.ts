import type { PageInput } from '@worksprig/core/common';
import { and, eq } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { deleteFiles } from '../files';
import { contactImports, type ContactImportRow } from './tables';

export function listContactImports(context: WorkspaceContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    contactImports,
    matchWorkspace(context, contactImports),
    page,
  );
}

export async function getContactImport(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<ContactImportRow> {
  return requireRow(
    await context.db
      .select()
      .from(contactImports)
      .where(matchRecord(context, contactImports, id)),
    'import',
  );
}

export function matchImportInStatus(
  context: WorkspaceContext,
  id: string,
  status: ContactImportRow['status'],
) {
  return and(
    matchRecord(context, contactImports, id),
    eq(contactImports.status, status),
  );
}

/** Deletes an uploaded file, unless another import still needs it. */
async function releaseFile(
  context: WorkspaceContext,
  fileId: string,
): Promise<void> {
  const referenceCount = await context.db.$count(
    contactImports,
    matchWorkspace(context, contactImports, eq(contactImports.fileId, fileId)),
  );
  if (referenceCount === 0) {
    await deleteFiles(context, [fileId]);
  }
}

export async function deleteContactImport(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const { status, fileId } = requireRow(
    await context.db
      .delete(contactImports)
      .where(matchRecord(context, contactImports, id))
      .returning(),
    'import',
  );
  if (status === 'running') {
    throw new ConflictError(
      'import_running',
      'This import is still running. Delete it when it has finished.',
    );
  }
  if (fileId) {
    await releaseFile(context, fileId);
  }
  return { id };
}

/** Marks a running import as failed with `error`, or else as done, and deletes its file. */
export function endImport(
  context: WorkspaceContext,
  { id, fileId }: ContactImportRow,
  error?: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await transaction.db
      .update(contactImports)
      .set({ status: error ? 'failed' : 'done', error, fileId: null })
      .where(matchImportInStatus(context, id, 'running'));
    if (fileId) {
      await transaction.db
        .delete(contactImports)
        .where(
          matchWorkspace(
            context,
            contactImports,
            eq(contactImports.fileId, fileId),
            eq(contactImports.status, 'draft'),
          ),
        );
      await releaseFile(transaction, fileId);
    }
  });
}

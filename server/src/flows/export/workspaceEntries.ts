import { MEGABYTE } from '@worksprig/core/common';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { users } from '../../modules/accounts';
import { agreements } from '../../modules/agreements';
import { contacts, exportContacts } from '../../modules/contacts';
import { files, streamFile, type FileRow } from '../../modules/files';
import { getSenderIdentity, memberships } from '../../modules/workspaces';
import type { ArchiveEntry } from '../../platform/archive';
import type { WorkspaceContext } from '../../platform/context';
import { BATCH_SIZE } from '../../platform/database/batches';
import { matchWorkspace } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { buildDatasetEntry, buildJsonEntry } from './dataset';
import { WORKSPACE_DATASETS } from './workspaceDatasets';

const MAX_BASE_NAME_LENGTH = 50;

export interface WorkspaceEntry extends ArchiveEntry {
  /** An estimate of the chunks in `content`, which weights the entry in the progress. */
  chunkCount: number;
}

/** Unique, valid on every file system, and without a path separator, whatever the upload was named. */
function buildFileName({ id, name, contentType }: FileRow): string {
  const safeName = name
    .replace(/\.\w+$/, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ');
  const baseName = Array.from(safeName)
    .slice(0, MAX_BASE_NAME_LENGTH)
    .join('')
    .trim();
  return `${baseName || 'file'} ${id}.${contentType.split('/')[1]}`;
}

async function listFileEntries(
  context: WorkspaceContext,
): Promise<WorkspaceEntry[]> {
  const { db } = context;
  const signedRows = await db
    .select({ fileId: agreements.completedFileRef })
    .from(agreements)
    .where(matchWorkspace(context, agreements));
  const signedFileIds = new Set(signedRows.map(row => row.fileId));
  // Files of kind `data` are uploads that await an import, and exports themselves.
  const rows = await db
    .select()
    .from(files)
    .where(
      matchWorkspace(
        context,
        files,
        ne(files.kind, 'data'),
        isNotNull(files.sha256),
      ),
    );
  return rows.map(file => ({
    path: `${signedFileIds.has(file.id) ? 'agreements/signed' : 'files'}/${buildFileName(file)}`,
    content: streamFile(context, file),
    isAlreadyCompressed: true,
    chunkCount: Math.ceil(file.size / MEGABYTE),
  }));
}

async function buildSummaryEntry(
  context: WorkspaceContext,
): Promise<WorkspaceEntry> {
  const members = await context.db
    .select({
      id: users.id,
      name: users.name,
      email: users.email,
      role: memberships.role,
      canApproveAgent: memberships.canApproveAgent,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchWorkspace(context, memberships));
  const summary = {
    ...context.workspace,
    ...(await getSenderIdentity(context)),
    members,
    exportedAt: getInstant(context.clock),
  };
  return {
    ...buildJsonEntry('workspace/workspace.json', summary),
    chunkCount: 1,
  };
}

export async function listWorkspaceEntries(
  context: WorkspaceContext,
): Promise<WorkspaceEntry[]> {
  const { db } = context;
  const contactCount = await db.$count(
    contacts,
    matchWorkspace(context, contacts),
  );
  const entries = [
    await buildSummaryEntry(context),
    // The same file as the contact list's export, which an import reads back.
    {
      path: 'contacts/contacts.csv',
      content: (await exportContacts(context, {})).content,
      chunkCount: Math.ceil(contactCount / BATCH_SIZE),
    },
  ];
  for (const dataset of WORKSPACE_DATASETS) {
    const scope = matchWorkspace(context, dataset.table);
    const rowCount = await db.$count(
      dataset.table,
      and(scope, dataset.condition),
    );
    const fieldNames = dataset.fieldNames.filter(
      name => name !== 'workspaceId',
    );
    entries.push({
      ...buildDatasetEntry(db, { ...dataset, fieldNames }, scope),
      chunkCount: Math.ceil(rowCount / dataset.batchSize),
    });
  }
  return [...entries, ...(await listFileEntries(context))];
}

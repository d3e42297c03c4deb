import type { PageInput } from '@worksprig/core/common';
import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { buildFileDownload, files, getFile } from '../../modules/files';
import { buildRecordValues } from '../../modules/workspaces';
import {
  runInTransaction,
  type Context,
  type WorkspaceContext,
} from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  acquireLock,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import type { Download } from '../../platform/http/handler';
import {
  defineScheduledJob,
  enqueueJob,
  HOURLY,
} from '../../platform/jobs/job';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { buildExportJob } from './exportJob';
import { workspaceExports, type ExportRow } from './tables';

// An export whose job was lost expires after this time, and then no longer blocks a new one.
const BUILD_TIMEOUT_MS = DAY_MS;

function matchUnexpired(context: WorkspaceContext, condition?: SQL): SQL {
  return matchWorkspace(
    context,
    workspaceExports,
    gt(workspaceExports.expiresAt, getInstant(context.clock)),
    condition,
  );
}

function selectExports(
  context: WorkspaceContext,
  condition: SQL,
): Promise<ExportRow[]> {
  return context.db
    .select()
    .from(workspaceExports)
    .where(matchUnexpired(context, condition));
}

async function deleteExports({ db }: Context, condition: SQL): Promise<void> {
  for (const { workspaceId, fileId } of await db
    .delete(workspaceExports)
    .where(condition)
    .returning()) {
    await db
      .delete(files)
      .where(and(eq(files.workspaceId, workspaceId), eq(files.id, fileId)));
  }
}

/** Returns the running export, if there is one. */
export async function createExport(
  context: WorkspaceContext,
): Promise<ExportRow> {
  const { db, clock, workspace } = context;
  await acquireLock(db, `export:${workspace.id}`);
  const [runningExport] = await selectExports(
    context,
    eq(workspaceExports.status, 'running'),
  );
  if (runningExport) {
    return runningExport;
  }
  await deleteExports(context, matchWorkspace(context, workspaceExports));
  const rows = await db
    .insert(workspaceExports)
    .values({
      ...buildRecordValues(context),
      expiresAt: getInstant(clock, BUILD_TIMEOUT_MS),
    })
    .returning();
  const row = requireRow(rows, 'export');
  await enqueueJob(context, buildExportJob, {
    workspaceId: workspace.id,
    id: row.id,
  });
  return row;
}

export function listExports(context: WorkspaceContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    workspaceExports,
    matchUnexpired(context),
    page,
  );
}

export async function getExport(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<ExportRow> {
  return requireRow(
    await selectExports(context, eq(workspaceExports.id, id)),
    'export',
  );
}

export async function downloadExport(
  context: WorkspaceContext,
  input: { id: string },
): Promise<Download> {
  const { status, fileId } = await getExport(context, input);
  if (status !== 'done') {
    throw new ConflictError(
      'export_not_ready',
      'This export isn’t ready to download.',
    );
  }
  return buildFileDownload(context, await getFile(context, fileId));
}

export const sweepExportsJob = defineScheduledJob(
  'exports_sweep',
  HOURLY,
  context =>
    runInTransaction(context, transaction =>
      deleteExports(
        transaction,
        lte(workspaceExports.expiresAt, getInstant(context.clock)),
      ),
    ),
);

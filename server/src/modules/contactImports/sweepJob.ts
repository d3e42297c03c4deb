import { SKIPPED_ROW_RETENTION_DAYS } from '@worksprig/core/contactImports';
import { and, eq, lt } from 'drizzle-orm';
import { runInTransaction, type Context } from '../../platform/context';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { createWorkspaceContext } from '../workspaces';
import { deleteContactImport } from './importRecords';
import { contactImports, skippedImportRows } from './tables';

const DRAFT_RETENTION_DAYS = 1;

function matchOlderThan({ clock }: Context, dayCount: number) {
  return lt(contactImports.createdAt, getInstant(clock, -dayCount * DAY_MS));
}

async function deleteAbandonedDrafts(context: Context): Promise<void> {
  const drafts = await context.db
    .select()
    .from(contactImports)
    .where(
      and(
        eq(contactImports.status, 'draft'),
        matchOlderThan(context, DRAFT_RETENTION_DAYS),
      ),
    )
    .for('update');
  for (const draft of drafts) {
    await deleteContactImport(
      await createWorkspaceContext(context, draft.workspaceId),
      draft,
    );
  }
}

async function deleteExpiredSkippedRows(context: Context): Promise<void> {
  const expiredImports = await context.db
    .update(contactImports)
    .set({ hasSkippedRowsFile: false })
    .where(
      and(
        eq(contactImports.hasSkippedRowsFile, true),
        matchOlderThan(context, SKIPPED_ROW_RETENTION_DAYS),
      ),
    )
    .returning();
  for (const { workspaceId, id } of expiredImports) {
    await context.db
      .delete(skippedImportRows)
      .where(
        and(
          eq(skippedImportRows.workspaceId, workspaceId),
          eq(skippedImportRows.importId, id),
        ),
      );
  }
}

export const sweepImportsJob = defineScheduledJob(
  'contact_imports_sweep',
  HOURLY,
  async context => {
    await runInTransaction(context, deleteAbandonedDrafts);
    await runInTransaction(context, deleteExpiredSkippedRows);
  },
);

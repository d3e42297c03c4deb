import type { ImportCounts } from '@worksprig/core/contactImports';
import { and, arrayContains, not, sql } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { lockAddresses } from '../contacts';
import type { RowBatch } from './batches';
import { matchImportInStatus } from './importRecords';
import { planBatch } from './planBatch';
import { writeSkippedRows } from './skippedRows';
import { contactImports } from './tables';
import { writeContacts, writeSuppressions } from './writeContacts';

async function recordProgress(
  context: WorkspaceContext,
  importId: string,
  { firstRowNumber }: RowBatch,
  counts: ImportCounts,
): Promise<void> {
  const { committedBatches } = contactImports;
  const increments = Object.entries(counts).map(([name, count]) => [
    name,
    sql`${contactImports[name as keyof ImportCounts]} + ${count}`,
  ]);
  const { rowCount } = await context.db
    .update(contactImports)
    .set({
      ...Object.fromEntries(increments),
      ...(counts.skipped + counts.repeated > 0 && { hasSkippedRowsFile: true }),
      committedBatches: sql`array_append(${committedBatches}, ${firstRowNumber})`,
    })
    .where(
      and(
        matchImportInStatus(context, importId, 'running'),
        not(arrayContains(committedBatches, [firstRowNumber])),
      ),
    );
  if (rowCount === 0) {
    throw new Error(
      `Import ${importId} has ended or has already committed firstRowNumber ${firstRowNumber}`,
    );
  }
}

/** Writes a batch together with its counts, so that it takes effect exactly once. */
export function commitBatch(
  context: WorkspaceContext,
  importId: string,
  batch: RowBatch,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    // Batches share the lock with each other, but exclude edits and unsubscribes.
    await lockAddresses(transaction, 'shared');
    const { changes, counts } = await planBatch(transaction, batch);
    await writeSuppressions(transaction, [...batch.suppressions.values()]);
    await writeContacts(transaction, changes);
    await writeSkippedRows(transaction, importId, [
      ...batch.skippedRows,
      ...batch.repeatedRows,
    ]);
    await recordProgress(transaction, importId, batch, counts);
  });
}

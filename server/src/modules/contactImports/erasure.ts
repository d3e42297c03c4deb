import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { readInBatches } from '../../platform/database/batches';
import { matchWorkspace } from '../../platform/database/queries';
import type { MentionFinder } from '../../platform/erasure/mentions';
import { skippedImportRows } from './tables';

export async function eraseSkippedRowMentions(
  context: WorkspaceContext,
  findMentions: MentionFinder,
) {
  const { db } = context;
  for await (const rows of readInBatches(
    db,
    skippedImportRows,
    matchWorkspace(context, skippedImportRows),
  )) {
    for (const { importId, rowNumber, cells } of rows) {
      // Joined, because a first and a last name are usually in adjacent cells.
      if (findMentions(cells.join(' ')).length > 0) {
        await db
          .update(skippedImportRows)
          .set({ cells: [] })
          .where(
            matchWorkspace(
              context,
              skippedImportRows,
              eq(skippedImportRows.importId, importId),
              eq(skippedImportRows.rowNumber, rowNumber),
            ),
          );
      }
    }
  }
  return [];
}

import type { PageInput } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { buildRecordValues } from '../workspaces';
import { savedColors } from './tables';

export function listSavedColors(context: WorkspaceContext, page: PageInput) {
  return queryNewestRows(
    context.db,
    savedColors,
    matchWorkspace(context, savedColors),
    page,
  );
}

/** Saving a colour again returns the existing row. */
export async function createSavedColor(
  context: WorkspaceContext,
  { color }: { color: string },
) {
  const rows = await context.db
    .insert(savedColors)
    .values({ color, ...buildRecordValues(context) })
    .onConflictDoUpdate({
      target: [savedColors.workspaceId, savedColors.color],
      set: { color },
    })
    .returning();
  return requireRow(rows, 'colour');
}

export async function deleteSavedColor(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(savedColors)
      .where(matchRecord(context, savedColors, id))
      .returning(),
    'colour',
  );
}

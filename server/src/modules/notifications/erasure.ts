import type { WorkspaceContext } from '../../platform/context';
import { readInBatches } from '../../platform/database/batches';
import { matchIds, matchWorkspace } from '../../platform/database/queries';
import type { MentionFinder } from '../../platform/erasure/mentions';
import { notifications } from './tables';

/** Covers the notifications that quote a record's title, and so have no `subjectId`. */
export async function eraseNotificationMentions(
  context: WorkspaceContext,
  findMentions: MentionFinder,
) {
  const { db } = context;
  for await (const rows of readInBatches(
    db,
    notifications,
    matchWorkspace(context, notifications),
  )) {
    const ids = rows
      .filter(({ title, body }) => findMentions([title, body]).length > 0)
      .map(row => row.id);
    if (ids.length > 0) {
      await db
        .delete(notifications)
        .where(
          matchWorkspace(
            context,
            notifications,
            matchIds(notifications.id, ids),
          ),
        );
    }
  }
  return [];
}

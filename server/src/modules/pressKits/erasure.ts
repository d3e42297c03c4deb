import type { WorkspaceContext } from '../../platform/context';
import { matchIds, matchWorkspace } from '../../platform/database/queries';
import type { MentionFinder } from '../../platform/erasure/mentions';
import { pressKits } from './tables';

export async function erasePressContacts(
  context: WorkspaceContext,
  findMentions: MentionFinder,
) {
  const { db } = context;
  const rows = await db
    .select({ id: pressKits.id, contactEmail: pressKits.contactEmail })
    .from(pressKits)
    .where(matchWorkspace(context, pressKits));
  const ids = rows
    .filter(row => findMentions(row.contactEmail).length > 0)
    .map(row => row.id);
  await db
    .update(pressKits)
    .set({ contactName: '', contactEmail: '', contactPhone: '' })
    .where(matchWorkspace(context, pressKits, matchIds(pressKits.id, ids)));
  return [];
}

import type { ContactSelection } from '@worksprig/core/contacts';
import {
  buildSelectionCondition,
  deleteMatchingContacts,
} from '../../modules/contacts';
import type { WorkspaceContext } from '../../platform/context';

export async function deleteSelectedContacts(
  context: WorkspaceContext,
  { select }: { select: ContactSelection },
) {
  const condition = await buildSelectionCondition(context, select);
  return { deleted: await deleteMatchingContacts(context, condition) };
}

import { getRecordPath } from '@worksprig/core/common';
import { inArray, sql, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { NotFoundError } from '../../platform/errors';
import { notifications } from '../notifications';
import { lockAddresses } from './addressRecords';
import { contacts } from './tables';

const CONTACT_PATH_PREFIX = getRecordPath({ type: 'contact', id: '' });

/** Erases contacts, the rows that reference them and the notifications that name them. Returns their count. */
export async function deleteMatchingContacts(
  context: WorkspaceContext,
  condition: SQL,
): Promise<number> {
  const { db } = context;
  await lockAddresses(context);
  const contactPaths = db
    .select({ path: sql`${CONTACT_PATH_PREFIX}::text || ${contacts.id}` })
    .from(contacts)
    .where(condition);
  await db
    .delete(notifications)
    .where(
      matchWorkspace(
        context,
        notifications,
        inArray(notifications.path, contactPaths),
      ),
    );
  const { rowCount } = await db.delete(contacts).where(condition);
  return rowCount ?? 0;
}

export async function deleteContact(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const deletedCount = await deleteMatchingContacts(
    context,
    matchRecord(context, contacts, id),
  );
  if (deletedCount === 0) {
    throw new NotFoundError('contact');
  }
  return { id };
}

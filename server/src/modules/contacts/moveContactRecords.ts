import { eq, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { getContact } from './readContacts';
import { consentEvents, contacts, followUps } from './tables';

/** Moves the follow-ups and the consent history, and keeps the earlier creation time. */
export async function moveContactRecords(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  const { db } = context;
  const source = await getContact(context, { id: sourceContactId });
  await db
    .update(followUps)
    .set({ contactId: targetContactId })
    .where(
      matchWorkspace(context, followUps, eq(followUps.contactId, source.id)),
    );
  await db
    .update(consentEvents)
    .set({
      contactId: targetContactId,
      mergedEmail: sql`coalesce(${consentEvents.mergedEmail}, ${source.email})`,
    })
    .where(
      matchWorkspace(
        context,
        consentEvents,
        eq(consentEvents.contactId, source.id),
      ),
    );
  await db
    .update(contacts)
    .set({ createdAt: sql`least(${contacts.createdAt}, ${source.createdAt})` })
    .where(matchRecord(context, contacts, targetContactId));
}

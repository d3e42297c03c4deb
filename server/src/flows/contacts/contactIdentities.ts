import { eq, sql, type SQL } from 'drizzle-orm';
import { signerContacts, signers } from '../../modules/agreements';
import { bookings } from '../../modules/booking';
import { contacts, getContact } from '../../modules/contacts';
import { notifications } from '../../modules/notifications';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { CONTACT_FULL_NAME } from '../deletion/eraseMentions';
import { mergedContacts, pendingErasures } from '../deletion/tables';

/** The person of a merged contact remains, so their identity passes to the target instead of being erased. */
export async function moveContactIdentity(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  const { db, workspace } = context;
  const { firstName, lastName, email, phone } = await getContact(context, {
    id: sourceContactId,
  });
  const identity = {
    contactId: targetContactId,
    name: `${firstName} ${lastName}`.trim(),
    email,
    phone,
  };
  await db
    .insert(mergedContacts)
    .values({ workspaceId: workspace.id, id: sourceContactId, ...identity })
    .onConflictDoUpdate({
      target: [mergedContacts.workspaceId, mergedContacts.id],
      set: identity,
    });
  await db
    .update(mergedContacts)
    .set({ contactId: targetContactId })
    .where(
      matchWorkspace(
        context,
        mergedContacts,
        eq(mergedContacts.contactId, sourceContactId),
      ),
    );
  await db
    .update(notifications)
    .set({ subjectId: targetContactId })
    .where(
      matchWorkspace(
        context,
        notifications,
        eq(notifications.subjectId, sourceContactId),
      ),
    );
}

/** Saves every name and address of the contacts that match `condition`, for the erasure job. */
export async function insertPendingErasures(
  context: WorkspaceContext,
  condition: SQL,
): Promise<void> {
  const { db, workspace, clock } = context;
  const isMerged = matchWorkspace(
    context,
    mergedContacts,
    eq(mergedContacts.id, contacts.id),
  );
  await db.execute(sql`
    with erased as (
      select ${contacts.id}, ${CONTACT_FULL_NAME} as name, ${contacts.email}, ${contacts.phone}
      from ${contacts}
      where ${condition} and not exists (select from ${mergedContacts} where ${isMerged})
    )
    insert into ${pendingErasures} (workspace_id, created_at, subject_id, name, email, phone)
    select ${workspace.id}, ${getInstant(clock)}, identities.* from (
      select * from erased
      union
      select contact_id, name, email, phone from ${mergedContacts}
      where workspace_id = ${workspace.id} and contact_id in (select id from erased)
      union
      select contact_id, name, email, null from ${bookings}
      where workspace_id = ${workspace.id} and contact_id in (select id from erased)
      union
      select contact_id, name, email, null
      from ${signerContacts} join ${signers} using (workspace_id, agreement_id)
      where workspace_id = ${workspace.id} and signer_id = ${signers.id}
        and contact_id in (select id from erased)
    ) as identities`);
}

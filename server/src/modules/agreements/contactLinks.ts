import type { TimelineEntry } from '@worksprig/core/contacts';
import { and, eq, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { ContactIdQuery, TimelineSource } from '../../platform/module';
import { contacts, findOrCreateContact } from '../contacts';
import { buildAgreementVisibility, listMemberIdentities } from './access';
import { IS_SIGNER_OF_AGREEMENT, matchSigner } from './records';
import { agreements, signerContacts, signers, type SignerRow } from './tables';

const TIMELINE_STEPS = [
  { kind: 'agreement_sent', column: 'invitedAt', verb: 'Was asked to sign' },
  { kind: 'signed', column: 'signedAt', verb: 'Signed' },
  {
    kind: 'agreement_declined',
    column: 'declinedAt',
    verb: 'Declined to sign',
  },
] as const;

async function findContactByEmail(context: WorkspaceContext, email: string) {
  const [contact] = await context.db
    .select({ id: contacts.id })
    .from(contacts)
    .where(matchWorkspace(context, contacts, eq(contacts.email, email)));
  return contact;
}

/** Links each signer to the contact with their address. A new address becomes a contact, unless it is a member's. */
export async function linkSignersToContacts(
  context: WorkspaceContext,
  signerRows: SignerRow[],
): Promise<void> {
  const members = await listMemberIdentities(context);
  for (const signer of signerRows) {
    const contact = members.some(member => member.email === signer.email)
      ? await findContactByEmail(context, signer.email)
      : await findOrCreateContact(context, {
          name: signer.name,
          email: signer.email,
        });
    await context.db
      .delete(signerContacts)
      .where(matchSigner(signerContacts, signer));
    if (contact) {
      await context.db.insert(signerContacts).values({
        workspaceId: signer.workspaceId,
        agreementId: signer.agreementId,
        signerId: signer.id,
        contactId: contact.id,
      });
    }
  }
}

export async function moveSignerLinks(
  context: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  await context.db
    .update(signerContacts)
    .set({ contactId: targetContactId })
    .where(
      matchWorkspace(
        context,
        signerContacts,
        eq(signerContacts.contactId, sourceContactId),
      ),
    );
}

export const buildSignedContactQuery: ContactIdQuery = (
  workspaceId,
  agreementId,
) => {
  const condition = and(
    eq(signers.workspaceId, workspaceId),
    eq(signers.status, 'signed'),
    agreementId ? eq(signers.agreementId, agreementId) : undefined,
  );
  return sql`
    select ${signerContacts.contactId} from ${signerContacts}
    join ${signers} on ${matchSigner(signerContacts, signers)}
    where ${condition}`;
};

export const listAgreementTimeline: TimelineSource = async (
  context,
  contact,
) => {
  const rows = await context.db
    .select({ title: agreements.title, signer: signers })
    .from(signerContacts)
    .innerJoin(signers, matchSigner(signerContacts, signers))
    .innerJoin(agreements, IS_SIGNER_OF_AGREEMENT)
    .where(
      and(
        eq(signerContacts.contactId, contact.id),
        buildAgreementVisibility(context),
      ),
    );
  return rows.flatMap(({ title, signer }) =>
    TIMELINE_STEPS.flatMap(({ kind, column, verb }): TimelineEntry[] => {
      const at = signer[column];
      const id = `${kind}:${signer.agreementId}:${signer.id}`;
      const link = { type: 'agreement', id: signer.agreementId } as const;
      return at ? [{ id, kind, title: `${verb} “${title}”`, at, link }] : [];
    }),
  );
};

import type * as operations from '@worksprig/core/agreements';
import type { ParsedInput } from '@worksprig/core/common';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { consumeFreeMailQuota, enqueueWorkspaceEmail } from '../workspaces';
import {
  IS_OPEN,
  lockManagedAgreement,
  refreshOriginalReaders,
} from './access';
import { requireCurrentSigner } from './assertions';
import { linkSignersToContacts } from './contactLinks';
import { buildSearchText } from './drafts';
import { buildAgreementVoidedEmail } from './emails';
import {
  formatIdentity,
  getActorIdentity,
  getClientIp,
  recordEvent,
} from './history';
import { inviteSigner, sendReminder } from './notices';
import { loadAgreement, updateAgreementRow, updateSignerRow } from './records';
import { revokeSigningLinks } from './signingLinks';
import { agreements, signers, type AgreementRecord } from './tables';

export async function remindSigner(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgreementRecord> {
  const agreement = await lockManagedAgreement(context, id);
  const signer = requireCurrentSigner(context, agreement);
  await consumeFreeMailQuota(context, signer.email);
  await sendReminder(context, agreement, signer);
  return loadAgreement(context, id);
}

export async function correctSigner(
  context: MemberContext,
  { id, signerId, email, name }: ParsedInput<typeof operations.correctSigner>,
): Promise<AgreementRecord> {
  const agreement = await lockManagedAgreement(context, id);
  const currentSigner = requireCurrentSigner(context, agreement);
  const signer = requireRow(
    agreement.signers.filter(candidate => candidate.id === signerId),
    'signer',
  );
  if (signer.status === 'signed') {
    throw new ConflictError(
      'already_signed',
      `${signer.name} has already signed.`,
    );
  }
  await consumeFreeMailQuota(context, email);

  const identity = { name: name ?? signer.name, email };
  const correctedSigner = { ...signer, ...identity };
  await revokeSigningLinks(context, signer);
  await updateSignerRow(context, signer, {
    ...identity,
    status: 'pending',
    viewedAt: null,
    remindedAt: null,
  });
  await updateAgreementRow(context, id, {
    revision: agreement.revision + 1,
    searchText: buildSearchText(
      agreement.title,
      agreement.signers.map(other => (other === signer ? identity : other)),
    ),
  });
  const actor = await getActorIdentity(context);
  await recordEvent(
    context,
    id,
    `Signer ${formatIdentity(signer)} corrected to ${formatIdentity(identity)} by ${actor.name}`,
    getClientIp(context),
  );
  await refreshOriginalReaders(context, agreement.fileRef);
  await linkSignersToContacts(context, [correctedSigner]);
  if (signer === currentSigner) {
    await inviteSigner(context, agreement, correctedSigner);
  }
  return loadAgreement(context, id);
}

/** Voids a locked agreement, and tells the signers who have received it, except `actorEmail`. */
export async function markVoided(
  context: WorkspaceContext,
  agreement: AgreementRecord,
  { reason, actorEmail }: { reason: string; actorEmail?: string },
): Promise<void> {
  await updateAgreementRow(context, agreement.id, {
    status: 'voided',
    voidReason: reason,
  });
  const content = buildAgreementVoidedEmail({ title: agreement.title, reason });
  const recipients = agreement.signers
    .filter(signer => signer.invitedAt && signer.email !== actorEmail)
    .map(signer => signer.email);
  for (const to of new Set(recipients)) {
    await enqueueWorkspaceEmail(context, { to, content });
  }
}

export async function voidAgreement(
  context: MemberContext,
  { id, reason }: ParsedInput<typeof operations.voidAgreement>,
): Promise<AgreementRecord> {
  const agreement = await lockManagedAgreement(context, id);
  requireCurrentSigner(context, agreement);
  const actor = await getActorIdentity(context);
  await markVoided(context, agreement, { reason, actorEmail: actor.email });
  await recordEvent(
    context,
    id,
    `Voided by ${formatIdentity(actor)}`,
    getClientIp(context),
  );
  return loadAgreement(context, id);
}

export async function voidOpenAgreements(
  context: WorkspaceContext,
): Promise<void> {
  const { db, workspace } = context;
  const rows = await db
    .select({ id: agreements.id })
    .from(agreements)
    .where(matchWorkspace(context, agreements, IS_OPEN))
    .for('update');
  for (const { id } of rows) {
    await markVoided(context, await loadAgreement(context, id), {
      reason: `${workspace.name} has closed its workspace.`,
    });
  }
  await db
    .update(signers)
    .set({ reminderDueAt: null })
    .where(matchWorkspace(context, signers));
}

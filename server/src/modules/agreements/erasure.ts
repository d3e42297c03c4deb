import { findCurrentSigner, OPEN_STATUSES } from '@worksprig/core/agreements';
import { and, eq, ne } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { readInBatches } from '../../platform/database/batches';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
} from '../../platform/database/queries';
import {
  createRedactor,
  REDACTED_TEXT,
  type ErasedIdentity,
  type MentionFinder,
} from '../../platform/erasure/mentions';
import { buildSearchText } from './drafts';
import { listEvents, recordEvent } from './history';
import {
  listSigners,
  loadAgreement,
  matchSigner,
  updateAgreementRow,
  updateSignerRow,
} from './records';
import { revokeSigningLinks } from './signingLinks';
import {
  agreementEvents,
  agreements,
  signatures,
  signers,
  type AgreementRecord,
  type SignerRow,
} from './tables';
import { markVoided } from './tracking';

const ERASED_SIGNER = {
  name: REDACTED_TEXT,
  email: 'deleted@erased.invalid',
  reminderDueAt: null,
};
const VOID_REASON = 'A signer’s details were deleted.';

/** Only an address makes someone a party. A name alone may be another signer's. */
function findParties(
  texts: string[],
  findMentions: MentionFinder,
): ErasedIdentity[] {
  return findMentions(texts).filter(({ email }) =>
    texts.some(text => text.includes(email)),
  );
}

async function eraseSigner(
  context: WorkspaceContext,
  { status }: AgreementRecord,
  signer: SignerRow,
) {
  const { db } = context;
  if (status === 'draft') {
    await db
      .delete(signers)
      .where(
        and(
          matchRecord(context, signers, signer.id),
          eq(signers.agreementId, signer.agreementId),
        ),
      );
    return;
  }
  await db.delete(signatures).where(matchSigner(signatures, signer));
  await revokeSigningLinks(context, signer);
  await updateSignerRow(context, signer, ERASED_SIGNER);
}

async function redactAgreement(
  context: WorkspaceContext,
  { id, signers: originalSigners }: AgreementRecord,
  parties: ErasedIdentity[],
) {
  const redact = createRedactor(parties);
  const agreement = await loadAgreement(context, id);
  // A title often names a signer. A word that it shares with the sender's name is a coincidence.
  const title = createRedactor(
    parties.filter(party =>
      originalSigners.some(signer => signer.email === party.email),
    ),
  )(agreement.title);
  await updateAgreementRow(context, id, {
    title,
    message: redact(agreement.message),
    senderName: redact(agreement.senderName),
    voidReason: agreement.voidReason && redact(agreement.voidReason),
    searchText: buildSearchText(title, agreement.signers),
    fields: agreement.fields.filter(field =>
      agreement.signers.some(signer => signer.id === field.signerId),
    ),
    revision: agreement.revision + 1,
  });
  for (const event of await listEvents(context, id)) {
    // Other events are evidence about other signers, who may share a part of the name.
    const concernsParty = parties.some(({ name, email }) =>
      [name, email].some(text => text && event.description.includes(text)),
    );
    if (concernsParty) {
      await context.db
        .update(agreementEvents)
        .set({ description: redact(event.description), ipAddress: null })
        .where(
          and(
            matchRecord(context, agreementEvents, event.id),
            eq(agreementEvents.agreementId, id),
          ),
        );
    }
  }
}

async function eraseParties(
  context: WorkspaceContext,
  id: string,
  parties: ErasedIdentity[],
): Promise<ErasedIdentity[]> {
  const agreement = await loadAgreement(context, id, { isForUpdate: true });
  if (agreement.status === 'completed') {
    return [];
  }
  const erasedSigners = agreement.signers.filter(signer =>
    parties.some(({ email }) => email === signer.email),
  );
  if (erasedSigners.length > 0 && OPEN_STATUSES.includes(agreement.status)) {
    // The agreement may still be completed until the erasure is overdue.
    if (
      !parties.some(party => party.isOverdue) ||
      !findCurrentSigner(agreement)
    ) {
      return parties;
    }
    await markVoided(context, agreement, { reason: VOID_REASON });
    await recordEvent(context, id, `Voided. ${VOID_REASON}`);
  }
  for (const signer of erasedSigners) {
    await eraseSigner(context, agreement, signer);
  }
  await redactAgreement(context, agreement, parties);
  return [];
}

/** Completed agreements are kept unchanged. */
export async function eraseAgreementMentions(
  context: WorkspaceContext,
  findMentions: MentionFinder,
): Promise<ErasedIdentity[]> {
  const { db } = context;
  const deferredIdentities = [];
  for await (const rows of readInBatches(
    db,
    agreements,
    matchWorkspace(context, agreements, ne(agreements.status, 'completed')),
  )) {
    const ids = rows.map(row => row.id);
    const signerRows = await listSigners(context, ids);
    const eventRows = await db
      .select()
      .from(agreementEvents)
      .where(
        matchWorkspace(
          context,
          agreementEvents,
          matchIds(agreementEvents.agreementId, ids),
        ),
      );
    for (const id of ids) {
      const texts = [
        ...signerRows
          .filter(row => row.agreementId === id)
          .map(row => row.email),
        ...eventRows
          .filter(row => row.agreementId === id)
          .map(row => row.description),
      ];
      const parties = findParties(texts, findMentions);
      if (parties.length > 0) {
        deferredIdentities.push(
          ...(await runInTransaction(context, transaction =>
            eraseParties(transaction, id, parties),
          )),
        );
      }
    }
  }
  return deferredIdentities;
}

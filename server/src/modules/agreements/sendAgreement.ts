import { findSendErrors } from '@worksprig/core/agreements';
import type { MemberContext } from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { getFile } from '../files';
import { consumeFreeMailQuota } from '../workspaces';
import { lockManagedAgreement, refreshOriginalReaders } from './access';
import {
  assertDraft,
  assertNoErrors,
  isPastExpiry,
  requireCurrentSigner,
} from './assertions';
import { linkSignersToContacts } from './contactLinks';
import {
  formatIdentity,
  getActorIdentity,
  getClientIp,
  recordEvent,
} from './history';
import { inviteSigner } from './notices';
import { loadAgreement, updateAgreementRow } from './records';
import type { AgreementRecord } from './tables';

export async function sendAgreement(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgreementRecord> {
  const draft = await lockManagedAgreement(context, id);
  assertDraft(draft);
  assertNoErrors(findSendErrors(draft));
  if (isPastExpiry(context, draft)) {
    throw new ValidationError({ expiresAt: 'Choose an expiry in the future.' });
  }
  // Later signers are counted now, so that a daily cap never blocks an earlier signer's signature.
  for (const signer of draft.signers) {
    await consumeFreeMailQuota(context, signer.email);
  }

  const sender = await getActorIdentity(context);
  const original = await getFile(context, draft.fileRef);
  const changes = {
    status: 'sent' as const,
    senderName: sender.name,
    originalSha256: original.sha256,
    sentAt: getInstant(context.clock),
    expiresAt:
      draft.expiresAt ?? getInstant(context.clock, draft.expiryDays * DAY_MS),
  };
  await updateAgreementRow(context, id, changes);
  await recordEvent(
    context,
    id,
    `Sent by ${formatIdentity(sender)}`,
    getClientIp(context),
  );
  await refreshOriginalReaders(context, draft.fileRef);
  await linkSignersToContacts(context, draft.signers);

  const agreement = { ...draft, ...changes };
  await inviteSigner(
    context,
    agreement,
    requireCurrentSigner(context, agreement),
  );
  return loadAgreement(context, id);
}

import {
  CONSENT_WORDING,
  findValueErrors,
  suggestInitials,
  type Submission,
} from '@worksprig/core/agreements';
import type {
  MemberContext,
  RequestContext,
  WorkspaceContext,
} from '../../platform/context';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import { enqueueJob } from '../../platform/jobs/job';
import { getInstant } from '../../platform/time/clock';
import { buildRecordValues } from '../workspaces';
import { lockVisibleAgreement } from './access';
import { assertNoErrors, requireCurrentSigner } from './assertions';
import { completeAgreementJob } from './completion';
import {
  formatIdentity,
  getActorIdentity,
  getClientIp,
  recordEvent,
} from './history';
import { inviteSigner, notifySender } from './notices';
import { updateAgreementRow, updateSignerRow } from './records';
import { requireOpenLink } from './signingLinks';
import {
  signatures,
  type AgreementRecord,
  type SignatureRow,
  type SignerRow,
} from './tables';
import { markVoided } from './tracking';

const MAX_USER_AGENT_LENGTH = 300;

/** An authenticated signer whose turn it is, on a locked agreement. */
export interface SigningTurn {
  context: WorkspaceContext;
  agreement: AgreementRecord;
  signer: SignerRow;
  evidence: Pick<SignatureRow, 'channel' | 'ipAddress' | 'userAgent'>;
}

function collectEvidence(
  context: RequestContext,
  channel: SignatureRow['channel'],
): SigningTurn['evidence'] {
  const userAgent = context.http?.request.get('User-Agent') ?? '';
  return {
    channel,
    ipAddress: getClientIp(context),
    userAgent: userAgent.slice(0, MAX_USER_AGENT_LENGTH),
  };
}

/** A link is issued only when its signer's turn starts, so an open link is never out of turn. */
export async function lockTurnByLink(
  context: RequestContext,
  token: string,
): Promise<SigningTurn> {
  const link = await requireOpenLink(context, token, { isForUpdate: true });
  return { ...link, evidence: collectEvidence(context, 'link') };
}

export async function lockTurnAsMember(
  context: MemberContext,
  agreementId: string,
): Promise<SigningTurn> {
  const agreement = await lockVisibleAgreement(context, agreementId);
  const { email } = await getActorIdentity(context);
  if (!agreement.signers.some(signer => signer.email === email)) {
    throw new ForbiddenError('You aren’t a signer of this agreement.');
  }
  const signer = requireCurrentSigner(context, agreement);
  if (signer.email !== email) {
    throw new ConflictError(
      'out_of_turn',
      `It’s ${signer.name}’s turn to sign.`,
    );
  }
  return {
    context,
    agreement,
    signer,
    evidence: collectEvidence(context, 'app'),
  };
}

export async function recordView({
  context,
  agreement,
  signer,
  evidence,
}: SigningTurn): Promise<void> {
  if (signer.status === 'pending') {
    await updateSignerRow(context, signer, {
      status: 'viewed',
      viewedAt: getInstant(context.clock),
    });
    await recordEvent(
      context,
      agreement.id,
      `Viewed by ${formatIdentity(signer)}`,
      evidence.ipAddress,
    );
  }
}

export async function recordSignature(
  { context, agreement, signer, evidence }: SigningTurn,
  { signature, initials, values, timeZone }: Submission,
): Promise<void> {
  const ownFields = agreement.fields.filter(
    field => field.signerId === signer.id,
  );
  assertNoErrors(findValueErrors(ownFields, values));

  const recordValues = buildRecordValues(context);
  await context.db.insert(signatures).values({
    ...recordValues,
    ...evidence,
    agreementId: agreement.id,
    signerId: signer.id,
    signature,
    initials: initials ?? { text: suggestInitials(signer.name) },
    fieldValues: values,
    timeZone: timeZone ?? context.workspace.timeZone,
    consentWording: CONSENT_WORDING,
  });
  await updateSignerRow(context, signer, {
    status: 'signed',
    signedAt: recordValues.createdAt,
    reminderDueAt: null,
  });
  // The status becomes `completed` only when the job has stored the final PDF.
  await updateAgreementRow(context, agreement.id, {
    status: 'partially_signed',
  });
  await recordEvent(
    context,
    agreement.id,
    `Signed by ${formatIdentity(signer)}`,
    evidence.ipAddress,
  );

  const nextSigner = agreement.signers.find(
    ({ order }) => order > signer.order,
  );
  if (!nextSigner) {
    await enqueueJob(context, completeAgreementJob, {
      workspaceId: context.workspace.id,
      agreementId: agreement.id,
    });
    return;
  }
  await notifySender(context, agreement, {
    title: `${signer.name} signed`,
    body: `“${agreement.title}” has gone on to ${nextSigner.name}.`,
    isInboxOnly: true,
  });
  await inviteSigner(context, agreement, nextSigner);
}

export async function recordDecline(
  { context, agreement, signer, evidence }: SigningTurn,
  reason: string,
): Promise<void> {
  await updateSignerRow(context, signer, {
    status: 'declined',
    declinedAt: getInstant(context.clock),
    reminderDueAt: null,
  });
  await markVoided(context, agreement, {
    reason: `${signer.name} declined: ${reason}`,
    actorEmail: signer.email,
  });
  await recordEvent(
    context,
    agreement.id,
    `Declined by ${formatIdentity(signer)}`,
    evidence.ipAddress,
  );
  await notifySender(context, agreement, {
    title: `${signer.name} declined to sign “${agreement.title}”`,
    body: `Their reason: ${reason}`,
  });
}

import { getRecordPath } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../platform/context';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { formatInZone } from '../../platform/time/zones';
import { findUserByEmail } from '../accounts';
import { notifyUser } from '../notifications';
import { enqueueWorkspaceEmail } from '../workspaces';
import { buildSigningRequestEmail } from './emails';
import { formatIdentity, recordEvent } from './history';
import { updateSignerRow } from './records';
import { issueSigningUrl } from './signingLinks';
import type { AgreementRow, SignerRow } from './tables';

const REMINDER_DELAY_MS = 3 * DAY_MS;

interface Notice {
  title: string;
  body: string;
  isInboxOnly?: boolean;
}

function getExpiryMs({ id, expiresAt }: AgreementRow): number {
  if (!expiresAt) {
    throw new Error(`expiresAt is null for sent agreement ${id}`);
  }
  return Date.parse(expiresAt);
}

export function formatExpiry(
  { workspace }: WorkspaceContext,
  agreement: AgreementRow,
): string {
  return formatInZone(getExpiryMs(agreement), workspace.timeZone, {
    day: 'numeric',
    month: 'long',
    year: 'numeric',
    hour: '2-digit',
    minute: '2-digit',
    timeZoneName: 'short',
  });
}

function notifyMember(
  context: WorkspaceContext,
  userId: string,
  { id }: AgreementRow,
  notice: Notice,
): Promise<void> {
  return notifyUser(context, {
    ...notice,
    userId,
    kind: 'agreement',
    path: getRecordPath({ type: 'agreement', id }),
  });
}

export function notifySender(
  context: WorkspaceContext,
  agreement: AgreementRow,
  notice: Notice,
): Promise<void> {
  return notifyMember(
    context,
    agreement.senderId ?? context.workspace.ownerId,
    agreement,
    notice,
  );
}

async function emailSigningLink(
  context: WorkspaceContext,
  agreement: AgreementRow,
  signer: SignerRow,
  { isReminder }: { isReminder: boolean },
): Promise<void> {
  const content = buildSigningRequestEmail({
    title: agreement.title,
    senderName: agreement.senderName,
    signerName: signer.name,
    message: agreement.message,
    expiryText: formatExpiry(context, agreement),
    url: await issueSigningUrl(context, signer),
    isReminder,
  });
  await enqueueWorkspaceEmail(context, { to: signer.email, content });
}

/** Starts the turn of `signer`. */
export async function inviteSigner(
  context: WorkspaceContext,
  agreement: AgreementRow,
  signer: SignerRow,
): Promise<void> {
  const { clock } = context;
  // A short expiry brings the automatic reminder forward, so that it still arrives in time.
  const reminderDelayMs = Math.min(
    REMINDER_DELAY_MS,
    (getExpiryMs(agreement) - clock.now()) / 2,
  );
  await updateSignerRow(context, signer, {
    invitedAt: getInstant(clock),
    reminderDueAt: getInstant(clock, reminderDelayMs),
  });
  await emailSigningLink(context, agreement, signer, { isReminder: false });
  await recordEvent(
    context,
    agreement.id,
    `Emailed to ${formatIdentity(signer)}`,
  );
  const user = await findUserByEmail(context, signer.email);
  if (user) {
    await notifyMember(context, user.id, agreement, {
      title: 'It’s your turn to sign',
      body: `“${agreement.title}” is waiting for your signature.`,
      isInboxOnly: true,
    });
  }
}

export async function sendReminder(
  context: WorkspaceContext,
  agreement: AgreementRow,
  signer: SignerRow,
): Promise<void> {
  await updateSignerRow(context, signer, {
    remindedAt: getInstant(context.clock),
  });
  await emailSigningLink(context, agreement, signer, { isReminder: true });
  await recordEvent(
    context,
    agreement.id,
    `Reminder emailed to ${formatIdentity(signer)}`,
  );
}

import { eq } from 'drizzle-orm';
import type { Context, WorkspaceContext } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { generateToken, hashToken } from '../../platform/tokens';
import { createWorkspaceContext } from '../workspaces';
import { isPastExpiry } from './assertions';
import { loadAgreement, matchSigner } from './records';
import { signingLinks, type AgreementRecord, type SignerRow } from './tables';

/** What the holder of a link that no longer works is told. */
const CLOSED_NOTICES = {
  revoked: {
    title: 'This link is closed',
    message:
      'The sender has replaced it. If you still need to sign, use the link in the newest email.',
  },
  declined: {
    title: 'You declined to sign',
    message: 'This link is closed, and the sender has been told.',
  },
  voided: {
    title: 'This agreement was voided',
    message: 'This link is closed, and there’s nothing more for you to do.',
  },
  expired: {
    title: 'This agreement has expired',
    message:
      'This link is closed. If you still need to sign, ask the sender for a new one.',
  },
  signed: {
    title: 'You’ve already signed',
    message:
      'This link is closed. The completed PDF is emailed to you once everyone has signed.',
    isSuccess: true,
  },
};

export async function issueSigningUrl(
  { db, settings }: WorkspaceContext,
  signer: SignerRow,
): Promise<string> {
  const token = generateToken();
  await db.insert(signingLinks).values({
    workspaceId: signer.workspaceId,
    agreementId: signer.agreementId,
    signerId: signer.id,
    tokenHash: hashToken(token),
  });
  return `${settings.PUBLIC_URL}/sign/${token}`;
}

export async function revokeSigningLinks(
  { db }: WorkspaceContext,
  signer: SignerRow,
): Promise<void> {
  await db
    .update(signingLinks)
    .set({ isRevoked: true })
    .where(matchSigner(signingLinks, signer));
}

async function getLinkRow({ db }: Context, token: string) {
  const rows = await db
    .select()
    .from(signingLinks)
    .where(eq(signingLinks.tokenHash, hashToken(token)));
  return requireRow(rows, 'signing link');
}

function findClosedNotice(
  context: Context,
  agreement: AgreementRecord,
  signer: SignerRow,
) {
  if (signer.status === 'declined') {
    return CLOSED_NOTICES.declined;
  }
  if (agreement.status === 'voided' || agreement.status === 'expired') {
    return CLOSED_NOTICES[agreement.status];
  }
  if (signer.status === 'signed') {
    return CLOSED_NOTICES.signed;
  }
  return isPastExpiry(context, agreement) ? CLOSED_NOTICES.expired : undefined;
}

/** Throws a 404 for an unknown `token`. `closedNotice` is set when the link no longer works. */
export async function resolveSigningLink<C extends Context>(
  baseContext: C,
  token: string,
  { isForUpdate = false } = {},
) {
  const link = await getLinkRow(baseContext, token);
  const context = await createWorkspaceContext(baseContext, link.workspaceId);
  const agreement = await loadAgreement(context, link.agreementId, {
    isForUpdate,
  });
  // A correction can revoke the link while this request waits for the lock.
  const { isRevoked } = isForUpdate ? await getLinkRow(context, token) : link;
  const signer = requireRow(
    agreement.signers.filter(({ id }) => id === link.signerId),
    'signer',
  );
  const closedNotice = isRevoked
    ? CLOSED_NOTICES.revoked
    : findClosedNotice(context, agreement, signer);
  return { context, agreement, signer, closedNotice };
}

/** Like `resolveSigningLink`, but throws a 409 for a closed link. */
export async function requireOpenLink<C extends Context>(
  context: C,
  token: string,
  options?: { isForUpdate: boolean },
) {
  const { closedNotice, ...link } = await resolveSigningLink(
    context,
    token,
    options,
  );
  if (closedNotice) {
    throw new ConflictError(
      'link_closed',
      `${closedNotice.title}. ${closedNotice.message}`,
    );
  }
  return link;
}

import { OPEN_STATUSES } from '@worksprig/core/agreements';
import {
  and,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { MemberContext, WorkspaceContext } from '../../platform/context';
import { acquireLock, matchWorkspace } from '../../platform/database/queries';
import { ForbiddenError } from '../../platform/errors';
import { users } from '../accounts';
import { setFileReaders } from '../files';
import { memberships } from '../workspaces';
import { IS_SIGNER_OF_AGREEMENT, loadAgreement } from './records';
import {
  agreements,
  agreementTemplates,
  signers,
  type AgreementRecord,
} from './tables';

export const IS_OPEN = inArray(agreements.status, OPEN_STATUSES);

const IS_SENT = ne(agreements.status, 'draft');

function buildSignerCondition(
  { db, actor }: MemberContext,
  ...conditions: SQL[]
): SQL {
  return exists(
    db
      .select({ id: signers.id })
      .from(signers)
      .innerJoin(users, eq(users.email, signers.email))
      .where(
        and(IS_SIGNER_OF_AGREEMENT, eq(users.id, actor.userId), ...conditions),
      ),
  );
}

/** Matches the workspace's agreements that the actor may see: as the owner, the sender or a signer. */
export function buildAgreementVisibility(context: MemberContext): SQL {
  const { role, userId } = context.actor;
  const isParty = or(
    eq(agreements.senderId, userId),
    and(IS_SENT, buildSignerCondition(context)),
  );
  return matchWorkspace(
    context,
    agreements,
    role === 'owner' ? undefined : isParty,
  );
}

/** Matches the agreements that wait for the actor's own signature. */
export function buildMyTurnCondition(context: MemberContext): SQL {
  const isInvited = buildSignerCondition(
    context,
    isNotNull(signers.invitedAt),
    isNull(signers.signedAt),
  );
  return sql`${and(IS_OPEN, isInvited)}`;
}

export function lockVisibleAgreement(
  context: MemberContext,
  id: string,
): Promise<AgreementRecord> {
  return loadAgreement(context, id, {
    condition: buildAgreementVisibility(context),
    isForUpdate: true,
  });
}

/** Locks an agreement for a change that only its sender and the owner may make. */
export async function lockManagedAgreement(
  context: MemberContext,
  id: string,
): Promise<AgreementRecord> {
  const agreement = await lockVisibleAgreement(context, id);
  const { role, userId } = context.actor;
  if (role !== 'owner' && agreement.senderId !== userId) {
    throw new ForbiddenError(
      'Only the sender or the owner of the workspace can do this.',
    );
  }
  return agreement;
}

export function listMemberIdentities(context: WorkspaceContext) {
  return context.db
    .select({ id: users.id, name: users.name, email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(matchWorkspace(context, memberships));
}

/** The ids of the senders and the signing members of the agreements that match `condition`. */
export async function listPartyUserIds(
  context: WorkspaceContext,
  condition: SQL,
): Promise<string[]> {
  const rows = await context.db
    .selectDistinct({
      senderId: agreements.senderId,
      signerUserId: memberships.userId,
    })
    .from(agreements)
    .leftJoin(signers, and(IS_SIGNER_OF_AGREEMENT, IS_SENT))
    .leftJoin(users, eq(users.email, signers.email))
    .leftJoin(
      memberships,
      matchWorkspace(context, memberships, eq(memberships.userId, users.id)),
    )
    .where(matchWorkspace(context, agreements, condition));
  const userIds = rows.flatMap(row => [row.senderId, row.signerUserId]);
  return [...new Set(userIds.filter(userId => userId !== null))];
}

/**
 * Limits an original to the parties of the agreements that use it. Every member may read a
 * template's. Call it before `lockAddresses`, to keep one lock order.
 */
export async function refreshOriginalReaders(
  context: WorkspaceContext,
  fileId: string,
): Promise<void> {
  await acquireLock(context.db, `agreement-file:${fileId}`);
  const templateCount = await context.db.$count(
    agreementTemplates,
    matchWorkspace(
      context,
      agreementTemplates,
      eq(agreementTemplates.fileRef, fileId),
    ),
  );
  const usesFile = sql`${fileId} in (${agreements.fileRef}, ${agreements.completedFileRef})`;
  const readerIds =
    templateCount > 0 ? null : await listPartyUserIds(context, usesFile);
  await setFileReaders(context, fileId, readerIds);
}

export async function reassignAgreements(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .update(agreements)
    .set({ senderId: context.workspace.ownerId })
    .where(
      matchWorkspace(context, agreements, eq(agreements.senderId, userId)),
    );
}

import type { Member, Role } from '@worksprig/core/workspaces';
import { eq } from 'drizzle-orm';
import type {
  MemberContext,
  UserContext,
  WorkspaceContext,
} from '../../platform/context';
import { acquireLock } from '../../platform/database/queries';
import { ConflictError, ForbiddenError } from '../../platform/errors';
import { createMemberContext } from './contexts';
import { getMember, matchMembership } from './members';
import { memberships, workspaces } from './tables';

/**
 * Serialises changes to a workspace's members until the transaction ends. The returned
 * context has the owner and the actor's role as they are under the lock.
 */
export async function lockMembers(
  context: UserContext,
  workspaceId: string,
): Promise<MemberContext> {
  await acquireLock(context.db, `members:${workspaceId}`);
  return createMemberContext(context, workspaceId);
}

/** Like `lockMembers`, but throws a 403 unless the actor is the owner under the lock. */
export async function lockMembersAsOwner(
  context: MemberContext,
): Promise<void> {
  const { actor } = await lockMembers(context, context.workspace.id);
  if (actor.role !== 'owner') {
    throw new ForbiddenError('Only the owner of the workspace can do this.');
  }
}

export async function updateMember(
  context: MemberContext,
  { id, canApproveAgent }: Pick<Member, 'id' | 'canApproveAgent'>,
): Promise<Member> {
  await lockMembersAsOwner(context);
  if (id === context.actor.userId) {
    throw new ConflictError(
      'member_is_owner',
      'The owner can always approve agent actions.',
    );
  }
  await context.db
    .update(memberships)
    .set({ canApproveAgent })
    .where(matchMembership(context, id));
  return getMember(context, id);
}

async function setRole(
  context: WorkspaceContext,
  userId: string,
  role: Role,
): Promise<void> {
  await context.db
    .update(memberships)
    .set({ role, canApproveAgent: role === 'owner' })
    .where(matchMembership(context, userId));
}

/** The former owner becomes a member, without the right to approve agent actions. */
export async function transferOwnership(
  context: MemberContext,
  newOwnerId: string,
): Promise<Member> {
  const { db, actor, workspace } = context;
  await lockMembersAsOwner(context);
  const newOwner = await getMember(context, newOwnerId);
  if (newOwner.role === 'owner') {
    throw new ConflictError(
      'member_is_owner',
      'You already own this workspace.',
    );
  }
  await setRole(context, actor.userId, 'member');
  await setRole(context, newOwnerId, 'owner');
  await db
    .update(workspaces)
    .set({ ownerId: newOwnerId })
    .where(eq(workspaces.id, workspace.id));
  return getMember(context, newOwnerId);
}

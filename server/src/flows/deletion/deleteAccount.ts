import type { User } from '@worksprig/core/accounts';
import type { Deletion } from '@worksprig/core/privacy';
import { and, eq, sql } from 'drizzle-orm';
import {
  consumeSignUpInvitation,
  getUser,
  passkeys,
  sessions,
  users,
} from '../../modules/accounts';
import { notifications, notifyUser } from '../../modules/notifications';
import {
  invitations,
  lockMembers,
  memberships,
  workspaces,
} from '../../modules/workspaces';
import type {
  Context,
  UserContext,
  WorkspaceContext,
} from '../../platform/context';
import { acquireLock } from '../../platform/database/queries';
import { ConflictError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { endMembership } from '../team/membership';
import { schedulePurge } from './purge';
import { formerMembers, pendingErasures } from './tables';

export async function recordFormerMember(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  const { name } = await getUser(context, userId);
  await context.db
    .insert(formerMembers)
    .values({ userId, workspaceId: context.workspace.id, name })
    .onConflictDoNothing();
}

async function leaveAllWorkspaces(context: UserContext): Promise<void> {
  const { userId } = context.actor;
  const rows = await context.db
    .select({
      id: workspaces.id,
      name: workspaces.name,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(eq(memberships.userId, userId))
    // A fixed order of locks prevents a deadlock between two deletions.
    .orderBy(workspaces.id);
  const ownedNames = rows
    .filter(row => row.role === 'owner')
    .map(row => row.name);
  if (ownedNames.length > 0) {
    throw new ConflictError(
      'owns_workspace',
      `Transfer or delete ${new Intl.ListFormat('en-GB').format(ownedNames)} before you delete your account.`,
    );
  }
  for (const { id } of rows) {
    const memberContext = await lockMembers(context, id);
    await endMembership(memberContext, userId);
    await notifyUser(memberContext, {
      userId: memberContext.workspace.ownerId,
      kind: 'workspace',
      title: 'A member deleted their account',
      body: 'Their follow-ups, shifts, booking pages and agreements have passed to you.',
      path: '/settings/members',
    });
  }
}

async function detachFromFormerWorkspaces(
  { db, clock }: Context,
  user: User,
): Promise<void> {
  const rows = await db
    .select()
    .from(formerMembers)
    .where(eq(formerMembers.userId, user.id));
  for (const { workspaceId, name: formerName } of rows) {
    await db.insert(pendingErasures).values(
      [...new Set([formerName, user.name])].map(name => ({
        workspaceId,
        subjectId: user.id,
        name,
        email: user.email,
        createdAt: getInstant(clock),
      })),
    );
    await db
      .delete(notifications)
      .where(
        and(
          eq(notifications.workspaceId, workspaceId),
          eq(notifications.subjectId, user.id),
        ),
      );
    // The reply address defaults to the first owner's, and survives a transfer.
    await db
      .update(workspaces)
      .set({ replyTo: sql`${users.email}` })
      .from(users)
      .where(
        and(
          eq(workspaces.id, workspaceId),
          eq(workspaces.replyTo, user.email),
          eq(users.id, workspaces.ownerId),
        ),
      );
  }
}

/** Ends all access at once. A job then erases the personal records. */
export async function deleteAccount(context: UserContext): Promise<Deletion> {
  const { db, actor } = context;
  await acquireLock(db, `delete-account:${actor.userId}`);
  const user = await getUser(context, actor.userId);
  const { id, name, email } = user;
  await leaveAllWorkspaces(context);
  await detachFromFormerWorkspaces(context, user);
  await db.delete(sessions).where(eq(sessions.userId, id));
  await db.delete(passkeys).where(eq(passkeys.userId, id));
  await db.delete(invitations).where(eq(invitations.email, email));
  await consumeSignUpInvitation(context, email);
  // With no valid address on the row, signing in before the purge creates a new account.
  await db
    .update(users)
    .set({ email: `deleted:${id}`, name: '', referralCode: sql`default` })
    .where(eq(users.id, id));
  return schedulePurge(context, {
    kind: 'account',
    subjectId: id,
    name,
    email,
  });
}

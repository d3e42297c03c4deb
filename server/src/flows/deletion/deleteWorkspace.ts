import type { Deletion } from '@worksprig/core/privacy';
import { eq } from 'drizzle-orm';
import { getUser, users } from '../../modules/accounts';
import { notifications } from '../../modules/notifications';
import {
  invitations,
  lockMembersAsOwner,
  memberships,
  workspaces,
} from '../../modules/workspaces';
import type { MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { getInstant } from '../../platform/time/clock';
import { buildWorkspaceDeletedEmail } from './emails';
import { schedulePurge } from './purge';

async function emailMembers(context: MemberContext): Promise<void> {
  const members = await context.db
    .select({ email: users.email })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      matchWorkspace(context, memberships, eq(memberships.role, 'member')),
    );
  const content = buildWorkspaceDeletedEmail({
    workspaceName: context.workspace.name,
  });
  for (const { email } of members) {
    await enqueueUserEmail(context, { to: email, content });
  }
}

/** Ends all access and activity at once. A job then deletes the rows. */
export async function deleteWorkspace(
  context: MemberContext,
): Promise<Deletion> {
  const { db, clock, workspace, actor } = context;
  await lockMembersAsOwner(context);
  for (const serverModule of context.bindings.modules) {
    await serverModule.closeWorkspace?.(context);
  }
  await emailMembers(context);
  // API keys are deleted with their memberships.
  for (const table of [invitations, notifications, memberships]) {
    await db.delete(table).where(matchWorkspace(context, table));
  }
  await db
    .update(workspaces)
    .set({ deletedAt: getInstant(clock) })
    .where(eq(workspaces.id, workspace.id));
  const { email } = await getUser(context, actor.userId);
  return schedulePurge(context, {
    kind: 'workspace',
    subjectId: workspace.id,
    name: workspace.name,
    email,
  });
}

import { getUserName } from '@worksprig/core/accounts';
import * as operations from '@worksprig/core/workspaces';
import {
  deleteMemberNotifications,
  notifyUser,
} from '../../modules/notifications';
import {
  addMember,
  buildMemberRemovedEmail,
  consumeInvitation,
  createWorkspaceContext,
  deleteMembership,
  getMember,
  getWorkspace,
  lockMembers,
  lockMembersAsOwner,
  transferOwnership,
} from '../../modules/workspaces';
import type { WorkspaceContext } from '../../platform/context';
import { ConflictError } from '../../platform/errors';
import { defineHandler } from '../../platform/http/handler';
import { enqueueUserEmail } from '../../platform/mail/outbox';

const MEMBERS_NOTICE = {
  kind: 'workspace',
  path: '/settings/members',
} as const;

/** Passes the member's work to the owner and ends their access. Call it under `lockMembers`. */
export async function endMembership(
  context: WorkspaceContext,
  userId: string,
): Promise<operations.Member> {
  const member = await getMember(context, userId);
  if (member.role === 'owner') {
    throw new ConflictError(
      'member_is_owner',
      'Make another member the owner before you leave.',
    );
  }
  for (const serverModule of context.bindings.modules) {
    await serverModule.reassignMemberRecords?.(context, userId);
  }
  await deleteMemberNotifications(context, userId);
  await deleteMembership(context, userId);
  return member;
}

export const membershipHandlers = [
  defineHandler(operations.acceptInvitation, async (userContext, input) => {
    const { workspaceId } = await consumeInvitation(userContext, input);
    const context = await createWorkspaceContext(userContext, workspaceId);
    const { actor, workspace } = context;
    await addMember(context, actor.userId);
    const member = await getMember(context, actor.userId);
    await notifyUser(context, {
      ...MEMBERS_NOTICE,
      userId: workspace.ownerId,
      subjectId: member.id,
      title: `${getUserName(member)} joined ${workspace.name}`,
      body: `${member.email} accepted your invitation.`,
    });
    return getWorkspace(context, { id: workspaceId });
  }),

  defineHandler(operations.removeMember, async (context, { id }) => {
    await lockMembersAsOwner(context);
    const member = await endMembership(context, id);
    await enqueueUserEmail(context, {
      to: member.email,
      content: buildMemberRemovedEmail({
        workspaceName: context.workspace.name,
      }),
    });
    return { id };
  }),

  defineHandler(operations.leaveWorkspace, async (userContext, { id }) => {
    const context = await lockMembers(userContext, id);
    const { actor, workspace } = context;
    const member = await endMembership(context, actor.userId);
    await notifyUser(context, {
      ...MEMBERS_NOTICE,
      userId: workspace.ownerId,
      subjectId: member.id,
      title: `${getUserName(member)} left ${workspace.name}`,
      body: 'Their follow-ups, shifts, booking pages and agreements have passed to you.',
    });
    return { id };
  }),

  defineHandler(operations.transferOwnership, async (context, { id }) => {
    const newOwner = await transferOwnership(context, id);
    await notifyUser(context, {
      ...MEMBERS_NOTICE,
      userId: id,
      title: `You now own ${context.workspace.name}`,
      body: 'You manage its members, credits and settings.',
    });
    return newOwner;
  }),
];

import type { PageInput } from '@worksprig/core/common';
import type { Member } from '@worksprig/core/workspaces';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { users } from '../accounts';
import { buildRecordValues } from './contexts';
import { memberships } from './tables';

export function matchMembership(context: WorkspaceContext, userId: string) {
  return matchWorkspace(context, memberships, eq(memberships.userId, userId));
}

function selectMembers({ db }: WorkspaceContext) {
  return db
    .select({
      id: users.id,
      workspaceId: memberships.workspaceId,
      userId: memberships.userId,
      name: users.name,
      email: users.email,
      role: memberships.role,
      canApproveAgent: memberships.canApproveAgent,
      createdAt: memberships.createdAt,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .$dynamic();
}

export function listMembers(context: WorkspaceContext, page: PageInput) {
  return queryPage(selectMembers(context), page, {
    where: matchWorkspace(context, memberships),
    orderBy: [memberships.createdAt, users.id],
    direction: 'asc',
    getKey: row => [row.createdAt, row.id],
  });
}

/** Throws a 404 unless `userId` is a member, so it also validates an assignee or host. */
export async function getMember(
  context: WorkspaceContext,
  userId: string,
): Promise<Member> {
  const rows = await selectMembers(context).where(
    matchMembership(context, userId),
  );
  return requireRow(rows, 'member');
}

export async function addMember(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .insert(memberships)
    .values({ ...buildRecordValues(context), userId, role: 'member' })
    .onConflictDoNothing();
}

export async function isMember(
  context: WorkspaceContext,
  userId: string,
): Promise<boolean> {
  return (
    (await context.db.$count(memberships, matchMembership(context, userId))) > 0
  );
}

/** Also deletes the member's API keys, by their foreign key. */
export async function deleteMembership(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db.delete(memberships).where(matchMembership(context, userId));
}

import { and, eq, isNull, sql } from 'drizzle-orm';
import type {
  Context,
  MemberContext,
  UserContext,
  WorkspaceContext,
} from '../../platform/context';
import {
  definePreparedQuery,
  requireRow,
} from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { memberships, workspaces } from './tables';

const workspaceColumns = {
  id: workspaces.id,
  name: workspaces.name,
  timeZone: workspaces.timeZone,
  ownerId: workspaces.ownerId,
};

const prepareMembershipQuery = definePreparedQuery(db =>
  db
    .select({
      workspace: workspaceColumns,
      role: memberships.role,
      canApproveAgent: memberships.canApproveAgent,
    })
    .from(memberships)
    .innerJoin(workspaces, eq(workspaces.id, memberships.workspaceId))
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.workspaceId, sql.placeholder('workspaceId')),
      ),
    )
    .prepare('membership'),
);

/** Scopes the actor of `context` to a workspace. Throws a 404 unless they are a member of it. */
export async function createMemberContext(
  context: UserContext,
  workspaceId: string,
): Promise<MemberContext> {
  const rows = await prepareMembershipQuery(context.db).execute({
    userId: context.actor.userId,
    workspaceId,
  });
  const { workspace, ...rights } = requireRow(rows, 'workspace');
  return { ...context, workspace, actor: { ...context.actor, ...rights } };
}

/** Scopes a job or a guest's request to a workspace. Throws a 404 once it is deleted. */
export async function createWorkspaceContext<C extends Context>(
  context: C,
  workspaceId: string,
): Promise<C & WorkspaceContext> {
  const rows = await context.db
    .select(workspaceColumns)
    .from(workspaces)
    .where(and(eq(workspaces.id, workspaceId), isNull(workspaces.deletedAt)));
  return { ...context, workspace: requireRow(rows, 'workspace') };
}

/** The values of `defineRecordColumns` for a new row. */
export function buildRecordValues({ workspace, clock }: WorkspaceContext) {
  return { workspaceId: workspace.id, createdAt: getInstant(clock) };
}

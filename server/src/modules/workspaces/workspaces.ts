import type { PageInput, ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/workspaces';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { MemberContext, UserContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { queryPage } from '../../platform/database/paging';
import { requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { getUser } from '../accounts';
import { memberships, workspaces } from './tables';

function selectOwnWorkspaces({ db, actor }: UserContext) {
  return db
    .select({
      ...getTableColumns(workspaces),
      role: memberships.role,
      canApproveAgent: memberships.canApproveAgent,
      joinedAt: memberships.createdAt,
    })
    .from(workspaces)
    .innerJoin(
      memberships,
      and(
        eq(memberships.workspaceId, workspaces.id),
        eq(memberships.userId, actor.userId),
      ),
    )
    .$dynamic();
}

export function listWorkspaces(context: UserContext, page: PageInput) {
  return queryPage(selectOwnWorkspaces(context), page, {
    where: undefined,
    orderBy: [memberships.createdAt, workspaces.id],
    direction: 'asc',
    getKey: row => [row.joinedAt, row.id],
  });
}

export async function getWorkspace(
  context: UserContext,
  { id }: { id: string },
) {
  return requireRow(
    await selectOwnWorkspaces(context).where(eq(workspaces.id, id)),
    'workspace',
  );
}

export async function createWorkspace(
  context: UserContext,
  input: ParsedInput<typeof operations.createWorkspace>,
): Promise<string> {
  const { db, clock, actor } = context;
  const owner = await getUser(context, actor.userId);
  const id = input.id ?? generateId();
  const createdAt = getInstant(clock);
  await db.insert(workspaces).values({
    ...input,
    id,
    replyTo: input.replyTo ?? owner.email,
    ownerId: owner.id,
    createdAt,
  });
  await db.insert(memberships).values({
    workspaceId: id,
    userId: owner.id,
    role: 'owner',
    canApproveAgent: true,
    createdAt,
  });
  return id;
}

export async function updateWorkspace(
  context: MemberContext,
  changes: ParsedInput<typeof operations.updateWorkspace>,
) {
  const { id } = context.workspace;
  await context.db
    .update(workspaces)
    .set({ ...changes, id })
    .where(eq(workspaces.id, id));
  return getWorkspace(context, { id });
}

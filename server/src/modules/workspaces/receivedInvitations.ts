import type { PageInput } from '@worksprig/core/common';
import { and, eq, getTableColumns, gt } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { requireRow } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { getUser, users } from '../accounts';
import { invitations, workspaces } from './tables';

function matchOpenInvitations({ clock }: Context, email: string) {
  return and(
    eq(invitations.email, email),
    gt(invitations.expiresAt, getInstant(clock)),
  );
}

export async function hasOpenInvitation(
  context: Context,
  email: string,
): Promise<boolean> {
  return (
    (await context.db.$count(
      invitations,
      matchOpenInvitations(context, email),
    )) > 0
  );
}

export async function listReceivedInvitations(
  context: UserContext,
  page: PageInput,
) {
  const { email } = await getUser(context, context.actor.userId);
  const query = context.db
    .select({
      ...getTableColumns(invitations),
      workspaceName: workspaces.name,
      ownerName: users.name,
      ownerEmail: users.email,
    })
    .from(invitations)
    .innerJoin(workspaces, eq(workspaces.id, invitations.workspaceId))
    .innerJoin(users, eq(users.id, workspaces.ownerId))
    .$dynamic();
  return queryPage(query, page, {
    where: matchOpenInvitations(context, email),
    orderBy: [invitations.createdAt, invitations.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
}

/** Deletes and returns an open invitation to the actor, or throws a 404. */
export async function consumeInvitation(
  context: UserContext,
  { id }: { id: string },
) {
  const { email } = await getUser(context, context.actor.userId);
  const rows = await context.db
    .delete(invitations)
    .where(and(matchOpenInvitations(context, email), eq(invitations.id, id)))
    .returning();
  return requireRow(rows, 'invitation');
}

import { FIRST_STEP_NAMES, type Home } from '@worksprig/core/home';
import { and, eq, exists, gt, ne, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { bookingPages } from '../../modules/booking';
import { campaigns } from '../../modules/campaigns';
import { contacts } from '../../modules/contacts';
import { sites } from '../../modules/sites';
import { invitations, memberships, workspaces } from '../../modules/workspaces';
import type { MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { DAY_MS, getInstant } from '../../platform/time/clock';

const NEW_WORKSPACE_AGE_MS = 14 * DAY_MS;

/** The owner's set-up list. Empty for a member, for an older workspace, and once every step is done. */
export async function listFirstSteps(
  context: MemberContext,
): Promise<Home['firstSteps']> {
  const { db, actor, clock, workspace } = context;
  if (actor.role !== 'owner') {
    return [];
  }

  function hasRow(table: PgTable & { workspaceId: PgColumn }, condition?: SQL) {
    const query = db
      .select({ workspaceId: table.workspaceId })
      .from(table)
      .where(matchWorkspace(context, table, condition));
    return exists(query).mapWith(Boolean);
  }

  const [progress] = await db
    .select({
      contacts: hasRow(contacts),
      bookingPage: hasRow(bookingPages),
      site: hasRow(sites, gt(sites.publishedVersion, 0)),
      campaign: hasRow(campaigns, ne(campaigns.status, 'draft')),
      team: sql<boolean>`${hasRow(invitations)} or ${hasRow(memberships, ne(memberships.userId, actor.userId))}`,
    })
    .from(workspaces)
    .where(
      and(
        eq(workspaces.id, workspace.id),
        gt(workspaces.createdAt, getInstant(clock, -NEW_WORKSPACE_AGE_MS)),
      ),
    );
  if (!progress || FIRST_STEP_NAMES.every(name => progress[name])) {
    return [];
  }
  return FIRST_STEP_NAMES.map(name => ({ name, isDone: progress[name] }));
}

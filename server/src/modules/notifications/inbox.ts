import type { PageInput } from '@worksprig/core/common';
import { and, eq, getTableColumns, isNull, lt, sql } from 'drizzle-orm';
import type { UserContext, WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { workspaces } from '../workspaces';
import { notificationPreferences, notifications } from './tables';

const RETENTION_MS = 90 * DAY_MS;

function matchUnread({ actor }: UserContext) {
  return and(
    eq(notifications.userId, actor.userId),
    isNull(notifications.readAt),
  );
}

export async function listNotifications(
  context: UserContext,
  pageInput: PageInput,
) {
  const { db, actor } = context;
  const query = db
    .select({
      ...getTableColumns(notifications),
      workspaceName: workspaces.name,
      isDeviceEnabled: sql<boolean>`coalesce(${notificationPreferences.isDeviceEnabled}, true)`,
    })
    .from(notifications)
    .innerJoin(workspaces, eq(workspaces.id, notifications.workspaceId))
    .leftJoin(
      notificationPreferences,
      and(
        eq(notificationPreferences.userId, notifications.userId),
        eq(notificationPreferences.kind, notifications.kind),
      ),
    )
    .$dynamic();
  const page = await queryPage(query, pageInput, {
    where: eq(notifications.userId, actor.userId),
    orderBy: [notifications.createdAt, notifications.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
  return {
    ...page,
    unreadCount: await db.$count(notifications, matchUnread(context)),
  };
}

export async function markNotificationRead(
  { db, clock, actor }: UserContext,
  { id }: { id: string },
) {
  const rows = await db
    .update(notifications)
    .set({
      readAt: sql`coalesce(${notifications.readAt}, ${getInstant(clock)})`,
    })
    .where(
      and(eq(notifications.userId, actor.userId), eq(notifications.id, id)),
    )
    .returning();
  return requireRow(rows, 'notification');
}

export async function markAllNotificationsRead(context: UserContext) {
  await context.db
    .update(notifications)
    .set({ readAt: getInstant(context.clock) })
    .where(matchUnread(context));
  return {};
}

/** Notifications quote workspace records, which a former member must no longer read. */
export async function deleteMemberNotifications(
  context: WorkspaceContext,
  userId: string,
): Promise<void> {
  await context.db
    .delete(notifications)
    .where(
      matchWorkspace(context, notifications, eq(notifications.userId, userId)),
    );
}

export const sweepNotificationsJob = defineScheduledJob(
  'notifications_sweep',
  HOURLY,
  async ({ db, clock }) => {
    await db
      .delete(notifications)
      .where(lt(notifications.createdAt, getInstant(clock, -RETENTION_MS)));
  },
);

import type { ParsedInput } from '@worksprig/core/common';
import {
  NOTIFICATION_KINDS,
  type NotificationKind,
  type NotificationPreference,
  type updateNotificationPreference,
} from '@worksprig/core/notifications';
import { and, eq } from 'drizzle-orm';
import type { Context, UserContext } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { notificationPreferences } from './tables';

export async function isEmailEnabled(
  { db }: Context,
  userId: string,
  kind: NotificationKind,
): Promise<boolean> {
  const [preference] = await db
    .select()
    .from(notificationPreferences)
    .where(
      and(
        eq(notificationPreferences.userId, userId),
        eq(notificationPreferences.kind, kind),
      ),
    );
  return preference?.isEmailEnabled ?? true;
}

export async function disableEmailNotifications(
  { db }: Context,
  userId: string,
): Promise<void> {
  await db
    .insert(notificationPreferences)
    .values(
      NOTIFICATION_KINDS.map(kind => ({ userId, kind, isEmailEnabled: false })),
    )
    .onConflictDoUpdate({
      target: [notificationPreferences.userId, notificationPreferences.kind],
      set: { isEmailEnabled: false },
    });
}

export async function listPreferences({
  db,
  actor,
}: UserContext): Promise<{ items: NotificationPreference[] }> {
  const rows = await db
    .select()
    .from(notificationPreferences)
    .where(eq(notificationPreferences.userId, actor.userId));
  return {
    items: NOTIFICATION_KINDS.map(
      kind =>
        rows.find(row => row.kind === kind) ?? {
          kind,
          isEmailEnabled: true,
          isDeviceEnabled: true,
        },
    ),
  };
}

export async function updatePreference(
  { db, actor }: UserContext,
  changes: ParsedInput<typeof updateNotificationPreference>,
): Promise<NotificationPreference> {
  const rows = await db
    .insert(notificationPreferences)
    .values({ ...changes, userId: actor.userId })
    .onConflictDoUpdate({
      target: [notificationPreferences.userId, notificationPreferences.kind],
      set: changes,
    })
    .returning();
  return requireRow(rows, 'preference');
}

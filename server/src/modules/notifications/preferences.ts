import {
  NOTIFICATION_KINDS,
  type NotificationKind,
} from '@worksprig/core/notifications';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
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

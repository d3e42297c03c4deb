import { NOTIFICATION_KINDS } from '@worksprig/core/notifications';
import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineWorkspaceKey, instant } from '../../platform/database/columns';
import { defineUserIdColumn } from '../accounts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const notifications = pgTable(
  'notifications',
  {
    ...defineRecordColumns(),
    userId: defineUserIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    title: text().notNull(),
    body: text().notNull(),
    /** The app route that the notification opens. */
    path: text().notNull(),
    /** The user or contact whom the text names. Deleting them deletes the row. */
    subjectId: uuid(),
    readAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    index('notifications_inbox').on(table.userId, table.createdAt, table.id),
  ],
);

/** A kind with no row has every channel enabled. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    userId: defineUserIdColumn(),
    kind: text({ enum: NOTIFICATION_KINDS }).notNull(),
    isEmailEnabled: boolean().notNull().default(true),
    isDeviceEnabled: boolean().notNull().default(true),
  },
  table => [primaryKey({ columns: [table.userId, table.kind] })],
);

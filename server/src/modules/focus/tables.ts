import { COACH_ROLES, FOCUS_STATUSES } from '@worksprig/core/focus';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, instant } from '../../platform/database/columns';
import { defineUserIdColumn } from '../accounts/tables';

// These rows belong to a user, not to a workspace.

export const focusSessions = pgTable(
  'focus_sessions',
  {
    userId: defineUserIdColumn(),
    id: defineIdColumn(),
    label: text().notNull().default(''),
    plannedMin: integer().notNull(),
    actualMin: integer().notNull().default(0),
    status: text({ enum: FOCUS_STATUSES }).notNull(),
    startedAt: instant().notNull(),
    /** The user's local date at the start, which a later change of zone does not move. */
    startDate: date().notNull(),
    pausedAt: instant(),
    pausedMs: integer().notNull().default(0),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('focus_sessions_newest').on(table.userId, table.startedAt, table.id),
    uniqueIndex('focus_sessions_single_active')
      .on(table.userId)
      .where(sql`${table.status} in ('running', 'paused')`),
  ],
);

export const habits = pgTable(
  'habits',
  {
    userId: defineUserIdColumn(),
    id: defineIdColumn(),
    name: text().notNull(),
    checkIns: date().array().notNull(),
    createdAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.id] })],
);

export const coachMessages = pgTable(
  'coach_messages',
  {
    userId: defineUserIdColumn(),
    id: defineIdColumn(),
    role: text({ enum: COACH_ROLES }).notNull(),
    text: text().notNull(),
    creditsUsed: integer().notNull().default(0),
    isTruncated: boolean().notNull().default(false),
    /** Set while a question's model call is in flight. A past value means that its process crashed. */
    pendingUntil: instant(),
    failure: text(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    index('coach_messages_newest').on(table.userId, table.createdAt, table.id),
  ],
);

import { PLANS, ROLES } from '@worksprig/core/workspaces';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineIdColumn,
  defineWorkspaceKey,
  instant,
} from '../../platform/database/columns';
import { generateToken } from '../../platform/tokens';
import { defineUserIdColumn, users } from '../accounts/tables';

export const workspaces = pgTable(
  'workspaces',
  {
    id: defineIdColumn().primaryKey(),
    name: text().notNull(),
    timeZone: text().notNull(),
    postalAddress: text().notNull().default(''),
    replyTo: text().notNull(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    plan: text({ enum: PLANS }).notNull().default('free'),
    /** The sum of the ledger, written only together with a ledger entry. */
    creditBalance: integer().notNull().default(0),
    /** The permanent key under which unsubscribed and bounced addresses are hashed. */
    addressKey: text().notNull().$defaultFn(generateToken),
    createdAt: instant().notNull(),
    /** Set from the deletion until the purge removes the row. */
    deletedAt: instant(),
  },
  table => [
    check('workspaces_balance_not_negative', sql`${table.creditBalance} >= 0`),
  ],
);

export function defineWorkspaceIdColumn() {
  return uuid()
    .notNull()
    .references(() => workspaces.id, { onDelete: 'cascade' });
}

/** The columns that every workspace record has. Pair them with `defineWorkspaceKey`. */
export function defineRecordColumns() {
  return {
    workspaceId: defineWorkspaceIdColumn(),
    id: defineIdColumn(),
    createdAt: instant().notNull(),
  };
}

export const memberships = pgTable(
  'memberships',
  {
    workspaceId: defineWorkspaceIdColumn(),
    userId: defineUserIdColumn(),
    role: text({ enum: ROLES }).notNull(),
    canApproveAgent: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.userId] }),
    index('memberships_user').on(table.userId, table.createdAt),
    uniqueIndex('memberships_single_owner')
      .on(table.workspaceId)
      .where(sql`${table.role} = 'owner'`),
  ],
);

/** Deleted when accepted, declined or revoked. */
export const invitations = pgTable(
  'invitations',
  {
    ...defineRecordColumns(),
    email: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex('invitations_email').on(table.email, table.workspaceId),
  ],
);

export const apiKeys = pgTable(
  'api_keys',
  {
    ...defineRecordColumns(),
    userId: uuid().notNull(),
    label: text().notNull(),
    prefix: text().notNull(),
    hash: text().notNull().unique('api_keys_hash'),
    lastUsedAt: instant(),
    revokedAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    foreignKey({
      name: 'api_keys_membership',
      columns: [table.workspaceId, table.userId],
      foreignColumns: [memberships.workspaceId, memberships.userId],
    }).onDelete('cascade'),
  ],
);

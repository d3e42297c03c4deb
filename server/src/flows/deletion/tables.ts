import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineUserIdColumn } from '../../modules/accounts/tables';
import { contacts } from '../../modules/contacts/tables';
import { defineWorkspaceIdColumn } from '../../modules/workspaces/tables';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';

/** A deleted account or workspace whose purge has not finished. */
export const pendingDeletions = pgTable(
  'pending_deletions',
  {
    kind: text({ enum: ['account', 'workspace'] }).notNull(),
    subjectId: uuid().notNull(),
    name: text().notNull(),
    /** Receives the confirmation. */
    email: text().notNull(),
  },
  table => [primaryKey({ columns: [table.kind, table.subjectId] })],
);

/** A deleted contact or user whom the workspace's records may still quote. Deleted once none does. */
export const pendingErasures = pgTable(
  'pending_erasures',
  {
    workspaceId: defineWorkspaceIdColumn(),
    id: uuid().notNull().defaultRandom(),
    subjectId: uuid().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
    createdAt: instant().notNull(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.subjectId, table.id] }),
  ],
);

/** Lets an account's erasure reach the workspaces that it left earlier, under the name it had then. */
export const formerMembers = pgTable(
  'former_members',
  {
    userId: defineUserIdColumn(),
    workspaceId: defineWorkspaceIdColumn(),
    name: text().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.workspaceId, table.name] }),
  ],
);

/** The identity of the contact `id`, which was merged into `contactId` and is erased with it. */
export const mergedContacts = pgTable(
  'merged_contacts',
  {
    workspaceId: uuid().notNull(),
    id: uuid().notNull(),
    contactId: uuid().notNull(),
    name: text().notNull(),
    email: text().notNull(),
    phone: text(),
  },
  table => [
    defineWorkspaceKey(table),
    defineWorkspaceReference(
      'merged_contacts_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
    index('merged_contacts_by_contact').on(table.workspaceId, table.contactId),
  ],
);

export type PendingDeletion = typeof pendingDeletions.$inferSelect;
export type PendingErasure = typeof pendingErasures.$inferSelect;

import { CONSENT_STATES, type SegmentRule } from '@worksprig/core/contacts';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { users } from '../accounts/tables';
import {
  defineRecordColumns,
  defineWorkspaceIdColumn,
} from '../workspaces/tables';

export const UNIQUE_EMAIL_CONSTRAINT = 'contacts_unique_email';

export const contacts = pgTable(
  'contacts',
  {
    ...defineRecordColumns(),
    email: text().notNull(),
    firstName: text().notNull().default(''),
    lastName: text().notNull().default(''),
    phone: text(),
    tags: text().array().notNull().default([]),
    notes: text().notNull().default(''),
    customFields: jsonb().$type<Record<string, string>>().notNull().default({}),
    consent: text({ enum: CONSENT_STATES }).notNull().default('unknown'),
    consentSource: text().notNull().default(''),
    consentAt: instant(),
    /** Mirrors `addressRecords`, so that counting an audience needs no join. */
    bounceCount: integer().notNull().default(0),
    searchText: text().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex(UNIQUE_EMAIL_CONSTRAINT).on(table.workspaceId, table.email),
    index('contacts_newest').on(table.workspaceId, table.createdAt, table.id),
    index('contacts_tags').using('gin', table.tags),
    index('contacts_search').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/** Append-only consent history. */
export const consentEvents = pgTable(
  'consent_events',
  {
    ...defineRecordColumns(),
    contactId: uuid().notNull(),
    consent: text({ enum: CONSENT_STATES }).notNull(),
    source: text().notNull(),
    /** The text that the person agreed to. */
    wording: text(),
    /** The address that the event concerns, when a merge moved it from another contact. */
    mergedEmail: text(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.contactId, table.id] }),
    defineWorkspaceReference(
      'consent_events_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
  ],
);

/** Unsubscribes and bounces by hashed address. They outlive the contact. */
export const addressRecords = pgTable(
  'address_records',
  {
    workspaceId: defineWorkspaceIdColumn(),
    addressHash: bytea().notNull(),
    unsubscribedAt: instant(),
    bounceCount: integer().notNull().default(0),
  },
  table => [primaryKey({ columns: [table.workspaceId, table.addressHash] })],
);

export const segments = pgTable(
  'segments',
  {
    ...defineRecordColumns(),
    name: text().notNull(),
    match: text({ enum: ['all', 'any'] }).notNull(),
    rules: jsonb().$type<SegmentRule[]>().notNull(),
  },
  table => [defineWorkspaceKey(table)],
);

export const followUps = pgTable(
  'follow_ups',
  {
    ...defineRecordColumns(),
    contactId: uuid().notNull(),
    assigneeId: uuid().references(() => users.id, { onDelete: 'set null' }),
    dueAt: instant().notNull(),
    note: text().notNull().default(''),
    done: boolean().notNull().default(false),
    /** Whether the current assignee has been notified of the current `dueAt`. */
    isNotified: boolean().notNull().default(false),
  },
  table => [
    defineWorkspaceKey(table),
    defineWorkspaceReference(
      'follow_ups_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
    index('follow_ups_by_contact').on(table.workspaceId, table.contactId),
    index('follow_ups_by_assignee').on(table.assigneeId),
    index('follow_ups_by_due_time').on(
      table.workspaceId,
      table.done,
      table.dueAt,
      table.id,
    ),
  ],
);

export type ContactRow = typeof contacts.$inferSelect;

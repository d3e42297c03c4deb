import { EVENT_SOURCES, REPEAT_FREQUENCIES } from '@worksprig/core/calendar';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { defineUserIdColumn, users } from '../accounts/tables';
import { contacts } from '../contacts/tables';
import {
  defineRecordColumns,
  defineWorkspaceIdColumn,
} from '../workspaces/tables';

/** A single event, or a series whose `start` and `end` are those of its first occurrence. */
export const events = pgTable(
  'events',
  {
    ...defineRecordColumns(),
    title: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    allDay: boolean().notNull().default(false),
    timeZone: text().notNull(),
    place: text().notNull().default(''),
    notes: text().notNull().default(''),
    source: text({ enum: EVENT_SOURCES }).notNull(),
    organizerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    repeat: text({ enum: REPEAT_FREQUENCIES }),
    repeatUntil: date(),
    /** Occurrences that were deleted, or split off as single events. */
    excludedDates: jsonb().$type<string[]>().notNull().default([]),
    reminderMin: integer(),
    searchText: text().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    index('events_start').on(table.workspaceId, table.start, table.id),
    index('events_end').on(table.workspaceId, table.end),
    index('events_series')
      .on(table.workspaceId)
      .where(sql`${table.repeat} is not null`),
    index('events_organizer').on(table.organizerId),
    check('events_end_after_start', sql`${table.end} > ${table.start}`),
  ],
);

export const eventMembers = pgTable(
  'event_members',
  {
    workspaceId: defineWorkspaceIdColumn(),
    eventId: uuid().notNull(),
    userId: defineUserIdColumn(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.eventId, table.userId] }),
    defineWorkspaceReference(
      'event_members_event',
      [table.workspaceId, table.eventId],
      events,
    ),
    index('event_members_user').on(table.userId),
  ],
);

export const eventContacts = pgTable(
  'event_contacts',
  {
    workspaceId: defineWorkspaceIdColumn(),
    eventId: uuid().notNull(),
    /** `subject` is the event's own `contactId`. */
    role: text({ enum: ['attendee', 'subject'] }).notNull(),
    contactId: uuid().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.workspaceId, table.eventId, table.role, table.contactId],
    }),
    defineWorkspaceReference(
      'event_contacts_event',
      [table.workspaceId, table.eventId],
      events,
    ),
    defineWorkspaceReference(
      'event_contacts_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
    index('event_contacts_by_contact').on(table.workspaceId, table.contactId),
  ],
);

export const calendarFeeds = pgTable(
  'calendar_feeds',
  {
    workspaceId: defineWorkspaceIdColumn(),
    userId: defineUserIdColumn(),
    tokenHash: text().notNull().unique(),
    /** Lets its user read the address again, to add it on another device. */
    encryptedToken: text().notNull(),
  },
  table => [primaryKey({ columns: [table.workspaceId, table.userId] })],
);

export type EventRow = typeof events.$inferSelect;

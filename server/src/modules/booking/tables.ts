import {
  BOOKING_STATUSES,
  type Booking,
  type WeeklyWindow,
} from '@worksprig/core/booking';
import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { defineUserIdColumn } from '../accounts/tables';
import { events } from '../calendar/tables';
import { contacts } from '../contacts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const UNIQUE_SLUG_CONSTRAINT = 'booking_pages_unique_slug';

export const bookingPages = pgTable(
  'booking_pages',
  {
    ...defineRecordColumns(),
    title: text().notNull(),
    slug: text().notNull(),
    description: text().notNull().default(''),
    hostId: defineUserIdColumn(),
    place: text().notNull().default(''),
    timeZone: text().notNull(),
    durationMin: integer().notNull(),
    bufferMin: integer().notNull().default(0),
    windows: jsonb().$type<WeeklyWindow[]>().notNull().default([]),
    questions: jsonb().$type<string[]>().notNull().default([]),
    minNoticeMin: integer().notNull().default(0),
    horizonDays: integer().notNull().default(730),
    daysOff: jsonb().$type<string[]>().notNull().default([]),
    capacity: integer().notNull().default(1),
    /** Not a foreign key: once its list is deleted, it reads as null. */
    mailingListId: uuid(),
    active: boolean().notNull().default(true),
    /** A deleted page keeps its row, which its bookings still refer to. */
    deletedAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex(UNIQUE_SLUG_CONSTRAINT)
      .on(table.slug)
      .where(sql`${table.deletedAt} is null`),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    ...defineRecordColumns(),
    pageId: uuid().notNull(),
    /** Shared by the guests of one slot. Null once cancelled. */
    eventId: uuid(),
    contactId: uuid().notNull(),
    /** As the guest typed them, whatever the contact says. */
    name: text().notNull(),
    email: text().notNull(),
    timeZone: text().notNull(),
    start: instant().notNull(),
    end: instant().notNull(),
    place: text().notNull(),
    answers: jsonb().$type<Booking['answers']>().notNull(),
    status: text({ enum: BOOKING_STATUSES }).notNull().default('confirmed'),
    /** The SEQUENCE of the calendar invitation, raised by every change. */
    sequence: integer().notNull().default(0),
    remindedAt: instant(),
    cancelledAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    defineWorkspaceReference(
      'bookings_page',
      [table.workspaceId, table.pageId],
      bookingPages,
    ),
    defineWorkspaceReference(
      'bookings_event',
      [table.workspaceId, table.eventId],
      events,
    ),
    defineWorkspaceReference(
      'bookings_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
    index('bookings_by_page').on(
      table.workspaceId,
      table.pageId,
      table.start,
      table.id,
    ),
    index('bookings_by_event').on(table.workspaceId, table.eventId),
    index('bookings_by_contact').on(table.workspaceId, table.contactId),
  ],
);

export type BookingPageRow = typeof bookingPages.$inferSelect;
export type BookingRow = typeof bookings.$inferSelect;

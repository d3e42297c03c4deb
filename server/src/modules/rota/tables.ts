import { SHIFT_STATUSES } from '@worksprig/core/rota';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineWorkspaceKey, instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const shifts = pgTable(
  'shifts',
  {
    ...defineRecordColumns(),
    rotaName: text().notNull(),
    memberId: uuid().references(() => users.id, { onDelete: 'set null' }),
    start: instant().notNull(),
    end: instant().notNull(),
    status: text({ enum: SHIFT_STATUSES }).notNull().default('assigned'),
    /** The shift will be in its member's next notice. */
    isNoticePending: boolean().notNull().default(false),
    /** When its current member was last told of it. */
    notifiedAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    index('shifts_start').on(table.workspaceId, table.start, table.id),
    index('shifts_end').on(table.workspaceId, table.end),
    index('shifts_member').on(table.memberId, table.end),
    check('shifts_end_after_start', sql`${table.end} > ${table.start}`),
  ],
);

export type ShiftRow = typeof shifts.$inferSelect;

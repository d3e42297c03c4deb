import { REFERRAL_STATUSES } from '@worksprig/core/referrals';
import { sql } from 'drizzle-orm';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, instant } from '../../platform/database/columns';
import { defineUserIdColumn, users } from '../accounts/tables';

export const referrals = pgTable(
  'referrals',
  {
    id: defineIdColumn().primaryKey(),
    referrerId: defineUserIdColumn(),
    referredUserId: uuid()
      .unique('referrals_referred_user')
      .references(() => users.id, { onDelete: 'set null' }),
    status: text({ enum: REFERRAL_STATUSES }).notNull().default('pending'),
    creditsAwarded: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  table => [
    index('referrals_referrer').on(table.referrerId, table.createdAt, table.id),
    index('referrals_unpaid')
      .on(table.referrerId)
      .where(sql`${table.status} = 'qualified'`),
  ],
);

import { LEDGER_REASONS } from '@worksprig/core/credits';
import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineWorkspaceKey, instant } from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const ledgerEntries = pgTable(
  'ledger_entries',
  {
    ...defineRecordColumns(),
    delta: integer().notNull(),
    reason: text({ enum: LEDGER_REASONS }).notNull(),
    description: text().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Identifies a receipt, charge or refund that may count only once, across all workspaces. */
    uniqueKey: text().unique('ledger_entries_unique_key'),
  },
  table => [
    defineWorkspaceKey(table),
    index('ledger_entries_newest').on(
      table.workspaceId,
      table.createdAt,
      table.id,
    ),
  ],
);

/** Outlives the workspace and its ledger, so that deleting them does not free a receipt. */
export const usedReceipts = pgTable('used_receipts', {
  transactionHash: text().primaryKey(),
});

/** Credits reserved, outside the ledger, for a model call in flight. */
export const creditHolds = pgTable(
  'credit_holds',
  {
    ...defineRecordColumns(),
    amount: integer().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [defineWorkspaceKey(table)],
);

import { EXPORT_STATUSES } from '@worksprig/core/privacy';
import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineRecordColumns } from '../../modules/workspaces/tables';
import {
  defineIdColumn,
  defineWorkspaceKey,
  instant,
} from '../../platform/database/columns';

export const workspaceExports = pgTable(
  'workspace_exports',
  {
    ...defineRecordColumns(),
    status: text({ enum: EXPORT_STATUSES }).notNull().default('running'),
    progressPercent: integer().notNull().default(0),
    /** Chosen in advance, so that a retry replaces the partial file of a crashed attempt. */
    fileId: defineIdColumn(),
    size: bigint({ mode: 'number' }),
    expiresAt: instant().notNull(),
  },
  table => [defineWorkspaceKey(table)],
);

export type ExportRow = typeof workspaceExports.$inferSelect;

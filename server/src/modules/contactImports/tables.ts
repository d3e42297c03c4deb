import {
  DATE_ORDERS,
  IMPORT_STATUSES,
  type Encoding,
  type ImportSettings,
} from '@worksprig/core/contactImports';
import {
  boolean,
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
} from '../../platform/database/columns';
import { defineRecordColumns } from '../workspaces/tables';
import type { TableLayout } from './parsing/layout';

export const contactImports = pgTable(
  'contact_imports',
  {
    ...defineRecordColumns(),
    status: text({ enum: IMPORT_STATUSES }).notNull().default('draft'),
    fileId: uuid(),
    fileName: text().notNull(),
    encoding: text().$type<Encoding>().notNull(),
    layout: jsonb().$type<TableLayout>().notNull(),
    columns: text().array().notNull(),
    suppressionColumns: text().array().notNull(),
    mapping: jsonb().$type<ImportSettings['mapping']>().notNull(),
    fill: jsonb().$type<ImportSettings['fill']>().notNull().default({}),
    dateOrder: text({ enum: DATE_ORDERS }),
    rowCount: integer(),
    /** The first row number of each committed batch. */
    committedBatches: integer().array().notNull().default([]),
    created: integer().notNull().default(0),
    updated: integer().notNull().default(0),
    repeated: integer().notNull().default(0),
    skipped: integer().notNull().default(0),
    keptOptOuts: integer().notNull().default(0),
    mailable: integer().notNull().default(0),
    hasSkippedRowsFile: boolean().notNull().default(false),
    error: text(),
  },
  table => [defineWorkspaceKey(table)],
);

export const skippedImportRows = pgTable(
  'skipped_import_rows',
  {
    workspaceId: uuid().notNull(),
    importId: uuid().notNull(),
    rowNumber: integer().notNull(),
    reason: text().notNull(),
    /** Empty for a row with a valid address, so that erasing a contact leaves no copy here. */
    cells: text().array().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.workspaceId, table.importId, table.rowNumber],
    }),
    defineWorkspaceReference(
      'skipped_import_rows_import',
      [table.workspaceId, table.importId],
      contactImports,
    ),
  ],
);

export type ContactImportRow = typeof contactImports.$inferSelect;

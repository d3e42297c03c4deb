import { FILE_KINDS, type StoredFile } from '@worksprig/core/files';
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { defineRecordColumns } from '../workspaces/tables';

export const files = pgTable(
  'files',
  {
    ...defineRecordColumns(),
    name: text().notNull(),
    kind: text({ enum: FILE_KINDS }).notNull(),
    contentType: text().notNull(),
    size: bigint({ mode: 'number' }).notNull().default(0),
    /** Null until every chunk is stored. */
    sha256: text(),
    width: integer(),
    height: integer(),
    pages: jsonb().$type<StoredFile['pages']>(),
    /** A PDF that was signed with a certificate. Rewriting it breaks that signature. */
    hasDigitalSignature: boolean().notNull().default(false),
    /** The users who may read the file besides the owner. Null means every member. */
    readerIds: uuid().array(),
    /** When the file was stored or last lost a reference. */
    lastUsedAt: instant().notNull(),
  },
  table => [defineWorkspaceKey(table)],
);

export const fileChunks = pgTable(
  'file_chunks',
  {
    workspaceId: uuid().notNull(),
    fileId: uuid().notNull(),
    chunkIndex: integer().notNull(),
    content: bytea().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.workspaceId, table.fileId, table.chunkIndex],
    }),
    defineWorkspaceReference(
      'file_chunks_file',
      [table.workspaceId, table.fileId],
      files,
    ),
  ],
);

/** Which record uses which file. A file with no reference is swept. */
export const fileReferences = pgTable(
  'file_references',
  {
    workspaceId: uuid().notNull(),
    recordId: uuid().notNull(),
    fileId: uuid().notNull(),
    isPublic: boolean().notNull(),
  },
  table => [
    primaryKey({ columns: [table.workspaceId, table.recordId, table.fileId] }),
    index('file_references_by_file').on(table.workspaceId, table.fileId),
    defineWorkspaceReference(
      'file_references_file',
      [table.workspaceId, table.fileId],
      files,
    ),
  ],
);

export type FileRow = typeof files.$inferSelect;

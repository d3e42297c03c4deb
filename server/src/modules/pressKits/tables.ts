import { boolean, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineWorkspaceKey } from '../../platform/database/columns';
import { defineRecordColumns } from '../workspaces/tables';

export const UNIQUE_SLUG_CONSTRAINT = 'press_kits_unique_slug';

export const pressKits = pgTable(
  'press_kits',
  {
    ...defineRecordColumns(),
    title: text().notNull(),
    slug: text().notNull(),
    bio: text().notNull().default(''),
    logos: uuid().array().notNull().default([]),
    assets: uuid().array().notNull().default([]),
    links: text().array().notNull().default([]),
    contactName: text().notNull().default(''),
    contactEmail: text().notNull().default(''),
    contactPhone: text().notNull().default(''),
    isPublic: boolean().notNull().default(true),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex(UNIQUE_SLUG_CONSTRAINT).on(table.slug),
  ],
);

export type PressKitRow = typeof pressKits.$inferSelect;

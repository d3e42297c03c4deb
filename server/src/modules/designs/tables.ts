import { DESIGN_KINDS, type Slide } from '@worksprig/core/designs';
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  unique,
} from 'drizzle-orm/pg-core';
import { defineWorkspaceKey, instant } from '../../platform/database/columns';
import { defineRecordColumns } from '../workspaces/tables';

export const designs = pgTable(
  'designs',
  {
    ...defineRecordColumns(),
    title: text().notNull(),
    /** The title without case or accents. */
    searchText: text().notNull(),
    kind: text({ enum: DESIGN_KINDS }).notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    slides: jsonb().$type<Slide[]>().notNull(),
    version: integer().notNull().default(1),
    updatedAt: instant().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    index('designs_by_update').on(table.workspaceId, table.updatedAt, table.id),
  ],
);

export const savedColors = pgTable(
  'saved_colors',
  { ...defineRecordColumns(), color: text().notNull() },
  table => [
    defineWorkspaceKey(table),
    unique('saved_colors_color').on(table.workspaceId, table.color),
  ],
);

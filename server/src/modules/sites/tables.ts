import type { SitePage, SiteTheme } from '@worksprig/core/sites';
import { sql } from 'drizzle-orm';
import {
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { contacts } from '../contacts/tables';
import { defineRecordColumns } from '../workspaces/tables';

export const UNIQUE_SLUG_CONSTRAINT = 'sites_unique_slug';

function defineContentColumns() {
  return {
    name: text().notNull(),
    theme: jsonb().$type<SiteTheme>().notNull(),
    pages: jsonb().$type<SitePage[]>().notNull(),
  };
}

function defineDailyViewColumns() {
  return {
    workspaceId: uuid().notNull(),
    siteId: uuid().notNull(),
    /** In the workspace's time zone. */
    date: date().notNull(),
    views: integer().notNull(),
  };
}

export const sites = pgTable(
  'sites',
  {
    ...defineRecordColumns(),
    ...defineContentColumns(),
    slug: text().notNull(),
    draftVersion: integer().notNull().default(1),
    /** The `number` of the live version, or 0 while the site is not published. */
    publishedVersion: integer().notNull().default(0),
    hasUnpublishedChanges: boolean().notNull().default(true),
    domain: text(),
    isDomainVerified: boolean().notNull().default(false),
    updatedAt: instant().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex(UNIQUE_SLUG_CONSTRAINT).on(table.slug),
    // An unverified claim must not block the domain's real owner.
    uniqueIndex('sites_unique_domain')
      .on(table.domain)
      .where(sql`${table.isDomainVerified}`),
  ],
);

export const siteVersions = pgTable(
  'site_versions',
  {
    ...defineRecordColumns(),
    ...defineContentColumns(),
    siteId: uuid().notNull(),
    /** Null for a backup of a draft. */
    number: integer(),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex('site_versions_unique_number').on(
      table.workspaceId,
      table.siteId,
      table.number,
    ),
    defineWorkspaceReference(
      'site_versions_site',
      [table.workspaceId, table.siteId],
      sites,
    ),
  ],
);

export const siteStats = pgTable(
  'site_stats',
  { ...defineDailyViewColumns(), path: text().notNull() },
  table => [
    primaryKey({
      columns: [table.workspaceId, table.siteId, table.date, table.path],
    }),
    defineWorkspaceReference(
      'site_stats_site',
      [table.workspaceId, table.siteId],
      sites,
    ),
  ],
);

export const siteReferrers = pgTable(
  'site_referrers',
  { ...defineDailyViewColumns(), host: text().notNull() },
  table => [
    primaryKey({
      columns: [table.workspaceId, table.siteId, table.date, table.host],
    }),
    defineWorkspaceReference(
      'site_referrers_site',
      [table.workspaceId, table.siteId],
      sites,
    ),
  ],
);

/** An enquiry belongs to its contact, and outlives the site. */
export const siteEnquiries = pgTable(
  'site_enquiries',
  {
    ...defineRecordColumns(),
    contactId: uuid().notNull(),
    message: text().notNull(),
  },
  table => [
    defineWorkspaceKey(table),
    index('site_enquiries_by_contact').on(table.workspaceId, table.contactId),
    defineWorkspaceReference(
      'site_enquiries_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
  ],
);

export type SiteRow = typeof sites.$inferSelect;
export type SiteVersionRow = typeof siteVersions.$inferSelect;

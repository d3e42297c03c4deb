import type { MailingList } from '@worksprig/core/mailingLists';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { defineRecordColumns } from '../workspaces/tables';

export const UNIQUE_SLUG_CONSTRAINT = 'mailing_lists_unique_slug';

export const mailingLists = pgTable(
  'mailing_lists',
  {
    ...defineRecordColumns(),
    name: text().notNull(),
    slug: text().notNull(),
    tag: text().notNull(),
    description: text().notNull().default(''),
    consentWording: text().notNull(),
    welcomeEmail: jsonb().$type<MailingList['welcomeEmail']>(),
    active: boolean().notNull().default(true),
  },
  table => [
    defineWorkspaceKey(table),
    uniqueIndex(UNIQUE_SLUG_CONSTRAINT).on(table.slug),
  ],
);

/** One row per confirmation link. The address and name exist only in the link's encrypted token. */
export const optInRequests = pgTable(
  'opt_in_requests',
  {
    ...defineRecordColumns(),
    mailingListId: uuid().notNull(),
    addressHash: bytea().notNull(),
    /** The list's wording at sign-up, which the confirmation page shows. */
    consentWording: text().notNull(),
    expiresAt: instant().notNull(),
    confirmedAt: instant(),
  },
  table => [
    defineWorkspaceKey(table),
    index('opt_in_requests_by_address').on(
      table.workspaceId,
      table.mailingListId,
      table.addressHash,
    ),
    defineWorkspaceReference(
      'opt_in_requests_list',
      [table.workspaceId, table.mailingListId],
      mailingLists,
    ),
  ],
);

export type MailingListRow = typeof mailingLists.$inferSelect;

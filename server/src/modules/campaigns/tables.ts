import { randomBytes } from 'node:crypto';
import type { ContentBlock } from '@worksprig/core/blocks';
import { CAMPAIGN_STATUSES } from '@worksprig/core/campaigns';
import { isNotNull } from 'drizzle-orm';
import {
  boolean,
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import {
  defineWorkspaceKey,
  defineWorkspaceReference,
  instant,
} from '../../platform/database/columns';
import { users } from '../accounts/tables';
import { contacts } from '../contacts/tables';
import { defineRecordColumns } from '../workspaces/tables';

const RECIPIENT_STATUSES = [
  'pending',
  'sending',
  'sent',
  'uncertain',
  'refused',
  'left_out',
] as const;

export const RECIPIENT_EVENTS = [
  'opened',
  'clicked',
  'bounced',
  'unsubscribed',
] as const;

function defineCounter() {
  return integer().notNull().default(0);
}

export const campaigns = pgTable(
  'campaigns',
  {
    ...defineRecordColumns(),
    subject: text().notNull().default(''),
    previewText: text().notNull().default(''),
    senderName: text().notNull(),
    bodyBlocks: jsonb().$type<ContentBlock[]>().notNull().default([]),
    /** Not a foreign key: it outlives a deleted segment, so the send fails instead of widening. */
    segmentId: uuid(),
    sendsToEveryone: boolean().notNull().default(false),
    revision: integer().notNull().default(1),
    updatedAt: instant().notNull(),

    status: text({ enum: CAMPAIGN_STATUSES }).notNull().default('draft'),
    notice: text(),
    /** Who sent or scheduled it, and is told of a failure. */
    sentById: uuid().references(() => users.id, { onDelete: 'set null' }),
    sentAudienceName: text(),
    scheduledAt: instant(),
    startedAt: instant(),
    stoppedAt: instant(),
    finishedAt: instant(),
    /** The only run of the send job that may claim recipients. Null between runs. */
    runId: uuid(),
    /** Identifies the campaign, across workspaces, in tracked links and bounce addresses. */
    trackingKey: text()
      .notNull()
      .unique('campaigns_tracking_key')
      .$defaultFn(() => randomBytes(8).toString('hex')),

    // Totals change together with the recipient rows, and outlive those of deleted contacts.
    creditsUsed: defineCounter(),
    recipientCount: defineCounter(),
    sentCount: defineCounter(),
    uncertainCount: defineCounter(),
    refusedCount: defineCounter(),
    openedCount: defineCounter(),
    clickedCount: defineCounter(),
    bouncedCount: defineCounter(),
    unsubscribedCount: defineCounter(),
  },
  table => [
    defineWorkspaceKey(table),
    index('campaigns_newest').on(table.workspaceId, table.createdAt, table.id),
  ],
);

function defineCampaignColumns() {
  return { workspaceId: uuid().notNull(), campaignId: uuid().notNull() };
}

function defineCampaignReference(
  name: string,
  table: { workspaceId: AnyPgColumn; campaignId: AnyPgColumn },
) {
  return defineWorkspaceReference(
    name,
    [table.workspaceId, table.campaignId],
    campaigns,
  );
}

/** One row for each person and campaign, with the first time of each event. */
export const campaignRecipients = pgTable(
  'campaign_recipients',
  {
    ...defineCampaignColumns(),
    /** Random, because it is the secret part of the delivery token. */
    id: uuid().notNull().defaultRandom(),
    contactId: uuid().notNull(),
    /** The address mailed, which keeps its bounce if the contact's address changes. */
    email: text().notNull(),
    status: text({ enum: RECIPIENT_STATUSES }).notNull().default('pending'),
    deferralCount: defineCounter(),
    retryAt: instant(),
    sentAt: instant(),
    openedAt: instant(),
    clickedAt: instant(),
    bouncedAt: instant(),
    unsubscribedAt: instant(),
    lastFetchAt: instant(),
    lastFetchLinkIndex: integer(),
    /** When two different links were last fetched together, as a scanner does. */
    scannedAt: instant(),
  },
  table => [
    primaryKey({
      name: 'campaign_recipients_key',
      columns: [table.workspaceId, table.campaignId, table.id],
    }),
    uniqueIndex('campaign_recipients_once').on(
      table.contactId,
      table.workspaceId,
      table.campaignId,
    ),
    ...RECIPIENT_EVENTS.map(event =>
      index(`campaign_recipients_${event}`)
        .on(
          table.workspaceId,
          table.campaignId,
          table[`${event}At`],
          table.contactId,
        )
        .where(isNotNull(table[`${event}At`])),
    ),
    // For the segment rule "has opened", which would otherwise scan the whole table.
    index('campaign_recipients_readers')
      .on(table.workspaceId, table.contactId)
      .where(isNotNull(table.openedAt)),
    defineCampaignReference('campaign_recipients_campaign', table),
    defineWorkspaceReference(
      'campaign_recipients_contact',
      [table.workspaceId, table.contactId],
      contacts,
    ),
  ],
);

/** The only URLs that a campaign's tracked links redirect to. */
export const campaignLinks = pgTable(
  'campaign_links',
  {
    ...defineCampaignColumns(),
    linkIndex: integer().notNull(),
    url: text().notNull(),
    label: text().notNull(),
    clickedCount: defineCounter(),
  },
  table => [
    primaryKey({
      name: 'campaign_links_key',
      columns: [table.workspaceId, table.campaignId, table.linkIndex],
    }),
    defineCampaignReference('campaign_links_campaign', table),
  ],
);

/** A recipient's first click on each link. */
export const campaignClicks = pgTable(
  'campaign_clicks',
  {
    ...defineCampaignColumns(),
    recipientId: uuid().notNull(),
    linkIndex: integer().notNull(),
    clickedAt: instant().notNull(),
  },
  table => [
    primaryKey({
      name: 'campaign_clicks_key',
      columns: [
        table.workspaceId,
        table.campaignId,
        table.recipientId,
        table.linkIndex,
      ],
    }),
    foreignKey({
      name: 'campaign_clicks_recipient',
      columns: [table.workspaceId, table.campaignId, table.recipientId],
      foreignColumns: [
        campaignRecipients.workspaceId,
        campaignRecipients.campaignId,
        campaignRecipients.id,
      ],
    }).onDelete('cascade'),
  ],
);

/** First opens in each hour since the campaign started. */
export const campaignHourlyOpens = pgTable(
  'campaign_hourly_opens',
  {
    ...defineCampaignColumns(),
    hourIndex: integer().notNull(),
    openedCount: integer().notNull(),
  },
  table => [
    primaryKey({
      name: 'campaign_hourly_opens_key',
      columns: [table.workspaceId, table.campaignId, table.hourIndex],
    }),
    defineCampaignReference('campaign_hourly_opens_campaign', table),
  ],
);

/** A single row, through which all workers share `SMTP_RATE`. */
export const sendRateReservations = pgTable('send_rate_reservations', {
  id: integer().primaryKey(),
  reservedUntil: timestamp({ withTimezone: true }).notNull(),
});

export type CampaignRow = typeof campaigns.$inferSelect;
export type RecipientRow = typeof campaignRecipients.$inferSelect;
export type RecipientEvent = (typeof RECIPIENT_EVENTS)[number];

import type * as operations from '@worksprig/core/campaigns';
import type { ParsedInput } from '@worksprig/core/common';
import { and, desc, eq, isNotNull, isNull, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import { matchWorkspace } from '../../platform/database/queries';
import { formatInstant, HOUR_MS } from '../../platform/time/clock';
import { contacts } from '../contacts';
import { hasBounceRoute } from './bounces/receiveMailReport';
import { getCampaignRow, matchCampaign } from './queries';
import { getCampaign } from './readCampaigns';
import {
  campaignHourlyOpens,
  campaignLinks,
  campaignRecipients as recipients,
  RECIPIENT_EVENTS,
} from './tables';

const TOP_LINK_COUNT = 10;
const HOURLY_SERIES = { hoursPerPoint: 1, maxPointCount: 24 };
const DAILY_SERIES = { hoursPerPoint: 24, maxPointCount: 14 };

const GROUP_CONDITIONS: Record<operations.RecipientGroup, SQL | undefined> = {
  sent: eq(recipients.status, 'sent'),
  delivered: and(eq(recipients.status, 'sent'), isNull(recipients.bouncedAt)),
  opened: isNotNull(recipients.openedAt),
  clicked: isNotNull(recipients.clickedAt),
  bounced: isNotNull(recipients.bouncedAt),
  unsubscribed: isNotNull(recipients.unsubscribedAt),
  uncertain: eq(recipients.status, 'uncertain'),
  refused: eq(recipients.status, 'refused'),
  leftOut: eq(recipients.status, 'left_out'),
};

export async function getCampaignReport(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const { db, clock, settings } = context;
  const { stats, startedAt } = await getCampaign(context, { id });
  const hourlyOpens = await db
    .select()
    .from(campaignHourlyOpens)
    .where(matchCampaign(context, campaignHourlyOpens, id));
  const topLinks = await db
    .select({
      url: campaignLinks.url,
      label: campaignLinks.label,
      clicked: campaignLinks.clickedCount,
    })
    .from(campaignLinks)
    .where(matchCampaign(context, campaignLinks, id))
    .orderBy(desc(campaignLinks.clickedCount), campaignLinks.linkIndex)
    .limit(TOP_LINK_COUNT);

  function buildSeries({ hoursPerPoint, maxPointCount }: typeof HOURLY_SERIES) {
    if (!startedAt) {
      return [];
    }
    const startMs = Date.parse(startedAt);
    const stepMs = hoursPerPoint * HOUR_MS;
    const elapsedPointCount = Math.floor((clock.now() - startMs) / stepMs) + 1;
    const length = Math.min(elapsedPointCount, maxPointCount);
    return Array.from({ length }, (_, index) => ({
      start: formatInstant(startMs + index * stepMs),
      count: hourlyOpens
        .filter(row => Math.floor(row.hourIndex / hoursPerPoint) === index)
        .reduce((total, row) => total + row.openedCount, 0),
    }));
  }

  return {
    stats,
    opensByHour: buildSeries(HOURLY_SERIES),
    opensByDay: buildSeries(DAILY_SERIES),
    topLinks,
    hasBounceRoute: hasBounceRoute(settings),
  };
}

export async function listCampaignRecipients(
  context: WorkspaceContext,
  { id, group, ...page }: ParsedInput<typeof operations.listCampaignRecipients>,
) {
  await getCampaignRow(context, id);
  const event = RECIPIENT_EVENTS.find(name => name === group);
  const timeColumn = recipients[`${event ?? 'sent'}At`];
  const query = context.db
    .select({
      id: contacts.id,
      recipientId: recipients.id,
      email: recipients.email,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
      at: timeColumn,
    })
    .from(recipients)
    .innerJoin(
      contacts,
      matchWorkspace(context, contacts, eq(contacts.id, recipients.contactId)),
    )
    .$dynamic();
  // Each event has an index by time. The other groups follow the primary key.
  return queryPage(query, page, {
    where: matchCampaign(context, recipients, id, GROUP_CONDITIONS[group]),
    orderBy: [event ? timeColumn : recipients.id, recipients.contactId],
    direction: 'desc',
    getKey: row => [event ? String(row.at) : row.recipientId, row.id],
  });
}

import type * as operations from '@worksprig/core/analytics';
import {
  FUNNEL_WINDOW_DAYS,
  type CampaignFunnel,
  type FunnelStage,
  type Period,
} from '@worksprig/core/analytics';
import { getCampaignTitle } from '@worksprig/core/campaigns';
import type { ParsedInput } from '@worksprig/core/common';
import { desc, eq, gt, gte, isNotNull, lt, sql, type SQL } from 'drizzle-orm';
import {
  agreements,
  buildAgreementVisibility,
  signerContacts,
  signers,
} from '../../modules/agreements';
import { bookings } from '../../modules/booking';
import { resolveRangeFilter } from '../../modules/calendar';
import {
  campaignRecipients as recipients,
  campaigns,
  getCampaign,
} from '../../modules/campaigns';
import { contacts } from '../../modules/contacts';
import type { MemberContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { matchIds, matchWorkspace } from '../../platform/database/queries';

/** Selects one row, with `campaign_id` and `contact_id`, for each campaign and person at a stage. */
type StageQuery = (context: MemberContext, campaignIds: string[]) => SQL;

const selectClicked: StageQuery = (context, campaignIds) => sql`
  select ${recipients.campaignId}, ${recipients.contactId}, ${recipients.clickedAt}
  from ${recipients}
  where ${matchWorkspace(context, recipients, matchIds(recipients.campaignId, campaignIds), isNotNull(recipients.clickedAt))}`;

const WINDOW = sql`make_interval(hours => ${FUNNEL_WINDOW_DAYS * 24})`;

const selectBooked: StageQuery = (context, campaignIds) => sql`
  select clicked.campaign_id, clicked.contact_id, clicked.clicked_at, min(${bookings.createdAt}) as booked_at
  from (${selectClicked(context, campaignIds)}) as clicked
  join ${bookings} on ${bookings.contactId} = clicked.contact_id
  where ${matchWorkspace(context, bookings, eq(bookings.status, 'confirmed'))}
    and ${bookings.createdAt} between clicked.clicked_at and clicked.clicked_at + ${WINDOW}
  group by clicked.campaign_id, clicked.contact_id, clicked.clicked_at`;

const selectSigned: StageQuery = (context, campaignIds) => sql`
  select distinct booked.campaign_id, booked.contact_id
  from (${selectBooked(context, campaignIds)}) as booked
  join ${signerContacts} on ${signerContacts.contactId} = booked.contact_id
  join ${signers} on (${signers.workspaceId}, ${signers.agreementId}, ${signers.id})
    = (${signerContacts.workspaceId}, ${signerContacts.agreementId}, ${signerContacts.signerId})
  join ${agreements} on (${agreements.workspaceId}, ${agreements.id})
    = (${signers.workspaceId}, ${signers.agreementId})
  where ${buildAgreementVisibility(context)}
    and ${signers.signedAt} between booked.booked_at and booked.clicked_at + ${WINDOW}`;

const STAGE_QUERIES: Record<FunnelStage, StageQuery> = {
  clicked: selectClicked,
  booked: selectBooked,
  signed: selectSigned,
};

async function countByCampaign(
  { db }: MemberContext,
  stageQuery: SQL,
): Promise<Map<string, number>> {
  const { rows } = await db.execute<{ id: string; count: number }>(sql`
    select campaign_id as id, count(*)::int as count from (${stageQuery}) as stage group by campaign_id`);
  return new Map(rows.map(row => [row.id, row.count]));
}

export async function listCampaignFunnels(
  context: MemberContext,
  period: Period,
): Promise<CampaignFunnel[]> {
  const { start, end } = resolveRangeFilter(period, context.workspace.timeZone);
  const rows = await context.db
    .select({
      id: campaigns.id,
      subject: campaigns.subject,
      startedAt: sql`${campaigns.startedAt}`.mapWith(campaigns.startedAt),
      sent: campaigns.sentCount,
      opened: campaigns.openedCount,
    })
    .from(campaigns)
    .where(
      matchWorkspace(
        context,
        campaigns,
        gte(campaigns.startedAt, start),
        lt(campaigns.startedAt, end),
        gt(campaigns.sentCount, 0),
      ),
    )
    .orderBy(desc(campaigns.startedAt));
  const ids = rows.map(row => row.id);
  const [clicked, booked, signed] = await Promise.all([
    countByCampaign(context, selectClicked(context, ids)),
    countByCampaign(context, selectBooked(context, ids)),
    countByCampaign(context, selectSigned(context, ids)),
  ]);
  return rows.map(row => ({
    ...row,
    title: getCampaignTitle(row),
    funnel: {
      clicked: clicked.get(row.id) ?? 0,
      booked: booked.get(row.id) ?? 0,
      signed: signed.get(row.id) ?? 0,
    },
  }));
}

export async function listFunnelContacts(
  context: MemberContext,
  { id, stage, ...page }: ParsedInput<typeof operations.listFunnelContacts>,
) {
  await getCampaign(context, { id });
  const isAtStage = sql`${contacts.id} in (select contact_id from (${STAGE_QUERIES[stage](context, [id])}) as stage)`;
  return queryNewestRows(
    context.db,
    contacts,
    matchWorkspace(context, contacts, isAtStage),
    page,
  );
}

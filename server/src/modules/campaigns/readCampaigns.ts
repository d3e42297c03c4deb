import {
  EVERYONE_AUDIENCE_NAME,
  type Campaign,
  type CampaignStatus,
  type CampaignSummary,
} from '@worksprig/core/campaigns';
import type { PageInput } from '@worksprig/core/common';
import { and, eq, getTableColumns } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { queryPage } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { segments } from '../contacts';
import { campaigns, type CampaignRow } from './tables';

const { bodyBlocks, ...summaryColumns } = {
  ...getTableColumns(campaigns),
  segmentName: segments.name,
};

const SEGMENT_JOIN = and(
  eq(segments.workspaceId, campaigns.workspaceId),
  eq(segments.id, campaigns.segmentId),
);

function buildSummary(
  row: Omit<CampaignRow, 'bodyBlocks'> & { segmentName: string | null },
): CampaignSummary {
  const isForEveryone = row.sendsToEveryone && !row.segmentId;
  const attemptedCount = row.sentCount + row.uncertainCount + row.refusedCount;
  return {
    ...row,
    audienceName:
      row.sentAudienceName ??
      (isForEveryone ? EVERYONE_AUDIENCE_NAME : row.segmentName),
    leftOutCount:
      row.status === 'sent' ? row.recipientCount - attemptedCount : 0,
    stats: {
      sent: row.sentCount,
      delivered: row.sentCount - row.bouncedCount,
      opened: row.openedCount,
      clicked: row.clickedCount,
      bounced: row.bouncedCount,
      unsubscribed: row.unsubscribedCount,
    },
  };
}

export async function getCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<Campaign> {
  const rows = await context.db
    .select({ ...summaryColumns, bodyBlocks })
    .from(campaigns)
    .leftJoin(segments, SEGMENT_JOIN)
    .where(matchRecord(context, campaigns, id));
  const row = requireRow(rows, 'campaign');
  return { ...buildSummary(row), bodyBlocks: row.bodyBlocks };
}

export async function listCampaigns(
  context: WorkspaceContext,
  { status, ...pageInput }: PageInput & { status?: CampaignStatus },
) {
  const query = context.db
    .select(summaryColumns)
    .from(campaigns)
    .leftJoin(segments, SEGMENT_JOIN)
    .$dynamic();
  const page = await queryPage(query, pageInput, {
    where: matchWorkspace(
      context,
      campaigns,
      status && eq(campaigns.status, status),
    ),
    orderBy: [campaigns.createdAt, campaigns.id],
    direction: 'desc',
    getKey: row => [row.createdAt, row.id],
  });
  return { ...page, items: page.items.map(buildSummary) };
}

import { eq, sql, type Column, type SQL } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Context, WorkspaceContext } from '../../platform/context';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { createWorkspaceContext } from '../workspaces';
import { campaigns, type CampaignRow } from './tables';

export const campaignKeySchema = z.object({
  workspaceId: z.string(),
  campaignId: z.string(),
});

/** Matches the rows of `table` that belong to one campaign. */
export function matchCampaign(
  context: WorkspaceContext,
  table: { workspaceId: Column; campaignId: Column },
  campaignId: string,
  ...conditions: (SQL | undefined)[]
): SQL {
  return matchWorkspace(
    context,
    table,
    eq(table.campaignId, campaignId),
    ...conditions,
  );
}

export function buildIncrement(column: Column, amount = 1): SQL {
  return sql`${column} + ${amount}`;
}

function selectCampaignRow(context: WorkspaceContext, id: string) {
  return context.db
    .select()
    .from(campaigns)
    .where(matchRecord(context, campaigns, id));
}

export async function getCampaignRow(
  context: WorkspaceContext,
  id: string,
): Promise<CampaignRow> {
  return requireRow(await selectCampaignRow(context, id), 'campaign');
}

/** Reads the campaign and locks it until the transaction ends. */
export async function lockCampaign(
  context: WorkspaceContext,
  id: string,
): Promise<CampaignRow> {
  return requireRow(
    await selectCampaignRow(context, id).for('no key update'),
    'campaign',
  );
}

export async function updateCampaignRow(
  context: WorkspaceContext,
  id: string,
  values: PgUpdateSetSource<typeof campaigns>,
): Promise<void> {
  await context.db
    .update(campaigns)
    .set(values)
    .where(matchRecord(context, campaigns, id));
}

/** Scopes a job to a campaign's workspace. Undefined when the campaign has been deleted. */
export async function findCampaignContext<C extends Context>(
  context: C,
  { workspaceId, campaignId }: z.infer<typeof campaignKeySchema>,
): Promise<(C & WorkspaceContext) | undefined> {
  const campaignCount = await context.db.$count(
    campaigns,
    matchRecord({ workspace: { id: workspaceId } }, campaigns, campaignId),
  );
  return campaignCount > 0
    ? createWorkspaceContext(context, workspaceId)
    : undefined;
}

import { listBlockFileIds } from '@worksprig/core/blocks';
import type { Context, WorkspaceContext } from '../../../platform/context';
import { getInstant, HOUR_MS } from '../../../platform/time/clock';
import { setFileReferences } from '../../files';
import { matchCampaign, updateCampaignRow } from '../queries';
import { campaignLinks, campaignRecipients, type CampaignRow } from '../tables';
import { settleCharge } from './charges';
import { notifySender } from './notifySender';

const MAX_START_DELAY_MS = 6 * HOUR_MS;

export function isTooLate({ clock }: Context, dueAt: string | null): boolean {
  return dueAt !== null && dueAt < getInstant(clock, -MAX_START_DELAY_MS);
}

/** Makes a campaign that has sent nothing editable again. `campaign` must be locked. */
export async function cancelSend(
  context: WorkspaceContext,
  campaign: CampaignRow,
  status: 'draft' | 'failed',
  reason: string,
): Promise<void> {
  const { id, bodyBlocks } = campaign;
  const notice = `Nothing was sent, and it cost nothing. ${reason}`;
  for (const table of [campaignRecipients, campaignLinks]) {
    await context.db.delete(table).where(matchCampaign(context, table, id));
  }
  await setFileReferences(
    context,
    { type: 'campaign', id },
    listBlockFileIds(bodyBlocks),
  );
  await settleCharge(context, campaign, 0);
  await updateCampaignRow(context, id, {
    status,
    notice,
    scheduledAt: null,
    startedAt: null,
    runId: null,
    sentAudienceName: null,
    recipientCount: 0,
    refusedCount: 0,
  });
  await notifySender(context, campaign, {
    headline: 'wasn’t sent',
    body: notice,
  });
}

export function cancelLateSend(
  context: WorkspaceContext,
  campaign: CampaignRow,
): Promise<void> {
  return cancelSend(
    context,
    campaign,
    'draft',
    'It couldn’t start within six hours of its time, so it’s a draft again.',
  );
}

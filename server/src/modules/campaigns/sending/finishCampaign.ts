import { formatCount } from '@worksprig/core/common';
import { eq } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { getInstant } from '../../../platform/time/clock';
import { matchCampaign, updateCampaignRow } from '../queries';
import { campaignRecipients, type CampaignRow } from '../tables';
import { settleCharge } from './charges';
import { notifySender } from './notifySender';

/** Ends the send and refunds what never left. `campaign` must be locked. */
export async function finishCampaign(
  context: WorkspaceContext,
  campaign: CampaignRow,
): Promise<void> {
  const { id, sentCount, uncertainCount, refusedCount } = campaign;
  await context.db
    .update(campaignRecipients)
    .set({ status: 'left_out' })
    .where(
      matchCampaign(
        context,
        campaignRecipients,
        id,
        eq(campaignRecipients.status, 'pending'),
      ),
    );
  await settleCharge(context, campaign, sentCount + uncertainCount);
  await updateCampaignRow(context, id, {
    status: 'sent',
    notice: null,
    runId: null,
    finishedAt: getInstant(context.clock),
  });
  if (uncertainCount + refusedCount > 0) {
    await notifySender(context, campaign, {
      headline: 'may have missed some people',
      body: `The mail server didn’t confirm ${formatCount(uncertainCount + refusedCount, 'email')}. The report lists them, and lets you send them again.`,
    });
  }
}

import {
  calculateCampaignCost,
  getCampaignTitle,
} from '@worksprig/core/campaigns';
import type { WorkspaceContext } from '../../../platform/context';
import { addCredits, spendCredits } from '../../credits';
import { updateCampaignRow } from '../queries';
import type { CampaignRow } from '../tables';

/**
 * Charges or refunds the difference between what `campaign` has paid and the cost of
 * `messageCount` messages, so repeating it changes nothing. `campaign` must be locked.
 */
export async function settleCharge(
  context: WorkspaceContext,
  campaign: CampaignRow,
  messageCount: number,
): Promise<void> {
  const cost = calculateCampaignCost(messageCount);
  const amount = Math.abs(cost - campaign.creditsUsed);
  const title = getCampaignTitle(campaign);
  if (cost > campaign.creditsUsed) {
    await spendCredits(context, {
      amount,
      reason: 'campaign',
      description: `Campaign “${title}”`,
    });
  } else if (cost < campaign.creditsUsed) {
    await addCredits(context, {
      amount,
      reason: 'refund',
      description: `Unsent part of “${title}”`,
    });
  }
  await updateCampaignRow(context, campaign.id, { creditsUsed: cost });
}

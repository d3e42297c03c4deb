import { getCampaignTitle } from '@worksprig/core/campaigns';
import { getRecordPath } from '@worksprig/core/common';
import type { WorkspaceContext } from '../../../platform/context';
import { notifyUser } from '../../notifications';
import type { CampaignRow } from '../tables';

/** Tells the member who sent `campaign`, and the owner, about a problem with it. */
export async function notifySender(
  context: WorkspaceContext,
  campaign: CampaignRow,
  { headline, body }: { headline: string; body: string },
): Promise<void> {
  const { ownerId } = context.workspace;
  for (const userId of new Set([campaign.sentById ?? ownerId, ownerId])) {
    await notifyUser(context, {
      userId,
      kind: 'campaign',
      title: `“${getCampaignTitle(campaign)}” ${headline}`,
      body,
      path: getRecordPath({ type: 'campaign', id: campaign.id }),
    });
  }
}

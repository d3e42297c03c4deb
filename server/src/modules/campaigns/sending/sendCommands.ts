import type * as operations from '@worksprig/core/campaigns';
import type { ParsedInput } from '@worksprig/core/common';
import { eq } from 'drizzle-orm';
import type {
  MemberContext,
  WorkspaceContext,
} from '../../../platform/context';
import { matchWorkspace } from '../../../platform/database/queries';
import { ConflictError } from '../../../platform/errors';
import { getInstant } from '../../../platform/time/clock';
import { lockCampaign, matchCampaign, updateCampaignRow } from '../queries';
import { getCampaign } from '../readCampaigns';
import { campaignRecipients, campaigns } from '../tables';
import { lockUnsentCampaign } from '../writeCampaigns';
import { settleCharge } from './charges';
import { finishCampaign } from './finishCampaign';
import { scheduleCampaign } from './schedule';
import { enqueueSendJob } from './sendJob';
import { assertSendable, startCampaign } from './startCampaign';

export async function sendCampaign(
  context: MemberContext,
  input: ParsedInput<typeof operations.sendCampaign>,
) {
  const { id, scheduledAt, contactIds, expectedRevision } = input;
  const campaign = await lockUnsentCampaign(context, id, expectedRevision);
  await updateCampaignRow(context, id, {
    sentById: context.actor.userId,
    scheduledAt: null,
  });
  if (scheduledAt) {
    await scheduleCampaign(context, campaign, { scheduledAt, contactIds });
  } else {
    await startCampaign(context, campaign, contactIds);
  }
  return getCampaign(context, { id });
}

export async function unscheduleCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  await lockUnsentCampaign(context, id, undefined);
  await updateCampaignRow(context, id, { status: 'draft', scheduledAt: null });
  return getCampaign(context, { id });
}

export async function stopCampaign(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const campaign = await lockCampaign(context, id);
  if (campaign.status !== 'sending') {
    throw new ConflictError(
      'campaign_not_sending',
      'This campaign isn’t being sent.',
    );
  }
  await updateCampaignRow(context, id, {
    stoppedAt: getInstant(context.clock),
  });
  // An active run has messages in flight, and finishes the campaign once it has recorded them.
  if (!campaign.runId) {
    await finishCampaign(context, campaign);
  }
  return getCampaign(context, { id });
}

export async function resendCampaign(
  context: WorkspaceContext,
  { id, group }: ParsedInput<typeof operations.resendCampaign>,
) {
  const campaign = await lockCampaign(context, id);
  if (campaign.status !== 'sent') {
    throw new ConflictError(
      'campaign_not_sent',
      'Wait until this campaign has finished sending.',
    );
  }
  await assertSendable(context, campaign);
  const { rowCount } = await context.db
    .update(campaignRecipients)
    .set({ status: 'pending', deferralCount: 0, retryAt: null })
    .where(
      matchCampaign(
        context,
        campaignRecipients,
        id,
        eq(campaignRecipients.status, group),
      ),
    );
  if (!rowCount) {
    throw new ConflictError('nothing_to_resend', 'There’s nobody to send to.');
  }
  const counts = {
    uncertainCount: campaign.uncertainCount,
    refusedCount: campaign.refusedCount,
  };
  counts[`${group}Count`] -= rowCount;
  // Uncertain messages are already paid for. Refused ones were refunded.
  await settleCharge(
    context,
    campaign,
    campaign.sentCount + counts.uncertainCount + rowCount,
  );
  await updateCampaignRow(context, id, {
    ...counts,
    status: 'sending',
    // With nothing sent yet, the limit on a late start counts from now.
    ...(campaign.sentCount === 0 && { startedAt: getInstant(context.clock) }),
    stoppedAt: null,
    finishedAt: null,
  });
  await enqueueSendJob(context, id);
  return getCampaign(context, { id });
}

export async function cancelAllSends(context: WorkspaceContext): Promise<void> {
  const { db, clock } = context;
  await db
    .update(campaigns)
    .set({ status: 'draft', scheduledAt: null })
    .where(
      matchWorkspace(context, campaigns, eq(campaigns.status, 'scheduled')),
    );
  await db
    .update(campaigns)
    .set({ stoppedAt: getInstant(clock) })
    .where(matchWorkspace(context, campaigns, eq(campaigns.status, 'sending')));
}

import { calculateCampaignCost } from '@worksprig/core/campaigns';
import * as z from 'zod';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import { ProblemError, ValidationError } from '../../../platform/errors';
import { defineJob, enqueueJob } from '../../../platform/jobs/job';
import { getInstant } from '../../../platform/time/clock';
import { InsufficientCreditsError, lockAvailableCredits } from '../../credits';
import { countAudience, resolveAudience } from '../audience';
import {
  campaignKeySchema,
  findCampaignContext,
  lockCampaign,
  updateCampaignRow,
} from '../queries';
import type { CampaignRow } from '../tables';
import { cancelLateSend, cancelSend, isTooLate } from './cancelSend';
import {
  assertHasRecipients,
  assertSendable,
  startCampaign,
} from './startCampaign';

const scheduleSchema = z.object({
  scheduledAt: z.string(),
  contactIds: z.array(z.string()).optional(),
});

type Schedule = z.infer<typeof scheduleSchema>;

async function startScheduledCampaign(
  context: WorkspaceContext,
  campaignId: string,
  { scheduledAt, contactIds }: Schedule,
): Promise<void> {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status !== 'scheduled' || campaign.scheduledAt !== scheduledAt) {
    return;
  }
  if (isTooLate(context, scheduledAt)) {
    await cancelLateSend(context, campaign);
    return;
  }
  try {
    await runInTransaction(context, savepoint =>
      startCampaign(savepoint, campaign, contactIds),
    );
  } catch (error) {
    if (!(error instanceof ProblemError)) {
      throw error;
    }
    await cancelSend(context, campaign, 'failed', error.message);
  }
}

export const startCampaignJob = defineJob({
  name: 'campaigns_start',
  payload: campaignKeySchema.extend(scheduleSchema.shape),
  async run(jobContext, payload) {
    const context = await findCampaignContext(jobContext, payload);
    if (context) {
      await runInTransaction(context, transaction =>
        startScheduledCampaign(transaction, payload.campaignId, payload),
      );
    }
  },
});

/** Checks the balance without charging. `campaign` must be locked. */
export async function scheduleCampaign(
  context: WorkspaceContext,
  campaign: CampaignRow,
  schedule: Schedule,
): Promise<void> {
  const { id, workspaceId } = campaign;
  const { scheduledAt, contactIds } = schedule;
  if (scheduledAt <= getInstant(context.clock)) {
    throw new ValidationError({ scheduledAt: 'Choose a time in the future.' });
  }
  await assertSendable(context, campaign);
  const audience = await resolveAudience(context, campaign, contactIds);
  const { mailable } = await countAudience(context, audience);
  assertHasRecipients(mailable);
  const cost = calculateCampaignCost(mailable);
  const availableCredits = await lockAvailableCredits(context);
  if (availableCredits < cost) {
    throw new InsufficientCreditsError(cost, availableCredits);
  }
  await updateCampaignRow(context, id, {
    status: 'scheduled',
    notice: null,
    scheduledAt,
  });
  await enqueueJob(
    context,
    startCampaignJob,
    { workspaceId, campaignId: id, ...schedule },
    { runAt: scheduledAt, key: `${workspaceId}:${id}` },
  );
}

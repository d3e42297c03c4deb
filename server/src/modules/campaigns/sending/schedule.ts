import { calculateCampaignCost } from '@worksprig/core/campaigns';
import * as z from 'zod';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import { ProblemError, ValidationError } from '../../../platform/errors';
import { defineJob, enqueueJob } from '../../../platform/jobs/job';
import { getInstant, HOUR_MS } from '../../../platform/time/clock';
import { InsufficientCreditsError, lockAvailableCredits } from '../../credits';
import { countAudience, resolveAudience } from '../audience';
import {
  campaignKeySchema,
  findCampaignContext,
  lockCampaign,
  updateCampaignRow,
} from '../queries';
import type { CampaignRow } from '../tables';
import { notifySender } from './notifySender';
import {
  assertHasRecipients,
  assertSendable,
  startCampaign,
} from './startCampaign';

const MAX_START_DELAY_MS = 6 * HOUR_MS;
const LATE_NOTICE =
  'The server couldn’t start it within six hours of its scheduled time, so it’s a draft again.';

const scheduleSchema = z.object({
  scheduledAt: z.string(),
  contactIds: z.array(z.string()).optional(),
});

type Schedule = z.infer<typeof scheduleSchema>;

async function cancelStart(
  context: WorkspaceContext,
  campaign: CampaignRow,
  status: 'draft' | 'failed',
  reason: string,
): Promise<void> {
  const notice = `Nothing was sent or charged. ${reason}`;
  await updateCampaignRow(context, campaign.id, {
    status,
    notice,
    scheduledAt: null,
  });
  await notifySender(context, campaign, {
    headline: 'wasn’t sent',
    body: notice,
  });
}

async function startScheduledCampaign(
  context: WorkspaceContext,
  campaignId: string,
  { scheduledAt, contactIds }: Schedule,
): Promise<void> {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.status !== 'scheduled' || campaign.scheduledAt !== scheduledAt) {
    return;
  }
  if (scheduledAt < getInstant(context.clock, -MAX_START_DELAY_MS)) {
    await cancelStart(context, campaign, 'draft', LATE_NOTICE);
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
    await cancelStart(context, campaign, 'failed', error.message);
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

import { eq, sql } from 'drizzle-orm';
import type * as z from 'zod';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import { generateId } from '../../../platform/database/columns';
import { matchWorkspace } from '../../../platform/database/queries';
import { defineJob, enqueueJob, type Job } from '../../../platform/jobs/job';
import type { SmtpError } from '../../../platform/mail/smtpConnection';
import { getInstant, SECOND_MS } from '../../../platform/time/clock';
import {
  campaignKeySchema,
  findCampaignContext,
  lockCampaign,
  matchCampaign,
  updateCampaignRow,
} from '../queries';
import { campaignRecipients, campaigns } from '../tables';
import { cancelLateSend, isTooLate } from './cancelSend';
import { finishCampaign } from './finishCampaign';
import { recordUnconfirmed } from './recordOutcomes';
import { sendBatches, type RunResult } from './sendBatches';

const BUSY_RELAY_DELAY_MS = SECOND_MS;
const UNAVAILABLE_RELAY_DELAY_MS = 15 * SECOND_MS;
const MIN_ANALYZED_RECIPIENT_COUNT = 2000;

export function enqueueSendJob(
  context: WorkspaceContext,
  campaignId: string,
  runAt?: string,
): Promise<void> {
  const workspaceId = context.workspace.id;
  return enqueueJob(
    context,
    sendCampaignJob,
    { workspaceId, campaignId },
    { runAt, key: `${workspaceId}:${campaignId}` },
  );
}

// Only the reply code is shown, because the relay's text can quote an address.
function describeRelayError({ responseCode }: SmtpError): string {
  const cause = responseCode
    ? `isn’t accepting emails right now (reply ${responseCode})`
    : 'can’t be reached';
  return `The mail server ${cause}. Sending will carry on by itself as soon as it can.`;
}

/** Takes the campaign over from any earlier run. Undefined when it is no longer sending. */
async function beginRun(
  context: WorkspaceContext,
  campaignId: string,
  runId: string,
) {
  const [campaign] = await context.db
    .update(campaigns)
    .set({ runId })
    .where(
      matchWorkspace(
        context,
        campaigns,
        eq(campaigns.id, campaignId),
        eq(campaigns.status, 'sending'),
      ),
    )
    .returning();
  if (!campaign) {
    return undefined;
  }
  const isFirstRun = campaign.sentCount === 0 && !campaign.notice;
  if (isFirstRun && campaign.recipientCount >= MIN_ANALYZED_RECIPIENT_COUNT) {
    // With no statistics on the new rows, the planner may scan the campaign for each batch.
    await context.db.execute(
      sql`analyze (skip_locked) ${campaignRecipients} (workspace_id, campaign_id, id, status, retry_at)`,
    );
  }
  // Recipients that are still claimed belong to a run that crashed.
  await recordUnconfirmed(context, campaignId, 'uncertain');
  return campaign;
}

/** Returns the campaign to draft if an outage has kept every message back for too long. */
async function cancelIfOverdue(
  context: WorkspaceContext,
  campaignId: string,
): Promise<boolean> {
  const campaign = await lockCampaign(context, campaignId);
  const isOverdue =
    campaign.sentCount + campaign.uncertainCount === 0 &&
    isTooLate(context, campaign.startedAt);
  if (isOverdue) {
    await cancelLateSend(context, campaign);
  }
  return isOverdue;
}

async function findNextDueTime(context: WorkspaceContext, campaignId: string) {
  const { retryAt, status } = campaignRecipients;
  const [row] = await context.db
    .select({
      dueAt:
        sql`min(coalesce(${retryAt}, ${getInstant(context.clock)}))`.mapWith(
          retryAt,
        ),
    })
    .from(campaignRecipients)
    .where(
      matchCampaign(
        context,
        campaignRecipients,
        campaignId,
        eq(status, 'pending'),
      ),
    );
  return row?.dueAt;
}

/** Finishes the campaign or queues its next run, unless another run has taken over. */
async function endRun(
  context: WorkspaceContext,
  campaignId: string,
  runId: string,
  { acceptedCount, relayError }: RunResult,
): Promise<void> {
  const campaign = await lockCampaign(context, campaignId);
  if (campaign.runId !== runId) {
    return;
  }
  const dueAt = await findNextDueTime(context, campaignId);
  if (campaign.stoppedAt || !dueAt) {
    await finishCampaign(context, campaign);
    return;
  }
  const isRelayDown = relayError && acceptedCount === 0;

  await updateCampaignRow(context, campaignId, {
    runId: null,
    notice: isRelayDown ? describeRelayError(relayError) : null,
  });
  const relayDelayMs = isRelayDown
    ? UNAVAILABLE_RELAY_DELAY_MS
    : BUSY_RELAY_DELAY_MS;
  await enqueueSendJob(
    context,
    campaignId,
    relayError ? getInstant(context.clock, relayDelayMs) : dueAt,
  );
}

export const sendCampaignJob: Job<z.infer<typeof campaignKeySchema>> =
  defineJob({
    name: 'campaigns_send',
    queue: 'bulk',
    payload: campaignKeySchema,
    async run(jobContext, payload) {
      const { campaignId } = payload;
      const runId = generateId();
      const context = await findCampaignContext(jobContext, payload);
      const campaign = context && (await beginRun(context, campaignId, runId));
      if (!context || !campaign) {
        return;
      }
      const isCancelled = await runInTransaction(context, transaction =>
        cancelIfOverdue(transaction, campaignId),
      );
      if (isCancelled) {
        return;
      }
      const result = await sendBatches(context, campaign, runId);
      if (result.relayError) {
        context.logger.warn(
          { error: result.relayError, campaignId },
          'The relay interrupted a campaign',
        );
      }
      await runInTransaction(context, transaction =>
        endRun(transaction, campaignId, runId, result),
      );
    },
  });

import { NIL as NIL_UUID } from 'uuid';
import type { WorkspaceContext } from '../../../platform/context';
import type { JobContext } from '../../../platform/jobs/job';
import type {
  SendResult,
  SmtpError,
} from '../../../platform/mail/smtpConnection';
import { SECOND_MS } from '../../../platform/time/clock';
import { createMessageBuilder } from '../mail/messageBuilder';
import type { CampaignRow } from '../tables';
import { claimRecipients, type ClaimedRecipient } from './claimRecipients';
import { recordOutcomes } from './recordOutcomes';
import { waitForSendRate } from './sendRate';

// One loop sends while the other waits for the database. A crash leaves at most
// LOOP_COUNT × MAX_BATCH_SIZE messages uncertain.
const LOOP_COUNT = 2;
const MAX_BATCH_SIZE = 25;
// Under SMTP_RATE, smaller batches keep the flow even.
const RATE_LIMITED_BATCHES_PER_SECOND = 10;
// A run then yields its worker, so that a long campaign delays no other bulk job.
const MAX_RUN_DURATION_MS = 20 * SECOND_MS;
// This many deferrals or refusals in a row are about the relay, not the recipients.
const MAX_CONSECUTIVE_REJECTIONS = 20;

export interface RunResult {
  acceptedCount: number;
  /** Set when the run ended because the relay stopped taking mail. */
  relayError?: SmtpError;
}

/** Sends due recipients until none is left, the run times out, or the relay or the process stops. */
export async function sendBatches(
  context: WorkspaceContext & JobContext,
  campaign: CampaignRow,
  runId: string,
): Promise<RunResult> {
  const { mailTransport, settings } = context;
  const buildMessage = await createMessageBuilder(context, campaign);
  const batchSize = Math.min(
    MAX_BATCH_SIZE,
    Math.ceil(
      (settings.SMTP_RATE ?? Infinity) / RATE_LIMITED_BATCHES_PER_SECOND,
    ),
  );
  const deadlineMs = performance.now() + MAX_RUN_DURATION_MS;
  const interruption = new AbortController();
  const signal = AbortSignal.any([context.signal, interruption.signal]);
  const runResult: RunResult = { acceptedCount: 0 };
  let consecutiveRejectionCount = 0;

  function trackResult({ outcome, error }: SendResult): void {
    if (outcome === 'accepted') {
      runResult.acceptedCount++;
      consecutiveRejectionCount = 0;
    } else if (outcome !== 'bounced' && outcome !== 'cancelled') {
      consecutiveRejectionCount++;
    }
    if (
      outcome === 'unavailable' ||
      consecutiveRejectionCount >= MAX_CONSECUTIVE_REJECTIONS
    ) {
      runResult.relayError ??= error;
      interruption.abort();
    }
  }

  async function sendToRecipient(recipient: ClaimedRecipient) {
    const message = buildMessage(recipient.id, recipient.contact);
    const result = await mailTransport.sendBulkMessage(message, signal);
    trackResult(result);
    return { recipient, outcome: result.outcome };
  }

  async function runBatchLoop(): Promise<void> {
    let afterId: string | undefined = NIL_UUID;
    while (afterId && performance.now() < deadlineMs) {
      await waitForSendRate(context, batchSize, signal);
      if (signal.aborted) {
        return;
      }
      const batch = await claimRecipients(context, {
        campaignId: campaign.id,
        runId,
        afterId,
        batchSize,
      });
      const outcomes = await Promise.all(
        batch.filter(({ status }) => status === 'sending').map(sendToRecipient),
      );
      await recordOutcomes(context, campaign.id, outcomes);
      const batchIds: string[] = batch.map(({ id }) => id);
      afterId = batchIds.sort().at(-1);
    }
  }

  const loops = Array.from({ length: LOOP_COUNT }, runBatchLoop);
  try {
    await Promise.all(loops);
  } finally {
    // After an error in one loop, the other must record its batch before the job is retried.
    interruption.abort();
    await Promise.allSettled(loops);
  }
  return runResult;
}

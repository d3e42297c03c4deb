import { eq, sql } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import { defineJob, enqueueJob } from '../../../platform/jobs/job';
import { getInstant, SECOND_MS } from '../../../platform/time/clock';
import {
  buildIncrement,
  campaignKeySchema,
  findCampaignContext,
  matchCampaign,
} from '../queries';
import {
  matchMailedRecipient,
  recordFirstEvent,
  recordOpen,
  type RecipientKey,
} from '../recipientEvents';
import { campaignClicks, campaignLinks, campaignRecipients } from '../tables';

// Security scanners fetch links on delivery, or several at once. A fetch therefore
// becomes a click only after a short wait has shown that it was neither.
const DELIVERY_SCAN_WINDOW_MS = 10 * SECOND_MS;
const BURST_WINDOW_MS = SECOND_MS;
const CONFIRMATION_DELAY_MS = 2 * SECOND_MS;
const MAX_SCAN_DURATION_MS = 30 * SECOND_MS;

const linkFetchSchema = campaignKeySchema.extend({
  recipientId: z.string(),
  linkIndex: z.number(),
  fetchedAt: z.string(),
});

type LinkKey = RecipientKey & { linkIndex: number };

function isWithin(start: string | null, end: string | null, windowMs: number) {
  if (!start || !end) {
    return false;
  }
  const elapsedMs = Date.parse(end) - Date.parse(start);
  return elapsedMs >= 0 && elapsedMs < windowMs;
}

/** Counts a click once for the person and once for the link. Must run inside a transaction. */
export async function recordClick(
  context: WorkspaceContext,
  key: LinkKey,
  clickedAt: string,
): Promise<void> {
  const { db, workspace } = context;
  const { campaignId, recipientId, linkIndex } = key;
  // A reader whose mail client blocks images has still opened the mail.
  await recordOpen(context, key, clickedAt);
  await recordFirstEvent(context, key, 'clicked', clickedAt);
  const { rowCount } = await db
    .insert(campaignClicks)
    .values({
      workspaceId: workspace.id,
      campaignId,
      recipientId,
      linkIndex,
      clickedAt,
    })
    .onConflictDoNothing();
  if (rowCount) {
    await db
      .update(campaignLinks)
      .set({ clickedCount: buildIncrement(campaignLinks.clickedCount) })
      .where(
        matchCampaign(
          context,
          campaignLinks,
          campaignId,
          eq(campaignLinks.linkIndex, linkIndex),
        ),
      );
  }
}

export const confirmClickJob = defineJob({
  name: 'campaigns_confirm_click',
  payload: linkFetchSchema,
  async run(jobContext, { fetchedAt, ...key }) {
    const context = await findCampaignContext(jobContext, key);
    if (!context) {
      return;
    }
    await runInTransaction(context, async transaction => {
      const [recipient] = await transaction.db
        .select({ scannedAt: campaignRecipients.scannedAt })
        .from(campaignRecipients)
        .where(matchMailedRecipient(context, key))
        .for('no key update');
      if (
        recipient &&
        !isWithin(fetchedAt, recipient.scannedAt, MAX_SCAN_DURATION_MS)
      ) {
        await recordClick(transaction, key, fetchedAt);
      }
    });
  },
});

export async function recordLinkFetch(
  context: WorkspaceContext,
  key: LinkKey,
): Promise<void> {
  const { db, clock, workspace } = context;
  const { lastFetchAt, lastFetchLinkIndex, scannedAt } = campaignRecipients;
  const fetchedAt = getInstant(clock);
  const isBurst = sql`${lastFetchAt} >= ${getInstant(clock, -BURST_WINDOW_MS)} and ${lastFetchLinkIndex} <> ${key.linkIndex}`;
  const [recipient] = await db
    .update(campaignRecipients)
    .set({
      lastFetchAt: fetchedAt,
      lastFetchLinkIndex: key.linkIndex,
      scannedAt: sql`case when ${isBurst} then ${fetchedAt} else ${scannedAt} end`,
    })
    .where(matchMailedRecipient(context, key))
    .returning();
  if (
    !recipient ||
    recipient.status === 'sending' ||
    isWithin(recipient.sentAt, fetchedAt, DELIVERY_SCAN_WINDOW_MS)
  ) {
    return;
  }
  await enqueueJob(
    context,
    confirmClickJob,
    { ...key, workspaceId: workspace.id, fetchedAt },
    {
      runAt: getInstant(clock, CONFIRMATION_DELAY_MS),
      key: `${key.recipientId}:${key.linkIndex}`,
    },
  );
}

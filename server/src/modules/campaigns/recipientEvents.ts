import { eq, inArray, isNull, sql, type SQL } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { matchRecord } from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import { lockAddresses, recordBounce, unsubscribeAddress } from '../contacts';
import type { DeliveryKey } from './deliveryToken';
import { buildIncrement, matchCampaign, updateCampaignRow } from './queries';
import {
  campaignHourlyOpens,
  campaignRecipients,
  campaigns,
  type RecipientEvent,
  type RecipientRow,
} from './tables';

// To avoid deadlocks, locks are taken in this order: addresses, recipient, campaign.

export type RecipientKey = Omit<DeliveryKey, 'workspaceId'>;

/** Matches the recipient, provided that its message may have left. */
export function matchMailedRecipient(
  context: WorkspaceContext,
  { campaignId, recipientId }: RecipientKey,
  ...conditions: SQL[]
): SQL {
  return matchCampaign(
    context,
    campaignRecipients,
    campaignId,
    eq(campaignRecipients.id, recipientId),
    inArray(campaignRecipients.status, ['sending', 'sent', 'uncertain']),
    ...conditions,
  );
}

/**
 * Counts `event` once for a recipient, and returns the row only that first time. Any event
 * also proves that the message was sent. Must run inside a transaction.
 */
export async function recordFirstEvent(
  context: WorkspaceContext,
  key: RecipientKey,
  event: RecipientEvent,
  at = getInstant(context.clock),
): Promise<RecipientRow | undefined> {
  const timeColumn = `${event}At` as const;
  const counter = `${event}Count` as const;
  const condition = matchMailedRecipient(
    context,
    key,
    isNull(campaignRecipients[timeColumn]),
  );
  const [recipient] = await context.db
    .select()
    .from(campaignRecipients)
    .where(condition)
    .for('no key update');
  if (!recipient) {
    return undefined;
  }
  await context.db
    .update(campaignRecipients)
    .set({ [timeColumn]: at, status: 'sent', sentAt: recipient.sentAt ?? at })
    .where(condition);
  await updateCampaignRow(context, key.campaignId, {
    [counter]: buildIncrement(campaigns[counter]),
    ...(recipient.status !== 'sent' && {
      sentCount: buildIncrement(campaigns.sentCount),
    }),
    ...(recipient.status === 'uncertain' && {
      uncertainCount: buildIncrement(campaigns.uncertainCount, -1),
    }),
  });
  return recipient;
}

export function recordOpen(
  context: WorkspaceContext,
  key: RecipientKey,
  at = getInstant(context.clock),
): Promise<void> {
  return runInTransaction(context, async transaction => {
    if (!(await recordFirstEvent(transaction, key, 'opened', at))) {
      return;
    }
    const { workspaceId, campaignId, hourIndex, openedCount } =
      campaignHourlyOpens;
    await transaction.db
      .insert(campaignHourlyOpens)
      .values({
        workspaceId: context.workspace.id,
        campaignId: key.campaignId,
        hourIndex: sql`(
          select greatest(0, floor(extract(epoch from ${at}::timestamptz - started_at) / 3600))
          from ${campaigns} where ${matchRecord(context, campaigns, key.campaignId)})`,
        openedCount: 1,
      })
      .onConflictDoUpdate({
        target: [workspaceId, campaignId, hourIndex],
        set: { openedCount: buildIncrement(openedCount) },
      });
  });
}

export function recordDeliveryBounce(
  context: WorkspaceContext,
  key: RecipientKey,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    await lockAddresses(transaction);
    const recipient = await recordFirstEvent(transaction, key, 'bounced');
    if (recipient) {
      await recordBounce(transaction, recipient.email);
    }
  });
}

export function recordComplaint(
  context: WorkspaceContext,
  key: RecipientKey,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const [recipient] = await transaction.db
      .select({ email: campaignRecipients.email })
      .from(campaignRecipients)
      .where(matchMailedRecipient(context, key));
    if (recipient) {
      await unsubscribeAddress(transaction, recipient.email, 'Spam complaint');
      await recordFirstEvent(transaction, key, 'unsubscribed');
    }
  });
}

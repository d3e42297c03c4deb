import { eq, sql, type SQL } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../../platform/context';
import {
  definePreparedQuery,
  matchIds,
} from '../../../platform/database/queries';
import type { SendOutcome } from '../../../platform/mail/smtpConnection';
import {
  getInstant,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../platform/time/clock';
import { buildIncrement, matchCampaign, updateCampaignRow } from '../queries';
import { recordDeliveryBounce } from '../recipientEvents';
import { campaignRecipients, campaigns } from '../tables';
import type { ClaimedRecipient } from './claimRecipients';

/** The wait after each 4xx reply. One more such reply ends the retries. */
const RETRY_DELAYS_MS = [
  5 * SECOND_MS,
  30 * SECOND_MS,
  2 * MINUTE_MS,
  10 * MINUTE_MS,
  30 * MINUTE_MS,
  HOUR_MS,
  4 * HOUR_MS,
];

export interface RecipientOutcome {
  recipient: ClaimedRecipient;
  outcome: SendOutcome;
}

const prepareAcceptedQuery = definePreparedQuery(db => {
  const workspaceId = sql.placeholder('workspaceId');
  const campaignId = sql.placeholder('campaignId');
  const ids = sql`${sql.placeholder('recipientIds')}::uuid[]`;
  const inCampaign = sql`workspace_id = ${workspaceId} and campaign_id = ${campaignId}`;
  const previous = db.$with('previous').as(
    db
      .select({ id: campaignRecipients.id, status: campaignRecipients.status })
      .from(campaignRecipients)
      .where(sql`${inCampaign} and id = any(${ids})`)
      .for('no key update'),
  );
  const updated = db.$with('updated').as(
    db
      .update(campaignRecipients)
      .set({ status: 'sent', sentAt: sql`${sql.placeholder('now')}` })
      .where(
        sql`${inCampaign} and id = any(array(select id from previous where status <> 'sent'))`,
      ),
  );
  // The next claim flushes this commit to disk. If it is lost before then, the batch becomes uncertain.
  const commitAsynchronously = sql`set_config('synchronous_commit', 'off', true) is not null`;
  // The total counts messages, not rows, because a contact can be deleted while its message is in flight.
  return db
    .with(previous, updated)
    .update(campaigns)
    .set({
      sentCount: sql`sent_count + cardinality(${ids}) - (select count(*) from previous where status = 'sent')`,
      uncertainCount: sql`uncertain_count - (select count(*) from previous where status = 'uncertain')`,
      notice: null,
    })
    .where(
      sql`workspace_id = ${workspaceId} and id = ${campaignId} and ${commitAsynchronously}`,
    )
    .prepare('campaigns_record_accepted');
});

export async function recordAccepted(
  { db, clock, workspace }: WorkspaceContext,
  campaignId: string,
  recipientIds: string[],
): Promise<void> {
  await prepareAcceptedQuery(db).execute({
    workspaceId: workspace.id,
    campaignId,
    recipientIds,
    now: getInstant(clock),
  });
}

function matchClaimed(
  context: WorkspaceContext,
  campaignId: string,
  recipientIds?: string[],
): SQL {
  return matchCampaign(
    context,
    campaignRecipients,
    campaignId,
    eq(campaignRecipients.status, 'sending'),
    recipientIds && matchIds(campaignRecipients.id, recipientIds),
  );
}

/** Gives claimed recipients a final `status`: those in `recipientIds`, or else all of them. */
export function recordUnconfirmed(
  context: WorkspaceContext,
  campaignId: string,
  status: 'uncertain' | 'refused',
  recipientIds?: string[],
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const { rowCount } = await transaction.db
      .update(campaignRecipients)
      .set({ status })
      .where(matchClaimed(context, campaignId, recipientIds));
    if (rowCount) {
      const counter = `${status}Count` as const;
      await updateCampaignRow(transaction, campaignId, {
        [counter]: buildIncrement(campaigns[counter], rowCount),
      });
    }
  });
}

async function recordFailure(
  context: WorkspaceContext,
  campaignId: string,
  { recipient: { id, deferralCount }, outcome }: RecipientOutcome,
): Promise<unknown> {
  const releaseRecipient = (retry = {}) =>
    context.db
      .update(campaignRecipients)
      .set({ status: 'pending', ...retry })
      .where(matchClaimed(context, campaignId, [id]));

  switch (outcome) {
    case 'bounced':
      return recordDeliveryBounce(context, { campaignId, recipientId: id });
    case 'uncertain':
    case 'refused':
      return recordUnconfirmed(context, campaignId, outcome, [id]);
    case 'deferred': {
      const delayMs = RETRY_DELAYS_MS[deferralCount];
      return delayMs === undefined
        ? recordUnconfirmed(context, campaignId, 'refused', [id])
        : releaseRecipient({
            deferralCount: deferralCount + 1,
            retryAt: getInstant(context.clock, delayMs),
          });
    }
    default:
      return releaseRecipient();
  }
}

export async function recordOutcomes(
  context: WorkspaceContext,
  campaignId: string,
  outcomes: RecipientOutcome[],
): Promise<void> {
  const acceptedIds = outcomes
    .filter(({ outcome }) => outcome === 'accepted')
    .map(({ recipient }) => recipient.id);
  if (acceptedIds.length > 0) {
    await recordAccepted(context, campaignId, acceptedIds);
  }
  for (const result of outcomes) {
    if (result.outcome !== 'accepted') {
      await recordFailure(context, campaignId, result);
    }
  }
}

import type { MergeContact } from '@worksprig/core/campaigns';
import { sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { definePreparedQuery } from '../../../platform/database/queries';
import { getInstant } from '../../../platform/time/clock';
import { contacts, IS_MAILABLE } from '../../contacts';
import { campaignRecipients, campaigns, type RecipientRow } from '../tables';

export interface ClaimedRecipient extends Pick<
  RecipientRow,
  'id' | 'status' | 'deferralCount'
> {
  contact: MergeContact;
}

interface ClaimOptions {
  campaignId: string;
  runId: string;
  /** Only recipients with a greater id are claimed. */
  afterId: string;
  batchSize: number;
}

const prepareClaimQuery = definePreparedQuery(db => {
  const workspaceId = sql.placeholder('workspaceId');
  const campaignId = sql.placeholder('campaignId');
  const dueIds = sql`array(
    select id from ${campaignRecipients}
    where workspace_id = ${workspaceId} and campaign_id = ${campaignId} and id > ${sql.placeholder('afterId')}
      and status = 'pending' and (retry_at is null or retry_at <= ${sql.placeholder('now')})
    order by id limit ${sql.placeholder('batchSize')} for no key update skip locked)`;
  const isRunActive = sql`exists (
    select from ${campaigns} where workspace_id = ${workspaceId} and id = ${campaignId}
      and run_id = ${sql.placeholder('runId')} and stopped_at is null)`;
  // Subqueries, unlike a join, are never planned as a scan of all contacts for each batch.
  const fromContact = sql`from ${contacts} where workspace_id = ${workspaceId} and id = contact_id`;
  return db
    .update(campaignRecipients)
    .set({
      status: sql`case when (select ${IS_MAILABLE} and ${contacts.email} = ${campaignRecipients.email} ${fromContact})
        then 'sending' else 'left_out' end`,
    })
    .where(
      sql`workspace_id = ${workspaceId} and campaign_id = ${campaignId} and id = any(${dueIds}) and ${isRunActive}`,
    )
    .returning({
      id: campaignRecipients.id,
      status: campaignRecipients.status,
      deferralCount: campaignRecipients.deferralCount,
      contact: sql<MergeContact>`(select json_build_object(
        'email', email, 'firstName', first_name, 'lastName', last_name, 'phone', phone, 'customFields', custom_fields
      ) ${fromContact})`,
    })
    .prepare('campaigns_claim_recipients');
});

/**
 * Commits the next batch as `sending` before any of it leaves, so that a crash cannot repeat
 * a message. Consent is checked again here: a recipient who lost it returns as `left_out`.
 */
export function claimRecipients(
  { db, clock, workspace }: WorkspaceContext,
  options: ClaimOptions,
): Promise<ClaimedRecipient[]> {
  return prepareClaimQuery(db).execute({
    ...options,
    workspaceId: workspace.id,
    now: getInstant(clock),
  });
}

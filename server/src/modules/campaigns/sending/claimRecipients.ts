import type { MergeContact } from '@worksprig/core/campaigns';
import { sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { definePreparedQuery } from '../../../platform/database/queries';
import { getInstant } from '../../../platform/time/clock';
import { contacts, IS_MAILABLE } from '../../contacts';
import { campaignRecipients, campaigns, type RecipientRow } from '../tables';

export type ClaimedRecipient = MergeContact &
  Pick<RecipientRow, 'id' | 'status' | 'deferralCount'>;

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
  return db
    .update(campaignRecipients)
    .set({
      status: sql`case when ${IS_MAILABLE} and ${contacts.email} = ${campaignRecipients.email}
        then 'sending' else 'left_out' end`,
    })
    .from(contacts)
    .where(
      sql`${isRunActive}
        and ${campaignRecipients.workspaceId} = ${workspaceId} and ${campaignRecipients.campaignId} = ${campaignId}
        and ${campaignRecipients.id} = any(${dueIds})
        and ${contacts.workspaceId} = ${workspaceId} and ${contacts.id} = ${campaignRecipients.contactId}`,
    )
    .returning({
      id: campaignRecipients.id,
      status: campaignRecipients.status,
      deferralCount: campaignRecipients.deferralCount,
      email: campaignRecipients.email,
      firstName: contacts.firstName,
      lastName: contacts.lastName,
      phone: contacts.phone,
      customFields: contacts.customFields,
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

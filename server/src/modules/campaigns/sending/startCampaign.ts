import { listBlockFileIds } from '@worksprig/core/blocks';
import { completeCampaignSchema } from '@worksprig/core/campaigns';
import { sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../../platform/context';
import { ValidationError } from '../../../platform/errors';
import { parseInput } from '../../../platform/http/input';
import { getInstant } from '../../../platform/time/clock';
import { contacts, IS_MAILABLE, lockAddresses } from '../../contacts';
import { setFileReferences } from '../../files';
import { getSenderIdentity } from '../../workspaces';
import { resolveAudience, type Audience } from '../audience';
import { renderMailTemplate } from '../mail/mailTemplate';
import { updateCampaignRow } from '../queries';
import { campaignLinks, campaignRecipients, type CampaignRow } from '../tables';
import { settleCharge } from './charges';
import { enqueueSendJob } from './sendJob';

const MAX_LINK_COUNT = 500;

export async function assertSendable(
  context: WorkspaceContext,
  campaign: CampaignRow,
): Promise<void> {
  parseInput(completeCampaignSchema, campaign);
  const { postalAddress } = await getSenderIdentity(context);
  if (!postalAddress) {
    throw new ValidationError(
      { postalAddress: 'Add the workspace’s postal address before sending.' },
      'postal_address_required',
    );
  }
}

export function assertHasRecipients(recipientCount: number): void {
  if (recipientCount === 0) {
    throw new ValidationError(
      { segmentId: 'Nobody in this audience has opted in to your emails.' },
      'no_recipients',
    );
  }
}

async function insertRecipients(
  { db, workspace }: WorkspaceContext,
  campaignId: string,
  audience: Audience,
): Promise<number> {
  // Rows are stored in the order in which they are claimed, so a batch touches few pages.
  const { rowCount } = await db.execute(sql`
    insert into ${campaignRecipients} (workspace_id, campaign_id, id, contact_id, email)
    select ${workspace.id}::uuid, ${campaignId}::uuid, gen_random_uuid() as recipient_id, ${contacts.id}, ${contacts.email}
    from ${contacts} where ${audience.condition} and ${IS_MAILABLE}
    order by recipient_id`);
  return rowCount ?? 0;
}

async function insertLinks(
  context: WorkspaceContext,
  campaign: CampaignRow,
): Promise<void> {
  const { links } = await renderMailTemplate(context, campaign);
  if (links.length > MAX_LINK_COUNT) {
    throw new ValidationError({
      bodyBlocks: `Use at most ${MAX_LINK_COUNT} different links.`,
    });
  }
  if (links.length > 0) {
    await context.db.insert(campaignLinks).values(
      links.map((link, linkIndex) => ({
        ...link,
        linkIndex,
        workspaceId: campaign.workspaceId,
        campaignId: campaign.id,
      })),
    );
  }
}

/** Fixes the recipients, charges for them and queues the send. `campaign` must be locked. */
export async function startCampaign(
  context: WorkspaceContext,
  campaign: CampaignRow,
  contactIds: string[] | undefined,
): Promise<void> {
  const { id, bodyBlocks } = campaign;
  await assertSendable(context, campaign);
  const audience = await resolveAudience(context, campaign, contactIds);
  // A contact that was deleted during the insert would violate its foreign key.
  await lockAddresses(context, 'shared');
  const recipientCount = await insertRecipients(context, id, audience);
  assertHasRecipients(recipientCount);
  await insertLinks(context, campaign);
  await setFileReferences(
    context,
    { type: 'campaign', id },
    listBlockFileIds(bodyBlocks),
    {
      isPublic: true,
    },
  );
  await settleCharge(context, campaign, recipientCount);
  await updateCampaignRow(context, id, {
    status: 'sending',
    notice: null,
    recipientCount,
    sentAudienceName: audience.name,
    startedAt: getInstant(context.clock),
  });
  await enqueueSendJob(context, id);
}

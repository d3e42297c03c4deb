import { getCampaignTitle } from '@worksprig/core/campaigns';
import type { TimelineEntry } from '@worksprig/core/contacts';
import { eq, isNotNull, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { ContactIdQuery, TimelineSource } from '../../platform/module';
import { formatInstant } from '../../platform/time/clock';
import {
  campaignClicks,
  campaignLinks,
  campaignRecipients as recipients,
  campaigns,
} from './tables';

interface LinkClick {
  linkIndex: number;
  label: string;
  clickedAt: string;
}

export function defineEventQuery(event: 'opened' | 'clicked'): ContactIdQuery {
  return (workspaceId, campaignId) => {
    const condition = matchWorkspace(
      { workspace: { id: workspaceId } },
      recipients,
      isNotNull(recipients[`${event}At`]),
      campaignId ? eq(recipients.campaignId, campaignId) : undefined,
    );
    return sql`select ${recipients.contactId} from ${recipients} where ${condition}`;
  };
}

/** An unsubscribe is not listed here, because the consent history already has it. */
export const listCampaignTimeline: TimelineSource = async (
  context,
  contact,
) => {
  const rows = await context.db
    .select({
      recipient: recipients,
      subject: campaigns.subject,
      clicks: sql<LinkClick[] | null>`(
        select json_agg(json_build_object('linkIndex', link_index, 'label', label, 'clickedAt', click.clicked_at))
        from ${campaignClicks} as click join ${campaignLinks} using (workspace_id, campaign_id, link_index)
        where (click.workspace_id, click.campaign_id, click.recipient_id)
          = (${recipients.workspaceId}, ${recipients.campaignId}, ${recipients.id}))`,
    })
    .from(recipients)
    .innerJoin(
      campaigns,
      matchWorkspace(
        context,
        campaigns,
        eq(campaigns.id, recipients.campaignId),
      ),
    )
    .where(
      matchWorkspace(context, recipients, eq(recipients.contactId, contact.id)),
    );

  return rows.flatMap(({ recipient, subject, clicks }) => {
    const name = `“${getCampaignTitle({ subject })}”`;
    const link = { type: 'campaign', id: recipient.campaignId } as const;
    const events: [TimelineEntry['kind'], string, string | null][] = [
      ['delivered', `Was sent ${name}`, recipient.sentAt],
      ['bounced', `${name} bounced`, recipient.bouncedAt],
      ['opened', `Opened ${name}`, recipient.openedAt],
    ];
    // Entries of the same instant sort by id, so the ids follow the order of events.
    return [
      ...events.flatMap(([kind, title, at], index) =>
        at ? [{ id: `${link.id}:${index}`, kind, title, at, link }] : [],
      ),
      ...(clicks ?? []).map(click => ({
        id: `${link.id}:link-${click.linkIndex}`,
        kind: 'clicked' as const,
        title: `Clicked “${click.label}” in ${name}`,
        at: formatInstant(Date.parse(click.clickedAt)),
        link,
      })),
    ];
  });
};

/** Where both contacts are in a campaign, the target's row takes the earliest of each event. */
export async function moveRecipientRecords(
  { db, workspace }: WorkspaceContext,
  sourceContactId: string,
  targetContactId: string,
): Promise<void> {
  const isSource = sql`source.workspace_id = ${workspace.id} and source.contact_id = ${sourceContactId}`;
  const isTarget = sql`target.workspace_id = ${workspace.id} and target.contact_id = ${targetContactId}
    and target.campaign_id = source.campaign_id`;
  // The source's row replaces a target row that was never mailed.
  await db.execute(sql`
    delete from ${recipients} as target using ${recipients} as source
    where ${isSource} and ${isTarget}
      and source.status = 'sent' and target.status in ('pending', 'refused', 'left_out')`);
  await db.execute(sql`
    update ${recipients} as target set
      opened_at = least(target.opened_at, source.opened_at),
      clicked_at = least(target.clicked_at, source.clicked_at),
      unsubscribed_at = least(target.unsubscribed_at, source.unsubscribed_at)
    from ${recipients} as source where ${isSource} and ${isTarget}`);
  await db.execute(sql`
    insert into ${campaignClicks} (workspace_id, campaign_id, recipient_id, link_index, clicked_at)
    select click.workspace_id, click.campaign_id, target.id, click.link_index, click.clicked_at
    from ${recipients} as source, ${recipients} as target, ${campaignClicks} as click
    where ${isSource} and ${isTarget}
      and (click.workspace_id, click.campaign_id, click.recipient_id) = (source.workspace_id, source.campaign_id, source.id)
    on conflict do nothing`);
  await db.execute(sql`
    update ${recipients} as source set contact_id = ${targetContactId}
    where ${isSource} and not exists (select from ${recipients} as target where ${isTarget})`);
}

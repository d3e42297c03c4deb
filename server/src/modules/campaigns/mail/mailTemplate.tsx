import {
  labelMergeTags,
  replaceMergeTags,
  resolveMergeTag,
  type MergeContact,
} from '@worksprig/core/campaigns';
import type { WorkspaceContext } from '../../../platform/context';
import { buildPublicImageUrl } from '../../files';
import type { CampaignRow } from '../tables';
import { renderCampaign } from './renderCampaign';

/** Surrounds the index of a slot in a template. PostgreSQL stores no NUL, so no user's text has one. */
export const SLOT_DELIMITER = '\0';

export interface Personalization {
  contact: MergeContact;
  deliveryToken: string;
  unsubscribeUrl: string;
}

export type Slot = (personalization: Personalization) => string;

/** Renders a campaign once, with a numbered slot for each value that differs by recipient. */
export async function renderMailTemplate(
  context: WorkspaceContext,
  campaign: CampaignRow,
) {
  const slots: Slot[] = [];
  const links: { url: string; label: string }[] = [];

  function addSlot(slot: Slot): string {
    return `${SLOT_DELIMITER}${slots.push(slot) - 1}${SLOT_DELIMITER}`;
  }

  const tokenSlot = addSlot(({ deliveryToken }) => deliveryToken);
  const trackingUrl = `${context.settings.PUBLIC_URL}/mail/${tokenSlot}`;

  function resolveLink(url: string, label: string): string {
    if (!/^https?:/i.test(url)) {
      return url;
    }
    if (!links.some(link => link.url === url)) {
      links.push({ url, label: labelMergeTags(label) });
    }
    return `${trackingUrl}/links/${links.findIndex(link => link.url === url)}`;
  }

  const content = await renderCampaign(context, campaign, {
    resolveLink,
    resolveText: text =>
      replaceMergeTags(text, tag =>
        addSlot(({ contact }) => resolveMergeTag(tag, contact)),
      ),
    buildImageUrl: buildPublicImageUrl,
    unsubscribeUrl: addSlot(({ unsubscribeUrl }) => unsubscribeUrl),
    trailer: (
      <img
        src={`${trackingUrl}/open.gif`}
        alt=""
        width={1}
        height={1}
        fetchPriority="low"
        style={{ display: 'block' }}
      />
    ),
  });
  return { ...content, slots, links };
}

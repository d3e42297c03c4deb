import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { campaigns, type CampaignRow } from './tables';

// Short enough for the local part of an address, and unaffected by a change of case.
const TOKEN_PATTERN = /wsp-([\da-f]{16})([\da-f]{32})/i;

/** One message of a campaign. Its recipient row is gone if the contact has been deleted. */
export interface DeliveryKey {
  workspaceId: string;
  campaignId: string;
  recipientId: string;
}

/** The unguessable name of one message, used in its links, headers and bounce address. */
export function buildDeliveryToken(
  { trackingKey }: Pick<CampaignRow, 'trackingKey'>,
  recipientId: string,
): string {
  return `wsp-${trackingKey}${recipientId.replaceAll('-', '')}`;
}

/** Resolves the first delivery token in `text`. */
export async function findDeliveryKey(
  { db }: Context,
  text: string,
): Promise<DeliveryKey | undefined> {
  const [, trackingKey, recipientId] = TOKEN_PATTERN.exec(text) ?? [];
  if (!trackingKey || !recipientId) {
    return undefined;
  }
  const [campaignKey] = await db
    .select({ workspaceId: campaigns.workspaceId, campaignId: campaigns.id })
    .from(campaigns)
    .where(eq(campaigns.trackingKey, trackingKey.toLowerCase()));
  return campaignKey && { ...campaignKey, recipientId };
}

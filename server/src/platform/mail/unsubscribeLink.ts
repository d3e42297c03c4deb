import * as z from 'zod';
import type { Settings } from '../settings';
import { decryptToken, encryptToken } from '../tokens';

const TOKEN_PURPOSE = 'unsubscribe';

const unsubscribeTargetSchema = z.object({
  email: z.string(),
  /** Absent on mail to a user, where the link turns off optional notices. */
  workspaceId: z.string().optional(),
  /** Both are set on campaign mail, whose report counts the unsubscribe. */
  campaignId: z.string().optional(),
  recipientId: z.string().optional(),
});

export type UnsubscribeTarget = z.infer<typeof unsubscribeTargetSchema>;

/** The token holds the address, so the link still works after the contact is deleted. */
export function buildUnsubscribeUrl(
  settings: Settings,
  target: UnsubscribeTarget,
): string {
  return `${settings.PUBLIC_URL}/unsubscribe/${encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, target)}`;
}

export function readUnsubscribeToken(
  settings: Settings,
  token: string,
): UnsubscribeTarget | undefined {
  return decryptToken(
    settings.APP_SECRET,
    TOKEN_PURPOSE,
    token,
    unsubscribeTargetSchema,
  );
}

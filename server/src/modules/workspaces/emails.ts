import { INVITATION_LIFETIME_DAYS } from '@worksprig/core/workspaces';
import type { EmailContent } from '../../platform/mail/renderEmail';

export function buildInvitationEmail({
  ownerName,
  workspaceName,
  url,
}: {
  ownerName: string;
  workspaceName: string;
  url: string;
}): EmailContent {
  return {
    subject: `${ownerName} invited you to ${workspaceName}`,
    heading: `Join ${workspaceName} on Worksprig`,
    paragraphs: [
      `${ownerName} invited you to share the contacts, calendar, campaigns and other work of ${workspaceName}.`,
      'Sign in with this email address to join. There’s no password to set up.',
    ],
    actions: [{ label: 'View invitation', url }],
    footnote: `The invitation lasts ${INVITATION_LIFETIME_DAYS} days. If you weren’t expecting it, you can ignore this email.`,
  };
}

export function buildMemberRemovedEmail({
  workspaceName,
}: {
  workspaceName: string;
}): EmailContent {
  return {
    subject: `You’re no longer a member of ${workspaceName}`,
    heading: `You were removed from ${workspaceName}`,
    paragraphs: [
      'Your work there has passed to its owner, and your API keys for it have stopped working. Your account and your other workspaces are unchanged.',
    ],
  };
}

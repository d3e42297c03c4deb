import type { EmailContent } from '../../platform/mail/renderEmail';

export function buildSignInCodeEmail({ code }: { code: string }): EmailContent {
  return {
    subject: `${code} is your Worksprig sign-in code`,
    heading: 'Your sign-in code',
    paragraphs: [
      'Enter this code in Worksprig. It works once, for ten minutes.',
    ],
    code,
    footnote: 'If you didn’t ask for it, you can ignore this email.',
  };
}

export function buildSignUpInvitationEmail({
  appUrl,
}: {
  appUrl: string;
}): EmailContent {
  return {
    subject: 'You’re invited to Worksprig',
    heading: 'Welcome to Worksprig',
    paragraphs: [
      'Sign in with this email address to create your account and name your workspace.',
    ],
    actions: [{ label: 'Open Worksprig', url: appUrl }],
  };
}

export function buildPasskeyAddedEmail({
  name,
  url,
}: {
  name: string;
  url: string;
}): EmailContent {
  return {
    subject: 'A passkey was added to your Worksprig account',
    heading: 'Passkey added',
    paragraphs: [
      `The passkey “${name}” can now sign in to your account. If you didn’t add it, remove it and sign out any device that you don’t know.`,
    ],
    actions: [{ label: 'Review passkeys and devices', url }],
  };
}

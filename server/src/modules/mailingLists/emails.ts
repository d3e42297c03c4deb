import type { EmailContent } from '../../platform/mail/renderEmail';

interface OptInEmailProps {
  listName: string;
  workspaceName: string;
  url: string;
  validDayCount: number;
}

/** Quotes nothing that the guest typed, since anyone can enter anyone's address. */
export function buildOptInEmail({
  listName,
  workspaceName,
  url,
  validDayCount,
}: OptInEmailProps): EmailContent {
  return {
    subject: `Confirm your subscription to ${listName}`,
    heading: 'One more step',
    paragraphs: [
      `Please confirm that you want to get “${listName}” from ${workspaceName}.`,
    ],
    actions: [{ label: 'Confirm subscription', url }],
    footnote: `The link works for ${validDayCount} days. If you didn’t sign up, ignore this email and you won’t be subscribed.`,
  };
}

export function buildListWelcomeEmail({
  subject,
  text,
}: {
  subject: string;
  text: string;
}): EmailContent {
  return { subject, heading: subject, paragraphs: text.split(/\n{2,}/) };
}

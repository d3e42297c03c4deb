import type { EmailContent } from '../../platform/mail/renderEmail';

interface NotificationEmailProps {
  title: string;
  body: string;
  workspaceName: string;
  url: string;
}

export function buildNotificationEmail({
  title,
  body,
  workspaceName,
  url,
}: NotificationEmailProps): EmailContent {
  return {
    subject: title,
    heading: title,
    paragraphs: [body],
    actions: [{ label: 'Open in Worksprig', url }],
    footnote: `You get this as a member of ${workspaceName}.`,
  };
}

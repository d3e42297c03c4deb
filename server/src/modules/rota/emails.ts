import type { EmailContent } from '../../platform/mail/renderEmail';

interface ShiftEmailProps {
  title: string;
  workspaceName: string;
  shifts: { rotaName: string; time: string }[];
  responseUrl: string;
  appUrl: string;
}

export function buildShiftEmail({
  title,
  workspaceName,
  shifts,
  responseUrl,
  appUrl,
}: ShiftEmailProps): EmailContent {
  return {
    subject: `${title} at ${workspaceName}`,
    heading: title,
    paragraphs: [
      `Let ${workspaceName} know whether you can work. You don’t need to sign in.`,
    ],
    details: shifts.map(({ rotaName, time }) => ({
      label: rotaName,
      value: time,
    })),
    actions: [
      { label: 'Accept or decline', url: responseUrl },
      { label: 'Open in Worksprig', url: appUrl },
    ],
  };
}

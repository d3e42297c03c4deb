import { EXPORT_RETENTION_DAYS } from '@worksprig/core/privacy';
import type { EmailContent } from '../../platform/mail/renderEmail';

export function buildExportReadyEmail({
  workspaceName,
  url,
}: {
  workspaceName: string;
  url: string;
}): EmailContent {
  return {
    subject: `Your export of ${workspaceName} is ready`,
    heading: 'Your export is ready',
    paragraphs: [
      `Sign in to download it. It is deleted after ${EXPORT_RETENTION_DAYS} days.`,
    ],
    actions: [{ label: 'Open the export', url }],
  };
}

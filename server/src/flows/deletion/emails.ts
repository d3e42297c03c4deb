import type { EmailContent } from '../../platform/mail/renderEmail';

export function buildDeletionCodeEmail({
  code,
}: {
  code: string;
}): EmailContent {
  return {
    subject: `${code} is your code to delete your Worksprig account`,
    heading: 'Delete your account',
    paragraphs: [
      'Enter this code on the deletion page to delete your account for good. It works once, for ten minutes.',
    ],
    code,
    footnote:
      'If you didn’t ask for it, ignore this email and your account stays as it is.',
  };
}

export function buildAccountErasedEmail(): EmailContent {
  return {
    subject: 'Your Worksprig account has been erased',
    heading: 'Your account has been erased',
    paragraphs: [
      'We have deleted your account and erased your personal records, as you asked.',
      'Workspaces that you belonged to keep what you made for them, their own contact lists, their completed agreements, and their credit history without your name.',
    ],
  };
}

export function buildWorkspaceDeletedEmail({
  workspaceName,
}: {
  workspaceName: string;
}): EmailContent {
  return {
    subject: `${workspaceName} was deleted`,
    heading: `${workspaceName} was deleted`,
    paragraphs: [
      'Its owner deleted this workspace, so you can no longer open it. You keep your account, your other workspaces and your own focus sessions and habits.',
    ],
  };
}

export function buildWorkspaceErasedEmail({
  workspaceName,
}: {
  workspaceName: string;
}): EmailContent {
  return {
    subject: `${workspaceName} has been erased`,
    heading: `${workspaceName} has been erased`,
    paragraphs: [
      'We have erased every record and file of the workspace that you deleted.',
    ],
  };
}

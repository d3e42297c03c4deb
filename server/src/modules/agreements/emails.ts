import type { EmailContent } from '../../platform/mail/renderEmail';

interface SigningRequestProps {
  title: string;
  senderName: string;
  signerName: string;
  message: string;
  expiryText: string;
  url: string;
  isReminder: boolean;
}

export function buildSigningRequestEmail({
  title,
  senderName,
  signerName,
  message,
  expiryText,
  url,
  isReminder,
}: SigningRequestProps): EmailContent {
  return {
    subject: isReminder
      ? `Reminder: please sign “${title}”`
      : `Please sign “${title}”`,
    heading: title,
    paragraphs: [
      `Hello ${signerName},`,
      isReminder
        ? `${senderName} is still waiting for your signature.`
        : `${senderName} has asked you to read and sign this document. You don’t need an account.`,
    ],
    details: [
      ...(message
        ? [{ label: `Message from ${senderName}`, value: message }]
        : []),
      { label: 'Sign by', value: expiryText },
    ],
    actions: [{ label: 'Review and sign', url }],
    footnote:
      'This link is only for you. Anyone who has it can sign in your name, so please don’t forward it.',
  };
}

interface AgreementCompletedProps {
  title: string;
  isAttached: boolean;
  downloadUrl: string;
  downloadDays: number;
  verificationUrl: string;
}

export function buildAgreementCompletedEmail({
  title,
  isAttached,
  downloadUrl,
  downloadDays,
  verificationUrl,
}: AgreementCompletedProps): EmailContent {
  return {
    subject: `Completed: “${title}”`,
    heading: 'Everyone has signed',
    paragraphs: [
      isAttached
        ? `Your copy of “${title}” is attached, with its audit trail at the end.`
        : `Your copy of “${title}” is too large to attach, so please download it. Its audit trail is at the end.`,
    ],
    actions: [
      { label: 'Download the PDF', url: downloadUrl },
      { label: 'Verify a copy', url: verificationUrl },
    ],
    footnote: `Keep the file for your records. The download link works for ${downloadDays} days.`,
  };
}

export function buildAgreementVoidedEmail({
  title,
  reason,
}: {
  title: string;
  reason: string;
}): EmailContent {
  return {
    subject: `Voided: “${title}”`,
    heading: 'This agreement was voided',
    paragraphs: [
      `“${title}” won’t be completed. There’s nothing more for you to do.`,
    ],
    details: reason ? [{ label: 'Reason', value: reason }] : [],
  };
}

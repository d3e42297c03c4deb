import { randomUUID } from 'node:crypto';
import type { SendMailOptions } from 'nodemailer';
import * as z from 'zod';
import type { Context } from '../context';
import { defineJob, enqueueJob } from '../jobs/job';
import { decryptToken, encryptToken } from '../tokens';
import { buildUnsubscribeHeaders, type EmailFooter } from './EmailLayout';
import { renderEmail, type EmailContent } from './renderEmail';
import { buildUnsubscribeUrl } from './unsubscribeLink';

const TOKEN_PURPOSE = 'outbox';

export interface Email {
  to: string;
  content: EmailContent;
  /** Stored in the job, so link to a file instead when it exceeds a few megabytes. */
  attachments?: { filename: string; contentType: string; content: Buffer }[];
  icalEvent?: { method: string; content: string };
  /** Sent ahead of other queued mail. */
  isUrgent?: boolean;
}

function isRecipientRejection(error: unknown): boolean {
  const {
    command,
    responseCode = 0,
    response = '',
  } = error as { command?: string; responseCode?: number; response?: string };
  // A 5.7.x status concerns the sender, which the operator can fix before a retry.
  return (
    command === 'RCPT TO' && responseCode >= 500 && !/\b5\.7\.\d/.test(response)
  );
}

export const sendEmailJob = defineJob({
  name: 'mail_send',
  queue: 'mail',
  payload: z.object({ encryptedMessage: z.string() }),
  async run({ settings, mailTransport, logger }, { encryptedMessage }) {
    const message = decryptToken(
      settings.APP_SECRET,
      TOKEN_PURPOSE,
      encryptedMessage,
      z.custom<SendMailOptions>(),
    );
    if (!message) {
      throw new Error(
        'encryptedMessage cannot be decrypted with the current APP_SECRET',
      );
    }
    try {
      await mailTransport.sendMail(message);
    } catch (error) {
      if (!isRecipientRejection(error)) {
        throw error;
      }
      logger.warn({ error }, 'The relay permanently rejected a recipient');
    }
  },
});

/** Queues a message that is already rendered inside `EmailLayout`. */
export async function enqueueMessage(
  context: Context,
  message: SendMailOptions,
  isUrgent = false,
): Promise<void> {
  const { MAIL_FROM, APP_SECRET } = context.settings;
  // Messages carry sign-in codes and one-time links, so the queue holds only ciphertext.
  const encryptedMessage = encryptToken(APP_SECRET, TOKEN_PURPOSE, {
    // A fixed id lets the recipient's mailbox merge a duplicate caused by a retry.
    messageId: `<${randomUUID()}@${MAIL_FROM.address.split('@')[1]}>`,
    ...message,
  });
  await enqueueJob(
    context,
    sendEmailJob,
    { encryptedMessage },
    { priority: isUrgent ? -1 : 0 },
  );
}

export async function enqueueEmail(
  context: Context,
  email: Email,
  footer: EmailFooter,
  replyTo?: string,
): Promise<void> {
  const { MAIL_FROM } = context.settings;
  const message: SendMailOptions = {
    from: { name: footer.senderName, address: MAIL_FROM.address },
    to: email.to,
    replyTo,
    subject: email.content.subject,
    headers: {
      ...buildUnsubscribeHeaders(footer.unsubscribeUrl),
      'Auto-Submitted': 'auto-generated',
    },
    icalEvent: email.icalEvent,
    attachments: email.attachments?.map(file => ({
      ...file,
      content: file.content.toString('base64'),
      encoding: 'base64',
    })),
    ...renderEmail(email.content, footer),
  };
  await enqueueMessage(context, message, email.isUrgent);
}

/** Mail from the server itself to a user: sign-in codes and staff notices. */
export function enqueueUserEmail(
  context: Context,
  email: Email,
): Promise<void> {
  const { settings } = context;
  return enqueueEmail(context, email, {
    senderName: settings.MAIL_FROM.name,
    senderAddress: new URL(settings.PUBLIC_URL).host,
    unsubscribeUrl: buildUnsubscribeUrl(settings, { email: email.to }),
    unsubscribeLabel: 'Unsubscribe from optional notices',
  });
}

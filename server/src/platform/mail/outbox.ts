import { randomUUID } from 'node:crypto';
import type { SendMailOptions } from 'nodemailer';
import * as z from 'zod';
import type { Context } from '../context';
import { defineJob, enqueueJob, type Job } from '../jobs/job';
import { DAY_MS, getInstant, MINUTE_MS, SECOND_MS } from '../time/clock';
import { decryptToken, encryptToken } from '../tokens';
import { buildUnsubscribeHeaders, type EmailFooter } from './EmailLayout';
import { renderEmail, type EmailContent } from './renderEmail';
import { buildUnsubscribeUrl } from './unsubscribeLink';

const TOKEN_PURPOSE = 'outbox';
const CONNECTION_ERROR_CODES = ['ECONNECTION', 'ESOCKET', 'ETIMEDOUT', 'EDNS'];
const MIN_OUTAGE_DELAY_MS = 5 * SECOND_MS;
const MAX_OUTAGE_DELAY_MS = 5 * MINUTE_MS;
// After this, a connection failure uses up attempts like any other error.
const MAX_OUTAGE_MS = 3 * DAY_MS;

const payloadSchema = z.object({
  encryptedMessage: z.string(),
  queuedAt: z.string(),
  expiresAt: z.string().optional(),
});

type Payload = z.infer<typeof payloadSchema>;

export interface Email {
  to: string;
  content: EmailContent;
  /** Stored in the job, so link to a file instead when it exceeds a few megabytes. */
  attachments?: { filename: string; contentType: string; content: Buffer }[];
  icalEvent?: { method: string; content: string };
  /** For a one-time code. The message is sent ahead of other queued mail, and never after this instant. */
  expiresAt?: string;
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

function isRelayOutage(error: unknown): boolean {
  const { code = '', responseCode } = error as {
    code?: string;
    responseCode?: number;
  };
  return responseCode
    ? responseCode === 421
    : CONNECTION_ERROR_CODES.includes(code);
}

/** A tenth of the message's age. The queue's own backoff would leave it waiting for hours after an outage. */
function getOutageDelayMs(ageMs: number): number {
  return Math.min(
    Math.max(ageMs / 10, MIN_OUTAGE_DELAY_MS),
    MAX_OUTAGE_DELAY_MS,
  );
}

function enqueueDelivery(
  context: Context,
  payload: Payload,
  runAt?: string,
): Promise<void> {
  return enqueueJob(context, sendEmailJob, payload, {
    runAt,
    priority: payload.expiresAt ? -1 : 0,
  });
}

export const sendEmailJob: Job<Payload> = defineJob({
  name: 'mail_send',
  queue: 'mail',
  payload: payloadSchema,
  async run(context, payload) {
    const { settings, mailTransport, logger, clock } = context;
    const { encryptedMessage, queuedAt, expiresAt } = payload;
    if (expiresAt && expiresAt <= getInstant(clock)) {
      return;
    }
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
      const ageMs = clock.now() - Date.parse(queuedAt);
      if (isRecipientRejection(error)) {
        logger.warn({ error }, 'The relay permanently rejected a recipient');
      } else if (isRelayOutage(error) && ageMs < MAX_OUTAGE_MS) {
        logger.warn({ error }, 'The relay is unreachable');
        await enqueueDelivery(
          context,
          payload,
          getInstant(clock, getOutageDelayMs(ageMs)),
        );
      } else {
        throw error;
      }
    }
  },
});

/** Queues a message that is already rendered inside `EmailLayout`. */
export async function enqueueMessage(
  context: Context,
  message: SendMailOptions,
  expiresAt?: string,
): Promise<void> {
  const { MAIL_FROM, APP_SECRET } = context.settings;
  // Messages carry sign-in codes and one-time links, so the queue holds only ciphertext.
  const encryptedMessage = encryptToken(APP_SECRET, TOKEN_PURPOSE, {
    // A fixed id lets the recipient's mailbox merge a duplicate caused by a retry.
    messageId: `<${randomUUID()}@${MAIL_FROM.address.split('@')[1]}>`,
    ...message,
  });
  await enqueueDelivery(context, {
    encryptedMessage,
    queuedAt: getInstant(context.clock),
    expiresAt,
  });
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
  await enqueueMessage(context, message, email.expiresAt);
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

import type { Readable } from 'node:stream';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import SMTPConnection from 'nodemailer/lib/smtp-connection';

export const CONNECTION_TIMEOUT_MS = 15_000;

const AUTHENTICATION_REQUIRED_CODE = 530;

export interface Envelope {
  from: string;
  to: string;
}

export interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

export type SendOutcome =
  | 'accepted'
  /** The relay permanently rejected the recipient's address. */
  | 'bounced'
  /** The relay permanently rejected the message because of its sender or content. */
  | 'refused'
  /** A 4xx reply to this recipient or message. */
  | 'deferred'
  /** The connection ended between the message data and the reply to it. */
  | 'uncertain'
  /** The relay takes no mail from us at present, and the message did not leave. */
  | 'unavailable'
  /** The caller aborted before the message was attempted. */
  | 'cancelled';

export interface SendResult {
  outcome: SendOutcome;
  error?: SmtpError;
}

/** Whether an enhanced status code (RFC 3463) concerns the sender rather than the recipient. */
export function isSenderStatus(status: string | undefined): boolean {
  return /^[45]\.(7\.\d+|1\.[78])$/.test(status ?? '');
}

export function findEnhancedStatus(text = ''): string | undefined {
  return /(?<![\d.])[45]\.\d\.\d{1,3}(?!\.?\d)/.exec(text)?.[0];
}

function classifyFailure(
  { command, response, responseCode }: SmtpError,
  isDataSent: boolean,
): SendOutcome {
  if (!responseCode) {
    return isDataSent ? 'uncertain' : 'unavailable';
  }
  const concernsMessage = command === 'RCPT TO' || command === 'DATA';
  if (!concernsMessage || responseCode === AUTHENTICATION_REQUIRED_CODE) {
    return 'unavailable';
  }
  if (responseCode < 500) {
    return 'deferred';
  }
  const status = findEnhancedStatus(response);
  // Exim, among others, refuses a sender at RCPT TO with no enhanced status code.
  const concernsSender = status
    ? isSenderStatus(status)
    : /\b(relay(ing)?|sender|authentication) /i.test(response ?? '');
  const concernsAddress =
    command === 'RCPT TO' || /^5\.[12]\./.test(status ?? '');
  return concernsAddress && !concernsSender ? 'bounced' : 'refused';
}

/** Connects to the relay and authenticates. */
export function openSmtpConnection(
  smtpUrl: string,
  timeoutMs = CONNECTION_TIMEOUT_MS,
): Promise<SMTPConnection> {
  const { auth, ...options } = parseConnectionUrl(smtpUrl);
  const connection = new SMTPConnection({
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    ...options,
  });
  return new Promise((resolve, reject) => {
    function settleConnection(error?: Error | null) {
      if (error) {
        connection.close();
        reject(error);
      } else {
        resolve(connection);
      }
    }
    // The listener stays, because an error on an idle connection would otherwise end the process.
    connection.on('error', reject);
    connection.connect(error => {
      if (!error && auth && connection.allowsAuth) {
        connection.login(auth, settleConnection);
      } else {
        settleConnection(error);
      }
    });
  });
}

export function transmitMessage(
  connection: SMTPConnection,
  envelope: Envelope,
  content: Readable,
): Promise<SendResult> {
  return new Promise(resolve => {
    connection.send({ ...envelope }, content, error =>
      resolve(
        error
          ? { outcome: classifyFailure(error, content.readableDidRead), error }
          : { outcome: 'accepted' },
      ),
    );
  });
}

/** Ends a failed mail transaction. Returns whether the connection can be used again. */
export function resetConnection(connection: SMTPConnection): Promise<boolean> {
  return new Promise(resolve => {
    const handleEnd = () => resolve(false);
    connection.once('end', handleEnd);
    connection.reset(error => {
      connection.off('end', handleEnd);
      resolve(!error);
    });
  });
}

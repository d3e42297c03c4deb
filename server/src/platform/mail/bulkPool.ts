import { Readable } from 'node:stream';
import DKIM from 'nodemailer/lib/dkim';
import type SMTPConnection from 'nodemailer/lib/smtp-connection';
import pLimit from 'p-limit';
import type { Settings } from '../settings';
import { MINUTE_MS, SECOND_MS } from '../time/clock';
import { getDkimOptions } from './dkim';
import {
  openSmtpConnection,
  resetConnection,
  transmitMessage,
  type Envelope,
  type SendResult,
  type SmtpError,
} from './smtpConnection';

const IDLE_TIMEOUT_MS = 5 * SECOND_MS;
const SLOWDOWN_DURATION_MS = MINUTE_MS;
const RELAY_BUSY_CODE = 421;

export interface BulkMessage {
  envelope: Envelope;
  /** The complete message, already encoded as 7-bit MIME. */
  source: string;
}

/**
 * The connections that the campaigns of one process share. Unlike nodemailer's pool, it
 * never repeats a message whose data may have reached the relay.
 */
export function createBulkPool(settings: Settings) {
  const limit = pLimit(settings.SMTP_CONNECTIONS);
  const dkimOptions = getDkimOptions(settings);
  const signer = dkimOptions && new DKIM(dkimOptions);
  const idleConnections: SMTPConnection[] = [];
  const idleTimer = setTimeout(closeIdleConnections, IDLE_TIMEOUT_MS).unref();
  const slowdownTimer = setTimeout(() => {
    limit.concurrency = settings.SMTP_CONNECTIONS;
  }, SLOWDOWN_DURATION_MS).unref();

  function closeIdleConnections() {
    idleConnections.splice(0).forEach(connection => connection.quit());
  }

  function createContentStream(source: string): Readable {
    const bytes = Buffer.from(source, 'latin1');
    if (signer) {
      return signer.sign(bytes);
    }
    const stream = new Readable();
    stream.push(bytes);
    stream.push(null);
    return stream;
  }

  async function sendOnConnection(
    connection: SMTPConnection,
    { envelope, source }: BulkMessage,
  ): Promise<SendResult> {
    const result = await transmitMessage(
      connection,
      envelope,
      createContentStream(source),
    );
    const isReusable =
      result.outcome === 'accepted' ||
      (result.outcome !== 'unavailable' && (await resetConnection(connection)));
    if (isReusable) {
      idleConnections.push(connection);
      idleTimer.refresh();
    } else {
      connection.close();
    }
    return result;
  }

  async function attemptDelivery(message: BulkMessage): Promise<SendResult> {
    const idleConnection = idleConnections.pop();
    if (idleConnection) {
      const result = await sendOnConnection(idleConnection, message);
      // Relays end a connection after a number of messages, so a new one may succeed.
      if (result.outcome !== 'unavailable') {
        return result;
      }
    }
    return openSmtpConnection(settings.SMTP_URL).then(
      connection => sendOnConnection(connection, message),
      (error: SmtpError) => ({ outcome: 'unavailable', error }),
    );
  }

  return {
    /** Waits for a free connection. `signal` cancels the message only until then. */
    sendMessage: (message: BulkMessage, signal: AbortSignal) =>
      limit(async (): Promise<SendResult> => {
        if (signal.aborted) {
          return { outcome: 'cancelled' };
        }
        const result = await attemptDelivery(message);
        if (result.error?.responseCode === RELAY_BUSY_CODE) {
          limit.concurrency = Math.max(1, limit.concurrency - 1);
          slowdownTimer.refresh();
        }
        return result;
      }),

    close() {
      clearTimeout(idleTimer);
      clearTimeout(slowdownTimer);
      closeIdleConnections();
    },
  };
}

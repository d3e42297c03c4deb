import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import type { Context } from '../../../platform/context';
import { getMailDomain } from '../../../platform/mail/dkim';
import type { StopFunction } from '../../../platform/module';
import { StartupError } from '../../../platform/startup';
import { receiveMailReport } from './receiveMailReport';

const MAX_CLIENT_COUNT = 50;
const CLOSE_TIMEOUT_MS = 2000;

function createReply(responseCode: number, message: string): Error {
  return Object.assign(new Error(message), { responseCode });
}

/** Receives bounces and complaints on BOUNCE_PORT. It stores and relays no message. */
export async function startBounceListener(
  context: Context,
): Promise<StopFunction | undefined> {
  const { settings, logger } = context;
  const { BOUNCE_PORT, BOUNCE_DOMAIN, MAIL_FROM } = settings;
  const host = settings.BOUNCE_HOST ?? settings.HOST;
  if (!BOUNCE_PORT) {
    return undefined;
  }

  const server = new SMTPServer({
    name: BOUNCE_DOMAIN,
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    maxClients: MAX_CLIENT_COUNT,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onRcptTo({ address }, _session, callback) {
      const isOwnAddress =
        getMailDomain(address) === BOUNCE_DOMAIN ||
        address.toLowerCase() === MAIL_FROM.address.toLowerCase();
      callback(isOwnAddress ? null : createReply(550, 'Relaying denied'));
    },
    onData(stream, { envelope }, callback) {
      receiveMailReport(context, stream, {
        envelopeRecipient: envelope.rcptTo[0]?.address,
      }).then(
        () => callback(),
        error => {
          logger.error({ error }, 'Failed to process a mail report');
          callback(createReply(451, 'Temporary failure, try again later'));
        },
      );
    },
  });
  server.on('error', error => logger.warn({ error }, 'Bounce listener error'));
  await once(server.listen(BOUNCE_PORT, host), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot listen on BOUNCE_HOST ${host} and BOUNCE_PORT ${BOUNCE_PORT}: ${error.code}.`,
      );
    },
  );
  return () => new Promise(resolve => server.close(resolve));
}

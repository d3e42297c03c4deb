import pino from 'pino';
import type { Services } from '../../server/src/platform/context';
import type { Settings } from '../../server/src/platform/settings';
import { createServices } from '../../server/src/services';
import { devReceiptVerifier } from './devReceiptVerifier';

export const DEV_ENVIRONMENT = {
  APP_SECRET: 'development-only-secret-never-use-in-production',
  MAIL_FROM: 'Worksprig <mail@worksprig.example>',
  SIGN_UP: 'open',
};

/** The real services, with the development stand-ins handed in. */
export function createDevServices(settings: Settings): Services {
  return {
    ...createServices(settings, new URL('./cpuWorker.mjs', import.meta.url)),
    // Unlike the production logger, this one prints error messages.
    logger: pino({
      level: 'warn',
      serializers: { error: pino.stdSerializers.err },
    }),
    receiptVerifier: devReceiptVerifier,
    // The development sender's domain has no DNS records, so nothing is looked up.
    dnsResolver: { resolveTxt: async () => [] },
    startingCredits: 500,
  };
}

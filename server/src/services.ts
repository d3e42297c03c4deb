import { Resolver } from 'node:dns/promises';
import type { Services } from './platform/context';
import { createCpuPool } from './platform/cpuPool';
import { createLogger } from './platform/logger';
import { createMailTransport } from './platform/mail/transport';
import type { Settings } from './platform/settings';
import { systemClock } from './platform/time/clock';

/** The real services. `cpuWorkerFile` is the compiled form of `cpuTasks.ts`. */
export function createServices(
  settings: Settings,
  cpuWorkerFile = new URL('./cpuTasks.js', import.meta.url),
): Services {
  return {
    clock: systemClock,
    logger: createLogger(),
    mailTransport: createMailTransport(settings),
    cpuPool: createCpuPool(cpuWorkerFile),
    dnsResolver: new Resolver({ timeout: 3000, tries: 2 }),
    startingCredits: 0,
  };
}

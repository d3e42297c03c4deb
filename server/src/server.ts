import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { RequestHandler } from 'express';
import { authenticate } from './flows/authenticate';
import type { Context, Services } from './platform/context';
import {
  createDatabase,
  createPool,
  migrateDatabase,
} from './platform/database/connection';
import { createHttpApp } from './platform/http/app';
import { startWorkers } from './platform/jobs/workers';
import type { StopFunction } from './platform/module';
import { createRateLimiter } from './platform/rateLimiter';
import type { Settings } from './platform/settings';
import { StartupError } from './platform/startup';
import { BINDINGS, JOBS, MODULES } from './registry';

const CONNECTION_COUNT = 12;
const RATE_LIMIT_CONNECTION_COUNT = 2;
const REQUEST_DRAIN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  context: Context;
  stop: StopFunction;
}

/** Connects to the database and migrates it. `stop` also closes `services`. */
export async function openContext(
  settings: Settings,
  services: Services,
): Promise<RunningServer> {
  const pool = createPool(
    settings.DATABASE_URL,
    CONNECTION_COUNT,
    services.logger,
  );
  const rateLimitPool = createPool(
    settings.DATABASE_URL,
    RATE_LIMIT_CONNECTION_COUNT,
    services.logger,
  );
  await migrateDatabase(pool);
  const rateLimiter = createRateLimiter(rateLimitPool, settings.APP_SECRET);
  return {
    context: {
      ...services,
      settings,
      db: createDatabase(pool),
      rateLimiter,
      bindings: BINDINGS,
    },
    async stop() {
      services.mailTransport.close();
      await Promise.all([
        services.cpuPool.close(),
        pool.end(),
        rateLimitPool.end(),
      ]);
    },
  };
}

async function startListening(
  server: Server,
  { HOST, PORT }: Settings,
): Promise<StopFunction> {
  // Longer than the idle timeout of common proxies, which otherwise reuse a closing connection.
  server.keepAliveTimeout = 65_000;
  await once(server.listen(PORT, HOST), 'listening').catch(
    (error: NodeJS.ErrnoException) => {
      throw new StartupError(
        `Cannot listen on HOST ${HOST} and PORT ${PORT}: ${error.code}.`,
      );
    },
  );
  return async () => {
    const idleTimer = setInterval(() => server.closeIdleConnections(), 100);
    const drainTimer = setTimeout(
      () => server.closeAllConnections(),
      REQUEST_DRAIN_TIMEOUT_MS,
    );
    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(drainTimer);
  };
}

export async function startServer(
  settings: Settings,
  services: Services,
  webAppHandler?: RequestHandler,
): Promise<RunningServer> {
  const { context, stop: closeContext } = await openContext(settings, services);
  const stopFunctions: (StopFunction | undefined)[] = [closeContext];

  if (settings.ROLE !== 'web') {
    stopFunctions.push(await startWorkers(context, JOBS));
    for (const serverModule of MODULES) {
      stopFunctions.push(await serverModule.startListener?.(context));
    }
  }
  if (settings.ROLE !== 'worker') {
    const app = createHttpApp(context, {
      modules: MODULES,
      authenticate,
      webAppHandler,
      onStop: stop => stopFunctions.push(stop),
    });
    stopFunctions.push(await startListening(createServer(app), settings));
  }

  return {
    context,
    async stop() {
      for (const stop of stopFunctions.toReversed()) {
        await stop?.();
      }
    },
  };
}

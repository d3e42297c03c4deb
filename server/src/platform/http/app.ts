import express, { type Express, type RequestHandler } from 'express';
import type { Context } from '../context';
import { NotFoundError } from '../errors';
import type { ServerModule, StopFunction } from '../module';
import { resolveServerPath } from '../paths';
import { createErrorHandler } from './errorHandler';
import { registerOperations, type Authenticate } from './routes';
import { setSecurityHeaders } from './securityHeaders';

interface HttpAppOptions {
  modules: readonly ServerModule[];
  authenticate: Authenticate;
  webAppHandler?: RequestHandler;
  onStop(stop: StopFunction): void;
}

export function createHttpApp(
  context: Context,
  { modules, authenticate, webAppHandler, onStop }: HttpAppOptions,
): Express {
  const app = express();
  app.set('trust proxy', context.settings.TRUST_PROXY);
  app.set('etag', false);
  for (const serverModule of modules) {
    serverModule.registerFirst?.(app, context, onStop);
  }
  app.use(setSecurityHeaders);

  app.use('/assets', express.static(resolveServerPath('assets')));
  for (const serverModule of modules) {
    serverModule.registerPages?.(app, context, onStop);
  }
  registerOperations(app, context, authenticate);
  if (webAppHandler) {
    app.get(/^\/(app)?$/, (_request, response) => response.redirect('/app/'));
    app.use('/app', webAppHandler);
  }
  app.use(() => {
    throw new NotFoundError('page');
  });
  app.use(createErrorHandler(context.logger));
  return app;
}

import type { RequestHandler } from 'express';
import getPort from 'get-port';
import { createServer as createViteServer } from 'vite';
import { loadEnvironmentFile } from '../../server/src/platform/settings';
import { runEntryPoint, stopOnSignal } from '../../server/src/platform/startup';
import { DEMO_OWNER_EMAIL } from './demo/demoWorkspace';
import { seedDemo } from './demo/seedDemo';
import { startDevStack } from './devStack';

async function createWebAppHandler(): Promise<RequestHandler> {
  const vite = await createViteServer({
    configFile: 'dev/web/vite.config.mts',
    server: { middlewareMode: true, hmr: { port: await getPort() } },
  });
  return (request, response, next) => {
    // Express strips the /app mount path, which Vite expects as its base.
    request.url = request.originalUrl;
    vite.middlewares(request, response, next);
  };
}

runEntryPoint(async () => {
  loadEnvironmentFile();
  const { context, inboxUrl, stop } = await startDevStack({
    createWebAppHandler,
    onMessage({ recipient, subject }) {
      if (subject?.includes('sign-in code')) {
        console.log(`${recipient}: ${subject}`);
      }
    },
  });
  stopOnSignal(stop);
  await seedDemo(context);
  console.log(`
Worksprig is running.
  App         ${context.settings.PUBLIC_URL}/app/
  API         ${context.settings.PUBLIC_URL}
  Inbox       ${inboxUrl}
  Model       ${context.settings.MODEL_URL}${process.env.MODEL_URL ? '' : ' (a scripted stand-in; set MODEL_URL for a real one)'}
  Test login  ${DEMO_OWNER_EMAIL} (its code appears here and in the inbox)
`);
});

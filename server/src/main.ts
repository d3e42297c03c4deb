import { createWebAppHandler } from './platform/http/webApp';
import { resolveServerPath } from './platform/paths';
import { loadEnvironmentFile, parseSettings } from './platform/settings';
import { runEntryPoint, stopOnSignal } from './platform/startup';
import { startServer } from './server';
import { createServices } from './services';

runEntryPoint(async () => {
  loadEnvironmentFile();
  const settings = parseSettings(process.env);
  const webAppHandler = createWebAppHandler(resolveServerPath('../dist/web'));
  const { context, stop } = await startServer(
    settings,
    createServices(settings),
    webAppHandler,
  );
  stopOnSignal(stop);
  context.logger.info(
    { role: settings.ROLE, url: settings.PUBLIC_URL },
    'Worksprig started',
  );
});

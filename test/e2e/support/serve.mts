import path from 'node:path';
import { buildDatabaseUrl, dropDatabase } from '../../../dev/server/databases';
import { seedDemo } from '../../../dev/server/demo/seedDemo';
import { startDevStack } from '../../../dev/server/devStack';
import { createWebAppHandler } from '../../../server/src/platform/http/webApp';
import { stopOnSignal } from '../../../server/src/platform/startup';

const databaseName = process.argv[2];
process.env.DATABASE_URL = buildDatabaseUrl(databaseName);

const stack = await startDevStack({
  createWebAppHandler: async () =>
    createWebAppHandler(path.resolve('dist/dev-web')),
});
stopOnSignal(async () => {
  await stack.stop();
  await dropDatabase(databaseName);
});
// Also stops when the test runner is killed.
process.on('disconnect', () => process.kill(process.pid));
await seedDemo(stack.context);
process.send?.('ready');

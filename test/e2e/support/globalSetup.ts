import { execSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import getPort from 'get-port';
import { buildDatabaseUrl } from '../../../dev/server/databases';

/** Builds the dev web entry, and serves it from the real server on a new database. */
export default async function startTestStack() {
  execSync('npm run --silent build:pages --workspace server', {
    stdio: 'inherit',
  });
  execSync('npx vite build --config dev/web/vite.config.mts --logLevel error', {
    stdio: 'inherit',
  });

  const [port, inboxPort] = [await getPort(), await getPort()];
  process.env.E2E_SERVER_URL = `http://localhost:${port}`;
  process.env.E2E_INBOX_URL = `http://localhost:${inboxPort}`;
  const databaseName = `worksprig_e2e_${randomUUID().slice(0, 8)}`;
  process.env.E2E_DATABASE_URL = buildDatabaseUrl(databaseName);
  const serverProcess = spawn(
    'node',
    ['--import', 'tsx', 'test/e2e/support/serve.mts', databaseName],
    {
      stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
      env: {
        ...process.env,
        TSX_TSCONFIG_PATH: 'server/tsconfig.json',
        PUBLIC_URL: process.env.E2E_SERVER_URL,
        PORT: String(port),
        INBOX_PORT: String(inboxPort),
        MODEL_URL: '',
      },
    },
  );
  const exited = once(serverProcess, 'exit');
  const [event] = await Promise.race([once(serverProcess, 'message'), exited]);
  if (event !== 'ready') {
    throw new Error(`The test server exited with code ${event}`);
  }

  return async () => {
    serverProcess.kill();
    await exited;
  };
}

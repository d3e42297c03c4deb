import { fork } from 'node:child_process';
import { once } from 'node:events';
import getPort from 'get-port';
import { afterAll } from 'vitest';
import { DEV_ENVIRONMENT } from '../../../dev/server/devServices';
import { createTestClient } from './testClient';

/** Starts another server process on the database of a test server, and returns a guest's client for it. */
export async function startSecondProcess({ context, inbox, url }) {
  const PORT = String(await getPort());
  const child = fork(new URL('./secondServer.mts', import.meta.url), {
    execArgv: ['--import', 'tsx'],
    env: {
      ...process.env,
      ...DEV_ENVIRONMENT,
      TSX_TSCONFIG_PATH: 'server/tsconfig.json',
      DATABASE_URL: context.settings.DATABASE_URL,
      PORT,
      PUBLIC_URL: url,
      SMTP_URL: inbox.smtpUrl,
      ROLE: 'web',
    },
  });
  const exited = once(child, 'exit');
  afterAll(async () => {
    child.kill();
    await exited;
  });
  const [event] = await Promise.race([once(child, 'message'), exited]);
  if (event !== 'ready') {
    throw new Error(`The second server exited with code ${event}`);
  }
  return createTestClient(`http://localhost:${PORT}`);
}

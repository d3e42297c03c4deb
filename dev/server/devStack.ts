import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { RequestHandler } from 'express';
import getPort from 'get-port';
import { parseSettings } from '../../server/src/platform/settings';
import { startServer } from '../../server/src/server';
import { ensureDatabase, getDevDatabaseName } from './databases';
import { createDevServices, DEV_ENVIRONMENT } from './devServices';
import { startInbox, type InboxMessage } from './inbox/inbox';
import { createInboxApp } from './inbox/inboxPages';
import { runDevScripts } from './model/devScripts';
import { startModelServer } from './model/modelServer';

const DEFAULT_PORT = '3000';
const PREFERRED_INBOX_PORT = 8025;

interface DevStackOptions {
  createWebAppHandler(): Promise<RequestHandler>;
  onMessage?(message: InboxMessage): void;
}

/** Starts the real server together with its stand-ins. */
export async function startDevStack({
  createWebAppHandler,
  onMessage,
}: DevStackOptions) {
  const DATABASE_URL = await ensureDatabase(getDevDatabaseName());
  const inbox = await startInbox(onMessage);
  const inboxServer = createInboxApp(inbox).listen(
    Number(
      process.env.INBOX_PORT ?? (await getPort({ port: PREFERRED_INBOX_PORT })),
    ),
    '127.0.0.1',
  );
  await once(inboxServer, 'listening');

  const modelStandIn = process.env.MODEL_URL
    ? undefined
    : await startModelServer(runDevScripts);

  const PORT = process.env.PORT || DEFAULT_PORT;
  const settings = parseSettings({
    ...DEV_ENVIRONMENT,
    PUBLIC_URL: `http://localhost:${PORT}`,
    ...process.env,
    PORT,
    DATABASE_URL,
    MODEL_URL: modelStandIn?.url ?? process.env.MODEL_URL,
    // Demo contacts must never be mailed through a real relay.
    SMTP_URL: inbox.smtpUrl,
  });
  const server = await startServer(
    settings,
    createDevServices(settings),
    await createWebAppHandler(),
  );

  return {
    context: server.context,
    inboxUrl: `http://localhost:${(inboxServer.address() as AddressInfo).port}`,
    async stop() {
      await server.stop();
      await inbox.close();
      inboxServer.close();
      modelStandIn?.close();
    },
  };
}

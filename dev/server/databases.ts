import { userInfo } from 'node:os';
import pg from 'pg';
import { StartupError } from '../../server/src/platform/startup';

const DEFAULT_DATABASE_NAME = 'worksprig_dev';

function getServerUrl(): URL {
  return new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
}

export function getDevDatabaseName(): string {
  return getServerUrl().pathname.slice(1) || DEFAULT_DATABASE_NAME;
}

/** The URL of `databaseName` on the PostgreSQL server that DATABASE_URL names. */
export function buildDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.username ||= process.env.PGUSER ?? userInfo().username;
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(text: string, values?: unknown[]) {
  const client = new pg.Client({
    connectionString: buildDatabaseUrl('postgres'),
    connectionTimeoutMillis: 20_000,
  });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${getServerUrl().host} (${error.message || error.code}). Start it, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and returns its URL. */
export async function ensureDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const existing = await runMaintenanceQuery(
    'select from pg_database where datname = $1',
    [databaseName],
  );
  if (existing.rowCount === 0) {
    await runMaintenanceQuery(
      `create database ${pg.escapeIdentifier(databaseName)} encoding 'UTF8' template ${pg.escapeIdentifier(templateName)}`,
    );
  }
  return buildDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`,
  );
}

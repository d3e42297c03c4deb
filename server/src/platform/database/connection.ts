import { userInfo } from 'node:os';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { runMigrations as runJobQueueMigrations } from 'graphile-worker';
import pg from 'pg';
import type { Logger } from 'pino';
import { silentQueueLogger } from '../jobs/queueLogger';
import { resolveServerPath } from '../paths';
import { StartupError } from '../startup';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

// Like psql, default to the operating-system user. pg reads only $USER, which containers leave unset.
pg.defaults.user ??= userInfo().username;

export function createPool(
  databaseUrl: string,
  maxConnections: number,
  logger: Logger,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: 15_000,
    // JIT compilation takes longer than any of our queries.
    options: '-c TimeZone=UTC -c jit=off',
  });
  // Without listeners, a dropped connection would crash the process.
  const logError = (error: Error) =>
    logger.warn({ error }, 'Database connection lost');
  pool.on('error', logError);
  pool.on('connect', client => client.on('error', logError));
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient) {
  return drizzle({ client, casing: 'snake_case' });
}

export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new StartupError(
      `Cannot connect to PostgreSQL at DATABASE_URL: ${error.message || error.code}.`,
    );
  });
  try {
    // Processes that start together migrate one at a time.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(createDatabase(client), {
      migrationsFolder: resolveServerPath('migrations'),
    });
    await runJobQueueMigrations({ pgPool: pool, logger: silentQueueLogger });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

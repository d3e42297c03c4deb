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
    // Detects a database host that vanished without closing its connections.
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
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

function wrapClient<Client extends pg.Pool | pg.PoolClient>(client: Client) {
  return drizzle({ client, casing: 'snake_case' });
}

export function createDatabase(pool: pg.Pool) {
  const database = wrapClient(pool);
  const databasesByClient = new WeakMap<pg.PoolClient, Database>();
  // Drizzle never releases a connection on which BEGIN fails, so each outage would shrink the pool.
  database.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      const clientDatabase =
        databasesByClient.get(client) ?? wrapClient(client);
      databasesByClient.set(client, clientDatabase);
      return await clientDatabase.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return database;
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
    await migrate(wrapClient(client), {
      migrationsFolder: resolveServerPath('migrations'),
    });
    await runJobQueueMigrations({ pgPool: pool, logger: silentQueueLogger });
  } finally {
    // Closing the connection releases the lock.
    client.release(true);
  }
}

import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  varchar,
} from 'drizzle-orm/pg-core';
import { instant } from './database/columns';

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    keyHash: text().primaryKey(),
    inputHash: text().notNull(),
    /** Null while the first request is in flight. */
    encryptedOutput: text(),
    expiresAt: instant().notNull(),
  },
  table => [index('idempotency_records_expiry').on(table.expiresAt)],
);

// rate-limiter-flexible defines these columns and their order.
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});

export const workerHeartbeats = pgTable('worker_heartbeats', {
  poolId: text().primaryKey(),
  seenAt: instant().notNull(),
});

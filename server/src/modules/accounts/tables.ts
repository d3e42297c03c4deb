import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  bytea,
  defineIdColumn,
  instant,
} from '../../platform/database/columns';

export const users = pgTable('users', {
  id: defineIdColumn().primaryKey(),
  email: text().notNull().unique(),
  name: text().notNull().default(''),
  timeZone: text().notNull().default('UTC'),
  referralCode: text()
    .notNull()
    .unique('users_referral_code')
    .default(sql`upper(right(gen_random_uuid()::text, 10))`),
  createdAt: instant().notNull(),
});

/** A reference to the user whose deletion also deletes the row. */
export function defineUserIdColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** One signed-in device. */
export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn().primaryKey(),
    userId: defineUserIdColumn(),
    deviceName: text().notNull(),
    createdAt: instant().notNull(),
    refreshedAt: instant().notNull(),
  },
  table => [index('sessions_user').on(table.userId)],
);

export const refreshTokens = pgTable(
  'refresh_tokens',
  {
    tokenHash: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    rotatedAt: instant(),
  },
  table => [index('refresh_tokens_session').on(table.sessionId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  /** A keyed hash of the purpose and the address. */
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: integer().notNull(),
  expiresAt: instant().notNull(),
  /** Set once used: the hash of the only idempotency key that may repeat the request. */
  replayKeyHash: text(),
});

/** Addresses that the operator has allowed to create an account. */
export const signUpInvitations = pgTable('sign_up_invitations', {
  email: text().primaryKey(),
  createdAt: instant().notNull(),
});

export const passkeys = pgTable(
  'passkeys',
  {
    id: defineIdColumn().primaryKey(),
    userId: defineUserIdColumn(),
    name: text().notNull(),
    credentialId: text().notNull().unique('passkeys_credential'),
    publicKey: bytea().notNull(),
    signCount: bigint({ mode: 'number' }).notNull(),
    /** Identifies the last sign-in request, which alone may be repeated. */
    replayKeyHash: text(),
    createdAt: instant().notNull(),
    lastUsedAt: instant(),
  },
  table => [index('passkeys_user').on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challengeHash: text().primaryKey(),
  /** The user who is adding a passkey. Null for a sign-in. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: instant().notNull(),
});

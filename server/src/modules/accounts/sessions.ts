import type { SessionGrant, User } from '@worksprig/core/accounts';
import { and, eq, inArray, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type Actor,
  type Context,
  type RequestContext,
} from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { definePreparedQuery } from '../../platform/database/queries';
import { UnauthorizedError } from '../../platform/errors';
import {
  DAY_MS,
  getInstant,
  HOUR_MS,
  MINUTE_MS,
} from '../../platform/time/clock';
import {
  decryptToken,
  encryptToken,
  generateToken,
  hashToken,
} from '../../platform/tokens';
import { readDeviceName } from './devices';
import {
  clearRefreshCookie,
  isCookieClient,
  readRefreshCookie,
  writeRefreshCookie,
} from './refreshCookie';
import { refreshTokens, sessions, users } from './tables';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

const SESSION_TOKEN_LIFETIME_MS = HOUR_MS;
const ROTATION_GRACE_MS = MINUTE_MS;
const TOKEN_PURPOSE = 'session';

const sessionTokenSchema = z.object({
  sessionId: z.string(),
  expiresAtMs: z.number(),
});

const prepareSessionQuery = definePreparedQuery(db =>
  db
    .select({ userId: users.id, timeZone: users.timeZone })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare('session_user'),
);

async function issueGrant(
  context: RequestContext,
  sessionId: string,
  user: User,
): Promise<SessionGrant> {
  const { db, clock, settings } = context;
  const refreshToken = generateToken();
  await db
    .insert(refreshTokens)
    .values({ tokenHash: hashToken(refreshToken), sessionId });
  const expiresAtMs = clock.now() + SESSION_TOKEN_LIFETIME_MS;
  const sessionToken = encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, {
    sessionId,
    expiresAtMs,
  });
  if (isCookieClient(context)) {
    writeRefreshCookie(context, refreshToken, SESSION_IDLE_TIMEOUT_MS);
    return { sessionToken, user };
  }
  return { sessionToken, refreshToken, user };
}

export async function createSession(
  context: RequestContext,
  user: User,
): Promise<SessionGrant> {
  const id = generateId();
  const now = getInstant(context.clock);
  await context.db.insert(sessions).values({
    id,
    userId: user.id,
    deviceName: readDeviceName(context),
    createdAt: now,
    refreshedAt: now,
  });
  return issueGrant(context, id, user);
}

function matchTokenSession(context: RequestContext, tokenHash: string) {
  return inArray(
    sessions.id,
    context.db
      .select({ id: refreshTokens.sessionId })
      .from(refreshTokens)
      .where(eq(refreshTokens.tokenHash, tokenHash)),
  );
}

function hashPresentedToken(
  context: RequestContext,
  input: { refreshToken?: string },
): string {
  return hashToken(input.refreshToken ?? readRefreshCookie(context) ?? '');
}

async function rotateRefreshToken(
  context: RequestContext,
  tokenHash: string,
): Promise<SessionGrant | undefined> {
  const { db, clock } = context;
  const [row] = await db
    .select({ session: sessions, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(matchTokenSession(context, tokenHash))
    .for('update', { of: sessions });
  const [token] = await db
    .select()
    .from(refreshTokens)
    .where(eq(refreshTokens.tokenHash, tokenHash));
  if (!row || !token) {
    return undefined;
  }
  const { session, user } = row;
  // Reuse after the grace period suggests that the token was stolen.
  const isReused =
    token.rotatedAt !== null &&
    token.rotatedAt < getInstant(clock, -ROTATION_GRACE_MS);
  if (
    isReused ||
    session.refreshedAt < getInstant(clock, -SESSION_IDLE_TIMEOUT_MS)
  ) {
    await db.delete(sessions).where(eq(sessions.id, session.id));
    return undefined;
  }
  const now = getInstant(clock);
  if (!token.rotatedAt) {
    await db
      .update(refreshTokens)
      .set({ rotatedAt: now })
      .where(
        and(
          eq(refreshTokens.sessionId, session.id),
          isNull(refreshTokens.rotatedAt),
        ),
      );
  }
  await db
    .update(sessions)
    .set({ refreshedAt: now })
    .where(eq(sessions.id, session.id));
  return issueGrant(context, session.id, user);
}

export async function refreshSession(
  context: RequestContext,
  input: { refreshToken?: string },
): Promise<SessionGrant> {
  const tokenHash = hashPresentedToken(context, input);
  const grant = await runInTransaction(context, transaction =>
    rotateRefreshToken(transaction, tokenHash),
  );
  if (!grant) {
    throw new UnauthorizedError(
      'Your sign-in has ended. Please sign in again.',
    );
  }
  return grant;
}

export async function endSession(
  context: RequestContext,
  input: { refreshToken?: string },
) {
  await context.db
    .delete(sessions)
    .where(matchTokenSession(context, hashPresentedToken(context, input)));
  clearRefreshCookie(context);
  return {};
}

export async function findSessionActor(
  { db, clock, settings }: Context,
  sessionToken: string,
): Promise<Actor | undefined> {
  const claims = decryptToken(
    settings.APP_SECRET,
    TOKEN_PURPOSE,
    sessionToken,
    sessionTokenSchema,
  );
  if (!claims || claims.expiresAtMs <= clock.now()) {
    return undefined;
  }
  const [user] = await prepareSessionQuery(db).execute({
    sessionId: claims.sessionId,
  });
  return user && { ...user, caller: 'app', credentialId: claims.sessionId };
}

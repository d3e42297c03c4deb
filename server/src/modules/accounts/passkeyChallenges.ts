import { and, eq, gt, isNull } from 'drizzle-orm';
import {
  requireHttp,
  type Context,
  type RequestContext,
} from '../../platform/context';
import { findDatabaseError } from '../../platform/database/queries';
import type { RateLimit } from '../../platform/rateLimiter';
import { getInstant, MINUTE_MS } from '../../platform/time/clock';
import { hashToken } from '../../platform/tokens';
import { passkeyChallenges } from './tables';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

const CHALLENGE_IP_LIMIT: RateLimit = {
  name: 'passkey-ip',
  maxCount: 500,
  windowMs: 15 * MINUTE_MS,
  message: 'Too many tries. Wait a while, then try again.',
};

/** `userId` is the user who is adding a passkey, and null for a sign-in. */
export async function storeChallenge(
  context: RequestContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const { db, clock, rateLimiter } = context;
  await rateLimiter.consume(
    CHALLENGE_IP_LIMIT,
    String(requireHttp(context).request.ip),
  );
  await db.insert(passkeyChallenges).values({
    challengeHash: hashToken(challenge),
    userId,
    expiresAt: getInstant(clock, CHALLENGE_LIFETIME_MS),
  });
}

/** Returns whether `challenge` was stored for `userId` and had not expired or been used. */
export async function consumeChallenge(
  { db, clock }: Context,
  challenge: string,
  userId: string | null,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challengeHash, hashToken(challenge)),
        userId
          ? eq(passkeyChallenges.userId, userId)
          : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, getInstant(clock)),
      ),
    );
  return rowCount === 1;
}

/** The WebAuthn library throws for any invalid response, and passes on errors from `consumeChallenge`. */
export function ignoreInvalidResponse(error: unknown): undefined {
  if (findDatabaseError(error)) {
    throw error;
  }
  return undefined;
}

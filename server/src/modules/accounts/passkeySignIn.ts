import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import type { PasskeyAssertion, User } from '@worksprig/core/accounts';
import { eq } from 'drizzle-orm';
import { requireHttp, type RequestContext } from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import { getInstant, MINUTE_MS } from '../../platform/time/clock';
import { generateToken, hashToken } from '../../platform/tokens';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  ignoreInvalidResponse,
  storeChallenge,
} from './passkeyChallenges';
import { getRelyingPartyId, listPasskeyOrigins } from './relyingParty';
import { passkeys } from './tables';
import { getUser } from './users';

const REPLAY_WINDOW_MS = MINUTE_MS;

function createInvalidPasskeyError(): ValidationError {
  return new ValidationError(
    {
      passkey:
        'That passkey didn’t work. Try again, or sign in with an emailed code.',
    },
    'invalid_passkey',
  );
}

export async function startPasskeySignIn(context: RequestContext) {
  const options = await generateAuthenticationOptions({
    rpID: getRelyingPartyId(context.settings),
    userVerification: 'required',
    timeout: CHALLENGE_LIFETIME_MS,
  });
  await storeChallenge(context, options.challenge, null);
  return { ...options };
}

/** Uses up the challenge of `assertion`, and returns the passkey's user. Call it in a transaction. */
export async function redeemPasskeyAssertion(
  context: RequestContext,
  assertion: PasskeyAssertion,
): Promise<User> {
  const { db, clock, settings } = context;
  const [passkey] = await db
    .select()
    .from(passkeys)
    .where(eq(passkeys.credentialId, assertion.id))
    .for('update');
  if (!passkey) {
    throw createInvalidPasskeyError();
  }

  const idempotencyKey =
    requireHttp(context).request.get('Idempotency-Key') || generateToken();
  const replayKeyHash = hashToken(
    `${idempotencyKey} ${assertion.response.signature}`,
  );
  const isRetry =
    passkey.replayKeyHash === replayKeyHash &&
    passkey.lastUsedAt !== null &&
    passkey.lastUsedAt > getInstant(clock, -REPLAY_WINDOW_MS);
  if (isRetry) {
    return getUser(context, passkey.userId);
  }

  const verification = await verifyAuthenticationResponse({
    response: assertion,
    credential: {
      id: passkey.credentialId,
      publicKey: new Uint8Array(passkey.publicKey),
      counter: passkey.signCount,
    },
    expectedChallenge: challenge => consumeChallenge(context, challenge, null),
    expectedOrigin: listPasskeyOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
  }).catch(ignoreInvalidResponse);
  if (!verification?.verified) {
    throw createInvalidPasskeyError();
  }
  await db
    .update(passkeys)
    .set({
      signCount: verification.authenticationInfo.newCounter,
      lastUsedAt: getInstant(clock),
      replayKeyHash,
    })
    .where(eq(passkeys.id, passkey.id));
  return getUser(context, passkey.userId);
}

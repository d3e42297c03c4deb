import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import {
  getUserName,
  type createPasskey as createPasskeyOperation,
} from '@worksprig/core/accounts';
import type { PageInput, ParsedInput } from '@worksprig/core/common';
import { and, eq } from 'drizzle-orm';
import type { UserContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  mapConstraintError,
  requireRow,
} from '../../platform/database/queries';
import { ConflictError, ValidationError } from '../../platform/errors';
import { buildAppUrl } from '../../platform/http/appUrl';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { getInstant } from '../../platform/time/clock';
import { readDeviceName } from './devices';
import { buildPasskeyAddedEmail } from './emails';
import {
  CHALLENGE_LIFETIME_MS,
  consumeChallenge,
  ignoreInvalidResponse,
  storeChallenge,
} from './passkeyChallenges';
import { getRelyingPartyId, listPasskeyOrigins } from './relyingParty';
import { passkeys } from './tables';
import { getUser } from './users';

function matchOwnPasskey({ actor }: UserContext, id: string) {
  return and(eq(passkeys.userId, actor.userId), eq(passkeys.id, id));
}

export async function startPasskeyRegistration(context: UserContext) {
  const user = await getUser(context, context.actor.userId);
  const options = await generateRegistrationOptions({
    rpName: 'Worksprig',
    rpID: getRelyingPartyId(context.settings),
    userID: Buffer.from(user.id),
    userName: user.email,
    userDisplayName: getUserName(user),
    timeout: CHALLENGE_LIFETIME_MS,
    excludeCredentials: await context.db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, user.id)),
    authenticatorSelection: {
      residentKey: 'required',
      userVerification: 'required',
    },
  });
  await storeChallenge(context, options.challenge, user.id);
  return { ...options };
}

export async function createPasskey(
  context: UserContext,
  input: ParsedInput<typeof createPasskeyOperation>,
) {
  const { db, clock, settings, actor } = context;
  const verification = await verifyRegistrationResponse({
    response: input.credential,
    expectedChallenge: challenge =>
      consumeChallenge(context, challenge, actor.userId),
    expectedOrigin: listPasskeyOrigins(settings),
    expectedRPID: getRelyingPartyId(settings),
  }).catch(ignoreInvalidResponse);
  if (!verification?.verified) {
    throw new ValidationError(
      { credential: 'This passkey couldn’t be checked. Please try again.' },
      'invalid_passkey',
    );
  }

  const { credential } = verification.registrationInfo;
  const name = input.name ?? readDeviceName(context);
  const rows = await db
    .insert(passkeys)
    .values({
      userId: actor.userId,
      name,
      credentialId: credential.id,
      publicKey: Buffer.from(credential.publicKey),
      signCount: credential.counter,
      createdAt: getInstant(clock),
    })
    .returning()
    .catch(
      mapConstraintError(
        'passkeys_credential',
        () =>
          new ConflictError(
            'passkey_exists',
            'This passkey has already been added.',
          ),
      ),
    );
  const user = await getUser(context, actor.userId);
  await enqueueUserEmail(context, {
    to: user.email,
    content: buildPasskeyAddedEmail({
      name,
      url: buildAppUrl(settings, '/settings/security'),
    }),
  });
  return requireRow(rows, 'passkey');
}

export function listPasskeys({ db, actor }: UserContext, page: PageInput) {
  return queryNewestRows(db, passkeys, eq(passkeys.userId, actor.userId), page);
}

export async function renamePasskey(
  context: UserContext,
  { id, name }: { id: string; name: string },
) {
  return requireRow(
    await context.db
      .update(passkeys)
      .set({ name })
      .where(matchOwnPasskey(context, id))
      .returning(),
    'passkey',
  );
}

export async function deletePasskey(
  context: UserContext,
  { id }: { id: string },
) {
  return requireRow(
    await context.db
      .delete(passkeys)
      .where(matchOwnPasskey(context, id))
      .returning(),
    'passkey',
  );
}

import {
  codeCredentialsSchema,
  verifySignIn,
  type CodeCredentials,
  type PasskeyAssertion,
  type User,
} from '@worksprig/core/accounts';
import {
  consumeSignUpInvitation,
  createSession,
  createUser,
  findUserByEmail,
  redeemOneTimeCode,
  redeemPasskeyAssertion,
} from '../modules/accounts';
import {
  assertAdmissionAvailable,
  createReferral,
  getReferrerId,
} from '../modules/referrals';
import { hasOpenInvitation } from '../modules/workspaces';
import { runInTransaction, type RequestContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { defineHandler } from '../platform/http/handler';
import { parseInput } from '../platform/http/input';

async function admitAddress(
  context: RequestContext,
  email: string,
  referrerId: string | undefined,
): Promise<void> {
  const isInvited =
    (await consumeSignUpInvitation(context, email)) ||
    (await hasOpenInvitation(context, email));
  if (isInvited || context.settings.SIGN_UP === 'open') {
    return;
  }
  if (!referrerId) {
    throw new ForbiddenError(
      'You need an invitation or a referral code to join.',
      'invitation_required',
    );
  }
  await assertAdmissionAvailable(context, referrerId);
}

async function signUpUser(
  context: RequestContext,
  { email, timeZone, referralCode }: CodeCredentials,
): Promise<User> {
  const referrerId = referralCode
    ? await getReferrerId(context, referralCode)
    : undefined;
  await admitAddress(context, email, referrerId);
  const user = await createUser(context, { email, timeZone });
  if (referrerId) {
    await createReferral(context, referrerId, user.id);
  }
  return user;
}

function signInWithCode(context: RequestContext, credentials: CodeCredentials) {
  const { email, code } = credentials;
  return redeemOneTimeCode(
    context,
    { purpose: 'sign-in', email, code },
    async transaction => {
      const user =
        (await findUserByEmail(transaction, email)) ??
        (await signUpUser(transaction, credentials));
      return createSession(transaction, user);
    },
  );
}

function signInWithPasskey(
  context: RequestContext,
  assertion: PasskeyAssertion,
) {
  return runInTransaction(context, async transaction =>
    createSession(
      transaction,
      await redeemPasskeyAssertion(transaction, assertion),
    ),
  );
}

export const signInHandler = defineHandler(
  verifySignIn,
  (context, input) =>
    input.passkey
      ? signInWithPasskey(context, input.passkey)
      : signInWithCode(context, parseInput(codeCredentialsSchema, input)),
  { managesTransactions: true, managesIdempotency: true },
);

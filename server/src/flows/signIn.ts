import { verifySignIn, type User } from '@worksprig/core/accounts';
import type { ParsedInput } from '@worksprig/core/common';
import {
  consumeSignUpInvitation,
  createSession,
  createUser,
  findUserByEmail,
  redeemOneTimeCode,
} from '../modules/accounts';
import type { RequestContext } from '../platform/context';
import { ForbiddenError } from '../platform/errors';
import { defineHandler } from '../platform/http/handler';

async function signUpUser(
  context: RequestContext,
  { email, timeZone }: ParsedInput<typeof verifySignIn>,
): Promise<User> {
  const isInvited = await consumeSignUpInvitation(context, email);
  if (context.settings.SIGN_UP === 'invite' && !isInvited) {
    throw new ForbiddenError(
      'You need an invitation or a referral code to join.',
      'invitation_required',
    );
  }
  return createUser(context, { email, timeZone });
}

export const signInHandler = defineHandler(
  verifySignIn,
  (context, input) =>
    redeemOneTimeCode(
      context,
      { purpose: 'sign-in', email: input.email, code: input.code },
      async transaction => {
        const user =
          (await findUserByEmail(transaction, input.email)) ??
          (await signUpUser(transaction, input));
        return createSession(transaction, user);
      },
    ),
  { managesTransactions: true, managesIdempotency: true },
);

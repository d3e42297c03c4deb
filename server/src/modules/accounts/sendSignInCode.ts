import type { RequestContext } from '../../platform/context';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { buildSignInCodeEmail } from './emails';
import { issueOneTimeCode } from './oneTimeCodes';

/** Never looks the address up, so known and unknown addresses get the same response. */
export async function sendSignInCode(
  context: RequestContext,
  { email }: { email: string },
) {
  const { code, expiresAt } = await issueOneTimeCode(context, {
    purpose: 'sign-in',
    email,
  });
  await enqueueUserEmail(context, {
    to: email,
    content: buildSignInCodeEmail({ code }),
    expiresAt,
  });
  return {};
}

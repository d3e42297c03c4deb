import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { buildAppUrl } from '../../platform/http/appUrl';
import { enqueueUserEmail } from '../../platform/mail/outbox';
import { getInstant } from '../../platform/time/clock';
import { buildSignUpInvitationEmail } from './emails';
import { signUpInvitations } from './tables';

export async function createSignUpInvitation(
  context: Context,
  email: string,
): Promise<void> {
  await context.db
    .insert(signUpInvitations)
    .values({ email, createdAt: getInstant(context.clock) })
    .onConflictDoNothing();
  const content = buildSignUpInvitationEmail({
    appUrl: buildAppUrl(context.settings, '/'),
  });
  await enqueueUserEmail(context, { to: email, content });
}

/** Returns whether `email` had an invitation. */
export async function consumeSignUpInvitation(
  { db }: Context,
  email: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(signUpInvitations)
    .where(eq(signUpInvitations.email, email));
  return rowCount === 1;
}

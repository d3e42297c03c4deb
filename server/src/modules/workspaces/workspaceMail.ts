import { eq } from 'drizzle-orm';
import type { Actor, WorkspaceContext } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { enqueueEmail, type Email } from '../../platform/mail/outbox';
import { buildUnsubscribeUrl } from '../../platform/mail/unsubscribeLink';
import type { RateLimit } from '../../platform/rateLimiter';
import { DAY_MS } from '../../platform/time/clock';
import { workspaces } from './tables';

function defineDailyLimit(
  name: string,
  maxCount: number,
  subjectLabel: string,
): RateLimit {
  return {
    name,
    maxCount,
    windowMs: DAY_MS,
    message: `${subjectLabel} reached today’s email limit. Please try again tomorrow.`,
  };
}

const RECIPIENT_LIMIT = defineDailyLimit(
  'free-mail-recipient',
  30,
  'This address has',
);
const USER_LIMIT = defineDailyLimit('free-mail-user', 300, 'You have');
const WORKSPACE_LIMIT = defineDailyLimit(
  'free-mail-workspace',
  2000,
  'This workspace has',
);

/**
 * Counts one message that costs no credits, and throws a 429 past a daily cap. Call it
 * wherever a request chooses the recipient, so that the server is no open relay.
 */
export async function consumeFreeMailQuota(
  context: WorkspaceContext & { actor?: Actor },
  recipient: string,
): Promise<void> {
  const { rateLimiter, workspace, actor } = context;
  // Anyone can create more workspaces, so those of one owner share their caps.
  await rateLimiter.consume(
    RECIPIENT_LIMIT,
    `${workspace.ownerId} ${recipient}`,
  );
  if (actor) {
    await rateLimiter.consume(USER_LIMIT, actor.userId);
  }
  await rateLimiter.consume(WORKSPACE_LIMIT, workspace.ownerId);
}

export async function getSenderIdentity({ db, workspace }: WorkspaceContext) {
  const rows = await db
    .select({
      name: workspaces.name,
      postalAddress: workspaces.postalAddress,
      replyTo: workspaces.replyTo,
    })
    .from(workspaces)
    .where(eq(workspaces.id, workspace.id));
  return requireRow(rows, 'workspace');
}

/** Mail from a workspace to a contact or guest. It is not marketing, so consent does not apply. */
export async function enqueueWorkspaceEmail(
  context: WorkspaceContext,
  email: Email,
): Promise<void> {
  const { name, postalAddress, replyTo } = await getSenderIdentity(context);
  const footer = {
    senderName: name,
    senderAddress: postalAddress || replyTo,
    unsubscribeUrl: buildUnsubscribeUrl(context.settings, {
      email: email.to,
      workspaceId: context.workspace.id,
    }),
    unsubscribeLabel: 'Unsubscribe from marketing emails',
  };
  await enqueueEmail(context, email, footer, replyTo);
}

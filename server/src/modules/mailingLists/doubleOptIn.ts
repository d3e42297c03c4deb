import type { Subscriber } from '@worksprig/core/mailingLists';
import { eq, gt, isNull, lt } from 'drizzle-orm';
import * as z from 'zod';
import type { Context, WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchWorkspace } from '../../platform/database/queries';
import { NotFoundError, RateLimitError } from '../../platform/errors';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import type { RateLimit } from '../../platform/rateLimiter';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import { decryptToken, encryptToken } from '../../platform/tokens';
import {
  buildAddressHash,
  confirmOptIn,
  findOrCreateContact,
  tagContacts,
} from '../contacts';
import {
  buildRecordValues,
  consumeFreeMailQuota,
  enqueueWorkspaceEmail,
} from '../workspaces';
import { buildListWelcomeEmail, buildOptInEmail } from './emails';
import { getMailingList } from './mailingLists';
import { optInRequests, type MailingListRow } from './tables';

const TOKEN_PURPOSE = 'opt-in';
const VALID_DAY_COUNT = 7;
const RECIPIENT_LIMIT: RateLimit = {
  name: 'opt-in-recipient',
  maxCount: 3,
  windowMs: DAY_MS,
  message: 'This address has had several confirmation emails today.',
};

const tokenSchema = z.object({
  workspaceId: z.string(),
  requestId: z.string(),
  email: z.string(),
  name: z.string(),
});

type OptInToken = z.infer<typeof tokenSchema>;
type OptInRequest = typeof optInRequests.$inferSelect;

async function consumeRecipientLimit(
  { rateLimiter }: Context,
  subject: string,
): Promise<boolean> {
  try {
    await rateLimiter.consume(RECIPIENT_LIMIT, subject);
    return true;
  } catch (error) {
    if (error instanceof RateLimitError) {
      return false;
    }
    throw error;
  }
}

/**
 * Mails a confirmation link. It neither reads nor changes a contact, so its result and
 * duration reveal nothing about the address. Does nothing if the list is not `active` or the
 * address has had its links for the day. Throws a 429 past the workspace's mail quota.
 */
export async function startDoubleOptIn(
  context: WorkspaceContext,
  list: Pick<MailingListRow, 'id' | 'name' | 'consentWording' | 'active'>,
  { email, name }: Subscriber,
): Promise<void> {
  const { db, clock, settings, workspace } = context;
  if (
    !list.active ||
    !(await consumeRecipientLimit(context, `${list.id} ${email}`))
  ) {
    return;
  }
  await consumeFreeMailQuota(context, email);
  const requestId = generateId();
  await db.insert(optInRequests).values({
    ...buildRecordValues(context),
    id: requestId,
    mailingListId: list.id,
    addressHash: buildAddressHash(context, email),
    consentWording: list.consentWording,
    expiresAt: getInstant(clock, VALID_DAY_COUNT * DAY_MS),
  });
  const token = encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, {
    workspaceId: workspace.id,
    requestId,
    email,
    name,
  } satisfies OptInToken);
  await enqueueWorkspaceEmail(context, {
    to: email,
    content: buildOptInEmail({
      listName: list.name,
      workspaceName: workspace.name,
      url: `${settings.PUBLIC_URL}/join/confirm/${token}`,
      validDayCount: VALID_DAY_COUNT,
    }),
  });
}

export function readOptInToken({ settings }: Context, text: string) {
  const token = decryptToken(
    settings.APP_SECRET,
    TOKEN_PURPOSE,
    text,
    tokenSchema,
  );
  if (!token) {
    throw new NotFoundError('link');
  }
  return token;
}

/** Returns undefined when the request has expired or its list is deleted. */
export async function findOptInRequest(
  context: WorkspaceContext,
  { requestId }: OptInToken,
): Promise<OptInRequest | undefined> {
  const [request] = await context.db
    .select()
    .from(optInRequests)
    .where(
      matchWorkspace(
        context,
        optInRequests,
        eq(optInRequests.id, requestId),
        gt(optInRequests.expiresAt, getInstant(context.clock)),
      ),
    );
  return request;
}

/** Subscribes the address, at most once per request. Must run inside a transaction. */
export async function completeDoubleOptIn(
  context: WorkspaceContext,
  request: OptInRequest,
  subscriber: Subscriber,
): Promise<void> {
  // Every open link of the address is used up, so none can lift a later unsubscribe.
  const confirmedRequests = await context.db
    .update(optInRequests)
    .set({ confirmedAt: getInstant(context.clock) })
    .where(
      matchWorkspace(
        context,
        optInRequests,
        eq(optInRequests.mailingListId, request.mailingListId),
        eq(optInRequests.addressHash, request.addressHash),
        isNull(optInRequests.confirmedAt),
      ),
    )
    .returning({ id: optInRequests.id });
  if (!confirmedRequests.some(({ id }) => id === request.id)) {
    return;
  }

  const list = await getMailingList(context, { id: request.mailingListId });
  const contact = await findOrCreateContact(context, subscriber);
  const wasSubscribed =
    contact.consent === 'opted_in' && contact.tags.includes(list.tag);
  await confirmOptIn(context, contact, {
    source: `Sign-up form “${list.name}”, confirmed by email`,
    wording: request.consentWording,
  });
  await tagContacts(context, {
    select: { ids: [contact.id] },
    add: [list.tag],
    remove: [],
  });
  if (list.welcomeEmail && !wasSubscribed) {
    await enqueueWorkspaceEmail(context, {
      to: contact.email,
      content: buildListWelcomeEmail(list.welcomeEmail),
    });
  }
}

export const sweepOptInRequestsJob = defineScheduledJob(
  'mailing_lists_sweep',
  HOURLY,
  async ({ db, clock }) => {
    await db
      .delete(optInRequests)
      .where(lt(optInRequests.expiresAt, getInstant(clock)));
  },
);

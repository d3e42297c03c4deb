import { formatNumber, type PageInput } from '@worksprig/core/common';
import { API_KEY_REQUESTS_PER_MINUTE } from '@worksprig/core/workspaces';
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { MemberContext, RequestContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  definePreparedQuery,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { UnauthorizedError } from '../../platform/errors';
import type { RateLimit } from '../../platform/rateLimiter';
import { getInstant, MINUTE_MS } from '../../platform/time/clock';
import { generateToken, hashToken } from '../../platform/tokens';
import { users } from '../accounts';
import { buildRecordValues, createMemberContext } from './contexts';
import { apiKeys } from './tables';

const SECRET_MARKER = 'worksprig_';
const PREFIX_LENGTH = SECRET_MARKER.length + 4;

const REQUEST_LIMIT: RateLimit = {
  name: 'api-key',
  maxCount: API_KEY_REQUESTS_PER_MINUTE,
  windowMs: MINUTE_MS,
  message: `An API key may make ${formatNumber(API_KEY_REQUESTS_PER_MINUTE)} requests a minute.`,
};

const prepareKeyQuery = definePreparedQuery(db =>
  db
    .select({ ...getTableColumns(apiKeys), timeZone: users.timeZone })
    .from(apiKeys)
    .innerJoin(users, eq(users.id, apiKeys.userId))
    .where(
      and(eq(apiKeys.hash, sql.placeholder('hash')), isNull(apiKeys.revokedAt)),
    )
    .prepare('api_key'),
);

/** The owner manages every key of the workspace, and a member only their own. */
function matchManagedKeys(context: MemberContext) {
  const { role, userId } = context.actor;
  return matchWorkspace(
    context,
    apiKeys,
    role === 'owner' ? undefined : eq(apiKeys.userId, userId),
  );
}

export function listApiKeys(context: MemberContext, page: PageInput) {
  return queryNewestRows(context.db, apiKeys, matchManagedKeys(context), page);
}

export async function createApiKey(
  context: MemberContext,
  fields: { id?: string; label: string },
) {
  const secret = SECRET_MARKER + generateToken();
  const rows = await context.db
    .insert(apiKeys)
    .values({
      ...buildRecordValues(context),
      ...fields,
      userId: context.actor.userId,
      prefix: secret.slice(0, PREFIX_LENGTH),
      hash: hashToken(secret),
    })
    .returning();
  return { ...requireRow(rows, 'API key'), secret };
}

export async function getApiKey(
  context: MemberContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .select()
    .from(apiKeys)
    .where(and(matchManagedKeys(context), eq(apiKeys.id, id)));
  return requireRow(rows, 'API key');
}

export async function renameApiKey(
  context: MemberContext,
  { id, label }: { id: string; label: string },
) {
  const rows = await context.db
    .update(apiKeys)
    .set({ label })
    .where(and(matchManagedKeys(context), eq(apiKeys.id, id)))
    .returning();
  return requireRow(rows, 'API key');
}

export async function revokeApiKey(
  context: MemberContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .update(apiKeys)
    .set({
      revokedAt: sql`coalesce(${apiKeys.revokedAt}, ${getInstant(context.clock)})`,
    })
    .where(and(matchManagedKeys(context), eq(apiKeys.id, id)))
    .returning();
  return requireRow(rows, 'API key');
}

export function isApiKeySecret(bearerToken: string): boolean {
  return bearerToken.startsWith(SECRET_MARKER);
}

/** A key acts in its own workspace, as the member who created it. */
export async function authenticateApiKey(
  context: RequestContext,
  secret: string,
): Promise<MemberContext> {
  const { db, clock, rateLimiter } = context;
  const [key] = await prepareKeyQuery(db).execute({ hash: hashToken(secret) });
  if (!key) {
    throw new UnauthorizedError('This API key is wrong or has been revoked.');
  }
  const { id, workspaceId, userId, timeZone, lastUsedAt } = key;
  await rateLimiter.consume(REQUEST_LIMIT, key.hash);
  // At most one write a minute, however busy the key is.
  if (!lastUsedAt || lastUsedAt < getInstant(clock, -MINUTE_MS)) {
    await db
      .update(apiKeys)
      .set({ lastUsedAt: getInstant(clock) })
      .where(eq(apiKeys.hash, key.hash));
  }
  return createMemberContext(
    {
      ...context,
      actor: { userId, timeZone, caller: 'key', credentialId: id },
    },
    workspaceId,
  );
}

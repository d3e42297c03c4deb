import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import {
  requireHttp,
  runInTransaction,
  type RequestContext,
} from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import type { RateLimit } from '../../platform/rateLimiter';
import { DAY_MS, getInstant, MINUTE_MS } from '../../platform/time/clock';
import { generateToken, hashToken, signText } from '../../platform/tokens';
import { oneTimeCodes } from './tables';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const REPLAY_WINDOW_MS = MINUTE_MS;
const MAX_FAILED_ATTEMPTS = 5;

const message = 'Too many tries. Wait a while, then ask for a new code.';
const ADDRESS_LIMIT: RateLimit = {
  name: 'code-address',
  maxCount: 10,
  windowMs: 15 * MINUTE_MS,
  message,
};
const DAILY_ADDRESS_LIMIT: RateLimit = {
  name: 'code-address-daily',
  maxCount: 40,
  windowMs: DAY_MS,
  message,
};
// Generous, because a whole office shares one IP.
const REQUEST_IP_LIMIT: RateLimit = {
  name: 'code-ip',
  maxCount: 500,
  windowMs: 15 * MINUTE_MS,
  message,
};
const ATTEMPT_IP_LIMIT: RateLimit = {
  name: 'code-attempt-ip',
  maxCount: 1000,
  windowMs: 15 * MINUTE_MS,
  message,
};

interface CodeSubject {
  purpose: 'sign-in' | 'delete-account';
  email: string;
}

function hashSubject(
  { settings }: RequestContext,
  { purpose, email }: CodeSubject,
  code = '',
): string {
  return signText(
    settings.APP_SECRET,
    'one-time-code',
    `${purpose} ${email} ${code}`,
  );
}

/** Returns a new code, which replaces any earlier one for `subject`. */
export async function issueOneTimeCode(
  context: RequestContext,
  subject: CodeSubject,
): Promise<{ code: string; expiresAt: string }> {
  const { db, clock, rateLimiter } = context;
  await rateLimiter.consume(
    REQUEST_IP_LIMIT,
    String(requireHttp(context).request.ip),
  );
  await rateLimiter.consume(ADDRESS_LIMIT, subject.email);
  await rateLimiter.consume(DAILY_ADDRESS_LIMIT, subject.email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const values = {
    codeHash: hashSubject(context, subject, code),
    failedAttemptCount: 0,
    expiresAt: getInstant(clock, CODE_LIFETIME_MS),
    replayKeyHash: null,
  };
  await db
    .insert(oneTimeCodes)
    .values({ subjectHash: hashSubject(context, subject), ...values })
    .onConflictDoUpdate({ target: oneTimeCodes.subjectHash, set: values });
  return { code, expiresAt: values.expiresAt };
}

async function consumeCode(
  context: RequestContext,
  subject: CodeSubject,
  code: string,
): Promise<boolean> {
  const { db, clock } = context;
  const isSubject = eq(oneTimeCodes.subjectHash, hashSubject(context, subject));
  const [record] = await db
    .select()
    .from(oneTimeCodes)
    .where(isSubject)
    .for('update');
  if (
    !record ||
    record.expiresAt <= getInstant(clock) ||
    record.failedAttemptCount >= MAX_FAILED_ATTEMPTS
  ) {
    return false;
  }
  if (record.codeHash !== hashSubject(context, subject, code)) {
    await db
      .update(oneTimeCodes)
      .set({ failedAttemptCount: record.failedAttemptCount + 1 })
      .where(isSubject);
    return false;
  }
  const replayKeyHash = hashToken(
    requireHttp(context).request.get('Idempotency-Key') || generateToken(),
  );
  if (record.replayKeyHash) {
    return record.replayKeyHash === replayKeyHash;
  }
  await db
    .update(oneTimeCodes)
    .set({ replayKeyHash, expiresAt: getInstant(clock, REPLAY_WINDOW_MS) })
    .where(isSubject);
  return true;
}

/**
 * Uses up `code` and runs `onValid` in one transaction. Call it outside a transaction,
 * so that a failed attempt is committed before the error is thrown.
 */
export async function redeemOneTimeCode<Result>(
  context: RequestContext,
  { code, ...subject }: CodeSubject & { code: string },
  onValid: (transaction: RequestContext) => Promise<Result>,
): Promise<Result> {
  await context.rateLimiter.consume(
    ATTEMPT_IP_LIMIT,
    String(requireHttp(context).request.ip),
  );
  const redemption = await runInTransaction(context, async transaction =>
    (await consumeCode(transaction, subject, code))
      ? { result: await onValid(transaction) }
      : undefined,
  );
  if (!redemption) {
    throw new ValidationError(
      {
        code: 'That code is wrong or has expired. Check it, or ask for a new one.',
      },
      'invalid_code',
    );
  }
  return redemption.result;
}

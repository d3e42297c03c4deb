import { and, eq, gt, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type Context,
  type RequestContext,
} from '../context';
import { RateLimitError, ValidationError } from '../errors';
import { idempotencyRecords } from '../tables';
import { DAY_MS, getInstant, SECOND_MS } from '../time/clock';
import { decryptToken, encryptToken, hashToken } from '../tokens';
import type { Handler } from './handler';

const RETENTION_MS = 30 * DAY_MS;
// How long the claim of a process that crashed outside a transaction blocks a retry.
const CLAIM_TIMEOUT_MS = 30 * SECOND_MS;
const CLAIM_RENEWAL_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the stored output for a repeated `scopedKey`, or undefined after claiming a new one. */
async function claimKey(
  { db, clock, settings }: Context,
  scopedKey: string,
  input: unknown,
): Promise<unknown> {
  const keyHash = hashToken(scopedKey);
  const inputHash = hashToken(scopedKey + JSON.stringify(input));
  const lock = await db.execute(
    sql`select where pg_try_advisory_xact_lock(hashtextextended(${keyHash}, 0))`,
  );
  const [record] = await db
    .select()
    .from(idempotencyRecords)
    .where(
      and(
        eq(idempotencyRecords.keyHash, keyHash),
        gt(idempotencyRecords.expiresAt, getInstant(clock)),
      ),
    );

  if (record && record.inputHash !== inputHash) {
    throw new ValidationError(
      { 'Idempotency-Key': 'This key was already used with different input.' },
      'idempotency_key_reused',
    );
  }
  if (record?.encryptedOutput) {
    return decryptToken(
      settings.APP_SECRET,
      scopedKey,
      record.encryptedOutput,
      z.unknown(),
    );
  }
  if (record || lock.rowCount === 0) {
    throw new RateLimitError(
      'This request is still being processed.',
      1,
      'request_in_flight',
    );
  }
  const claim = {
    inputHash,
    encryptedOutput: null,
    expiresAt: getInstant(clock, CLAIM_TIMEOUT_MS),
  };
  await db
    .insert(idempotencyRecords)
    .values({ keyHash, ...claim })
    .onConflictDoUpdate({ target: idempotencyRecords.keyHash, set: claim });
  return undefined;
}

/** The output is encrypted under the caller's key, which is stored only as a hash. */
async function storeOutput(
  { db, clock, settings }: Context,
  handler: Handler,
  scopedKey: string,
  output: unknown,
) {
  const { secretFields = [] } = handler.operation;
  const fields = Object.entries(output as object).filter(
    ([name]) => !secretFields.includes(name),
  );
  await db
    .update(idempotencyRecords)
    .set({
      encryptedOutput: encryptToken(
        settings.APP_SECRET,
        scopedKey,
        Object.fromEntries(fields),
      ),
      expiresAt: getInstant(clock, RETENTION_MS),
    })
    .where(eq(idempotencyRecords.keyHash, hashToken(scopedKey)));
}

function matchOpenClaim(scopedKey: string) {
  return and(
    eq(idempotencyRecords.keyHash, hashToken(scopedKey)),
    isNull(idempotencyRecords.encryptedOutput),
  );
}

async function renewClaim({ db, clock, logger }: Context, scopedKey: string) {
  await db
    .update(idempotencyRecords)
    .set({ expiresAt: getInstant(clock, CLAIM_TIMEOUT_MS) })
    .where(matchOpenClaim(scopedKey))
    .catch(error =>
      logger.warn({ error }, 'Idempotency claim was not renewed'),
    );
}

/** Calls `execute` at most once for `scopedKey`, and replays its output afterwards. */
export async function runIdempotently(
  context: RequestContext,
  {
    handler,
    scopedKey,
    input,
  }: { handler: Handler; scopedKey: string; input: unknown },
  execute: (executionContext: RequestContext) => Promise<unknown>,
): Promise<unknown> {
  const executeAndStore = async (executionContext: RequestContext) => {
    const output = await execute(executionContext);
    await storeOutput(executionContext, handler, scopedKey, output);
    return output;
  };

  if (!handler.managesTransactions) {
    // The claim commits or rolls back together with the work.
    return runInTransaction(
      context,
      async transaction =>
        (await claimKey(transaction, scopedKey, input)) ??
        executeAndStore(transaction),
    );
  }

  const storedOutput = await runInTransaction(context, transaction =>
    claimKey(transaction, scopedKey, input),
  );
  if (storedOutput) {
    return storedOutput;
  }
  const renewalTimer = setInterval(
    () => renewClaim(context, scopedKey),
    CLAIM_RENEWAL_INTERVAL_MS,
  );
  try {
    return await executeAndStore({
      ...context,
      storeIdempotentOutput: (transaction, output) =>
        storeOutput(
          transaction,
          handler,
          scopedKey,
          handler.operation.output.parse(output),
        ),
    });
  } catch (error) {
    // An output that committed before the error stays, and a retry receives it.
    await context.db
      .delete(idempotencyRecords)
      .where(matchOpenClaim(scopedKey));
    throw error;
  } finally {
    clearInterval(renewalTimer);
  }
}

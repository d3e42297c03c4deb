import { lte } from 'drizzle-orm';
import {
  runInTransaction,
  type Context,
  type WorkspaceContext,
} from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { getInstant, MINUTE_MS, SECOND_MS } from '../../platform/time/clock';
import { buildRecordValues } from '../workspaces';
import { InsufficientCreditsError, lockAvailableCredits } from './ledger';
import { creditHolds } from './tables';

export interface CreditHold {
  id: string;
  amount: number;
}

/** The instant by which a model call that starts now has settled, unless its process crashed. */
export function getSettlementDeadline({ clock, settings }: Context): string {
  return getInstant(
    clock,
    settings.MODEL_TIMEOUT_SECONDS * SECOND_MS + MINUTE_MS,
  );
}

/** Holds up to `maximum` credits. Throws a 402 when fewer than `minimum` are available. */
export function holdCredits(
  context: WorkspaceContext,
  { minimum, maximum }: { minimum: number; maximum: number },
): Promise<CreditHold> {
  return runInTransaction(context, async transaction => {
    const { db, clock } = transaction;
    const available = await lockAvailableCredits(transaction);
    if (available < minimum) {
      throw new InsufficientCreditsError(minimum, available);
    }
    await db
      .delete(creditHolds)
      .where(
        matchWorkspace(
          context,
          creditHolds,
          lte(creditHolds.expiresAt, getInstant(clock)),
        ),
      );
    const hold = { id: generateId(), amount: Math.min(maximum, available) };
    await db.insert(creditHolds).values({
      ...buildRecordValues(context),
      ...hold,
      expiresAt: getSettlementDeadline(context),
    });
    return hold;
  });
}

export async function releaseHold(
  context: WorkspaceContext,
  hold: CreditHold,
): Promise<void> {
  await context.db
    .delete(creditHolds)
    .where(matchRecord(context, creditHolds, hold.id));
}

/** Releases `hold` inside a transaction, and returns the most that the transaction may spend for it. */
export async function redeemHold(
  transaction: WorkspaceContext,
  hold: CreditHold,
): Promise<number> {
  // The balance is locked before the hold's row, in the same order as in `holdCredits`.
  await lockAvailableCredits(transaction);
  await releaseHold(transaction, hold);
  // The credits of an expired hold may have been spent elsewhere.
  return Math.min(hold.amount, await lockAvailableCredits(transaction));
}

export const sweepHoldsJob = defineScheduledJob(
  'credits_sweep',
  HOURLY,
  async ({ db, clock }) => {
    await db
      .delete(creditHolds)
      .where(lte(creditHolds.expiresAt, getInstant(clock)));
  },
);

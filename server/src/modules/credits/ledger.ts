import { formatCount, type PageInput } from '@worksprig/core/common';
import type { LedgerReason } from '@worksprig/core/credits';
import { eq, gt, sql, sum } from 'drizzle-orm';
import {
  runInTransaction,
  type Actor,
  type WorkspaceContext,
} from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import { matchWorkspace, requireRow } from '../../platform/database/queries';
import { ProblemError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import { buildRecordValues, workspaces } from '../workspaces';
import { creditHolds, ledgerEntries } from './tables';

type LedgerContext = WorkspaceContext & { actor?: Actor };

export interface CreditChange {
  /** A positive number of credits. */
  amount: number;
  reason: LedgerReason;
  description: string;
  /** A second change with the same key is ignored. */
  uniqueKey?: string;
}

export class InsufficientCreditsError extends ProblemError {
  constructor(required: number, available: number) {
    const detail = `This needs ${formatCount(required, 'credit')}, and the workspace has ${available} available.`;
    super(402, 'insufficient_credits', detail, { required, available });
  }
}

function selectBalance({ db, workspace }: WorkspaceContext) {
  return db
    .select({ balance: workspaces.creditBalance })
    .from(workspaces)
    .where(eq(workspaces.id, workspace.id));
}

export async function getBalance(context: WorkspaceContext): Promise<number> {
  return requireRow(await selectBalance(context), 'workspace').balance;
}

/** Locks the balance until the transaction ends, and returns the part that is not on hold. */
export async function lockAvailableCredits(
  context: WorkspaceContext,
): Promise<number> {
  const { balance } = requireRow(
    await selectBalance(context).for('no key update'),
    'workspace',
  );
  const [holds] = await context.db
    .select({ total: sum(creditHolds.amount) })
    .from(creditHolds)
    .where(
      matchWorkspace(
        context,
        creditHolds,
        gt(creditHolds.expiresAt, getInstant(context.clock)),
      ),
    );
  return balance - Number(holds?.total ?? 0);
}

/** The only writer of the ledger and the balance. Returns false when `uniqueKey` was already used. */
function appendEntry(
  context: LedgerContext,
  delta: number,
  { reason, description, uniqueKey }: CreditChange,
): Promise<boolean> {
  return runInTransaction(context, async transaction => {
    const { db, workspace, actor } = transaction;
    const available = await lockAvailableCredits(transaction);
    const { rowCount } = await db
      .insert(ledgerEntries)
      .values({
        ...buildRecordValues(transaction),
        delta,
        reason,
        description,
        uniqueKey,
        userId: actor?.userId,
      })
      .onConflictDoNothing({ target: ledgerEntries.uniqueKey });
    if (rowCount === 0) {
      return false;
    }
    if (available + delta < 0) {
      throw new InsufficientCreditsError(-delta, available);
    }
    await db
      .update(workspaces)
      .set({ creditBalance: sql`${workspaces.creditBalance} + ${delta}` })
      .where(eq(workspaces.id, workspace.id));
    return true;
  });
}

export function addCredits(
  context: LedgerContext,
  change: CreditChange,
): Promise<boolean> {
  return appendEntry(context, change.amount, change);
}

/** Throws a 402, and writes nothing, when too few credits are available. */
export function spendCredits(
  context: LedgerContext,
  change: CreditChange,
): Promise<boolean> {
  return appendEntry(context, -change.amount, change);
}

export async function listLedgerEntries(
  context: WorkspaceContext,
  pageInput: PageInput,
) {
  const page = await queryNewestRows(
    context.db,
    ledgerEntries,
    matchWorkspace(context, ledgerEntries),
    pageInput,
  );
  return {
    ...page,
    items: page.items.map(entry => ({ ...entry, at: entry.createdAt })),
  };
}

import { and, eq, type Column, type SQL } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import {
  matchIds,
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { getInstant } from '../../platform/time/clock';
import {
  agreements,
  signers,
  type AgreementRecord,
  type AgreementRow,
  type SignerRow,
} from './tables';

interface LoadOptions {
  condition?: SQL;
  /** Every change takes this row lock first, so that signing, voiding and expiry cannot interleave. */
  isForUpdate?: boolean;
}

export function listSigners(
  context: WorkspaceContext,
  agreementIds: string[],
): Promise<SignerRow[]> {
  return context.db
    .select()
    .from(signers)
    .where(
      matchWorkspace(
        context,
        signers,
        matchIds(signers.agreementId, agreementIds),
      ),
    )
    .orderBy(signers.order);
}

/** Does not check who may see the agreement, unless `condition` does. */
export async function loadAgreement(
  context: WorkspaceContext,
  id: string,
  { condition, isForUpdate }: LoadOptions = {},
): Promise<AgreementRecord> {
  const query = context.db
    .select()
    .from(agreements)
    .where(and(matchRecord(context, agreements, id), condition));
  const row = requireRow(
    await (isForUpdate ? query.for('update') : query),
    'agreement',
  );
  return { ...row, signers: await listSigners(context, [id]) };
}

export async function updateAgreementRow(
  context: WorkspaceContext,
  id: string,
  changes: Partial<AgreementRow>,
): Promise<void> {
  await context.db
    .update(agreements)
    .set({ ...changes, updatedAt: getInstant(context.clock) })
    .where(matchRecord(context, agreements, id));
}

export async function updateSignerRow(
  context: WorkspaceContext,
  signer: SignerRow,
  changes: Partial<SignerRow>,
): Promise<void> {
  await context.db
    .update(signers)
    .set(changes)
    .where(
      and(
        matchRecord(context, signers, signer.id),
        eq(signers.agreementId, signer.agreementId),
      ),
    );
}

/** Matches the rows of `table` that belong to `signer`, which is a row or, in a join, the table. */
export function matchSigner(
  table: Record<'workspaceId' | 'agreementId' | 'signerId', Column>,
  signer: SignerRow | typeof signers,
): SQL | undefined {
  return and(
    eq(table.workspaceId, signer.workspaceId),
    eq(table.agreementId, signer.agreementId),
    eq(table.signerId, signer.id),
  );
}

export const IS_SIGNER_OF_AGREEMENT = and(
  eq(signers.workspaceId, agreements.workspaceId),
  eq(signers.agreementId, agreements.id),
);

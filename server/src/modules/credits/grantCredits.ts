import type { WorkspaceContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { addCredits } from './ledger';

/** An operator's grant. It is recorded as a purchase, but qualifies no referral. */
export async function grantCredits(
  context: WorkspaceContext,
  amount: number,
): Promise<void> {
  await addCredits(context, {
    amount,
    reason: 'purchase',
    description: 'Granted by the operator',
    uniqueKey: `operator:${generateId()}`,
  });
}

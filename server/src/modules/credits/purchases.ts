import type { ParsedInput } from '@worksprig/core/common';
import type { createPurchase, Product } from '@worksprig/core/credits';
import { eq } from 'drizzle-orm';
import type { Context, MemberContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import { ConflictError, ValidationError } from '../../platform/errors';
import { hashToken } from '../../platform/tokens';
import { workspaces } from '../workspaces';
import { CATALOGUE } from './catalogue';
import { addCredits } from './ledger';
import { ledgerEntries, usedReceipts } from './tables';

interface VerifiedPurchase {
  product: Product;
  transactionId: string;
}

/** May call the store, so call it outside a transaction. */
export async function verifyPurchase(
  { receiptVerifier }: Context,
  { productId, receipt }: ParsedInput<typeof createPurchase>,
): Promise<VerifiedPurchase> {
  const product = CATALOGUE.find(({ id }) => id === productId);
  if (!product) {
    throw new ValidationError({ productId: 'This product isn’t on sale.' });
  }
  const verified = await receiptVerifier?.verifyReceipt(receipt);
  if (verified?.productId !== product.id) {
    throw new ValidationError(
      { receipt: 'This purchase couldn’t be confirmed with the store.' },
      'receipt_not_verified',
    );
  }
  return { product, transactionId: verified.transactionId };
}

/** Returns false when this workspace already has the purchase, and throws a 409 when another does. */
export async function recordPurchase(
  context: MemberContext,
  { product, transactionId }: VerifiedPurchase,
): Promise<boolean> {
  const { db, workspace } = context;
  const transactionHash = hashToken(transactionId);
  const uniqueKey = `receipt:${transactionHash}`;
  const { rowCount } = await db
    .insert(usedReceipts)
    .values({ transactionHash })
    .onConflictDoNothing();
  if (rowCount === 0) {
    const ownEntryCount = await db.$count(
      ledgerEntries,
      matchWorkspace(
        context,
        ledgerEntries,
        eq(ledgerEntries.uniqueKey, uniqueKey),
      ),
    );
    if (ownEntryCount === 0) {
      throw new ConflictError(
        'receipt_used',
        'This purchase was already added to another workspace.',
      );
    }
    return false;
  }
  await addCredits(context, {
    amount: product.credits,
    reason: 'purchase',
    description: product.name,
    uniqueKey,
  });
  if (product.plan) {
    await db
      .update(workspaces)
      .set({ plan: product.plan })
      .where(eq(workspaces.id, workspace.id));
  }
  return true;
}

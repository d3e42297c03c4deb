import { hasErrorCode, hasStatus } from '@worksprig/core/client';
import { createPurchase } from '@worksprig/core/credits';
import type { CallOperation } from '../api/clients';
import type { Billing } from '../services/billing';

/** Sends each of the store's receipts to the server. One that is refused does not stop the rest. */
export async function restorePurchases(billing: Billing, call: CallOperation) {
  let creditsAdded = 0;
  let unverifiedCount = 0;
  for (const purchase of await billing.restore()) {
    try {
      creditsAdded += (await call(createPurchase, purchase)).creditsAdded;
    } catch (error) {
      if (hasStatus(error, 422)) {
        unverifiedCount++;
      } else if (!hasErrorCode(error, 'receipt_used')) {
        throw error;
      }
    }
  }
  return { creditsAdded, unverifiedCount };
}

import { createPurchase } from '@worksprig/core/credits';
import {
  getBalance,
  recordPurchase,
  verifyPurchase,
} from '../../modules/credits';
import { qualifyReferral } from '../../modules/referrals';
import { runInTransaction } from '../../platform/context';
import { defineHandler } from '../../platform/http/handler';

export const purchaseHandler = defineHandler(
  createPurchase,
  async (context, input) => {
    const purchase = await verifyPurchase(context, input);
    return runInTransaction(context, async transaction => {
      const isNewPurchase = await recordPurchase(transaction, purchase);
      if (isNewPurchase) {
        await qualifyReferral(transaction);
      }
      return {
        creditsAdded: isNewPurchase ? purchase.product.credits : 0,
        balance: await getBalance(transaction),
      };
    });
  },
  { managesTransactions: true },
);

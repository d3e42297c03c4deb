import { useQuery } from '@tanstack/react-query';
import { formatCount } from '@worksprig/core/common';
import {
  createPurchase,
  listProducts,
  type Product,
} from '@worksprig/core/credits';
import { useState } from 'react';
import { showErrorToast, showToast } from '../../components/ui/ToastHost';
import { useDataScope } from '../../context/DataScopeProvider';
import type { Billing, Purchase } from '../../services/billing';
import { restorePurchases } from '../../usecases/restorePurchases';
import { useAction } from '../useAction';

export type Offer = Product & { price: string };

/** The products that both the server and the store know. */
export function useOffers(billing: Billing) {
  const { read } = useDataScope();
  return useQuery({
    queryKey: ['offers'],
    async queryFn(): Promise<Offer[]> {
      const [catalogue, storeProducts] = await Promise.all([
        read(listProducts, {}),
        billing.listProducts(),
      ]);
      return catalogue.items.flatMap(product => {
        const storeProduct = storeProducts.find(
          ({ productId }) => productId === product.id,
        );
        return storeProduct ? [{ ...product, price: storeProduct.price }] : [];
      });
    },
  });
}

export function usePurchases(billing: Billing) {
  const { call, refreshQueries } = useDataScope();
  const [chosenProductId, setChosenProductId] = useState<string>();
  const [hasUndeliveredPurchase, setHasUndeliveredPurchase] = useState(false);

  async function deliverPurchase(purchase: Purchase) {
    try {
      const { balance } = await call(createPurchase, purchase);
      showToast(`You now have ${formatCount(balance, 'credit')}`);
    } catch (error) {
      setHasUndeliveredPurchase(true);
      throw error;
    } finally {
      refreshQueries();
    }
  }

  const buy = useAction(async (productId: string) => {
    setChosenProductId(productId);
    const result = await billing.purchase(productId);
    if (result.status === 'purchased') {
      await deliverPurchase(result.purchase);
    } else if (result.status === 'refused') {
      showErrorToast('The payment was refused. Nothing was charged.');
    } else {
      showToast('Purchase cancelled. Nothing was charged.');
    }
  });

  const restore = useAction(async () => {
    const { creditsAdded, unverifiedCount } = await restorePurchases(
      billing,
      call,
    ).finally(refreshQueries);
    setHasUndeliveredPurchase(unverifiedCount > 0);
    if (unverifiedCount > 0) {
      showErrorToast(
        `${formatCount(unverifiedCount, 'purchase')} couldn’t be confirmed with the store.`,
      );
    } else {
      showToast(
        creditsAdded > 0
          ? `${formatCount(creditsAdded, 'credit')} restored`
          : 'There’s nothing to restore',
      );
    }
  });

  return {
    buyProduct: buy.run,
    pendingProductId: buy.isPending ? chosenProductId : undefined,
    restore,
    hasUndeliveredPurchase,
  };
}

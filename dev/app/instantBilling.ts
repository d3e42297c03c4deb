import AsyncStorage from '@react-native-async-storage/async-storage';
import { generateId } from '../../src/api/generateId';
import { buildStorageKey, readJson } from '../../src/repositories/storage';
import type { Billing, Purchase } from '../../src/services/billing';

export const BILLING_FAILURES = ['refused', 'cancelled'] as const;

const PURCHASES_KEY = buildStorageKey('dev-billing', 'purchases');

const STORE_PRODUCTS = [
  { productId: 'credits_500', price: '£4.99' },
  { productId: 'credits_2000', price: '£17.99' },
  { productId: 'credits_10000', price: '£79.99' },
  { productId: 'pro', price: '£24.99' },
  { productId: 'team', price: '£99.99' },
];

async function readPurchases(): Promise<Purchase[]> {
  return (await readJson<Purchase[]>(PURCHASES_KEY)) ?? [];
}

/** A store that grants every purchase at once, or ends each one with `failure`. */
export function createInstantBilling(
  failure?: (typeof BILLING_FAILURES)[number],
): Billing {
  return {
    listProducts: async () => STORE_PRODUCTS,
    async purchase(productId) {
      if (failure) {
        return { status: failure };
      }
      const purchase = {
        productId,
        receipt: `dev:${productId}:${generateId()}`,
      };
      await AsyncStorage.setItem(
        PURCHASES_KEY,
        JSON.stringify([...(await readPurchases()), purchase]),
      );
      return { status: 'purchased', purchase };
    },
    restore: readPurchases,
  };
}

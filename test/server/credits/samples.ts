import { randomUUID } from 'node:crypto';

export function buildPurchase(productId = 'credits_500') {
  return { productId, receipt: `dev:${productId}:${randomUUID()}` };
}

export const operationSamples = { credits_purchase: () => buildPurchase() };

import * as z from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  definePage,
  defineRequiredText,
  emptySchema,
  pageInputSchema,
} from '../common';
import { ledgerEntrySchema, productSchema } from './schemas';

export const getCredits = defineOperation({
  name: 'credits_get',
  summary: 'Read the credit balance',
  method: 'GET',
  path: '/credits',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: emptySchema,
  output: z.object({ balance: z.number().int() }),
});

export const listLedgerEntries = defineOperation({
  name: 'credits_ledger',
  summary: 'List ledger entries, newest first',
  method: 'GET',
  path: '/credits/ledger',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(ledgerEntrySchema),
});

export const listProducts = defineOperation({
  name: 'credits_products',
  summary: 'List the credit packs and plans',
  method: 'GET',
  path: '/credits/products',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: emptySchema,
  output: z.object({ items: z.array(productSchema) }),
});

export const createPurchase = defineOperation({
  name: 'credits_purchase',
  summary: 'Verify a store receipt and add its credits, once',
  method: 'POST',
  path: '/credits/purchases',
  access: 'owner',
  effect: 'write',
  input: z.object({
    productId: defineRequiredText(100),
    receipt: defineRequiredText(100_000),
  }),
  output: z.object({
    /** Zero when the workspace already had this purchase. */
    creditsAdded: z.number().int(),
    balance: z.number().int(),
  }),
});

import * as z from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  definePage,
  emptySchema,
  pageInputSchema,
} from '../common';
import { ledgerEntrySchema } from './schemas';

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

import * as operations from '@worksprig/core/credits';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { CATALOGUE } from './catalogue';
import { sweepHoldsJob } from './holds';
import { getBalance, listLedgerEntries } from './ledger';

export const creditsModule: ServerModule = {
  handlers: [
    defineHandler(operations.getCredits, async context => ({
      balance: await getBalance(context),
    })),
    defineHandler(operations.listLedgerEntries, listLedgerEntries),
    defineHandler(operations.listProducts, async () => ({ items: CATALOGUE })),
  ],
  jobs: [sweepHoldsJob],
};

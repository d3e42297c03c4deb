import * as operations from '@worksprig/core/accounts';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { sweepAccountsJob } from './jobs';
import { sendSignInCode } from './sendSignInCode';
import { endSession, refreshSession } from './sessions';
import { getUser, updateProfile } from './users';

export const accountsModule: ServerModule = {
  handlers: [
    defineHandler(operations.requestSignInCode, sendSignInCode),
    defineHandler(operations.refreshSession, refreshSession, {
      managesTransactions: true,
      managesIdempotency: true,
    }),
    defineHandler(operations.endSession, endSession),
    defineHandler(operations.getProfile, context =>
      getUser(context, context.actor.userId),
    ),
    defineHandler(operations.updateProfile, updateProfile),
  ],
  jobs: [sweepAccountsJob],
};

import * as operations from '@worksprig/core/referrals';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { listReferrals } from './referrals';
import { payWaitingRewardsJob } from './rewards';

export const referralsModule: ServerModule = {
  handlers: [defineHandler(operations.listReferrals, listReferrals)],
  jobs: [payWaitingRewardsJob],
};

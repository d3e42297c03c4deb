import * as operations from '@worksprig/core/privacy';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { deleteAccount, recordFormerMember } from './deleteAccount';
import { registerDeleteAccountRoutes } from './deleteAccountRoutes';
import { deleteWorkspace } from './deleteWorkspace';
import { eraseMentionsJob } from './eraseMentions';
import { purgeJob, resumeDeletionsJob } from './purge';

export const deletionFlow: ServerModule = {
  handlers: [
    defineHandler(operations.deleteAccount, deleteAccount),
    defineHandler(operations.deleteWorkspace, deleteWorkspace),
  ],
  jobs: [purgeJob, eraseMentionsJob, resumeDeletionsJob],
  registerPages: registerDeleteAccountRoutes,
  reassignMemberRecords: recordFormerMember,
};

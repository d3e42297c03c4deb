import * as operations from '@worksprig/core/mailingLists';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { registerConfirmationRoutes } from './confirmationRoutes';
import { sweepOptInRequestsJob } from './doubleOptIn';
import { ensureListSegment } from './ensureListSegment';
import { registerJoinRoutes } from './joinRoutes';
import {
  addListDetails,
  createMailingList,
  deleteMailingList,
  getMailingList,
  listMailingLists,
  updateMailingList,
} from './mailingLists';

export const mailingListsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listMailingLists, listMailingLists),
    defineHandler(operations.getMailingList, async (context, input) =>
      addListDetails(context, await getMailingList(context, input)),
    ),
    defineHandler(operations.createMailingList, createMailingList),
    defineHandler(operations.updateMailingList, updateMailingList),
    defineHandler(operations.deleteMailingList, deleteMailingList),
    defineHandler(operations.ensureMailingListSegment, ensureListSegment),
  ],
  jobs: [sweepOptInRequestsJob],
  registerPages(router, context) {
    registerJoinRoutes(router, context);
    registerConfirmationRoutes(router, context);
  },
};

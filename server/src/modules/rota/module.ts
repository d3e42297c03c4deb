import * as operations from '@worksprig/core/rota';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { copyPreviousWeek } from './copyPreviousWeek';
import { registerFeedRoute } from './feedRoute';
import { shiftNoticeJob } from './notices';
import { getShift, listRotas, listShifts } from './readShifts';
import { registerResponseRoutes } from './responseRoutes';
import {
  createShift,
  createShifts,
  deleteShift,
  releaseMemberShifts,
  respondToShift,
  updateShift,
} from './writeShifts';

export const rotaModule: ServerModule = {
  handlers: [
    defineHandler(operations.listRotas, listRotas),
    defineHandler(operations.listShifts, listShifts),
    defineHandler(operations.getShift, getShift),
    defineHandler(operations.createShift, createShift),
    defineHandler(operations.createShifts, createShifts),
    defineHandler(operations.copyPreviousWeek, copyPreviousWeek),
    defineHandler(operations.updateShift, updateShift),
    defineHandler(operations.deleteShift, deleteShift),
    defineHandler(operations.acceptShift, (context, { id }) =>
      respondToShift(context, {
        id,
        userId: context.actor.userId,
        status: 'accepted',
      }),
    ),
    defineHandler(operations.declineShift, (context, { id }) =>
      respondToShift(context, {
        id,
        userId: context.actor.userId,
        status: 'declined',
      }),
    ),
  ],
  jobs: [shiftNoticeJob],
  registerPages(router, context) {
    registerResponseRoutes(router, context);
    registerFeedRoute(router, context);
  },
  reassignMemberRecords: releaseMemberShifts,
};

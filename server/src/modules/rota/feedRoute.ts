import type { Shift } from '@worksprig/core/rota';
import type { Router } from 'express';
import { ICalEventStatus, type ICalEventData } from 'ical-generator';
import type { Context } from '../../platform/context';
import { DAY_MS, getInstant } from '../../platform/time/clock';
import {
  getFeedByToken,
  listEventFeedEntries,
  renderCalendarFile,
} from '../calendar';
import { createWorkspaceContext, getMember } from '../workspaces';
import { listMemberShifts } from './readShifts';

const PAST_DAY_COUNT = 90;
const FUTURE_DAY_COUNT = 400;
const REFRESH_INTERVAL_SECONDS = 3600;

function buildShiftEntry(shift: Shift): ICalEventData {
  return {
    id: shift.id,
    summary: `Shift: ${shift.rotaName}`,
    start: new Date(shift.start),
    end: new Date(shift.end),
    status:
      shift.status === 'accepted'
        ? ICalEventStatus.CONFIRMED
        : ICalEventStatus.TENTATIVE,
  };
}

/** The calendar feed is served here because it holds shifts as well as events. */
export function registerFeedRoute(
  router: Router,
  serverContext: Context,
): void {
  router.get('/calendar-feed/:token.ics', async (request, response) => {
    const { workspaceId, userId } = await getFeedByToken(
      serverContext,
      request.params.token,
    );
    const context = await createWorkspaceContext(serverContext, workspaceId);
    await getMember(context, userId);
    const range = {
      start: getInstant(context.clock, -PAST_DAY_COUNT * DAY_MS),
      end: getInstant(context.clock, FUTURE_DAY_COUNT * DAY_MS),
    };
    const entries = [
      ...(await listEventFeedEntries(context, userId, range)),
      ...(await listMemberShifts(context, userId, range)).map(buildShiftEntry),
    ];
    response
      .set('Cache-Control', 'no-store')
      .type('text/calendar')
      .send(
        renderCalendarFile(
          context,
          { name: context.workspace.name, ttl: REFRESH_INTERVAL_SECONDS },
          entries,
        ),
      );
  });
}

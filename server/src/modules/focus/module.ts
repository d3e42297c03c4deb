import * as operations from '@worksprig/core/focus';
import { defineHandler } from '../../platform/http/handler';
import { defineScheduledJob, HOURLY } from '../../platform/jobs/job';
import { isModelConfigured } from '../../platform/model/client';
import type { ServerModule } from '../../platform/module';
import { askCoach } from './askCoach';
import { clearCoachMessages, listCoachMessages } from './coachMessages';
import * as habits from './habits';
import * as sessions from './sessions';
import { getFocusSummary } from './summary';

export const focusModule: ServerModule = {
  handlers: [
    defineHandler(operations.listFocusSessions, sessions.listFocusSessions),
    defineHandler(operations.getFocusSession, sessions.getFocusSession),
    defineHandler(operations.startFocusSession, sessions.startFocusSession),
    defineHandler(operations.updateFocusSession, sessions.updateFocusSession),
    defineHandler(operations.deleteFocusSession, sessions.deleteFocusSession),
    defineHandler(operations.getFocusSummary, getFocusSummary),

    defineHandler(operations.listHabits, habits.listHabits),
    defineHandler(operations.getHabit, habits.getHabit),
    defineHandler(operations.createHabit, habits.createHabit),
    defineHandler(operations.updateHabit, habits.updateHabit),
    defineHandler(operations.deleteHabit, habits.deleteHabit),
    defineHandler(operations.addCheckIn, habits.addCheckIn),
    defineHandler(operations.removeCheckIn, habits.removeCheckIn),

    defineHandler(operations.getCoach, async ({ settings }) => ({
      isAvailable: isModelConfigured(settings),
    })),
    defineHandler(operations.listCoachMessages, listCoachMessages),
    defineHandler(operations.askCoach, askCoach, { managesTransactions: true }),
    defineHandler(operations.clearCoachMessages, clearCoachMessages),
  ],
  jobs: [
    defineScheduledJob('focus_abandon_sessions', HOURLY, context =>
      sessions.abandonExpiredSessions(context),
    ),
  ],
};

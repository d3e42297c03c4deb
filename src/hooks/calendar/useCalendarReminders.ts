import {
  MAX_REMINDER_DAYS,
  type CalendarEvent,
} from '@worksprig/core/calendar';
import { getRecordPath, joinDetails } from '@worksprig/core/common';
import {
  listNotificationPreferences,
  type NotificationKind,
} from '@worksprig/core/notifications';
import type { Shift } from '@worksprig/core/rota';
import dayjs from 'dayjs';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { ScheduledNotification } from '../../services/notifications';
import {
  formatDatedRange,
  formatShortDate,
  getLocalInstant,
  getRangeFilter,
} from '../../utils/calendarDates';
import { formatIsoDate } from '../../utils/dates';
import { useOperationQuery } from '../useOperationQuery';
import { useCurrentTime } from './useCurrentTime';
import { useSchedule } from './useSchedule';

// Android keeps at most 50 pending notifications, and the focus timer needs some.
const MAX_REMINDER_COUNT = 40;
const LOOKAHEAD_DAY_COUNT = MAX_REMINDER_DAYS + 14;
const SHIFT_REMINDER_MIN = 60;
const ALL_DAY_START_TIME = '09:00';

function subtractMinutes(instant: string, minuteCount: number): string {
  return dayjs(instant).subtract(minuteCount, 'minute').toISOString();
}

function buildEventReminders(event: CalendarEvent): ScheduledNotification[] {
  const { id, title, startDate, allDay, reminderMin } = event;
  if (reminderMin === null) {
    return [];
  }
  return [
    {
      id: `event:${id}:${startDate}`,
      title,
      body: joinDetails(
        allDay ? formatShortDate(startDate) : formatDatedRange(event),
        event.place,
      ),
      path: `${getRecordPath({ type: 'event', id })}?date=${startDate}`,
      at: subtractMinutes(
        allDay ? getLocalInstant(startDate, ALL_DAY_START_TIME) : event.start,
        reminderMin,
      ),
    },
  ];
}

function buildShiftReminder(shift: Shift): ScheduledNotification {
  return {
    id: `shift:${shift.id}`,
    title: `Shift: ${shift.rotaName}`,
    body: formatDatedRange(shift),
    path: getRecordPath({ type: 'shift', id: shift.id }),
    at: subtractMinutes(shift.start, SHIFT_REMINDER_MIN),
  };
}

/** Keeps the device's scheduled notifications in step with the user's events and shifts. */
export function useCalendarReminders(): void {
  const { notifications, crashReporter } = useServices();
  const today = formatIsoDate(useCurrentTime());
  const schedule = useSchedule(
    getRangeFilter(today, LOOKAHEAD_DAY_COUNT),
    'mine',
  ).data;
  const preferences = useOperationQuery(listNotificationPreferences, {}).data;

  useEffect(() => {
    if (!schedule) {
      return;
    }
    const isEnabled = (kind: NotificationKind) =>
      preferences?.items.find(item => item.kind === kind)?.isDeviceEnabled ??
      true;
    const reminders = [
      ...(isEnabled('event')
        ? schedule.events.flatMap(buildEventReminders)
        : []),
      ...(isEnabled('shift') ? schedule.shifts.map(buildShiftReminder) : []),
    ]
      .filter(reminder => dayjs().isBefore(reminder.at))
      .sort((first, second) => Date.parse(first.at) - Date.parse(second.at))
      .slice(0, MAX_REMINDER_COUNT);
    notifications
      .replaceSchedule('calendar', reminders)
      .catch(crashReporter.recordError);
  }, [schedule, preferences, notifications, crashReporter]);
}

import { useCalendarReminders } from '../hooks/calendar/useCalendarReminders';
import { useUpdatePrompt } from '../hooks/desktop/useUpdatePrompt';
import { useFocusAlarm } from '../hooks/focus/useFocusAlarm';
import { useDeviceNotifications } from '../hooks/notifications/useDeviceNotifications';

/** Work that continues on every screen while a workspace is open. */
export function BackgroundTasks() {
  useCalendarReminders();
  useUpdatePrompt();
  useFocusAlarm();
  useDeviceNotifications();
  return null;
}

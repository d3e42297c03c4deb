import { useCalendarReminders } from '../hooks/calendar/useCalendarReminders';
import { useUpdatePrompt } from '../hooks/desktop/useUpdatePrompt';
import { useFocusAlarm } from '../hooks/focus/useFocusAlarm';
import { useDeviceNotifications } from '../hooks/notifications/useDeviceNotifications';
import { useSearchShortcut } from '../hooks/search/useSearchShortcut';

/** Work that continues on every screen while a workspace is open. */
export function BackgroundTasks() {
  useCalendarReminders();
  useUpdatePrompt();
  useFocusAlarm();
  useDeviceNotifications();
  useSearchShortcut();
  return null;
}

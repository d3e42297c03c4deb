import { getEndTimeMs } from '@worksprig/core/focus';
import { useEffect } from 'react';
import { showToast } from '../../components/ui/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../notifications/useNotificationPermission';
import { useRecentSessions } from './useRecentSessions';

const POLL_INTERVAL_MS = 60_000;

const END_NOTIFICATION = {
  id: 'focus-end',
  title: 'Time’s up',
  body: 'Finish your focus session to add it to your streak.',
  path: '/focus',
};

/** While a session runs, keeps the screen awake and announces its end. */
export function useFocusAlarm(): void {
  const { notifications, keepScreenAwake, crashReporter } = useServices();
  const { permission } = useNotificationPermission();
  const { query, activeSession } = useRecentSessions(POLL_INTERVAL_MS);
  // A notification scheduled before the app closed must stay until the session is known.
  const canSchedule = query.data !== undefined && permission === 'granted';
  const endTimeMs =
    activeSession?.status === 'running'
      ? getEndTimeMs(activeSession)
      : undefined;

  useEffect(() => {
    if (canSchedule) {
      const schedule =
        endTimeMs === undefined
          ? []
          : [{ ...END_NOTIFICATION, at: new Date(endTimeMs).toISOString() }];
      notifications
        .replaceSchedule('focus', schedule)
        .catch(crashReporter.recordError);
    }
  }, [canSchedule, endTimeMs, notifications, crashReporter]);

  useEffect(() => {
    if (endTimeMs === undefined || endTimeMs <= Date.now()) {
      return undefined;
    }
    let releaseWakeLock: (() => void) | undefined = keepScreenAwake();
    const timer = setTimeout(() => {
      releaseWakeLock?.();
      releaseWakeLock = undefined;
      showToast('Time’s up. Finish your focus session.');
    }, endTimeMs - Date.now());
    return () => {
      clearTimeout(timer);
      releaseWakeLock?.();
    };
  }, [endTimeMs, keepScreenAwake]);
}

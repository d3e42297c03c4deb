import { useCallback } from 'react';
import { showErrorToast } from '../../components/ui/ToastHost';
import { useServices } from '../../context/ServicesContext';
import {
  hasPromptedForNotifications,
  recordNotificationPrompt,
} from '../../repositories/permissionRepository';
import type { LocalNotifications } from '../../services/notifications';

async function promptOnce(notifications: LocalNotifications): Promise<void> {
  if (await hasPromptedForNotifications()) {
    return;
  }
  await recordNotificationPrompt();
  if ((await notifications.requestPermission()) === 'denied') {
    showErrorToast(
      'Reminders are off on this device. Turn them on in Settings, under Notifications.',
    );
  }
}

/** Call the result after saving an event or a shift. It asks once per device, and never rejects. */
export function useNotificationPermissionPrompt(): () => Promise<void> {
  const { notifications, crashReporter } = useServices();
  return useCallback(
    () => promptOnce(notifications).catch(crashReporter.recordError),
    [notifications, crashReporter],
  );
}

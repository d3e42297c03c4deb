import { useServices } from '../../context/ServicesContext';
import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { Button, Notice } from '../ui';

export function PermissionNotice() {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  switch (permission) {
    case undefined:
      return null;
    case 'granted':
      return (
        <Notice
          status="success"
          message="This device shows notifications while Worksprig is open."
        />
      );
    case 'undetermined':
      return (
        <Notice
          message="This device doesn’t show notifications yet."
          action={
            <Button
              label="Turn on"
              variant="link"
              onPress={requestPermission}
            />
          }
        />
      );
    case 'denied':
      return (
        <Notice
          status="warning"
          message={`Notifications are blocked on this device. Allow them for Worksprig in ${openSystemSettings ? 'the system settings' : 'your browser’s site settings'}, then try again.`}
          action={
            <Button
              label="Try again"
              variant="link"
              onPress={requestPermission}
            />
          }
        />
      );
  }
}

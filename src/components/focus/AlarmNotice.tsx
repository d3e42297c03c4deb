import { useNotificationPermission } from '../../hooks/notifications/useNotificationPermission';
import { PermissionNotice } from '../notifications/PermissionNotice';
import { Button, Notice } from '../ui';

/** Offers the end-of-session notification. The system prompt appears only on request. */
export function AlarmNotice() {
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === 'undetermined') {
    return (
      <Notice
        message="Get a notification when the time is up."
        action={
          <Button
            label="Turn on notifications"
            variant="link"
            onPress={requestPermission}
          />
        }
      />
    );
  }
  return permission === 'denied' ? <PermissionNotice /> : null;
}

import { useServices } from '../../context/ServicesContext';
import { useAlarmPermission } from '../../hooks/focus/useAlarmPermission';
import { useAction } from '../../hooks/useAction';
import { Button, Notice } from '../ui';

/** Offers the end-of-session notification. The system prompt appears only on request. */
export function AlarmNotice() {
  const { openSystemSettings } = useServices();
  const { permission, requestPermission } = useAlarmPermission();
  const request = useAction(requestPermission);

  if (permission === 'undetermined') {
    return (
      <Notice
        message="Get a notification when the time is up."
        action={
          <Button
            label="Turn on notifications"
            variant="link"
            onPress={request.run}
          />
        }
      />
    );
  }
  if (permission === 'denied') {
    return (
      <Notice
        status="neutral"
        message={`To be notified when the time is up, allow notifications for Worksprig in your ${openSystemSettings ? 'phone' : 'browser'}’s settings.`}
        action={
          openSystemSettings && (
            <Button
              label="Open settings"
              variant="link"
              onPress={openSystemSettings}
            />
          )
        }
      />
    );
  }
  return null;
}

import { useQuery } from '@tanstack/react-query';
import { showErrorToast } from '../../components/ui/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../useAction';

export function useNotificationPermission() {
  const { notifications, openSystemSettings } = useServices();
  // A query, so that it is read again on return from the system settings.
  const { data: permission, refetch } = useQuery({
    queryKey: ['notification-permission'],
    queryFn: () => notifications.getPermission(),
  });

  const request = useAction(async () => {
    const newPermission = await notifications.requestPermission();
    await refetch();
    // After a refusal the system shows no second prompt.
    if (permission === 'denied' && newPermission === 'denied') {
      if (openSystemSettings) {
        await openSystemSettings();
      } else {
        showErrorToast('Your browser is still blocking notifications.');
      }
    }
  });

  return { permission, requestPermission: request.run };
}

import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';

/** A query, so that it is read again when the user returns from the system settings. */
export function useAlarmPermission() {
  const { notifications } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ['focus-alarm-permission'],
    queryFn: () => notifications.getPermission(),
  });

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}

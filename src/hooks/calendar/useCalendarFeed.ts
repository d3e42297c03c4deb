import {
  createCalendarFeed,
  getCalendarFeed,
  revokeCalendarFeed,
} from '@worksprig/core/calendar';
import { showToast, useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery } from '../useOperationQuery';

export function useCalendarFeed() {
  const call = useApiCall();
  const confirm = useConfirm();
  return {
    // The address is a secret, so it is not written to the device's cache.
    feedQuery: useOperationQuery(getCalendarFeed, {}, { isCached: false }),
    createFeed: useAction(() => call(createCalendarFeed, {})),
    revokeFeed: useAction(async () => {
      const isConfirmed = await confirm({
        title: 'Revoke this link?',
        message:
          'Calendar apps that use it will stop updating. You can create a new link afterwards.',
        confirmLabel: 'Revoke',
        isDestructive: true,
      });
      if (isConfirmed) {
        await call(revokeCalendarFeed, {});
        showToast('Link revoked');
      }
    }),
  };
}

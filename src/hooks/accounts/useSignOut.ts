import { formatCount } from '@worksprig/core/common';
import { useSetRecoilState } from 'recoil';
import { useConfirm } from '../../components/ui/ConfirmProvider';
import { useServices } from '../../context/ServicesContext';
import { countEdits } from '../../repositories/editRepository';
import { sessionState } from '../../store/session';
import { signOutDevice } from '../../usecases/signOutDevice';
import { useUser } from './useSession';

/** Asks first, with a warning when unsynced edits would be lost. */
export function useSignOut(): () => Promise<void> {
  const services = useServices();
  const user = useUser();
  const confirm = useConfirm();
  const setSession = useSetRecoilState(sessionState);

  return async () => {
    const editCount = await countEdits(services.api.serverUrl, user.id);
    const message =
      editCount > 0
        ? `You’ll lose ${formatCount(editCount, 'change')} not yet synced from this device.`
        : 'You can sign in again at any time.';
    if (
      await confirm({
        title: 'Sign out?',
        message,
        confirmLabel: 'Sign out',
        isDestructive: editCount > 0,
      })
    ) {
      setSession(undefined);
      await signOutDevice(services, user.id);
    }
  };
}

import { useEffect } from 'react';
import { useConfirm } from '../../components/ui/ConfirmProvider';
import { useServices } from '../../context/ServicesContext';

/** Offers a reload when a new version of the web app is ready. */
export function useUpdatePrompt(): void {
  const { desktop } = useServices();
  const confirm = useConfirm();

  useEffect(
    () =>
      desktop?.subscribeToUpdates(async applyUpdate => {
        const isAccepted = await confirm({
          title: 'A new version is ready',
          message:
            'Reload to use it. Changes that are waiting to sync are kept.',
          confirmLabel: 'Reload',
          cancelLabel: 'Later',
        });
        if (isAccepted) {
          applyUpdate();
        }
      }),
    [desktop, confirm],
  );
}

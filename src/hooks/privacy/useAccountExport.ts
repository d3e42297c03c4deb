import { getErrorMessage } from '@worksprig/core/client';
import { exportAccount } from '@worksprig/core/privacy';
import { useState } from 'react';
import { showErrorToast } from '../../components/ui/ToastHost';
import { formatIsoDate } from '../../utils/dates';
import { useShareDownload } from '../files/useFileTransfer';

/** Does not use `useAction`, which needs a navigator: a user with no workspace has none. */
export function useAccountExport() {
  const shareDownload = useShareDownload();
  const [isPending, setIsPending] = useState(false);

  async function downloadExport() {
    setIsPending(true);
    try {
      await shareDownload(
        exportAccount,
        {},
        `My Worksprig data ${formatIsoDate()}.zip`,
      );
    } catch (error) {
      showErrorToast(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }
  return { download: downloadExport, isPending };
}

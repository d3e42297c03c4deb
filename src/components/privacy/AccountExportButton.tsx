import { exportAccount } from '@worksprig/core/privacy';
import { useAccountExport } from '../../hooks/privacy/useAccountExport';
import { OnlineButton } from '../ui';

export function AccountExportButton() {
  const { download, isPending } = useAccountExport();
  return (
    <OnlineButton
      operation={exportAccount}
      label="Download my data"
      icon="download-outline"
      variant="secondary"
      isLoading={isPending}
      onPress={download}
    />
  );
}

import { exportContacts, type ContactFilter } from '@worksprig/core/contacts';
import { formatIsoDate } from '../../utils/dates';
import { useShareDownload } from '../files/useFileTransfer';
import { useAction } from '../useAction';

export function useContactExport(
  filter: ContactFilter,
  onExported: () => void,
) {
  const shareDownload = useShareDownload();
  return useAction(async () => {
    await shareDownload(
      exportContacts,
      filter,
      `contacts-${formatIsoDate()}.csv`,
    );
    onExported();
  });
}

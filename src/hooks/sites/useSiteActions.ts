import {
  getSite,
  publishSite,
  restoreSiteVersion,
  type Site,
} from '@worksprig/core/sites';
import { showToast, useConfirm } from '../../components/ui';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery } from '../useOperationQuery';

export function useSite(id: string) {
  return useOperationQuery(getSite, { id });
}

/** Sends `draftVersion`, so that an edit which the user has not seen is not published. */
export function usePublishSite() {
  const call = useApiCall();
  return useAction(async ({ id, draftVersion }: Site) => {
    const { publishedVersion } = await call(publishSite, { id, draftVersion });
    showToast(`Version ${publishedVersion} is live`);
  });
}

export function useRestoreVersion(id: string, onRestored: () => void) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async (versionId: string) => {
    const isConfirmed = await confirm({
      title: 'Restore this version?',
      message:
        'It becomes your draft, and any unpublished changes are kept as a backup. The live site changes only when you publish.',
      confirmLabel: 'Restore',
    });
    if (isConfirmed) {
      await call(restoreSiteVersion, { id, versionId });
      showToast('Restored to your draft');
      onRestored();
    }
  });
}

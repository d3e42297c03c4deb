import {
  createExport,
  downloadExport,
  listExports,
  type WorkspaceExport,
} from '@worksprig/core/privacy';
import { formatIsoDate } from '../../utils/dates';
import { useWorkspace } from '../accounts/useSession';
import { useShareDownload } from '../files/useFileTransfer';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { useOperationQuery } from '../useOperationQuery';

const POLL_INTERVAL_MS = 1000;

export function useWorkspaceExports() {
  return useOperationQuery(
    listExports,
    { limit: 1 },
    {
      refetchInterval: query =>
        query.state.data?.items[0]?.status === 'running' && POLL_INTERVAL_MS,
    },
  );
}

export function useStartExport() {
  const call = useApiCall();
  return useAction(() => call(createExport, {}));
}

export function useExportDownload({ id, createdAt }: WorkspaceExport) {
  const { name } = useWorkspace();
  const shareDownload = useShareDownload();
  return useAction(() =>
    shareDownload(
      downloadExport,
      { id },
      `${name} ${formatIsoDate(createdAt)}.zip`,
    ),
  );
}

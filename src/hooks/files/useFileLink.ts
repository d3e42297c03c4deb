import { getFileLink, type ImageWidth } from '@worksprig/core/files';
import { useOperationQuery } from '../useOperationQuery';

// A signed URL is valid for at least an hour.
const REFRESH_INTERVAL_MS = 30 * 60_000;

export function useFileLink(
  fileId: string | null | undefined,
  width?: ImageWidth,
) {
  return useOperationQuery(
    getFileLink,
    fileId ? { id: fileId, width } : undefined,
    {
      staleTime: REFRESH_INTERVAL_MS,
      refetchInterval: REFRESH_INTERVAL_MS,
      meta: { isUnaffectedByWrites: true },
    },
  );
}

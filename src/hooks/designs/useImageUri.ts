import { skipToken, useQuery } from '@tanstack/react-query';
import type { ImageWidth } from '@worksprig/core/files';
import { useServices } from '../../context/ServicesContext';
import { useFileLink } from '../files/useFileLink';
import { useEditQueueState } from '../useEditQueue';

/** The device's copy of an image while its upload is queued, and a signed URL afterwards. */
export function useImageUri(
  fileId: string,
  width: ImageWidth,
): string | undefined {
  const { files } = useServices();
  const { pendingEdits } = useEditQueueState();
  const queuedFile = pendingEdits
    .map(edit => edit.uploads[fileId])
    .find(Boolean);
  const localUri = useQuery({
    queryKey: ['queued-image', fileId],
    queryFn: queuedFile ? () => files.getDisplayUri(queuedFile) : skipToken,
    staleTime: Infinity,
    meta: { isUnaffectedByWrites: true },
  }).data;
  const link = useFileLink(queuedFile ? undefined : fileId, width).data;
  return link?.url ?? localUri;
}

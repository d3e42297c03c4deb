import type { Operation, OperationInput } from '@worksprig/core/common';
import { uploadFile, type StoredFile } from '@worksprig/core/files';
import { useState } from 'react';
import { useDataScope } from '../../context/DataScopeProvider';
import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../services/files';

/** `progress` runs from 0 to 1 during an upload, and is otherwise undefined. */
export function useUpload() {
  const { call } = useDataScope();
  const { files } = useServices();
  const [progress, setProgress] = useState<number>();

  function uploadLocalFile(file: LocalFile): Promise<StoredFile> {
    setProgress(0);
    return call(
      uploadFile,
      {},
      { transport: request => files.uploadFile(request, file, setProgress) },
    ).finally(() => setProgress(undefined));
  }

  return { upload: uploadLocalFile, progress };
}

/** Sends the response of a GET download operation to the share sheet, or saves it in a browser. */
export function useShareDownload() {
  const { call } = useDataScope();
  const { files } = useServices();
  return async <O extends Operation>(
    operation: O,
    input: OperationInput<O>,
    fileName: string,
  ): Promise<void> => {
    const safeFileName = fileName.replace(/[\\/:*?"<>|]/g, '-');
    await call(operation, input, {
      transport: request => files.shareDownload(request, safeFileName),
    });
  };
}

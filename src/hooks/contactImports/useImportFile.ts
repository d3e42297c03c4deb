import { ApiError } from '@worksprig/core/client';
import type { OperationInput } from '@worksprig/core/common';
import {
  createContactImport,
  UNDECODABLE_TEXT_CODE,
} from '@worksprig/core/contactImports';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useUpload } from '../files/useFileTransfer';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

export type ReadFileInput = OperationInput<typeof createContactImport>;

interface FileRefusal {
  message: string;
  /** Set when the file can be read again in another encoding. */
  undecodableFileId?: string;
}

/** Picks and uploads a file, and calls `onRead` with the id of its draft import. */
export function useImportFile(onRead: (importId: string) => void) {
  const { files } = useServices();
  const call = useApiCall();
  const { upload, progress } = useUpload();
  const [refusal, setRefusal] = useState<FileRefusal>();

  const readFile = useAction(async (input: ReadFileInput) => {
    try {
      const draft = await call(createContactImport, input);
      setRefusal(undefined);
      onRead(draft.id);
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      const isUndecodable = error.problem.code === UNDECODABLE_TEXT_CODE;
      setRefusal({
        message: error.message,
        undecodableFileId: isUndecodable ? input.fileId : undefined,
      });
    }
  });

  const chooseFile = useAction(async () => {
    const localFile = await files.pickDocument('csv');
    if (localFile) {
      setRefusal(undefined);
      await readFile.run({ fileId: (await upload(localFile)).id });
    }
  });

  return {
    chooseFile: chooseFile.run,
    readFile: readFile.run,
    uploadProgress: progress,
    isReading: readFile.isPending,
    refusal,
  };
}

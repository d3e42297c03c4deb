import {
  deleteAgreement,
  deleteAgreementTemplate,
  downloadAgreement,
  remindSigner,
  type Agreement,
  type AgreementTemplateSummary,
  type Signer,
} from '@worksprig/core/agreements';
import type { StoredFile } from '@worksprig/core/files';
import { useState } from 'react';
import { getErrorMessage } from '@worksprig/core/client';
import { showToast, useConfirm } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useShareDownload, useUpload } from '../files/useFileTransfer';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

export function usePdfUpload(onUploaded: (file: StoredFile) => void) {
  const { files } = useServices();
  const { upload, progress } = useUpload();
  // A refusal says what to do next, so it stays on screen instead of passing as a toast.
  const [errorMessage, setErrorMessage] = useState<string>();
  const { run } = useAction(async () => {
    const localFile = await files.pickDocument('pdf');
    if (!localFile) {
      return;
    }
    setErrorMessage(undefined);
    try {
      // The extension makes the server refuse any other kind of file.
      onUploaded(
        await upload({
          ...localFile,
          name: localFile.name.replace(/(\.pdf)?$/i, '.pdf'),
        }),
      );
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  });
  return { run, progress, errorMessage };
}

export function useDownloadAgreement(
  { id, title }: Agreement,
  version: 'original' | 'completed',
) {
  const shareDownload = useShareDownload();
  const fileName =
    version === 'completed' ? `${title} (signed).pdf` : `${title}.pdf`;
  return useAction(() =>
    shareDownload(downloadAgreement, { id, version }, fileName),
  );
}

export function useRemindSigner(signer: Signer) {
  const call = useApiCall();
  return useAction(async () => {
    await call(remindSigner, { id: signer.agreementId });
    showToast(`Reminder sent to ${signer.name}`);
  });
}

export function useDeleteAgreement(
  { id, title }: Agreement,
  onDeleted: () => void,
) {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message:
        'Its signers, fields and history are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteAgreement, { id });
      onDeleted();
    }
  });
}

export function useDeleteTemplate() {
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async ({ id, title }: AgreementTemplateSummary) => {
    const isConfirmed = await confirm({
      title: `Delete “${title}”?`,
      message: 'Agreements that were made from it are kept.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteAgreementTemplate, { id });
    }
  });
}

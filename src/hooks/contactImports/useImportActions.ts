import { CommonActions, useNavigation } from '@react-navigation/native';
import {
  createContactImport,
  deleteContactImport,
  downloadSkippedRows,
  type ContactImport,
} from '@worksprig/core/contactImports';
import { useConfirm } from '../../components/ui';
import { useShareDownload } from '../files/useFileTransfer';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';
import { DISCARD_CONFIRMATION } from '../useDiscardGuard';

/** Another encoding can change the column names, so it replaces the draft with a new one. */
export function useChangeEncoding(draft: ContactImport, isEdited: boolean) {
  const navigation = useNavigation();
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async (encoding: string) => {
    const { fileId } = draft;
    if (!fileId || (isEdited && !(await confirm(DISCARD_CONFIRMATION)))) {
      return;
    }
    const { id } = await call(createContactImport, { fileId, encoding });
    navigation.dispatch(CommonActions.setParams({ id }));
    await call(deleteContactImport, { id: draft.id });
  });
}

/** `onConfirmed` lets a form reset, so that leaving it asks no second question. */
export function useDeleteImport(
  { id, status }: ContactImport,
  onConfirmed?: () => void,
) {
  const navigation = useNavigation();
  const call = useApiCall();
  const confirm = useConfirm();
  return useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this import?',
      message:
        status === 'draft'
          ? 'The uploaded file is deleted, and nobody is imported.'
          : 'Its summary and skipped rows are deleted. The contacts stay.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      onConfirmed?.();
      await call(deleteContactImport, { id });
      navigation.goBack();
    }
  });
}

export function useShareSkippedRows({ id, fileName }: ContactImport) {
  const shareDownload = useShareDownload();
  const baseName = fileName.replace(/\.\w+$/, '');
  return useAction(() =>
    shareDownload(downloadSkippedRows, { id }, `${baseName}-skipped.csv`),
  );
}

import { useConfirm } from '../../components/ui/ConfirmProvider';
import type { QueuedEdit } from '../../repositories/editRepository';
import { useAction } from '../useAction';
import { useEditQueue } from '../useEditQueue';

/** Asks first. Discarding a create also discards the later edits of its record, which could only fail. */
export function useDiscardEdit() {
  const editQueue = useEditQueue();
  const confirm = useConfirm();
  return useAction(async (edit: QueuedEdit) => {
    const isCreate = edit.operationName.endsWith('_create');
    const isDiscarded = (other: QueuedEdit) =>
      isCreate ? other.recordId === edit.recordId : other.id === edit.id;
    const hasDependents =
      editQueue.getState().pendingEdits.filter(isDiscarded).length > 1;
    const isConfirmed = await confirm({
      title: 'Discard this change?',
      message: `“${edit.label}”${hasDependents ? ' and the changes that depend on it' : ''} will be lost.`,
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) {
      await editQueue.discardEdits(isDiscarded);
    }
  });
}

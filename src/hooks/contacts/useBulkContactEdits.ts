import { formatCount } from '@worksprig/core/common';
import { deleteSelectedContacts, tagContacts } from '@worksprig/core/contacts';
import { generateId } from '../../api/generateId';
import { useApiCall } from '../useApiCall';
import { useEditQueue } from '../useEditQueue';
import type { BulkTarget } from './useContactSelection';

/** A selection by ids queues. One by filter does not, because it could match other contacts by the time it replays. */
export function useBulkContactEdits() {
  const call = useApiCall();
  const editQueue = useEditQueue();

  /** A contact that has queued edits gets a batch of its own, which waits behind them if they are parked. */
  function splitIntoBatches(ids: string[]) {
    const queuedIds = new Set(
      editQueue.getState().pendingEdits.map(edit => edit.recordId),
    );
    return [
      { recordId: generateId(), ids: ids.filter(id => !queuedIds.has(id)) },
      ...ids
        .filter(id => queuedIds.has(id))
        .map(id => ({ recordId: id, ids: [id] })),
    ].filter(batch => batch.ids.length > 0);
  }

  return {
    async tagSelection(
      { select }: BulkTarget,
      changes: { add: string[]; remove: string[] },
    ) {
      if (!select.ids) {
        await call(tagContacts, { select, ...changes });
        return;
      }
      for (const { recordId, ids } of splitIntoBatches(select.ids)) {
        await editQueue.submit({
          operation: tagContacts,
          input: { select: { ids }, ...changes },
          recordId,
          label: `Change tags of ${formatCount(ids.length, 'contact')}`,
        });
      }
    },

    async deleteSelection({ select }: BulkTarget) {
      if (!select.ids) {
        await call(deleteSelectedContacts, { select });
        return;
      }
      for (const { recordId, ids } of splitIntoBatches(select.ids)) {
        await editQueue.submit({
          operation: deleteSelectedContacts,
          input: { select: { ids } },
          recordId,
          label: `Delete ${formatCount(ids.length, 'contact')}`,
        });
      }
    },
  };
}

import { useMemo, useSyncExternalStore } from 'react';
import { useDataScope } from '../context/DataScopeProvider';
import type { QueuedEdit } from '../repositories/editRepository';
import type { EditQueue, EditQueueState } from '../sync/editQueue';

export function useEditQueue(): EditQueue {
  return useDataScope().editQueue;
}

export function useEditQueueState(): EditQueueState {
  const editQueue = useEditQueue();
  return useSyncExternalStore(editQueue.subscribe, editQueue.getState);
}

/** The edits, in order, that query data may not include yet. Apply them over it, idempotently. */
export function useLocalEdits(): QueuedEdit[] {
  const { acceptedEdits, pendingEdits } = useEditQueueState();
  return useMemo(
    () => [
      ...acceptedEdits,
      ...pendingEdits.filter(
        ({ id }) => !acceptedEdits.some(accepted => accepted.id === id),
      ),
    ],
    [acceptedEdits, pendingEdits],
  );
}

import { onlineManager } from '@tanstack/react-query';
import { formatCount } from '@worksprig/core/common';
import { useState } from 'react';
import { FixEditSheet } from '../../components/sync/FixEditSheet';
import { PendingEditCard } from '../../components/sync/PendingEditCard';
import {
  Button,
  EmptyState,
  Page,
  PagedList,
  showErrorToast,
} from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useEditQueue, useEditQueueState } from '../../hooks/useEditQueue';
import type { QueuedEdit } from '../../repositories/editRepository';

export function PendingChangesScreen() {
  const editQueue = useEditQueue();
  const { pendingEdits } = useEditQueueState();
  const [editToFix, setEditToFix] = useState<QueuedEdit>();
  const parkedEdits = pendingEdits.filter(edit => edit.problem);
  const waitingEdits = pendingEdits.filter(edit => !edit.problem);
  const isBlocked = ({ recordId }: QueuedEdit) =>
    parkedEdits.some(edit => edit.recordId === recordId);

  const syncNow = useAction(async () => {
    // The queue does not try while the server is marked as unreachable. A failed request marks it again.
    onlineManager.setOnline(true);
    await editQueue.replay();
    if (!onlineManager.isOnline()) {
      showErrorToast('Still offline. Your changes are safe on this device.');
    }
  });

  return (
    <Page
      title="Pending changes"
      subtitle={
        pendingEdits.length > 0
          ? `${formatCount(pendingEdits.length, 'change')} on this device only`
          : undefined
      }
      layout="fill"
      footer={
        !waitingEdits.every(isBlocked) && (
          <Button
            label="Sync now"
            className="w-full max-w-[640px] self-center"
            icon="cloud-sync-outline"
            isLoading={syncNow.isPending}
            onPress={syncNow.run}
          />
        )
      }
    >
      <PagedList
        query={{
          items: [...parkedEdits, ...waitingEdits],
          error: null,
          refetch: syncNow.run,
        }}
        renderRow={edit => (
          <PendingEditCard
            key={edit.id}
            edit={edit}
            isBlocked={isBlocked(edit)}
            onFix={() => setEditToFix(edit)}
          />
        )}
        empty={
          <EmptyState
            icon="cloud-check-outline"
            title="All changes synced"
            message="Changes you make to contacts, habits and designs while offline wait here until you reconnect."
          />
        }
      />
      {editToFix && (
        <FixEditSheet
          edit={editToFix}
          onClose={() => setEditToFix(undefined)}
        />
      )}
    </Page>
  );
}

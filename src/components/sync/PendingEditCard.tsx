import { joinDetails } from '@worksprig/core/common';
import { View } from 'react-native';
import { useDiscardEdit } from '../../hooks/sync/useDiscardEdit';
import { useAction } from '../../hooks/useAction';
import { useEditQueue } from '../../hooks/useEditQueue';
import { useOpenLink } from '../../hooks/useOpenLink';
import type { QueuedEdit } from '../../repositories/editRepository';
import { formatDateTime } from '../../utils/dates';
import { Badge, Button, Card, Notice, Text } from '../ui';
import {
  describeEditInput,
  getConflictLink,
  listFixableFields,
} from './editDetails';

interface PendingEditCardProps {
  edit: QueuedEdit;
  /** Whether an edit of the same record is parked. */
  isBlocked: boolean;
  onFix(): void;
}

export function PendingEditCard({
  edit,
  isBlocked,
  onFix,
}: PendingEditCardProps) {
  const editQueue = useEditQueue();
  const openLink = useOpenLink();
  const discardEdit = useDiscardEdit();
  const retryEdit = useAction(() => editQueue.retryEdit(edit.id));
  const { problem } = edit;
  const inputText = describeEditInput(edit);
  const conflictLink = getConflictLink(edit);
  const status = problem ? 'danger' : 'warning';

  return (
    <Card
      title={edit.label}
      accent={status}
      action={<Badge label={problem ? 'Failed' : 'Waiting'} status={status} />}
    >
      <Text variant="small" tone="muted" className="-mt-2">
        {joinDetails(
          formatDateTime(edit.createdAt),
          isBlocked && !problem && 'Waits for a failed change',
        )}
      </Text>
      {inputText ? (
        <Text variant="small" tone="secondary" selectable>
          {inputText}
        </Text>
      ) : null}
      {problem ? (
        <>
          <Notice status="danger" message={problem.detail} />
          <View className="mt-1 max-w-md flex-row flex-wrap gap-2">
            <Button
              label="Discard"
              variant="danger"
              className="grow"
              onPress={() => discardEdit.run(edit)}
            />
            {conflictLink ? (
              <Button
                label="Choose a version"
                className="grow"
                onPress={() => openLink(conflictLink)}
              />
            ) : (
              <Button
                label="Retry"
                variant="secondary"
                className="grow"
                isLoading={retryEdit.isPending}
                onPress={retryEdit.run}
              />
            )}
            {listFixableFields(edit).length > 0 && (
              <Button label="Fix" className="grow" onPress={onFix} />
            )}
          </View>
        </>
      ) : (
        <Button
          label="Discard"
          variant="link"
          className="-mb-3 -mt-2 self-start"
          onPress={() => discardEdit.run(edit)}
        />
      )}
    </Card>
  );
}

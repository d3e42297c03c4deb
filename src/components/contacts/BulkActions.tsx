import { formatCount } from '@worksprig/core/common';
import { deleteSelectedContacts, tagContacts } from '@worksprig/core/contacts';
import { useState } from 'react';
import { View } from 'react-native';
import { useBulkContactEdits } from '../../hooks/contacts/useBulkContactEdits';
import { useTags } from '../../hooks/contacts/useContacts';
import type { BulkTarget } from '../../hooks/contacts/useContactSelection';
import { useAction } from '../../hooks/useAction';
import { useForm } from '../../hooks/useForm';
import {
  FormSheet,
  OnlineButton,
  showToast,
  TagsField,
  useConfirm,
} from '../ui';

interface BulkActionsProps {
  target: BulkTarget;
  onDone(): void;
}

function BulkTagSheet({
  target,
  onDone,
  onClose,
}: BulkActionsProps & { onClose(): void }) {
  const { tagSelection } = useBulkContactEdits();
  const tags = useTags();
  const form = useForm({
    schema: tagContacts.input,
    initialValues: { select: target.select, add: [], remove: [] },
    async onSubmit({ add, remove }) {
      await tagSelection(target, { add, remove });
      showToast('Tags changed');
      onDone();
    },
  });
  return (
    <FormSheet
      form={form}
      title={`Tag ${formatCount(target.count, 'contact')}`}
      submitLabel="Apply"
      onClose={onClose}
    >
      <TagsField name="add" label="Tags to add" suggestions={tags} />
      <TagsField name="remove" label="Tags to remove" suggestions={tags} />
    </FormSheet>
  );
}

export function BulkActions({ target, onDone }: BulkActionsProps) {
  const confirm = useConfirm();
  const { deleteSelection } = useBulkContactEdits();
  const [isTagSheetOpen, setIsTagSheetOpen] = useState(false);
  const countText = formatCount(target.count, 'contact');
  const isQueueable = target.select.ids !== undefined;

  const deleteContacts = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Delete ${countText}?`,
      message:
        'Their details, follow-ups and history are erased for good, and upcoming bookings are cancelled. Anyone who unsubscribed stays unsubscribed.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteSelection(target);
      showToast(`${countText} deleted`);
      onDone();
    }
  });

  return (
    <View className="flex-row gap-2">
      <OnlineButton
        operation={isQueueable ? undefined : deleteSelectedContacts}
        label="Delete"
        icon="trash-can-outline"
        variant="danger"
        className="flex-1"
        isDisabled={target.count === 0}
        isLoading={deleteContacts.isPending}
        onPress={deleteContacts.run}
      />
      <OnlineButton
        operation={isQueueable ? undefined : tagContacts}
        label="Change tags"
        className="flex-1"
        isDisabled={target.count === 0}
        onPress={() => setIsTagSheetOpen(true)}
      />
      {isTagSheetOpen && (
        <BulkTagSheet
          target={target}
          onDone={onDone}
          onClose={() => setIsTagSheetOpen(false)}
        />
      )}
    </View>
  );
}

import {
  createFollowUp,
  DEFAULT_DUE_HOUR,
  deleteFollowUp,
  followUpFieldsSchema,
  updateFollowUp,
  type FollowUp,
} from '@worksprig/core/contacts';
import dayjs from 'dayjs';
import { useState } from 'react';
import { useUser } from '../../../hooks/accounts/useSession';
import { useAction } from '../../../hooks/useAction';
import { useApiCall } from '../../../hooks/useApiCall';
import { pickChangedFields, useForm } from '../../../hooks/useForm';
import { useMembers } from '../../../hooks/workspaces/useMembers';
import {
  DateTimeField,
  FormSheet,
  OnlineButton,
  Pill,
  PillRow,
  SelectField,
  showToast,
  TextField,
  useConfirm,
} from '../../ui';

const DUE_PRESETS = [
  { label: 'Tomorrow', unit: 'day' },
  { label: 'In a week', unit: 'week' },
  { label: 'In a month', unit: 'month' },
] as const;

const followUpFormSchema = followUpFieldsSchema.omit({ done: true });

/** An existing follow-up, or only the contact of a new one. */
export type FollowUpDraft = Partial<FollowUp> &
  Pick<FollowUp, 'contactId' | 'contactName'>;

function getPresetDueAt(unit: dayjs.ManipulateType): string {
  return dayjs()
    .add(1, unit)
    .hour(DEFAULT_DUE_HOUR)
    .startOf('hour')
    .toISOString();
}

export function FollowUpSheet({
  followUp,
  onClose,
}: {
  followUp: FollowUpDraft;
  onClose(): void;
}) {
  const { id, contactId, contactName } = followUp;
  const call = useApiCall();
  const confirm = useConfirm();
  const user = useUser();
  const members = useMembers();
  const [initialValues] = useState({
    note: followUp.note ?? '',
    dueAt: followUp.dueAt ?? getPresetDueAt('day'),
    assigneeId: id ? followUp.assigneeId : user.id,
  });
  const form = useForm({
    schema: followUpFormSchema,
    initialValues,
    async onSubmit(fields) {
      await (id
        ? call(updateFollowUp, {
            id,
            ...pickChangedFields(fields, initialValues),
          })
        : call(createFollowUp, { contactId, ...fields }));
      showToast('Follow-up saved');
      onClose();
    },
  });

  const removeFollowUp = useAction(async (followUpId: string) => {
    const isConfirmed = await confirm({
      title: 'Delete this follow-up?',
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      await call(deleteFollowUp, { id: followUpId });
      onClose();
    }
  });

  return (
    <FormSheet
      form={form}
      title={`Follow up with ${contactName}`}
      operation={updateFollowUp}
      onClose={onClose}
    >
      <TextField
        name="note"
        label="Note"
        placeholder="What needs doing?"
        multiline
      />
      <DateTimeField name="dueAt" label="Due" />
      <PillRow>
        {DUE_PRESETS.map(({ label, unit }) => (
          <Pill
            key={unit}
            label={label}
            isSelected={form.values.dueAt === getPresetDueAt(unit)}
            onPress={() => form.setFieldValue('dueAt', getPresetDueAt(unit))}
          />
        ))}
      </PillRow>
      <SelectField
        name="assigneeId"
        label="Assigned to"
        hint="They’re notified when it’s due."
        options={members.options}
      />
      {id ? (
        <OnlineButton
          operation={deleteFollowUp}
          label="Delete follow-up"
          variant="danger"
          isLoading={removeFollowUp.isPending}
          onPress={() => removeFollowUp.run(id)}
        />
      ) : null}
    </FormSheet>
  );
}

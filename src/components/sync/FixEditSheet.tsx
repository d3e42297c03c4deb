import { useEditQueue } from '../../hooks/useEditQueue';
import { useForm } from '../../hooks/useForm';
import type { QueuedEdit } from '../../repositories/editRepository';
import { getQueueableOperation } from '../../sync/queueableOperations';
import { FormSheet, TextField, type InputProps } from '../ui';
import { listFixableFields } from './editDetails';

const INPUT_KINDS: Record<string, InputProps['kind']> = {
  email: 'email',
  phone: 'phone',
};

export function FixEditSheet({
  edit,
  onClose,
}: {
  edit: QueuedEdit;
  onClose(): void;
}) {
  const editQueue = useEditQueue();
  const fields = listFixableFields(edit);
  const form = useForm({
    schema: getQueueableOperation(edit.operationName).input,
    initialValues: edit.input,
    async onSubmit(values) {
      await editQueue.retryEdit(
        edit.id,
        Object.fromEntries(fields.map(({ name }) => [name, values[name]])),
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title={edit.label}
      submitLabel="Save and retry"
      onClose={onClose}
    >
      {fields.map(({ name, label, error }) => (
        <TextField
          key={name}
          name={name}
          label={label}
          kind={INPUT_KINDS[name]}
          hint={form.values[name] === edit.input[name] ? error : undefined}
        />
      ))}
    </FormSheet>
  );
}

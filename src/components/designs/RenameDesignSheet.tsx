import { designFieldsSchema } from '@worksprig/core/designs';
import { useForm } from '../../hooks/useForm';
import { FormSheet, TextField } from '../ui';

const titleSchema = designFieldsSchema.pick({ title: true });

interface RenameDesignSheetProps {
  title: string;
  onRename(title: string): Promise<void>;
  onClose(): void;
}

export function RenameDesignSheet({
  title,
  onRename,
  onClose,
}: RenameDesignSheetProps) {
  const form = useForm({
    schema: titleSchema,
    initialValues: { title },
    async onSubmit(values) {
      await onRename(values.title);
      onClose();
    },
  });
  return (
    <FormSheet form={form} title="Rename design" onClose={onClose}>
      <TextField
        name="title"
        label="Title"
        autoFocus
        selectTextOnFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

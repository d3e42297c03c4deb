import { formatLinkMarkup } from '@worksprig/core/blocks';
import { defineRequiredText, linkSchema } from '@worksprig/core/common';
import * as z from 'zod';
import { useForm } from '../../hooks/useForm';
import { FormSheet, TextField } from '../ui';

const linkFormSchema = z.object({
  label: defineRequiredText(300),
  url: linkSchema,
});

interface LinkSheetProps {
  initialLabel: string;
  onInsert(markup: string): void;
  onClose(): void;
}

export function LinkSheet({ initialLabel, onInsert, onClose }: LinkSheetProps) {
  const form = useForm({
    schema: linkFormSchema,
    initialValues: { label: initialLabel, url: '' },
    async onSubmit({ label, url }) {
      onInsert(formatLinkMarkup(label, url));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Insert a link"
      submitLabel="Insert"
      onClose={onClose}
    >
      <TextField name="label" label="Words to show" />
      <TextField name="url" label="Link" kind="url" placeholder="https://" />
    </FormSheet>
  );
}

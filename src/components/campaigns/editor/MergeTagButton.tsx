import { formatMergeTag, MERGE_FIELD_LABELS } from '@worksprig/core/campaigns';
import { defineText } from '@worksprig/core/common';
import { useState } from 'react';
import * as z from 'zod';
import { useCustomFieldNames } from '../../../hooks/contacts/useContacts';
import { useForm } from '../../../hooks/useForm';
import type { InsertButtonProps } from '../../blocks';
import {
  buildOptions,
  FormSheet,
  IconButton,
  SelectField,
  TextField,
} from '../../ui';

const mergeTagSchema = z.object({
  field: z
    .string()
    .regex(/^[^{}|]+$/, 'A field with {, } or | in its name can’t be used.'),
  fallback: defineText(100).regex(/^[^{}]*$/, 'Leave out { and }.'),
});

function MergeTagSheet({
  onInsert,
  onClose,
}: InsertButtonProps & { onClose(): void }) {
  const options = [
    ...buildOptions(MERGE_FIELD_LABELS),
    ...useCustomFieldNames().map(name => ({ value: name, label: name })),
  ];
  const form = useForm({
    schema: mergeTagSchema,
    initialValues: { field: 'firstName', fallback: '' },
    async onSubmit(tag) {
      onInsert(formatMergeTag(tag));
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Personalise"
      submitLabel="Insert"
      onClose={onClose}
    >
      <SelectField name="field" label="Contact detail" options={options} />
      <TextField
        name="fallback"
        label="If it’s missing, write"
        hint="For example “there”, as in “Hi there”."
        autoCapitalize="none"
      />
    </FormSheet>
  );
}

export function MergeTagButton({ onInsert }: InsertButtonProps) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="code-braces"
        label="Personalise"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <MergeTagSheet onInsert={onInsert} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

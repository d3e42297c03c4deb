import type { Operation } from '@worksprig/core/common';
import { defineConfirmationSchema } from '@worksprig/core/privacy';
import type { ReactNode } from 'react';
import { useForm } from '../../hooks/useForm';
import { FormSheet, TextField } from '../ui';

interface TypedConfirmationSheetProps {
  title: string;
  expectedText: string;
  operation: Operation;
  onConfirm(): Promise<void>;
  onClose(): void;
  children: ReactNode;
}

export function TypedConfirmationSheet({
  expectedText,
  onConfirm,
  children,
  ...sheetProps
}: TypedConfirmationSheetProps) {
  const form = useForm({
    schema: defineConfirmationSchema(expectedText),
    initialValues: { confirmation: '' },
    onSubmit: onConfirm,
  });
  return (
    <FormSheet
      {...sheetProps}
      form={form}
      submitLabel="Delete for good"
      isDestructive
    >
      {children}
      <TextField
        name="confirmation"
        label={`Type “${expectedText}” to confirm`}
        kind="code"
        autoComplete="off"
      />
    </FormSheet>
  );
}

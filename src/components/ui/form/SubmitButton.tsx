import type { Operation } from '@worksprig/core/common';
import { useFormikContext } from 'formik';
import { Notice } from '../Notice';
import { OnlineButton } from '../OnlineButton';

export interface SubmitProps {
  submitLabel?: string;
  /** The operation that the form calls, which disables it offline. Omit it when the edit queues. */
  operation?: Operation;
  isDestructive?: boolean;
}

/** Submits the surrounding form, and shows a failure that belongs to no field. */
export function SubmitButton({
  submitLabel = 'Save',
  operation,
  isDestructive,
}: SubmitProps) {
  const { status, isSubmitting, submitForm } = useFormikContext();
  return (
    <>
      {status ? <Notice status="danger" message={status} /> : null}
      <OnlineButton
        operation={operation}
        label={submitLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}

import { voidAgreement } from '@worksprig/core/agreements';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { FormSheet, Text, TextField } from '../../ui';

export function VoidSheet({
  agreementId,
  onClose,
}: {
  agreementId: string;
  onClose(): void;
}) {
  const call = useApiCall();
  const form = useForm({
    schema: voidAgreement.input,
    initialValues: { id: agreementId, reason: '' },
    async onSubmit(values) {
      await call(voidAgreement, values);
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Void this agreement?"
      submitLabel="Void agreement"
      isDestructive
      operation={voidAgreement}
      onClose={onClose}
    >
      <Text tone="secondary">
        Its links stop working, and everyone who has received it is told. This
        can’t be undone.
      </Text>
      <TextField
        name="reason"
        label="Reason"
        hint="Optional. Signers see it."
        multiline
      />
    </FormSheet>
  );
}

import { declineAgreement } from '@worksprig/core/agreements';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { FormSheet, Text, TextField } from '../../ui';

interface DeclineSheetProps {
  agreementId: string;
  onDeclined(): void;
  onClose(): void;
}

export function DeclineSheet({
  agreementId,
  onDeclined,
  onClose,
}: DeclineSheetProps) {
  const call = useApiCall();
  const form = useForm({
    schema: declineAgreement.input,
    initialValues: { id: agreementId, reason: '' },
    async onSubmit(values) {
      await call(declineAgreement, values);
      onDeclined();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Decline to sign?"
      submitLabel="Decline"
      isDestructive
      operation={declineAgreement}
      onClose={onClose}
    >
      <Text tone="secondary">
        This ends the agreement for everyone, and can’t be undone.
      </Text>
      <TextField name="reason" label="Your reason" multiline />
    </FormSheet>
  );
}

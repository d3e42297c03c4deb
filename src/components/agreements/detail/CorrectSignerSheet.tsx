import { correctSigner, type Signer } from '@worksprig/core/agreements';
import { useApiCall } from '../../../hooks/useApiCall';
import { useForm } from '../../../hooks/useForm';
import { FormSheet, showToast, TextField } from '../../ui';

export function CorrectSignerSheet({
  signer,
  onClose,
}: {
  signer: Signer;
  onClose(): void;
}) {
  const call = useApiCall();
  const isInvited = signer.invitedAt !== null;
  const form = useForm({
    schema: correctSigner.input,
    initialValues: {
      id: signer.agreementId,
      signerId: signer.id,
      name: signer.name,
      email: signer.email,
    },
    async onSubmit(values) {
      await call(correctSigner, values);
      showToast(
        isInvited ? `New link sent to ${values.email}` : 'Address corrected',
      );
      onClose();
    },
  });
  return (
    <FormSheet
      form={form}
      title="Correct address"
      submitLabel={isInvited ? 'Send a new link' : 'Save'}
      operation={correctSigner}
      onClose={onClose}
    >
      <TextField name="name" label="Name" kind="name" />
      <TextField
        name="email"
        label="Email"
        kind="email"
        hint={
          isInvited ? 'The link that was sent before stops working.' : undefined
        }
      />
    </FormSheet>
  );
}

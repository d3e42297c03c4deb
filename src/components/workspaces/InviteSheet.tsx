import { createInvitation } from '@worksprig/core/workspaces';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { FormSheet, showToast, TextField } from '../ui';

export function InviteSheet({ onClose }: { onClose(): void }) {
  const call = useApiCall();
  const form = useForm({
    schema: createInvitation.input,
    initialValues: { email: '' },
    async onSubmit(values) {
      await call(createInvitation, values);
      onClose();
      showToast('Invitation sent');
    },
  });
  return (
    <FormSheet
      title="Invite a member"
      submitLabel="Send invitation"
      form={form}
      operation={createInvitation}
      onClose={onClose}
    >
      <TextField
        name="email"
        label="Email"
        kind="email"
        autoFocus
        placeholder="colleague@example.com"
        hint="Members can work in every module and spend the workspace’s credits."
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

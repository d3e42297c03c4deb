import {
  deletePasskey,
  renamePasskey,
  type Passkey,
} from '@worksprig/core/accounts';
import { useState } from 'react';
import { useConfirmedCall } from '../../hooks/settings/useConfirmedCall';
import { useApiCall } from '../../hooks/useApiCall';
import { useForm } from '../../hooks/useForm';
import { formatLastUse } from '../../utils/formatLastUse';
import { ActionMenu, FormSheet, Row, TextField } from '../ui';

function RenameSheet({
  passkey,
  onClose,
}: {
  passkey: Passkey;
  onClose(): void;
}) {
  const call = useApiCall();
  const form = useForm({
    schema: renamePasskey.input,
    initialValues: { id: passkey.id, name: passkey.name },
    async onSubmit(values) {
      await call(renamePasskey, values);
      onClose();
    },
  });
  return (
    <FormSheet
      title="Rename passkey"
      form={form}
      operation={renamePasskey}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Name"
        autoFocus
        onSubmitEditing={form.submitForm}
      />
    </FormSheet>
  );
}

export function PasskeyRow({ passkey }: { passkey: Passkey }) {
  const { id, name, lastUsedAt } = passkey;
  const [isRenaming, setIsRenaming] = useState(false);
  const removePasskey = useConfirmedCall(
    deletePasskey,
    { id },
    {
      title: `Remove “${name}”?`,
      message:
        'It will no longer sign you in. You can always use an emailed code.',
      confirmLabel: 'Remove',
      successMessage: 'Passkey removed',
    },
  );
  return (
    <>
      <Row
        icon="fingerprint"
        title={name}
        subtitle={formatLastUse(lastUsedAt)}
        action={
          <ActionMenu
            label={`Manage ${name}`}
            title={name}
            actions={[
              {
                label: 'Rename',
                icon: 'pencil-outline',
                onPress: () => setIsRenaming(true),
              },
              {
                label: 'Remove passkey',
                icon: 'trash-can-outline',
                isDestructive: true,
                onPress: removePasskey,
              },
            ]}
          />
        }
      />
      {isRenaming && (
        <RenameSheet passkey={passkey} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}

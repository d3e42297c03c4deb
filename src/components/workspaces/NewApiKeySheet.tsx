import { createApiKey } from '@worksprig/core/workspaces';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import { DISCARD_CONFIRMATION } from '../../hooks/useDiscardGuard';
import { useForm } from '../../hooks/useForm';
import {
  Button,
  Notice,
  Sheet,
  SubmitButton,
  Text,
  TextField,
  useConfirm,
} from '../ui';

function SecretPanel({ secret }: { secret: string }) {
  const { sharing } = useServices();
  const [isCopied, setIsCopied] = useState(false);
  const copySecret = useAction(async () => {
    await sharing.copyText(secret);
    setIsCopied(true);
  });
  return (
    <>
      <Notice
        status="warning"
        message="Copy this key now and keep it secret. It won’t be shown again."
      />
      <Text selectable variant="medium" className="rounded-lg bg-raised p-3">
        {secret}
      </Text>
      <Button
        label={isCopied ? 'Copied' : 'Copy key'}
        icon={isCopied ? 'check' : 'content-copy'}
        onPress={copySecret.run}
      />
    </>
  );
}

/** Asks for a label, then shows the new key's secret in the same sheet. */
export function NewApiKeySheet({ onClose }: { onClose(): void }) {
  const call = useApiCall();
  const confirm = useConfirm();
  const [secret, setSecret] = useState<string>();
  const form = useForm({
    schema: createApiKey.input,
    initialValues: { label: '' },
    async onSubmit(values): Promise<void> {
      const apiKey = await call(createApiKey, values);
      setSecret(apiKey.secret);
      // The server replays a retried request without the secret.
      if (!apiKey.secret) {
        form.setStatus(
          'The connection dropped before the key arrived. Create another, and revoke the first.',
        );
      }
    },
  });

  async function requestClose() {
    if (secret || !form.dirty || (await confirm(DISCARD_CONFIRMATION))) {
      onClose();
    }
  }

  return (
    <FormikProvider value={form}>
      <Sheet
        title={secret ? 'Your new key' : 'New API key'}
        onClose={requestClose}
        footer={
          secret ? (
            <Button label="Done" variant="secondary" onPress={onClose} />
          ) : (
            <SubmitButton submitLabel="Create key" operation={createApiKey} />
          )
        }
      >
        {secret ? (
          <SecretPanel secret={secret} />
        ) : (
          <TextField
            name="label"
            label="Label"
            autoFocus
            placeholder="Website sign-up form"
            hint="Say what will use the key, so that you know when to revoke it."
            onSubmitEditing={form.submitForm}
          />
        )}
      </Sheet>
    </FormikProvider>
  );
}

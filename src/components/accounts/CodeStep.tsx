import { signInCodeSchema } from '@worksprig/core/accounts';
import { getErrorMessage } from '@worksprig/core/client';
import { FormikProvider } from 'formik';
import { View } from 'react-native';
import { useSetRecoilState } from 'recoil';
import * as z from 'zod';
import { useServices } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { sessionState } from '../../store/session';
import { getDeviceTimeZone } from '../../utils/dates';
import { Button, showToast, SubmitButton, TextField } from '../ui';
import { AuthPage } from './AuthPage';

const codeFormSchema = z.object({ code: signInCodeSchema });

export function CodeStep({ email, onBack }: { email: string; onBack(): void }) {
  const { auth } = useServices();
  const setSession = useSetRecoilState(sessionState);
  const form = useForm({
    schema: codeFormSchema,
    initialValues: { code: '' },
    async onSubmit({ code }) {
      setSession({
        user: await auth.signIn({ email, code, timeZone: getDeviceTimeZone() }),
      });
    },
  });

  function resendCode() {
    auth.requestCode(email).then(
      () => showToast('We sent a new code'),
      error => form.setStatus(getErrorMessage(error)),
    );
  }

  return (
    <AuthPage
      title="Check your email"
      message={`We sent a six-digit code to ${email}.`}
    >
      <FormikProvider value={form}>
        <TextField
          name="code"
          label="Code"
          kind="number"
          autoFocus
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton submitLabel="Sign in" />
      </FormikProvider>
      <View className="flex-row flex-wrap justify-between">
        <Button label="Use another email" variant="link" onPress={onBack} />
        <Button label="Send a new code" variant="link" onPress={resendCode} />
      </View>
    </AuthPage>
  );
}

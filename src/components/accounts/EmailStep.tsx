import { requestSignInCode } from '@worksprig/core/accounts';
import { FormikProvider } from 'formik';
import { useServices } from '../../context/ServicesContext';
import { useForm } from '../../hooks/useForm';
import { SubmitButton, TextField } from '../ui';
import { AuthPage } from './AuthPage';
import { PasskeySignInButton } from './PasskeySignInButton';

export function EmailStep({
  initialEmail = '',
  onCodeSent,
}: {
  initialEmail?: string;
  onCodeSent(email: string): void;
}) {
  const { auth } = useServices();
  const form = useForm({
    schema: requestSignInCode.input,
    initialValues: { email: initialEmail },
    async onSubmit({ email }) {
      await auth.requestCode(email);
      onCodeSent(email);
    },
  });

  return (
    <AuthPage
      title="Welcome to Worksprig"
      message="Enter your email to sign in or create an account."
    >
      <FormikProvider value={form}>
        <TextField
          name="email"
          label="Email"
          kind="email"
          autoComplete="email"
          enterKeyHint="go"
          placeholder="you@example.com"
          onSubmitEditing={form.submitForm}
        />
        <SubmitButton submitLabel="Email me a code" />
      </FormikProvider>
      <PasskeySignInButton />
    </AuthPage>
  );
}

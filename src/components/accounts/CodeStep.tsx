import { codeCredentialsSchema } from '@worksprig/core/accounts';
import { getErrorMessage, hasErrorCode } from '@worksprig/core/client';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { View } from 'react-native';
import { useSetRecoilState } from 'recoil';
import { useServices } from '../../context/ServicesContext';
import { useBackButton } from '../../hooks/useBackButton';
import { useForm } from '../../hooks/useForm';
import { sessionState } from '../../store/session';
import { getDeviceTimeZone } from '../../utils/dates';
import { Button, showToast, SubmitButton, TextField } from '../ui';
import { AuthPage } from './AuthPage';

const codeFormSchema = codeCredentialsSchema.pick({
  code: true,
  referralCode: true,
});

interface CodeStepProps {
  email: string;
  initialReferralCode?: string;
  onBack(): void;
}

export function CodeStep({
  email,
  initialReferralCode = '',
  onBack,
}: CodeStepProps) {
  const { auth } = useServices();
  const setSession = useSetRecoilState(sessionState);
  const [hasReferralField, setHasReferralField] = useState(
    initialReferralCode !== '',
  );
  const form = useForm({
    schema: codeFormSchema,
    initialValues: { code: '', referralCode: initialReferralCode },
    async onSubmit(values) {
      try {
        setSession({
          user: await auth.signIn({
            ...values,
            email,
            timeZone: getDeviceTimeZone(),
          }),
        });
      } catch (error) {
        if (hasErrorCode(error, 'invitation_required')) {
          setHasReferralField(true);
        }
        throw error;
      }
    },
  });
  useBackButton(true, onBack);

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
        {hasReferralField ? (
          <TextField
            name="referralCode"
            label="Referral code"
            kind="code"
            autoCapitalize="characters"
            hint="Only for a new account."
            onSubmitEditing={form.submitForm}
          />
        ) : (
          <Button
            label="I have a referral code"
            variant="link"
            className="-my-2 self-start"
            onPress={() => setHasReferralField(true)}
          />
        )}
        <SubmitButton submitLabel="Sign in" />
      </FormikProvider>
      <View className="flex-row flex-wrap justify-between">
        <Button label="Use another email" variant="link" onPress={onBack} />
        <Button label="Send a new code" variant="link" onPress={resendCode} />
      </View>
    </AuthPage>
  );
}

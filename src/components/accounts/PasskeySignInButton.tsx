import { usePasskeySignIn } from '../../hooks/accounts/usePasskeySignIn';
import { Button, Notice } from '../ui';

export function PasskeySignInButton() {
  const { isSupported, signIn, isPending, errorMessage } = usePasskeySignIn();
  if (!isSupported) {
    return null;
  }
  return (
    <>
      <Button
        label="Use a passkey"
        icon="fingerprint"
        variant="secondary"
        isLoading={isPending}
        onPress={signIn}
      />
      {errorMessage ? <Notice status="danger" message={errorMessage} /> : null}
    </>
  );
}

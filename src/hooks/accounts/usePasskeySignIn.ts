import {
  passkeyAssertionSchema,
  startPasskeySignIn,
} from '@worksprig/core/accounts';
import { getErrorMessage } from '@worksprig/core/client';
import { useState } from 'react';
import { useSetRecoilState } from 'recoil';
import { useServices } from '../../context/ServicesContext';
import { sessionState } from '../../store/session';

export function usePasskeySignIn() {
  const { api, auth, passkeys } = useServices();
  const setSession = useSetRecoilState(sessionState);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function signIn() {
    setIsPending(true);
    setErrorMessage(undefined);
    try {
      const assertion = await passkeys.getAssertion(
        await api.call(startPasskeySignIn, {}),
      );
      if (assertion) {
        setSession({
          user: await auth.signIn({
            passkey: passkeyAssertionSchema.parse(assertion),
          }),
        });
      }
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    } finally {
      setIsPending(false);
    }
  }

  return {
    isSupported: passkeys.isSupported(),
    signIn,
    isPending,
    errorMessage,
  };
}

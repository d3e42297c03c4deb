import {
  createPasskey,
  passkeyRegistrationSchema,
  startPasskeyRegistration,
} from '@worksprig/core/accounts';
import { showErrorToast, showToast } from '../../components/ui/ToastHost';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../useAction';
import { useApiCall } from '../useApiCall';

export function useAddPasskey() {
  const { passkeys } = useServices();
  const call = useApiCall();
  return useAction(async () => {
    const options = await call(startPasskeyRegistration, {});
    const credential = await passkeys
      .createCredential(options)
      .catch(() =>
        showErrorToast(
          'This device couldn’t create a passkey. It may already have one for your account.',
        ),
      );
    if (credential) {
      await call(createPasskey, {
        credential: passkeyRegistrationSchema.parse(credential),
      });
      showToast('Passkey added');
    }
  });
}

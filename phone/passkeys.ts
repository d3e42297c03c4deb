import {
  Passkey,
  type PasskeyCreateRequest,
  type PasskeyGetRequest,
} from 'react-native-passkey';
import type { Passkeys } from '../src/services/device';

// The library rejects with a plain object, not an Error.
function ignoreCancellation(failure: { error?: string }): undefined {
  if (failure.error === 'UserCancelled') {
    return undefined;
  }
  throw new Error(`The passkey request failed with error ${failure.error}`);
}

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    Passkey.create(options as PasskeyCreateRequest).catch(ignoreCancellation),
  getAssertion: options =>
    Passkey.get(options as PasskeyGetRequest).catch(ignoreCancellation),
};

import type {
  PublicKeyCredentialCreationOptionsJSON,
  PublicKeyCredentialRequestOptionsJSON,
} from '@simplewebauthn/browser';
import type { Passkeys } from '../src/services/device';

function ignoreCancellation(error: Error): undefined {
  if (error.name === 'NotAllowedError' || error.name === 'AbortError') {
    return undefined;
  }
  throw error;
}

export const passkeys: Passkeys = {
  isSupported: () => 'PublicKeyCredential' in window,

  async createCredential(options) {
    const { startRegistration } = await import('@simplewebauthn/browser');
    return startRegistration({
      optionsJSON: options as PublicKeyCredentialCreationOptionsJSON,
    }).catch(ignoreCancellation);
  },

  async getAssertion(options) {
    const { startAuthentication } = await import('@simplewebauthn/browser');
    return startAuthentication({
      optionsJSON: options as PublicKeyCredentialRequestOptionsJSON,
    }).catch(ignoreCancellation);
  },
};

import type { RefreshTokenStore } from '@worksprig/core/client';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

export function createKeychainTokenStore(serverUrl: string): RefreshTokenStore {
  // One entry for each server, so that a token is never sent to another.
  const service = `com.worksprig.app.${serverUrl}`;
  return {
    async readToken() {
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : undefined;
    },
    async writeToken(token) {
      await setGenericPassword('refreshToken', token, {
        service,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async deleteToken() {
      await resetGenericPassword({ service });
    },
  };
}

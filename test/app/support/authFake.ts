import { ApiError } from '@worksprig/core/client';

/** An in-memory `AuthClient` that signs in as `user`. */
export function createAuthFake(user) {
  const codesByEmail = new Map();
  const sessionEndListeners = new Set();

  return {
    async requestCode(email) {
      codesByEmail.set(
        email,
        String(100_000 + Math.floor(Math.random() * 900_000)),
      );
    },
    signIn: jest.fn(async ({ email, code, passkey }) => {
      if (!passkey && codesByEmail.get(email) !== code) {
        const detail = 'That code is wrong or has expired.';
        throw new ApiError({
          title: 'Invalid',
          status: 422,
          code: 'invalid_code',
          detail,
          errors: { code: detail },
        });
      }
      codesByEmail.delete(email);
      return user;
    }),
    signOut: jest.fn(async () => {}),
    subscribeToSessionEnd(listener) {
      sessionEndListeners.add(listener);
      return () => sessionEndListeners.delete(listener);
    },

    getCode: email => codesByEmail.get(email),
    endSession: () => sessionEndListeners.forEach(listener => listener()),
  };
}

import {
  listDevices,
  startPasskeyRegistration,
} from '@worksprig/core/accounts';
import { addTestPasskey, createTestAuthenticator } from './testAuthenticator';

async function createPasskeyInput(owner, server) {
  const { passkey } = await addTestPasskey(owner, server);
  return { id: passkey.id };
}

export const operationSamples = {
  me_update: () => ({ name: 'New Name', timeZone: 'Asia/Tokyo' }),
  passkeys_create: async (owner, server) => ({
    credential: createTestAuthenticator(server.url).createCredential(
      await owner.call(startPasskeyRegistration),
    ),
  }),
  passkeys_update: async (owner, server) => ({
    ...(await createPasskeyInput(owner, server)),
    name: 'Work laptop',
  }),
  passkeys_delete: createPasskeyInput,
  async devices_delete(owner, server) {
    await server.signIn({ email: owner.user.email });
    const { items } = await owner.call(listDevices);
    return { id: items.find(device => !device.isCurrent).id };
  },
};

export const emailSamples = {
  buildSignInCodeEmail: { code: '123456' },
  buildSignUpInvitationEmail: { appUrl: 'https://work.example.com/app/' },
  buildPasskeyAddedEmail: {
    name: 'Work laptop',
    url: 'https://work.example.com/app/settings/security',
  },
};

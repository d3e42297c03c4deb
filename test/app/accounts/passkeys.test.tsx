import { screen } from '@testing-library/react-native';
import { buildFixturePage, FIXTURE_USER } from '../../../dev/app/fixtures';
import { enterText, pressButton, renderApp } from '../support/renderApp';

const passkey = {
  id: '00000000-0000-4000-8000-0000000000a5',
  name: 'Pixel 9',
  createdAt: FIXTURE_USER.createdAt,
  lastUsedAt: null,
};
const fixtures = {
  auth_passkey_options: { challenge: 'sign-in' },
  passkeys_options: { challenge: 'registration' },
  passkeys_list: buildFixturePage(passkey),
  passkeys_create: passkey,
  passkeys_update: passkey,
};

test('a passkey assertion is exchanged for a sign-in', async () => {
  const assertion = {
    id: 'id',
    rawId: 'id',
    response: {
      clientDataJSON: 'client',
      authenticatorData: 'data',
      signature: 'signature',
    },
  };
  const { services } = await renderApp('', { isSignedIn: false, fixtures });
  services.passkeys.getAssertion.mockResolvedValue(assertion);

  await pressButton('Use a passkey');

  expect(services.auth.signIn).toHaveBeenCalledWith({
    passkey: expect.objectContaining(assertion),
  });
});

test('a cancelled passkey prompt signs nobody in', async () => {
  const { services } = await renderApp('', { isSignedIn: false, fixtures });

  await pressButton('Use a passkey');

  expect(services.passkeys.getAssertion).toHaveBeenCalledWith({
    challenge: 'sign-in',
  });
  expect(services.auth.signIn).not.toHaveBeenCalled();
});

test('a new credential is sent to the server', async () => {
  const credential = {
    id: 'id',
    rawId: 'id',
    response: { clientDataJSON: 'client', attestationObject: 'attestation' },
  };
  const { services, getInputs } = await renderApp('settings/security', {
    fixtures,
  });
  services.passkeys.createCredential.mockResolvedValue(credential);

  await pressButton('Add a passkey');

  expect(getInputs('passkeys_create')).toMatchObject([{ credential }]);
});

test('a device that cannot create a passkey says so', async () => {
  const { services } = await renderApp('settings/security', { fixtures });
  services.passkeys.createCredential.mockRejectedValue(
    new Error('InvalidStateError'),
  );

  await pressButton('Add a passkey');

  expect(
    await screen.findByText(/couldn’t create a passkey/),
  ).toBeOnTheScreen();
});

test('a passkey is renamed', async () => {
  const { getInputs } = await renderApp('settings/security', { fixtures });

  await pressButton('Manage Pixel 9');
  await pressButton('Rename');
  await enterText('Name', 'Work phone');
  await pressButton('Save');

  expect(getInputs('passkeys_update')).toEqual([
    { id: passkey.id, name: 'Work phone' },
  ]);
});

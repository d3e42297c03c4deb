import {
  createPasskey,
  deletePasskey,
  listPasskeys,
  startPasskeyRegistration,
  startPasskeySignIn,
  verifySignIn,
} from '@worksprig/core/accounts';
import { describe, expect, test } from 'vitest';
import { phoneAppSettingsSchema } from '../../../server/src/platform/settings/phoneApps';
import { startTestServer } from '../support/testServer';
import { addTestPasskey, createTestAuthenticator } from './testAuthenticator';

const FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN =
  'android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s';

const server = await startTestServer({
  environment: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: FINGERPRINT.toLowerCase(),
  },
});
const { guest } = server;

async function prepareSignIn(assertionOptions) {
  const account = await server.signIn();
  const { authenticator, passkey } = await addTestPasskey(account, server);
  const options = await guest.call(startPasskeySignIn);
  return {
    account,
    passkey,
    options,
    input: { passkey: authenticator.getAssertion(options, assertionOptions) },
  };
}

async function getSignInErrorCode(input, requestOptions) {
  return (await guest.send(verifySignIn, input, requestOptions)).body.code;
}

describe('a passkey assertion', () => {
  const retryOptions = { headers: { 'Idempotency-Key': 'retry' } };

  test('signs its user in', async () => {
    const { account, input } = await prepareSignIn();

    expect((await guest.call(verifySignIn, input)).user.id).toBe(
      account.user.id,
    );
  });

  test('is accepted from the Android app', async () => {
    const { account, input } = await prepareSignIn({ origin: ANDROID_ORIGIN });

    expect((await guest.call(verifySignIn, input)).user.id).toBe(
      account.user.id,
    );
  });

  test('records when the passkey was last used', async () => {
    const { account, input } = await prepareSignIn();

    await guest.call(verifySignIn, input);

    expect(
      (await account.call(listPasskeys)).items[0].lastUsedAt,
    ).not.toBeNull();
  });

  test('works once', async () => {
    const { input } = await prepareSignIn();
    await guest.call(verifySignIn, input);

    expect(await getSignInErrorCode(input)).toBe('invalid_passkey');
  });

  test('issues fresh tokens to a retry with the same idempotency key', async () => {
    const { input } = await prepareSignIn();
    const firstGrant = await guest.call(verifySignIn, input, retryOptions);

    const secondGrant = await guest.call(verifySignIn, input, retryOptions);

    expect(secondGrant.refreshToken).not.toBe(firstGrant.refreshToken);
  });

  test('cannot be retried after a minute', async () => {
    const { input } = await prepareSignIn();
    await guest.call(verifySignIn, input, retryOptions);
    await server.advanceTime(60_000);

    expect(await getSignInErrorCode(input, retryOptions)).toBe(
      'invalid_passkey',
    );
  });

  test('expires after five minutes', async () => {
    const { input } = await prepareSignIn();
    await server.advanceTime(300_000);

    expect(await getSignInErrorCode(input)).toBe('invalid_passkey');
  });

  test.each([
    ['for another origin', { origin: 'https://other.example' }],
    ['without user verification', { isUserVerified: false }],
  ])('is refused when made %s', async (_description, assertionOptions) => {
    const { input } = await prepareSignIn(assertionOptions);

    expect(await getSignInErrorCode(input)).toBe('invalid_passkey');
  });

  test('is refused when another key signed it', async () => {
    const { input, options } = await prepareSignIn();
    const { response } = createTestAuthenticator(server.url).getAssertion(
      options,
    );

    expect(
      await getSignInErrorCode({ passkey: { ...input.passkey, response } }),
    ).toBe('invalid_passkey');
  });

  test('is refused once the passkey is removed', async () => {
    const { account, passkey, input } = await prepareSignIn();

    await account.call(deletePasskey, { id: passkey.id });

    expect(await getSignInErrorCode(input)).toBe('invalid_passkey');
  });
});

describe('adding a passkey', () => {
  test('names it after the device', async () => {
    const headers = { 'X-Device-Name': encodeURIComponent('Zoë’s phone') };

    const { passkey } = await addTestPasskey(await server.signIn(), server, {
      headers,
    });

    expect(passkey.name).toBe('Zoë’s phone');
  });

  test('mails the user', async () => {
    const account = await server.signIn();

    const message = await server.readNextMail(account.user.email, () =>
      addTestPasskey(account, server),
    );

    expect(message.subject).toContain('passkey was added');
  });

  test('refuses a challenge that was issued to another user', async () => {
    const [account, otherAccount] = [
      await server.signIn(),
      await server.signIn(),
    ];
    const credential = createTestAuthenticator(server.url).createCredential(
      await otherAccount.call(startPasskeyRegistration),
    );

    expect((await account.send(createPasskey, { credential })).body.code).toBe(
      'invalid_passkey',
    );
  });
});

test('sign-in without a passkey requires an email and a code', async () => {
  const { body } = await guest.send(verifySignIn, {});

  expect(Object.keys(body.errors)).toEqual(['email', 'code']);
});

test('the Apple association file names the app', async () => {
  const { body } = await guest.request(
    'GET',
    '/.well-known/apple-app-site-association',
  );

  expect(body.webcredentials.apps).toEqual(['ABCDE12345.com.worksprig.app']);
});

test('the Android association file grants sign-in to the signed app', async () => {
  const { body } = await guest.request('GET', '/.well-known/assetlinks.json');

  expect(body).toEqual([
    {
      relation: expect.arrayContaining([
        'delegate_permission/common.get_login_creds',
      ]),
      target: {
        namespace: 'android_app',
        package_name: 'com.worksprig.app',
        sha256_cert_fingerprints: [FINGERPRINT],
      },
    },
  ]);
});

test('a truncated certificate fingerprint is an invalid setting', () => {
  expect(
    phoneAppSettingsSchema.safeParse({ ANDROID_CERT_FINGERPRINTS: 'FB:FB' })
      .success,
  ).toBe(false);
});

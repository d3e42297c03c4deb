import {
  endSession,
  getProfile,
  refreshSession,
  requestSignInCode,
  verifySignIn,
} from '@worksprig/core/accounts';
import { describe, expect, test } from 'vitest';
import { createSignUpInvitation } from '../../../server/src/modules/accounts';
import { extractCode } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const inviteOnlyServer = await startTestServer({
  environment: { SIGN_UP: 'invite' },
});
const { guest } = server;

async function requestCode() {
  const email = generateEmail();
  const message = await server.readNextMail(email, () =>
    guest.call(requestSignInCode, { email }),
  );
  return { email, code: extractCode(message) };
}

async function submitWrongCodes({ email, code }, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    await guest.send(verifySignIn, {
      email,
      code: code === '000000' ? '000001' : '000000',
    });
  }
}

describe('a sign-in code', () => {
  test('works after four wrong codes', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 4);

    expect((await guest.send(verifySignIn, credentials)).status).toBe(200);
  });

  test('is ended by five wrong codes', async () => {
    const credentials = await requestCode();
    await submitWrongCodes(credentials, 5);

    expect((await guest.send(verifySignIn, credentials)).body.code).toBe(
      'invalid_code',
    );
  });

  test('works once', async () => {
    const credentials = await requestCode();
    await guest.call(verifySignIn, credentials);

    expect((await guest.send(verifySignIn, credentials)).body.code).toBe(
      'invalid_code',
    );
  });

  test('expires after ten minutes', async () => {
    const credentials = await requestCode();
    await server.advanceTime(600_000);

    expect((await guest.send(verifySignIn, credentials)).body.code).toBe(
      'invalid_code',
    );
  });

  test('issues fresh tokens to a retry with the same idempotency key', async () => {
    const credentials = await requestCode();
    const options = { headers: { 'Idempotency-Key': 'retry' } };
    const firstGrant = await guest.call(verifySignIn, credentials, options);

    const secondGrant = await guest.call(verifySignIn, credentials, options);

    expect(secondGrant.refreshToken).not.toBe(firstGrant.refreshToken);
  });

  test('is rate-limited by address', async () => {
    const email = generateEmail();
    for (let attempt = 0; attempt < 10; attempt++) {
      await guest.call(requestSignInCode, { email });
    }

    expect((await guest.send(requestSignInCode, { email })).status).toBe(429);
  });
});

describe('a rotated refresh token', () => {
  test('works during the grace period', async () => {
    const { refreshToken } = await server.signIn();
    await guest.call(refreshSession, { refreshToken });
    await server.advanceTime(50_000);

    expect((await guest.send(refreshSession, { refreshToken })).status).toBe(
      200,
    );
  });

  test('ends the sign-in when reused after the grace period', async () => {
    const account = await server.signIn();
    await guest.call(refreshSession, { refreshToken: account.refreshToken });
    await server.advanceTime(61_000);

    await guest.send(refreshSession, { refreshToken: account.refreshToken });

    expect((await account.send(getProfile)).status).toBe(401);
  });
});

test('a browser gets its refresh token only as an HttpOnly cookie', async () => {
  const response = await guest.send(verifySignIn, await requestCode(), {
    headers: { 'X-Token-Storage': 'cookie' },
  });

  expect(response.body.refreshToken).toBeUndefined();
  expect(response.headers.get('Set-Cookie')).toContain('HttpOnly');
});

test('signing out ends the session token at once', async () => {
  const account = await server.signIn();

  await guest.call(endSession, { refreshToken: account.refreshToken });

  expect((await account.send(getProfile)).status).toBe(401);
});

describe('with SIGN_UP=invite', () => {
  test('an uninvited address cannot sign up', async () => {
    await expect(inviteOnlyServer.signIn()).rejects.toMatchObject({
      problem: { code: 'invitation_required' },
    });
  });

  test('an address that the operator invited can sign up', async () => {
    const email = generateEmail();
    await createSignUpInvitation(inviteOnlyServer.context, email);

    const account = await inviteOnlyServer.signIn({ email });

    expect(account.user.email).toBe(email);
  });
});

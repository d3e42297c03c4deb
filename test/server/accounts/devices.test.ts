import {
  deleteDevice,
  getProfile,
  listDevices,
  refreshSession,
} from '@worksprig/core/accounts';
import { describe, expect, test } from 'vitest';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();

async function endSecondDevice() {
  const laptop = await server.signIn();
  const phone = await server.signIn({ email: laptop.user.email });
  const { items } = await laptop.call(listDevices);
  await laptop.call(deleteDevice, {
    id: items.find(device => !device.isCurrent).id,
  });
  return { laptop, phone };
}

describe('ending a device', () => {
  test('ends its session token at once', async () => {
    const { phone } = await endSecondDevice();

    expect((await phone.send(getProfile)).status).toBe(401);
  });

  test('ends its refresh token', async () => {
    const { phone } = await endSecondDevice();

    expect(
      (
        await server.guest.send(refreshSession, {
          refreshToken: phone.refreshToken,
        })
      ).status,
    ).toBe(401);
  });

  test('leaves the current device signed in', async () => {
    const { laptop } = await endSecondDevice();

    expect((await laptop.call(listDevices)).items).toMatchObject([
      { isCurrent: true },
    ]);
  });
});

import {
  listNotificationPreferences,
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  updateNotificationPreference,
} from '@worksprig/core/notifications';
import { removeMember } from '@worksprig/core/workspaces';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import { sendSampleNotification } from './samples';

const server = await startTestServer();

async function listTitles(account) {
  return (await account.call(listNotifications)).items.map(
    ({ title }) => title,
  );
}

function readNotificationMail(account, fields) {
  return server.readNextMail(account.user.email, () =>
    sendSampleNotification(account, fields),
  );
}

describe('the inbox', () => {
  test('holds the notifications of every workspace, newest first', async () => {
    const owner = await server.createOwner();
    const member = await server.createMember(await server.createOwner(), {
      email: owner.user.email,
    });

    await sendSampleNotification(owner, { title: 'First' });
    await sendSampleNotification(member, { title: 'Second' });

    expect(await listTitles(owner)).toEqual(['Second', 'First']);
  });

  test('is private to its user', async () => {
    const owner = await server.createOwner();

    await sendSampleNotification(await server.createMember(owner));

    expect(await listTitles(owner)).toEqual([]);
  });

  test('loses a workspace’s notifications when the member is removed', async () => {
    const owner = await server.createOwner();
    const member = await server.createMember(owner);
    await sendSampleNotification(member);

    await owner.call(removeMember, { id: member.user.id });

    expect(await listTitles(member)).toEqual([]);
  });

  test.each([
    { operation: markNotificationRead, expectedCount: 1 },
    { operation: markAllNotificationsRead, expectedCount: 0 },
  ])(
    'has $expectedCount of 2 unread after $operation.name',
    async ({ operation, expectedCount }) => {
      const owner = await server.createOwner();
      await sendSampleNotification(owner);
      await sendSampleNotification(owner);
      const [{ id }] = (await owner.call(listNotifications)).items;

      await owner.call(operation, { id });

      expect((await owner.call(listNotifications)).unreadCount).toBe(
        expectedCount,
      );
    },
  );

  test('drops a notification after 90 days', async () => {
    const owner = await server.createOwner();
    await sendSampleNotification(owner);
    await server.advanceTime(91 * DAY_MS);

    await server.runScheduledJobs();

    expect(
      await listTitles(await server.signIn({ email: owner.user.email })),
    ).toEqual([]);
  });
});

describe('the email', () => {
  test('links to the record in its workspace', async () => {
    const owner = await server.createOwner();

    const message = await readNotificationMail(owner);

    expect(extractLink(message, '/app/')).toBe(
      `${server.url}/app/shifts/1?workspace=${owner.workspace.id}`,
    );
  });

  test('adds the workspace to the app links of custom content', async () => {
    const owner = await server.createOwner();
    const url = `${server.url}/app/calendar?view=rota`;

    const message = await readNotificationMail(owner, {
      emailContent: {
        subject: 'Rota',
        heading: 'Rota',
        paragraphs: [],
        actions: [{ label: 'Open', url }],
      },
    });

    expect(extractLink(message, '/app/')).toBe(
      `${url}&workspace=${owner.workspace.id}`,
    );
  });

  test('has an unsubscribe link that turns off email for every kind', async () => {
    const owner = await server.createOwner();

    await server.guest.request(
      'POST',
      extractLink(await readNotificationMail(owner), '/unsubscribe/'),
    );

    const { items } = await owner.call(listNotificationPreferences);
    expect(items.filter(preference => preference.isEmailEnabled)).toEqual([]);
  });
});

describe('a channel that is turned off for one kind', () => {
  async function notifyWithPreference(preference) {
    const owner = await server.createOwner();
    await owner.call(updateNotificationPreference, {
      kind: 'shift',
      ...preference,
    });
    await sendSampleNotification(owner);
    await sendSampleNotification(owner, {
      kind: 'booking',
      title: 'New booking',
    });
    return owner;
  }

  test('stops only that kind’s email', async () => {
    const owner = await notifyWithPreference({ isEmailEnabled: false });

    const [, ...messages] = await server.readMail(owner.user.email);

    expect(messages.map(({ subject }) => subject)).toEqual(['New booking']);
  });

  test('marks only that kind as hidden from devices', async () => {
    const owner = await notifyWithPreference({ isDeviceEnabled: false });

    expect((await owner.call(listNotifications)).items).toMatchObject([
      { kind: 'booking', isDeviceEnabled: true },
      { kind: 'shift', isDeviceEnabled: false },
    ]);
  });
});

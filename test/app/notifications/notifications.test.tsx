import { act, renderHook, screen } from '@testing-library/react-native';
import { buildFixturePage, FIXTURE_WORKSPACE } from '../../../dev/app/fixtures';
import { ServicesContext } from '../../../src/context/ServicesContext';
import { useNotificationPermissionPrompt } from '../../../src/hooks/notifications/useNotificationPermissionPrompt';
import { createDeviceFakes } from '../support/deviceFakes';
import { flushUpdates, pressButton, renderApp } from '../support/renderApp';
import {
  SECOND_WORKSPACE,
  TWO_WORKSPACE_FIXTURES,
} from '../workspaces/fixtures';

const NOTIFICATION_ID = '00000000-0000-4000-8000-0000000000a6';

function buildNotification(id, fields) {
  return {
    id,
    workspaceId: SECOND_WORKSPACE.id,
    workspaceName: SECOND_WORKSPACE.name,
    kind: 'workspace',
    title: 'You now own Kiln House',
    body: 'Check its details.',
    path: '/settings/workspace',
    isDeviceEnabled: true,
    createdAt: FIXTURE_WORKSPACE.createdAt,
    readAt: null,
    ...fields,
  };
}

function renderWithInbox(path, items) {
  return renderApp(path, {
    fixtures: {
      ...TWO_WORKSPACE_FIXTURES,
      notifications_list: () => ({
        ...buildFixturePage(...items),
        unreadCount: items.length,
      }),
      notifications_mark_read: input => input,
    },
  });
}

test('the bell shows the unread count and opens the inbox', async () => {
  await renderWithInbox('home', [buildNotification(NOTIFICATION_ID)]);

  await pressButton('Notifications, 1 unread');

  expect(await screen.findByText('You now own Kiln House')).toBeOnTheScreen();
});

describe.each([
  ['an inbox row', () => pressButton(/You now own/)],
  [
    'a device notification',
    ({ notifications }) =>
      act(async () =>
        notifications.subscribeToOpen.mock.lastCall[0](
          `/settings/workspace?workspace=${SECOND_WORKSPACE.id}`,
        ),
      ),
  ],
])('tapping %s', (_description, tapNotification) => {
  test('opens its screen in its own workspace', async () => {
    const { services } = await renderWithInbox('notifications', [
      buildNotification(NOTIFICATION_ID),
    ]);
    await screen.findByText('1 unread');

    await tapNotification(services);

    expect(await screen.findByLabelText('Workspace name')).toHaveDisplayValue(
      'Kiln House',
    );
  });

  test('marks it as read', async () => {
    const { services, getInputs } = await renderWithInbox('notifications', [
      buildNotification(NOTIFICATION_ID),
    ]);
    await screen.findByText('1 unread');

    await tapNotification(services);

    expect(getInputs('notifications_mark_read')).toEqual([
      { id: NOTIFICATION_ID },
    ]);
  });
});

test('the device shows only new, unread notifications of an enabled kind', async () => {
  const items = [buildNotification('waiting at launch')];
  const { services, setConnected } = await renderWithInbox('home', items);
  await screen.findByLabelText('Notifications, 1 unread');
  await setConnected(false);
  items.unshift(
    buildNotification('new'),
    buildNotification('disabled', { isDeviceEnabled: false }),
    buildNotification('read', { readAt: FIXTURE_WORKSPACE.createdAt }),
  );

  await setConnected(true);
  await flushUpdates();

  expect(services.notifications.show.mock.calls).toMatchObject([
    [{ id: 'new' }],
  ]);
});

test('a checkbox saves one channel of one kind', async () => {
  const { getInputs } = await renderApp('settings/notifications', {
    fixtures: {
      notifications_update_preference: {
        kind: 'shift',
        isEmailEnabled: false,
        isDeviceEnabled: true,
      },
    },
  });

  await pressButton('Shifts: Email', 'checkbox');

  expect(getInputs('notifications_update_preference')).toEqual([
    { kind: 'shift', isEmailEnabled: false },
  ]);
});

test('after a refusal, Try again opens the system settings', async () => {
  const { notifications } = createDeviceFakes({});
  notifications.getPermission.mockResolvedValue('denied');
  notifications.requestPermission.mockResolvedValue('denied');
  const { services } = await renderApp('settings/notifications', {
    services: { notifications },
  });

  await pressButton('Try again');

  expect(services.openSystemSettings).toHaveBeenCalled();
});

test('the permission prompt asks once', async () => {
  const services = createDeviceFakes({});
  const { result } = renderHook(useNotificationPermissionPrompt, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

  await result.current();
  await result.current();

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

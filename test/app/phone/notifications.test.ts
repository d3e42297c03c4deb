import './nativeMocks';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { createNotifications } from '../../../phone/notifications';

const notification = {
  id: '1',
  title: 'Front desk',
  body: 'Starts at 14:00',
  path: '/shifts/1',
};
const inOneHour = () => new Date(Date.now() + 3_600_000).toISOString();

function mockAuthorization(authorizationStatus) {
  const settings = { authorizationStatus, android: { alarm: 1 } };
  notifee.getNotificationSettings.mockResolvedValue(settings);
  notifee.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  mockAuthorization(AuthorizationStatus.DENIED);
  notifee.getTriggerNotificationIds.mockResolvedValue([]);
});

test('permission is undetermined until requested, although Android reports it as denied', async () => {
  expect(await createNotifications().getPermission()).toBe('undetermined');
});

test('a refused request is denied', async () => {
  expect(await createNotifications().requestPermission()).toBe('denied');
});

test.each([
  [AuthorizationStatus.DENIED, 0],
  [AuthorizationStatus.AUTHORIZED, 1],
])(
  'with authorization status %i, show displays %i notifications',
  async (authorizationStatus, expectedCount) => {
    mockAuthorization(authorizationStatus);

    await createNotifications().show(notification);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(expectedCount);
  },
);

test('replacing a schedule cancels only its own group', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue([
    'calendar:1',
    'focus:1',
  ]);

  await createNotifications().replaceSchedule('calendar', []);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([
    ['calendar:1'],
  ]);
});

test('at most 50 notifications are pending across groups', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValue(['focus:1']);
  const reminders = Array.from({ length: 60 }, (_, index) => ({
    ...notification,
    id: String(index),
    at: inOneHour(),
  }));

  await createNotifications().replaceSchedule('calendar', reminders);

  expect(notifee.createTriggerNotification).toHaveBeenCalledTimes(49);
});

test('a press before the app has mounted reaches the first listener', async () => {
  const notifications = createNotifications();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { path: '/shifts/1' } } },
  });
  const listener = jest.fn();

  notifications.subscribeToOpen(listener);

  expect(listener.mock.calls).toEqual([['/shifts/1']]);
});

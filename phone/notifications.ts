import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type NotificationSettings,
} from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createMutex } from '../src/services/createMutex';
import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
  ScheduledNotification,
} from '../src/services/notifications';
import { THEME_COLORS } from '../src/theme/colors';

const PERMISSION_REQUESTED_KEY = 'notification-permission-requested';
// Android's limit for one app.
const MAX_SCHEDULED_COUNT = 50;

async function convertPermission({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionStatus> {
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  return (await AsyncStorage.getItem(PERMISSION_REQUESTED_KEY))
    ? 'denied'
    : 'undetermined';
}

async function getPermission(): Promise<PermissionStatus> {
  return convertPermission(await notifee.getNotificationSettings());
}

async function requestPermission(): Promise<PermissionStatus> {
  await AsyncStorage.setItem(PERMISSION_REQUESTED_KEY, 'true');
  return convertPermission(await notifee.requestPermission());
}

async function buildNotification({ id, title, body, path }: LocalNotification) {
  const channelId = await notifee.createChannel({
    id: 'default',
    name: 'Reminders and updates',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: { path },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: THEME_COLORS.light.brand,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** Notifee reads a title and a body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;')
    : text;
}

async function showNotification(
  notification: LocalNotification,
): Promise<void> {
  if ((await getPermission()) === 'granted') {
    await notifee.displayNotification(await buildNotification(notification));
  }
}

async function replaceSchedule(
  group: string,
  notifications: ScheduledNotification[],
): Promise<void> {
  const idPrefix = `${group}:`;
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const groupIds = scheduledIds.filter(id => id.startsWith(idPrefix));
  await Promise.all(groupIds.map(id => notifee.cancelTriggerNotification(id)));

  const { android } = await notifee.getNotificationSettings();
  // Android drops an exact alarm unless the user has allowed it. An inexact one may come minutes late.
  const type =
    android.alarm === AndroidNotificationSetting.ENABLED
      ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
      : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
  const freeCount =
    MAX_SCHEDULED_COUNT - (scheduledIds.length - groupIds.length);
  for (const notification of notifications.slice(0, freeCount)) {
    const content = await buildNotification({
      ...notification,
      id: idPrefix + notification.id,
    });
    const timestamp = Date.parse(notification.at);
    if (timestamp > Date.now()) {
      await notifee.createTriggerNotification(content, {
        type: TriggerType.TIMESTAMP,
        timestamp,
        alarmManager: { type },
      });
    }
  }
}

/** Call it once, at start-up: Notifee needs its background handler before any component mounts. */
export function createNotifications(): LocalNotifications {
  const runExclusive = createMutex();
  let openListener: ((path: string) => void) | undefined;
  let unopenedPath: string | undefined;

  function openPath(path: unknown) {
    if (typeof path === 'string') {
      unopenedPath = openListener ? undefined : path;
      openListener?.(path);
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      openPath(detail.notification?.data?.path);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => openPath(initial?.notification.data?.path));

  return {
    getPermission,
    requestPermission,
    show: showNotification,
    replaceSchedule: (group, notifications) =>
      runExclusive('schedule', () => replaceSchedule(group, notifications)),
    cancelAll: () =>
      runExclusive('schedule', () => notifee.cancelAllNotifications()),
    subscribeToOpen(listener) {
      openListener = listener;
      openPath(unopenedPath);
      return () => {
        openListener = undefined;
      };
    },
  };
}

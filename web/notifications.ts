import type {
  LocalNotification,
  LocalNotifications,
  PermissionStatus,
} from '../src/services/notifications';

// A longer delay overflows setTimeout, which then fires at once.
const MAX_TIMER_DELAY_MS = 2 ** 31 - 1;

const openListeners = new Set<(path: string) => void>();
const timersByGroup = new Map<string, number[]>();

function getPermissionStatus(): PermissionStatus {
  const permission =
    'Notification' in window ? Notification.permission : 'denied';
  return permission === 'default' ? 'undetermined' : permission;
}

async function showNotification({
  id,
  title,
  body,
  path,
}: LocalNotification): Promise<void> {
  if (getPermissionStatus() !== 'granted') {
    return;
  }
  try {
    new Notification(title, { body, tag: id }).onclick = () => {
      window.focus();
      openListeners.forEach(listener => listener(path));
    };
  } catch {
    // Mobile browsers show notifications only through a service worker.
    const registration = await navigator.serviceWorker.getRegistration();
    await registration?.showNotification(title, { body, tag: id });
  }
}

export const notifications: LocalNotifications = {
  getPermission: async () => getPermissionStatus(),

  async requestPermission() {
    if (getPermissionStatus() === 'undetermined') {
      await Notification.requestPermission();
    }
    return getPermissionStatus();
  },

  show: showNotification,

  async replaceSchedule(group, scheduled) {
    timersByGroup.get(group)?.forEach(timer => clearTimeout(timer));
    const timers = scheduled.flatMap(notification => {
      const delayMs = Date.parse(notification.at) - Date.now();
      return delayMs > 0 && delayMs <= MAX_TIMER_DELAY_MS
        ? [window.setTimeout(showNotification, delayMs, notification)]
        : [];
    });
    timersByGroup.set(group, timers);
  },

  async cancelAll() {
    [...timersByGroup.values()].flat().forEach(timer => clearTimeout(timer));
  },

  subscribeToOpen(listener) {
    openListeners.add(listener);
    return () => openListeners.delete(listener);
  },
};

import type { Unsubscribe } from './device';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The app route that a tap opens. */
  path: string;
}

export interface ScheduledNotification extends LocalNotification {
  at: string;
}

/** `show` and `replaceSchedule` never ask for permission, and show nothing without it. */
export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  /** Replaces the pending notifications of `group`. Times in the past are skipped. */
  replaceSchedule(
    group: string,
    notifications: ScheduledNotification[],
  ): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the notification that launched the app. */
  subscribeToOpen(listener: (path: string) => void): Unsubscribe;
}

export { deleteMemberNotifications, listNotifications } from './inbox';
export { notificationsModule } from './module';
export { notifyUser } from './notifyUser';
export { disableEmailNotifications } from './preferences';
export { notificationPreferences, notifications } from './tables';

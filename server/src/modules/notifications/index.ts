export { notificationsModule } from './module';
export { notifyUser } from './notifyUser';
export { disableEmailNotifications } from './preferences';
export { notifications } from './tables';

import * as operations from '@worksprig/core/notifications';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { eraseNotificationMentions } from './erasure';
import {
  listNotifications,
  markAllNotificationsRead,
  markNotificationRead,
  sweepNotificationsJob,
} from './inbox';
import { listPreferences, updatePreference } from './preferences';

export const notificationsModule: ServerModule = {
  handlers: [
    defineHandler(operations.listNotifications, listNotifications),
    defineHandler(operations.markNotificationRead, markNotificationRead),
    defineHandler(
      operations.markAllNotificationsRead,
      markAllNotificationsRead,
    ),
    defineHandler(operations.listNotificationPreferences, listPreferences),
    defineHandler(operations.updateNotificationPreference, updatePreference),
  ],
  jobs: [sweepNotificationsJob],
  eraseMentions: eraseNotificationMentions,
};

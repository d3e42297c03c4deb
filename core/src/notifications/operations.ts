import * as z from 'zod';
import {
  defineOperation,
  definePage,
  emptySchema,
  idObjectSchema,
  pageInputSchema,
} from '../common';
import { notificationPreferenceSchema, notificationSchema } from './schemas';

export const listNotifications = defineOperation({
  name: 'notifications_list',
  summary: 'List the user’s notifications from every workspace, newest first',
  method: 'GET',
  path: '/notifications',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(notificationSchema).extend({
    unreadCount: z.number().int(),
  }),
});

export const markNotificationRead = defineOperation({
  name: 'notifications_mark_read',
  summary: 'Mark a notification as read',
  method: 'POST',
  path: '/notifications/{id}/read',
  access: 'user',
  effect: 'write',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const markAllNotificationsRead = defineOperation({
  name: 'notifications_mark_all_read',
  summary: 'Mark every notification as read',
  method: 'POST',
  path: '/notifications/read',
  access: 'user',
  effect: 'write',
  input: emptySchema,
  output: emptySchema,
});

export const listNotificationPreferences = defineOperation({
  name: 'notifications_list_preferences',
  summary: 'List the enabled channels of each kind of notification',
  method: 'GET',
  path: '/notifications/preferences',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: z.object({ items: z.array(notificationPreferenceSchema) }),
});

export const updateNotificationPreference = defineOperation({
  name: 'notifications_update_preference',
  summary: 'Turn a channel on or off for one kind of notification',
  method: 'PATCH',
  path: '/notifications/preferences/{kind}',
  access: 'user',
  effect: 'write',
  input: notificationPreferenceSchema.partial({
    isEmailEnabled: true,
    isDeviceEnabled: true,
  }),
  output: notificationPreferenceSchema,
});

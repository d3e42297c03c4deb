import { listNotifications } from '@worksprig/core/notifications';
import { notifyUser } from '../../../server/src/modules/notifications';

export function sendSampleNotification(account, fields) {
  return notifyUser(account.context, {
    userId: account.user.id,
    kind: 'shift',
    title: 'New shift',
    body: 'Front desk',
    path: '/shifts/1',
    ...fields,
  });
}

export const operationSamples = {
  async notifications_mark_read(owner) {
    await sendSampleNotification(owner);
    return { id: (await owner.call(listNotifications)).items[0].id };
  },
  notifications_update_preference: () => ({
    kind: 'shift',
    isEmailEnabled: false,
    isDeviceEnabled: false,
  }),
};

export const emailSamples = {
  buildNotificationEmail: {
    title: 'Follow-up due',
    body: 'Call Ada',
    workspaceName: 'Harbour Studio',
    url: 'https://work.example.com/app/',
  },
};

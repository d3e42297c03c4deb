import * as z from 'zod';

export const NOTIFICATION_KINDS = [
  'approval',
  'followUp',
  'event',
  'shift',
  'booking',
  'campaign',
  'agreement',
  'enquiry',
  'workspace',
] as const;

export const notificationSchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  workspaceName: z.string(),
  kind: z.enum(NOTIFICATION_KINDS),
  title: z.string(),
  body: z.string(),
  /** The app route to open, in the workspace `workspaceId`. */
  path: z.string(),
  /** Whether the user wants this kind shown as a device notification. */
  isDeviceEnabled: z.boolean(),
  createdAt: z.string(),
  readAt: z.string().nullable(),
});

export const notificationPreferenceSchema = z.object({
  kind: z.enum(NOTIFICATION_KINDS),
  isEmailEnabled: z.boolean(),
  isDeviceEnabled: z.boolean(),
});

export type InboxNotification = z.infer<typeof notificationSchema>;
export type NotificationPreference = z.infer<
  typeof notificationPreferenceSchema
>;
export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

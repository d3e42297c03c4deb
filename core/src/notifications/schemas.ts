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

export type NotificationKind = (typeof NOTIFICATION_KINDS)[number];

import { isEmailAddress } from '@worksprig/core/common';
import parseAddresses from 'nodemailer/lib/addressparser';
import * as z from 'zod';
import { defineInteger, defineUrl } from './fields';

function parseMailbox(text: string) {
  const [mailbox] = parseAddresses(text, { flatten: true });
  return {
    name: mailbox?.name || 'Worksprig',
    address: mailbox?.address ?? '',
  };
}

export const mailSettingsSchema = z.object({
  SMTP_URL: defineUrl(/^smtps?$/, 'smtp://user:password@mail.example.com:587'),
  MAIL_FROM: z
    .string()
    .transform(parseMailbox)
    .refine(
      mailbox => isEmailAddress(mailbox.address),
      'must be an email address',
    ),
  SMTP_CONNECTIONS: defineInteger(1, 100).default(10),
  SMTP_RATE: z.coerce
    .number('must be a number of messages per second')
    .positive('must be above 0')
    .optional(),
});

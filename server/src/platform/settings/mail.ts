import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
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

function defineDnsName(example: string) {
  return z
    .string()
    .toLowerCase()
    .regex(/^[\w-]+(\.[\w-]+)*$/, `must be a DNS name such as ${example}`);
}

/** Parses the key once: signing with PEM text would parse it for every message. */
function defineRsaKey(readPem: (value: string) => string, message: string) {
  return z
    .string()
    .transform(value => {
      try {
        return createPrivateKey(readPem(value));
      } catch {
        return undefined;
      }
    })
    .refine(key => key?.asymmetricKeyType === 'rsa', message)
    .optional();
}

export const mailSettingsSchema = z
  .object({
    SMTP_URL: defineUrl(
      /^smtps?$/,
      'smtp://user:password@mail.example.com:587',
    ),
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
    DKIM_PRIVATE_KEY: defineRsaKey(
      pem => pem.replaceAll('\\n', '\n'),
      'must be an RSA private key in PEM format',
    ),
    DKIM_PRIVATE_KEY_FILE: defineRsaKey(
      path => readFileSync(path, 'utf8'),
      'must be the path of an RSA private key in PEM format',
    ),
    DKIM_SELECTOR: defineDnsName('worksprig').default('worksprig'),
    DKIM_DOMAIN: defineDnsName('example.com').optional(),
    BOUNCE_DOMAIN: defineDnsName('bounces.example.com').optional(),
    BOUNCE_PORT: defineInteger(1, 65535).optional(),
    BOUNCE_HOST: z.string().optional(),
  })
  .refine(
    settings =>
      !settings.DKIM_DOMAIN ||
      settings.DKIM_PRIVATE_KEY ||
      settings.DKIM_PRIVATE_KEY_FILE,
    {
      path: ['DKIM_DOMAIN'],
      error: 'requires DKIM_PRIVATE_KEY or DKIM_PRIVATE_KEY_FILE',
    },
  );

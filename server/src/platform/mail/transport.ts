import nodemailer from 'nodemailer';
import type { Settings } from '../settings';

/** The transport for single messages. Campaigns use their own connections. */
export function createMailTransport(settings: Settings) {
  return nodemailer.createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: 2,
    connectionTimeout: 15_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
}

export type MailTransport = ReturnType<typeof createMailTransport>;

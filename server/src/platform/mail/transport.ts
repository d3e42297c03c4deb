import nodemailer, { type SendMailOptions } from 'nodemailer';
import type { Settings } from '../settings';
import { createBulkPool } from './bulkPool';
import { getDkimOptions } from './dkim';
import { CONNECTION_TIMEOUT_MS } from './smtpConnection';

/** Single messages and campaigns have separate connections, so a sign-in code never waits. */
export function createMailTransport(settings: Settings) {
  const transporter = nodemailer.createTransport({
    url: settings.SMTP_URL,
    pool: true,
    maxConnections: 2,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    dkim: getDkimOptions(settings),
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  const bulkPool = createBulkPool(settings);
  return {
    sendMail: (message: SendMailOptions) => transporter.sendMail(message),
    sendBulkMessage: bulkPool.sendMessage,
    close() {
      transporter.close();
      bulkPool.close();
    },
  };
}

export type MailTransport = ReturnType<typeof createMailTransport>;

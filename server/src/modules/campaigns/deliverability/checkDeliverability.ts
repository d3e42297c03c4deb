import type { DeliverabilityCheck } from '@worksprig/core/campaigns';
import type { Context } from '../../../platform/context';
import {
  openSmtpConnection,
  type SmtpError,
} from '../../../platform/mail/smtpConnection';
import { hasBounceRoute } from '../bounces/receiveMailReport';
import { checkDkim, checkDmarc, checkSpf, type CheckResult } from './dnsChecks';

const SMTP_CHECK_TIMEOUT_MS = 4000;

async function checkSmtp({ settings }: Context): Promise<CheckResult> {
  try {
    const connection = await openSmtpConnection(
      settings.SMTP_URL,
      SMTP_CHECK_TIMEOUT_MS,
    );
    connection.quit();
    return {
      status: 'passed',
      detail: 'Worksprig can connect to the mail server.',
    };
  } catch (error) {
    return {
      status: 'failed',
      detail:
        (error as SmtpError).code === 'EAUTH'
          ? 'The mail server refused the sign-in. Check the user and password in SMTP_URL.'
          : 'Worksprig can’t connect to the mail server. Check the host, port and certificate behind SMTP_URL.',
    };
  }
}

async function checkBounceRoute({ settings }: Context): Promise<CheckResult> {
  if (!hasBounceRoute(settings)) {
    return {
      status: 'warning',
      detail:
        'Bounces and complaints that arrive after a send aren’t counted. Ask whoever runs this server to set BOUNCE_DOMAIN and BOUNCE_PORT.',
    };
  }
  return {
    status: 'passed',
    detail: `Reports are counted once mail for ${settings.BOUNCE_DOMAIN ?? settings.MAIL_FROM.address} is routed to this server.`,
  };
}

const CHECKS = [
  { id: 'smtp', title: 'Mail server (SMTP)', runCheck: checkSmtp },
  { id: 'spf', title: 'Allowed senders (SPF)', runCheck: checkSpf },
  { id: 'dkim', title: 'Signature (DKIM)', runCheck: checkDkim },
  { id: 'dmarc', title: 'Domain policy (DMARC)', runCheck: checkDmarc },
  { id: 'bounces', title: 'Bounce reports', runCheck: checkBounceRoute },
] as const;

function describeLookupFailure(error: NodeJS.ErrnoException): CheckResult {
  return {
    status: 'warning',
    detail: `The DNS lookup failed (${error.code}). Try again in a moment.`,
  };
}

export async function checkDeliverability(context: Context) {
  const checks: DeliverabilityCheck[] = await Promise.all(
    CHECKS.map(async ({ id, title, runCheck }) => ({
      id,
      title,
      ...(await runCheck(context).catch(describeLookupFailure)),
    })),
  );
  return { fromAddress: context.settings.MAIL_FROM.address, checks };
}

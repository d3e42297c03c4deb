import { createPublicKey } from 'node:crypto';
import type { DeliverabilityCheck } from '@worksprig/core/campaigns';
import type { Context } from '../../../platform/context';
import { getDkimOptions, getMailDomain } from '../../../platform/mail/dkim';

export type CheckResult = Omit<DeliverabilityCheck, 'id' | 'title'>;

const MISSING_RECORD_CODES = ['ENOTFOUND', 'ENODATA'];

async function findTxtRecords(
  { dnsResolver }: Context,
  name: string,
  pattern: RegExp,
): Promise<string[]> {
  const records = await dnsResolver
    .resolveTxt(name)
    .catch((error: NodeJS.ErrnoException) => {
      if (MISSING_RECORD_CODES.includes(error.code ?? '')) {
        return [];
      }
      throw error;
    });
  return records
    .map(chunks => chunks.join(''))
    .filter(record => pattern.test(record));
}

/** `domain` and its parents, without the top-level domain. */
function listDomainHierarchy(domain: string): string[] {
  const labels = domain.split('.');
  return labels.slice(0, -1).map((_, index) => labels.slice(index).join('.'));
}

export async function checkSpf(context: Context): Promise<CheckResult> {
  const { BOUNCE_DOMAIN, MAIL_FROM } = context.settings;
  // Receivers check the domain of the envelope sender.
  const name = BOUNCE_DOMAIN ?? getMailDomain(MAIL_FROM.address);
  const [record, duplicate] = await findTxtRecords(
    context,
    name,
    /^v=spf1( |$)/i,
  );
  if (!record) {
    return {
      status: 'failed',
      detail: `${name} doesn’t say which servers may send its mail. Add this record, with the name from your mail provider’s instructions in place of YOUR-PROVIDER.`,
      record: { name, value: 'v=spf1 include:YOUR-PROVIDER ~all' },
    };
  }
  if (duplicate) {
    return {
      status: 'failed',
      detail: `${name} has more than one SPF record, so inboxes ignore them all. Merge them into one.`,
    };
  }
  if (/ \+?all\b/i.test(record)) {
    return {
      status: 'failed',
      detail: `The SPF record of ${name} lets anyone send as you. End it with ~all instead.`,
    };
  }
  if (!/ \+?(include:|ip[46]:|exists:|redirect=|a\b|mx\b)/i.test(record)) {
    return {
      status: 'failed',
      detail: `The SPF record of ${name} allows no server to send. Add the “include:” from your mail provider’s instructions.`,
    };
  }
  return {
    status: 'passed',
    detail: `${name} publishes “${record}”. Make sure that it names your mail provider.`,
  };
}

export async function checkDkim(context: Context): Promise<CheckResult> {
  const options = getDkimOptions(context.settings);
  if (!options) {
    return {
      status: 'warning',
      detail:
        'Worksprig isn’t signing your emails. Unless your mail provider signs them, ask whoever runs this server to set DKIM_PRIVATE_KEY.',
    };
  }
  const { privateKey, keySelector, domainName } = options;
  const name = `${keySelector}._domainkey.${domainName}`;
  const publicKey = createPublicKey(privateKey)
    .export({ type: 'spki', format: 'der' })
    .toString('base64');
  const records = await findTxtRecords(context, name, /(^|;)\s*p\s*=/);
  if (!records.some(record => record.replace(/\s/g, '').includes(publicKey))) {
    return {
      status: 'failed',
      detail:
        records.length > 0
          ? 'The published key isn’t the one that signs your emails. Replace it with this record.'
          : 'Your emails are signed, but inboxes can’t find the key to check them. Add this record.',
      record: { name, value: `v=DKIM1; k=rsa; p=${publicKey}` },
    };
  }
  const fromDomain = getMailDomain(context.settings.MAIL_FROM.address);
  const isAligned =
    listDomainHierarchy(fromDomain).includes(domainName) ||
    listDomainHierarchy(domainName).includes(fromDomain);
  return isAligned
    ? { status: 'passed', detail: `Your emails are signed for ${domainName}.` }
    : {
        status: 'warning',
        detail: `Your emails are signed for ${domainName} but come from ${fromDomain}. DMARC needs DKIM_DOMAIN to match.`,
      };
}

export async function checkDmarc(context: Context): Promise<CheckResult> {
  const fromDomain = getMailDomain(context.settings.MAIL_FROM.address);
  const value = 'v=DMARC1; p=none';
  for (const domain of listDomainHierarchy(fromDomain)) {
    const name = `_dmarc.${domain}`;
    const [record, duplicate] = await findTxtRecords(
      context,
      name,
      /^v\s*=\s*DMARC1\b/,
    );
    if (record) {
      return !duplicate &&
        /;\s*p\s*=\s*(none|quarantine|reject)\b/i.test(record)
        ? { status: 'passed', detail: `${domain} publishes “${record}”.` }
        : {
            status: 'failed',
            detail: `${domain} needs exactly one DMARC record with a policy. Replace what it has with this.`,
            record: { name, value },
          };
    }
  }
  return {
    status: 'failed',
    detail: `${fromDomain} has no DMARC policy, which large inbox providers expect from bulk senders. Add this record.`,
    record: { name: `_dmarc.${fromDomain}`, value },
  };
}

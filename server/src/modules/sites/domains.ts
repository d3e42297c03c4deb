import { NODATA, NOTFOUND } from 'node:dns';
import type { ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/sites';
import { and, eq } from 'drizzle-orm';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { ValidationError } from '../../platform/errors';
import {
  buildVerificationRecord,
  getServerHostname,
  getSiteRow,
  lockSite,
  serializeSite,
} from './readSites';
import { sites } from './tables';
import { updateSiteRow } from './writeSites';

export function matchVerifiedDomain(domain: string) {
  return and(eq(sites.domain, domain), eq(sites.isDomainVerified, true));
}

export async function setSiteDomain(
  context: WorkspaceContext,
  { id, domain }: ParsedInput<typeof operations.setSiteDomain>,
) {
  const site = await lockSite(context, { id });
  if (domain === getServerHostname(context.settings)) {
    throw new ValidationError({
      domain: 'This is Worksprig’s own address. Enter another domain.',
    });
  }
  return updateSiteRow(context, id, {
    domain,
    isDomainVerified: site.isDomainVerified && site.domain === domain,
  });
}

async function resolveTextRecords(
  { dnsResolver }: WorkspaceContext,
  name: string,
): Promise<string[]> {
  try {
    return (await dnsResolver.resolveTxt(name)).map(chunks => chunks.join(''));
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (code === NOTFOUND || code === NODATA) {
      return [];
    }
    throw new ValidationError(
      {
        domain: 'We couldn’t look this domain up. Try again in a few minutes.',
      },
      'dns_unavailable',
    );
  }
}

export async function verifySiteDomain(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const site = await getSiteRow(context, id);
  const { domain } = site;
  const record = buildVerificationRecord(context.settings, site);
  if (
    !domain ||
    !(await resolveTextRecords(context, record.name)).includes(record.value)
  ) {
    return serializeSite(context, site);
  }
  return runInTransaction(context, async transaction => {
    const current = await lockSite(transaction, { id });
    // The domain may have been replaced during the lookup.
    if (current.domain !== domain) {
      return serializeSite(transaction, current);
    }
    // Whoever controls the DNS now takes the domain from any earlier site.
    await transaction.db
      .update(sites)
      .set({ isDomainVerified: false })
      .where(matchVerifiedDomain(domain));
    return updateSiteRow(transaction, id, { isDomainVerified: true });
  });
}

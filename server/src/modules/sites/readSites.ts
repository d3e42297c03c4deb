import type { PageInput } from '@worksprig/core/common';
import { siteSchema, type Site } from '@worksprig/core/sites';
import type { WorkspaceContext } from '../../platform/context';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { VersionConflictError } from '../../platform/errors';
import type { Settings } from '../../platform/settings';
import { signText } from '../../platform/tokens';
import { sites, type SiteRow } from './tables';

export function getServerHostname(settings: Settings): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

export function buildSiteUrl(
  settings: Settings,
  site: Pick<SiteRow, 'slug' | 'domain' | 'isDomainVerified'>,
): string {
  return site.isDomainVerified
    ? `https://${site.domain}`
    : `${settings.PUBLIC_URL}/s/${site.slug}`;
}

/** The value is specific to the site and the domain, so no other site can reuse the record. */
export function buildVerificationRecord(settings: Settings, site: SiteRow) {
  const token = signText(
    settings.APP_SECRET,
    'site-domain',
    `${site.workspaceId} ${site.id} ${site.domain}`,
  );
  return {
    type: 'TXT' as const,
    name: `_worksprig.${site.domain}`,
    value: `worksprig-site=${token}`,
  };
}

export function serializeSite(
  { settings }: WorkspaceContext,
  site: SiteRow,
): Site {
  return {
    ...site,
    url: buildSiteUrl(settings, site),
    domain: site.domain
      ? {
          name: site.domain,
          isVerified: site.isDomainVerified,
          records: [
            buildVerificationRecord(settings, site),
            {
              type: 'CNAME',
              name: site.domain,
              value: getServerHostname(settings),
            },
          ],
        }
      : null,
  };
}

export async function listSites(context: WorkspaceContext, page: PageInput) {
  const { items, nextCursor } = await queryNewestRows(
    context.db,
    sites,
    matchWorkspace(context, sites),
    page,
  );
  return { items: items.map(site => serializeSite(context, site)), nextCursor };
}

function selectSite(context: WorkspaceContext, id: string) {
  return context.db
    .select()
    .from(sites)
    .where(matchRecord(context, sites, id));
}

export async function getSiteRow(
  context: WorkspaceContext,
  id: string,
): Promise<SiteRow> {
  return requireRow(await selectSite(context, id), 'site');
}

export async function getSite(
  context: WorkspaceContext,
  { id }: { id: string },
): Promise<Site> {
  return serializeSite(context, await getSiteRow(context, id));
}

export async function getSitePage(
  context: WorkspaceContext,
  { id, path }: { id: string; path: string },
) {
  const { pages } = await getSiteRow(context, id);
  return requireRow(
    pages.filter(page => page.path === path),
    'page',
  );
}

/** Locks the row until the transaction ends. Throws a 409 if `draftVersion` is given and stale. */
export async function lockSite(
  context: WorkspaceContext,
  { id, draftVersion }: { id: string; draftVersion?: number },
): Promise<SiteRow> {
  const site = requireRow(
    await selectSite(context, id).for('no key update'),
    'site',
  );
  if (draftVersion !== undefined && draftVersion !== site.draftVersion) {
    throw new VersionConflictError(
      'site',
      siteSchema.parse(serializeSite(context, site)),
    );
  }
  return site;
}

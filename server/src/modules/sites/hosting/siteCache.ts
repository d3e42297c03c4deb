import { MEGABYTE, slugSchema } from '@worksprig/core/common';
import { domainNameSchema } from '@worksprig/core/sites';
import { eq, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../../platform/context';
import { NotFoundError } from '../../../platform/errors';
import { SECOND_MS } from '../../../platform/time/clock';
import { createWorkspaceContext, workspaces } from '../../workspaces';
import { matchVerifiedDomain } from '../domains';
import { buildSiteUrl } from '../readSites';
import { renderSite, type RenderedSite } from '../rendering/renderSite';
import { loadSiteView } from '../rendering/siteView';
import { siteEvents } from '../siteEvents';
import { sites } from '../tables';
import { findLiveVersion } from '../versions';

// The longest that another process's publish or unpublish goes unnoticed.
const LOOKUP_TTL_MS = SECOND_MS;
// A version never changes, but the booking pages and mailing lists that it shows do.
const RENDER_TTL_MS = 30 * SECOND_MS;

function selectHostedSites({ db }: Context, condition: SQL | undefined) {
  return db
    .select({
      id: sites.id,
      workspaceId: sites.workspaceId,
      createdAt: sites.createdAt,
      slug: sites.slug,
      domain: sites.domain,
      isDomainVerified: sites.isDomainVerified,
      publishedVersion: sites.publishedVersion,
      timeZone: workspaces.timeZone,
    })
    .from(sites)
    .innerJoin(workspaces, eq(workspaces.id, sites.workspaceId))
    .where(condition);
}

export type HostedSite = Awaited<
  ReturnType<typeof selectHostedSites>
>[number] & {
  /** Changes whenever the site must be rendered again. */
  cacheKey: string;
};

function createLookup(
  context: Context,
  buildCondition: (key: string) => SQL | undefined,
) {
  return new LRUCache<string, { site?: HostedSite }>({
    max: 5000,
    ttl: LOOKUP_TTL_MS,
    ignoreFetchAbort: true,
    async fetchMethod(key) {
      const [row] = await selectHostedSites(context, buildCondition(key));
      return {
        site: row && { ...row, cacheKey: Object.values(row).join(' ') },
      };
    },
  });
}

async function renderLiveVersion(
  context: Context,
  site: HostedSite,
  basePath: string,
): Promise<RenderedSite> {
  const workspaceContext = await createWorkspaceContext(
    context,
    site.workspaceId,
  );
  const version = await findLiveVersion(workspaceContext, site);
  if (!version) {
    throw new NotFoundError('site');
  }
  const url = buildSiteUrl(context.settings, site);
  return renderSite(
    await loadSiteView(workspaceContext, version, {
      url,
      basePath,
      isPreview: false,
    }),
  );
}

export function createSiteCache(context: Context) {
  const slugLookup = createLookup(context, slug =>
    eq(sites.slug, slugSchema.catch('').parse(slug)),
  );
  const domainLookup = createLookup(context, domain =>
    matchVerifiedDomain(
      domainNameSchema.catch('').parse(domain.replace(/\.$/, '')),
    ),
  );
  const renderedSites = new LRUCache<
    string,
    RenderedSite,
    { site: HostedSite; basePath: string }
  >({
    maxSize: 48 * MEGABYTE,
    sizeCalculation: rendered => rendered.byteCount,
    ttl: RENDER_TTL_MS,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: { site, basePath } }) =>
      renderLiveVersion(context, site, basePath),
  });

  function clearLookups(): void {
    slugLookup.clear();
    domainLookup.clear();
  }
  siteEvents.on('change', clearLookups);

  // `get` spares a cache hit the promises of `forceFetch`.
  return {
    findBySlug: (slug: string) =>
      slugLookup.get(slug) ?? slugLookup.forceFetch(slug),
    findByDomain: (domain: string) =>
      domainLookup.get(domain) ?? domainLookup.forceFetch(domain),
    getRenderedSite: (site: HostedSite, basePath: string) =>
      renderedSites.get(basePath + site.cacheKey) ??
      renderedSites.forceFetch(basePath + site.cacheKey, {
        context: { site, basePath },
      }),
    async stop(): Promise<void> {
      siteEvents.off('change', clearLookups);
    },
  };
}

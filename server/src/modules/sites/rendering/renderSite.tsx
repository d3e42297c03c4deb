import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { SitePage } from '@worksprig/core/sites';
import escapeHtml from 'escape-html';
import { STATIC_PAGE_HEADERS } from '../../../platform/http/securityHeaders';
import { renderDocument } from '../../../platform/pages/sendPage';
import { hashToken } from '../../../platform/tokens';
import { SiteDocument } from './SiteDocument';
import { findPage, type FormSubmission, type SiteView } from './siteView';

const compress = promisify(gzip);

/** An undefined `page` renders the site's 404 page. */
export function renderSitePage(
  view: SiteView,
  page: SitePage | undefined,
  submission?: FormSubmission,
): string {
  return renderDocument(
    <SiteDocument view={view} page={page} submission={submission} />,
  );
}

async function buildResource(view: SiteView, mediaType: string, text: string) {
  const etag = `W/"${hashToken(text).slice(0, 24)}"`;
  // Every view revalidates, so that it is counted and sees a publish at once.
  const cacheHeaders = {
    ETag: etag,
    'Cache-Control': 'no-cache',
    Vary: 'Accept-Encoding',
  };
  const buildVariant = (body: Buffer, encodingHeaders = {}) => ({
    body,
    headers: {
      ...STATIC_PAGE_HEADERS,
      ...cacheHeaders,
      ...encodingHeaders,
      'Content-Type': `${mediaType}; charset=utf-8`,
      'Content-Length': String(body.length),
      'Content-Security-Policy': view.contentSecurityPolicy,
      // Lets the view counter tell internal links from direct visits.
      'Referrer-Policy': 'strict-origin-when-cross-origin',
    },
  });
  return {
    etag,
    cacheHeaders,
    identity: buildVariant(Buffer.from(text)),
    gzip: buildVariant(await compress(text), { 'Content-Encoding': 'gzip' }),
  };
}

export type Resource = Awaited<ReturnType<typeof buildResource>>;

function renderSitemap({ url, pages }: SiteView): string {
  const entries = pages.map(
    ({ path }) => `<url><loc>${escapeHtml(url + path)}</loc></url>`,
  );
  return `<?xml version="1.0" encoding="UTF-8"?><urlset xmlns="http://www.sitemaps.org/schemas/sitemap/0.9">${entries.join('')}</urlset>`;
}

/** Renders and compresses every resource of a site, by path. */
export async function renderSite(view: SiteView) {
  const resources = new Map([
    [
      '/sitemap.xml',
      await buildResource(view, 'application/xml', renderSitemap(view)),
    ],
    [
      '/robots.txt',
      await buildResource(
        view,
        'text/plain',
        `User-agent: *\nAllow: /\nSitemap: ${view.url}/sitemap.xml\n`,
      ),
    ],
  ]);
  for (const page of view.pages) {
    const resource = await buildResource(
      view,
      'text/html',
      renderSitePage(view, page),
    );
    resources.set(page.path, resource);
    if (page === findPage(view, '/')) {
      resources.set('/', resource);
    }
  }
  return {
    view,
    resources,
    notFoundPage: await buildResource(
      view,
      'text/html',
      renderSitePage(view, undefined),
    ),
    byteCount: [...resources.values()].reduce(
      (total, resource) =>
        total + resource.identity.body.length + resource.gzip.body.length,
      0,
    ),
  };
}

export type RenderedSite = Awaited<ReturnType<typeof renderSite>>;

import type { Request, Response } from 'express';
import { LRUCache } from 'lru-cache';
import { STATIC_PAGE_HEADERS } from '../../../platform/http/securityHeaders';
import { renderSitePage, type Resource } from '../rendering/renderSite';
import {
  findPage,
  type FormSubmission,
  type SiteView,
} from '../rendering/siteView';

// Browsers send only a few distinct Accept-Encoding values.
const gzipSupportByHeader = new LRUCache<string, boolean, Request>({
  max: 100,
  memoMethod: (_header, _stale, { context: request }) =>
    request.acceptsEncodings('gzip') !== false,
});

function acceptsGzip(request: Request): boolean {
  return gzipSupportByHeader.memo(request.headers['accept-encoding'] ?? '', {
    context: request,
  });
}

/** A page has one path, whatever the case or trailing slash of the request. */
export function normalizePath(requestPath: string): string {
  return requestPath.toLowerCase().replace(/\/$/, '') || '/';
}

export function sendResource(
  request: Request,
  response: Response,
  resource: Resource,
  status = 200,
): void {
  if (
    status === 200 &&
    request.headers['if-none-match']?.includes(resource.etag)
  ) {
    response.writeHead(304, resource.cacheHeaders).end();
    return;
  }
  const { headers, body } = acceptsGzip(request)
    ? resource.gzip
    : resource.identity;
  response.writeHead(status, headers).end(body);
}

/** Renders a page for one request: a preview, or the result of a form. */
export function sendUncachedPage(
  response: Response,
  view: SiteView,
  path: string,
  submission?: FormSubmission,
): void {
  const page = findPage(view, path);
  if (!page) {
    response.status(404);
  }
  response
    .set({
      ...STATIC_PAGE_HEADERS,
      'Content-Security-Policy': view.contentSecurityPolicy,
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
      'Referrer-Policy': 'same-origin',
    })
    .type('html')
    .send(renderSitePage(view, page, submission));
}

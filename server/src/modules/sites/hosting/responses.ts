import type { Request, Response } from 'express';
import { renderSitePage, type Resource } from '../rendering/renderSite';
import {
  findPage,
  type FormSubmission,
  type SiteView,
} from '../rendering/siteView';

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
  const { headers, body } = request.acceptsEncodings('gzip')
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
      'Content-Security-Policy': view.contentSecurityPolicy,
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
      'Referrer-Policy': 'same-origin',
    })
    .type('html')
    .send(renderSitePage(view, page, submission));
}

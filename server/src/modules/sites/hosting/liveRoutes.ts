import { promisify } from 'node:util';
import type { Request, Response, Router } from 'express';
import type { Context } from '../../../platform/context';
import type { StopFunction } from '../../../platform/module';
import {
  parseFormBody,
  sendMessagePage,
} from '../../../platform/pages/sendPage';
import { createWorkspaceContext } from '../../workspaces';
import { getServerHostname } from '../readSites';
import { FONT_PATHS } from '../rendering/fonts';
import { findPage } from '../rendering/siteView';
import { normalizePath, sendResource, sendUncachedPage } from './responses';
import { createSiteCache, type HostedSite } from './siteCache';
import { submitForm } from './submitForm';
import { startViewCounter } from './viewCounter';

const SLUG_PATH_PATTERN = /^\/s\/([^/]+)(.*)$/;
const MEDIA_PATH_PATTERN = /^\/media\/([\da-f-]{36})\/[\da-f-]{36}$/;

const readFormBody = promisify(parseFormBody);

/** The only requests on a custom domain that reach the later routes. */
function isSiteAsset({ path }: Request, site: HostedSite): boolean {
  return (
    FONT_PATHS.includes(path) ||
    MEDIA_PATH_PATTERN.exec(path)?.[1] === site.workspaceId
  );
}

export function registerLiveRoutes(
  router: Router,
  context: Context,
  onStop: (stop: StopFunction) => void,
): void {
  const serverHostname = getServerHostname(context.settings);
  const cache = createSiteCache(context);
  const viewCounter = startViewCounter(context);
  onStop(cache.stop);
  onStop(viewCounter.stop);

  async function serveSite(
    request: Request,
    response: Response,
    {
      site,
      basePath,
      path,
    }: { site?: HostedSite; basePath: string; path: string },
  ): Promise<void> {
    if (!site?.publishedVersion) {
      sendMessagePage(response.status(404), {
        title: 'Site not found',
        message: 'There is no published site at this address.',
      });
      return;
    }
    const { view, resources, notFoundPage } = await cache.getRenderedSite(
      site,
      basePath,
    );
    const resource = resources.get(path);
    if (!resource) {
      sendResource(request, response, notFoundPage, 404);
    } else if (request.method === 'POST') {
      await readFormBody(request, response);
      await submitForm(
        await createWorkspaceContext(context, site.workspaceId),
        { request, response, view, path },
      );
    } else if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.set('Allow', 'GET, HEAD, POST').sendStatus(405);
    } else if (request.query.sent) {
      sendUncachedPage(response, view, path, {
        blockIndex: Number(request.query.sent),
        isSent: true,
      });
    } else {
      sendResource(request, response, resource);
      const page = findPage(view, path);
      if (page) {
        viewCounter.countView(request, site, page.path);
      }
    }
  }

  router.use(async (request, response, next) => {
    const { hostname } = request;
    if (hostname && hostname !== serverHostname) {
      const { site } = await cache.findByDomain(hostname);
      if (site && !isSiteAsset(request, site)) {
        return serveSite(request, response, {
          site,
          basePath: '',
          path: normalizePath(request.path),
        });
      }
    }
    const [, slug, path = ''] = SLUG_PATH_PATTERN.exec(request.path) ?? [];
    if (!slug) {
      return next();
    }
    const { site } = await cache.findBySlug(slug);
    return serveSite(request, response, {
      site,
      basePath: `/s/${slug.toLowerCase()}`,
      path: normalizePath(path),
    });
  });

  // A reverse proxy asks here before it requests a certificate for a domain.
  router.get('/site-domains/check', async (request, response) => {
    const { site } = await cache.findByDomain(String(request.query.domain));
    response.sendStatus(site ? 200 : 404);
  });
}

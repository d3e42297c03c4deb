import type { Router } from 'express';
import type { Context, WorkspaceContext } from '../../../platform/context';
import { NotFoundError } from '../../../platform/errors';
import { HOUR_MS } from '../../../platform/time/clock';
import { hashToken, signText } from '../../../platform/tokens';
import { createWorkspaceContext } from '../../workspaces';
import { getSite } from '../readSites';
import { loadSiteView } from '../rendering/siteView';
import { normalizePath, sendUncachedPage } from './responses';

function buildPreviewPath(
  { settings }: Context,
  workspaceId: string,
  siteId: string,
  expiresAtMs: number,
): string {
  const path = `/site-preview/${workspaceId}/${siteId}/${expiresAtMs}`;
  return `${path}/${signText(settings.APP_SECRET, 'site-preview', path)}`;
}

export async function getSitePreview(
  context: WorkspaceContext,
  { id }: { id: string },
) {
  const { clock, settings, workspace } = context;
  await getSite(context, { id });
  // The expiry is rounded, so that a refetch does not reload the web view.
  const expiresAtMs = (Math.floor(clock.now() / HOUR_MS) + 2) * HOUR_MS;
  return {
    url:
      settings.PUBLIC_URL +
      buildPreviewPath(context, workspace.id, id, expiresAtMs),
  };
}

export function registerPreviewRoute(router: Router, context: Context): void {
  router.use(
    '/site-preview/:workspaceId/:id/:expires/:signature',
    async (request, response) => {
      const { workspaceId, id, expires } = request.params;
      const basePath = buildPreviewPath(
        context,
        workspaceId,
        id,
        Number(expires),
      );
      // Comparing hashes leaks nothing about the signature through timing.
      if (
        hashToken(request.baseUrl) !== hashToken(basePath) ||
        Number(expires) <= context.clock.now()
      ) {
        throw new NotFoundError('preview');
      }
      const workspaceContext = await createWorkspaceContext(
        context,
        workspaceId,
      );
      const site = await getSite(workspaceContext, { id });
      const view = await loadSiteView(workspaceContext, site, {
        url: site.url,
        basePath,
        isPreview: true,
      });
      sendUncachedPage(response, view, normalizePath(request.path));
    },
  );
}

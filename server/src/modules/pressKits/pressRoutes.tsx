import { slugSchema } from '@worksprig/core/common';
import { and, eq } from 'drizzle-orm';
import type { Router } from 'express';
import { streamArchive } from '../../platform/archive';
import type { Context } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { sendDownload } from '../../platform/http/routes';
import { sendPage } from '../../platform/pages/sendPage';
import type { RateLimit } from '../../platform/rateLimiter';
import { HOUR_MS } from '../../platform/time/clock';
import { buildFileDownload, streamFile } from '../files';
import { createWorkspaceContext } from '../workspaces';
import { listPressAssets } from './pressAssets';
import { PressPage } from './PressPage';
import { pressKits } from './tables';

const ARCHIVE_IP_LIMIT: RateLimit = {
  name: 'press-archive-ip',
  maxCount: 60,
  windowMs: HOUR_MS,
  message:
    'There have been too many downloads from your network. Please try again in an hour.',
};

async function loadPublicKit(context: Context, slug: string) {
  const rows = await context.db
    .select()
    .from(pressKits)
    .where(
      and(
        eq(pressKits.slug, slugSchema.catch('').parse(slug)),
        eq(pressKits.isPublic, true),
      ),
    );
  const kit = requireRow(rows, 'press kit');
  const workspaceContext = await createWorkspaceContext(
    context,
    kit.workspaceId,
  );
  return {
    kit,
    businessName: workspaceContext.workspace.name,
    assets: await listPressAssets(workspaceContext, kit),
  };
}

export function registerPressRoutes(router: Router, context: Context): void {
  router.get('/press/:slug', async (request, response) => {
    sendPage(
      response,
      <PressPage {...await loadPublicKit(context, request.params.slug)} />,
    );
  });

  router.get('/press/:slug/files/:fileName', async (request, response) => {
    const { slug, fileName } = request.params;
    const { assets } = await loadPublicKit(context, slug);
    const { file } = requireRow(
      assets.filter(asset => asset.fileName === fileName),
      'file',
    );
    await sendDownload(response, {
      ...buildFileDownload(context, file),
      fileName,
    });
  });

  router.get('/press/:slug/assets.zip', async (request, response) => {
    const { kit, assets } = await loadPublicKit(context, request.params.slug);
    await context.rateLimiter.consume(
      ARCHIVE_IP_LIMIT,
      `${kit.id} ${request.ip}`,
    );
    await sendDownload(response, {
      fileName: `${kit.slug}-press-kit.zip`,
      contentType: 'application/zip',
      content: streamArchive(
        assets.map(({ file, fileName }) => ({
          path: fileName,
          content: streamFile(context, file),
          isAlreadyCompressed: true,
        })),
      ),
    });
  });
}

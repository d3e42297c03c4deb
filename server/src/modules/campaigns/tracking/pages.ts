import { eq } from 'drizzle-orm';
import type { Router } from 'express';
import type { Context } from '../../../platform/context';
import { requireRow } from '../../../platform/database/queries';
import { NotFoundError } from '../../../platform/errors';
import { sendMessagePage } from '../../../platform/pages/sendPage';
import { createWorkspaceContext } from '../../workspaces';
import { findDeliveryKey } from '../deliveryToken';
import { PREVIEW_UNSUBSCRIBE_PATH } from '../previewCampaign';
import { matchCampaign } from '../queries';
import { recordOpen } from '../recipientEvents';
import { campaignLinks } from '../tables';
import { recordLinkFetch } from './clicks';

const TRANSPARENT_PIXEL = Buffer.from(
  'R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7',
  'base64',
);

/** Encodes only what a header cannot carry. `response.redirect` would also rewrite ASCII. */
function encodeLocation(url: string): string {
  return url.replace(/[^!-~]+/g, encodeURIComponent);
}

export function registerTrackingPages(
  router: Router,
  serverContext: Context,
): void {
  router.get('/mail/:token/open.gif', async (request, response) => {
    const key = await findDeliveryKey(serverContext, request.params.token);
    if (key && request.method === 'GET') {
      await recordOpen(
        await createWorkspaceContext(serverContext, key.workspaceId),
        key,
      );
    }
    response.set('Cache-Control', 'no-store');
    response.type('gif').send(TRANSPARENT_PIXEL);
  });

  router.get('/mail/:token/links/:linkIndex', async (request, response) => {
    const key = await findDeliveryKey(serverContext, request.params.token);
    if (!key || !/^\d{1,4}$/.test(request.params.linkIndex)) {
      throw new NotFoundError('link');
    }
    const linkIndex = Number(request.params.linkIndex);
    const context = await createWorkspaceContext(
      serverContext,
      key.workspaceId,
    );
    const links = await context.db
      .select({ url: campaignLinks.url })
      .from(campaignLinks)
      .where(
        matchCampaign(
          context,
          campaignLinks,
          key.campaignId,
          eq(campaignLinks.linkIndex, linkIndex),
        ),
      );
    const { url } = requireRow(links, 'link');
    if (request.method === 'GET') {
      await recordLinkFetch(context, { ...key, linkIndex });
    }
    response.set({
      Location: encodeLocation(url),
      'Cache-Control': 'no-store',
    });
    response.status(302).end();
  });

  router.get(PREVIEW_UNSUBSCRIBE_PATH, (_request, response) =>
    sendMessagePage(response, {
      title: 'This is a preview',
      message:
        'In the real email, this link lets the reader unsubscribe. Nobody has been unsubscribed.',
    }),
  );
}

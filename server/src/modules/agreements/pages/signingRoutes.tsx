import type { Router } from 'express';
import type { Context } from '../../../platform/context';
import { sendDownload } from '../../../platform/http/routes';
import { sendMessagePage, sendPage } from '../../../platform/pages/sendPage';
import { resolveServerPath } from '../../../platform/paths';
import { buildFileDownload, getFile } from '../../files';
import { formatExpiry } from '../notices';
import type { SendPageImage } from '../pageImages';
import { requireOpenLink, resolveSigningLink } from '../signingLinks';
import { SigningPage } from './SigningPage';

export function registerSigningRoutes(
  router: Router,
  baseContext: Context,
  sendPageImage: SendPageImage,
): void {
  router.get('/assets/signature.ttf', (_request, response) => {
    response.sendFile('Caveat-Regular.ttf', {
      root: resolveServerPath('../src/assets/fonts'),
      maxAge: '30d',
    });
  });

  router.get('/sign/:token', async (request, response) => {
    const { token } = request.params;
    const { context, agreement, signer, closedNotice } =
      await resolveSigningLink(baseContext, token);
    const businessName = context.workspace.name;
    if (closedNotice) {
      sendMessagePage(response.status(410), { ...closedNotice, businessName });
      return;
    }
    const file = await getFile(context, agreement.fileRef);
    sendPage(
      response,
      <SigningPage
        path={`/sign/${token}`}
        businessName={businessName}
        agreement={agreement}
        signer={signer}
        pages={file.pages ?? []}
        expiryText={formatExpiry(context, agreement)}
      />,
    );
  });

  router.get('/sign/:token/pages/:pageNumber', async (request, response) => {
    const { context, agreement } = await requireOpenLink(
      baseContext,
      request.params.token,
    );
    await sendPageImage(response, {
      context,
      agreement,
      fileId: agreement.fileRef,
      pageNumber: Number(request.params.pageNumber),
    });
  });

  router.get('/sign/:token/pdf', async (request, response) => {
    const { context, agreement } = await requireOpenLink(
      baseContext,
      request.params.token,
    );
    const file = await getFile(context, agreement.fileRef);
    await sendDownload(
      response.set('Cache-Control', 'no-store'),
      buildFileDownload(context, file),
    );
  });
}

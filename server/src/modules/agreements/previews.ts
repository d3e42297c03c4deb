import type { DocumentPreview } from '@worksprig/core/agreements';
import type { Router } from 'express';
import * as z from 'zod';
import type { Context, MemberContext } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { HOUR_MS } from '../../platform/time/clock';
import { hashToken, signText } from '../../platform/tokens';
import { getFile, getReadableFile, type FileRow } from '../files';
import { createWorkspaceContext } from '../workspaces';
import { countSignatures, type SendPageImage } from './pageImages';
import { getAgreement } from './readAgreements';
import { loadAgreement } from './records';
import type { AgreementRecord } from './tables';

const pageQuerySchema = z.object({
  workspaceId: z.string(),
  fileId: z.string(),
  agreementId: z.string(),
  expires: z.string(),
  signature: z.string(),
});

type PageGrant = Omit<z.infer<typeof pageQuerySchema>, 'signature'>;

function signGrant(
  { settings }: Context,
  { workspaceId, fileId, agreementId, expires }: PageGrant,
): string {
  return signText(
    settings.APP_SECRET,
    'pdf-pages',
    JSON.stringify([workspaceId, fileId, agreementId, expires]),
  );
}

function buildPreview(
  context: MemberContext,
  file: FileRow,
  agreement?: AgreementRecord,
): DocumentPreview {
  if (!file.pages) {
    throw new NotFoundError('PDF');
  }
  const grant = {
    workspaceId: file.workspaceId,
    fileId: file.id,
    agreementId: agreement?.id ?? '',
    // Rounded to the hour, so that the URLs are stable enough to cache.
    expires: String((Math.floor(context.clock.now() / HOUR_MS) + 2) * HOUR_MS),
  };
  const query = new URLSearchParams({
    ...grant,
    signature: signGrant(context, grant),
    // Each new signature must bypass the device's image cache.
    version: String(agreement ? countSignatures(agreement) : 0),
  });
  return {
    fileName: file.name,
    hasDigitalSignature: file.hasDigitalSignature,
    pages: file.pages.map((size, index) => ({
      ...size,
      url: `${context.settings.PUBLIC_URL}/pdf-pages/${index + 1}?${query}`,
    })),
  };
}

export async function previewPdf(
  context: MemberContext,
  { id }: { id: string },
): Promise<DocumentPreview> {
  return buildPreview(context, await getReadableFile(context, id));
}

export async function previewAgreement(
  context: MemberContext,
  input: { id: string },
): Promise<DocumentPreview> {
  const agreement = await getAgreement(context, input);
  return buildPreview(
    context,
    await getFile(context, agreement.fileRef),
    agreement,
  );
}

export function registerPreviewRoute(
  router: Router,
  baseContext: Context,
  sendPageImage: SendPageImage,
): void {
  router.get('/pdf-pages/:pageNumber', async (request, response) => {
    const query = pageQuerySchema.safeParse(request.query).data;
    // Comparing hashes leaks nothing about the signature through timing.
    const isSigned =
      query &&
      hashToken(query.signature) === hashToken(signGrant(baseContext, query));
    if (!isSigned || Number(query.expires) <= baseContext.clock.now()) {
      throw new NotFoundError('page');
    }
    const context = await createWorkspaceContext(
      baseContext,
      query.workspaceId,
    );
    await sendPageImage(response, {
      context,
      fileId: query.fileId,
      agreement: query.agreementId
        ? await loadAgreement(context, query.agreementId)
        : undefined,
      pageNumber: Number(request.params.pageNumber),
    });
  });
}

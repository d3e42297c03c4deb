import { MEGABYTE } from '@worksprig/core/common';
import type { Router } from 'express';
import * as z from 'zod';
import type { Context, WorkspaceContext } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { sendDownload } from '../../platform/http/routes';
import { sendMessagePage } from '../../platform/pages/sendPage';
import { DAY_MS } from '../../platform/time/clock';
import { decryptToken, encryptToken } from '../../platform/tokens';
import { getUser } from '../accounts';
import { buildFileDownload, getFile, type FileRow } from '../files';
import { createWorkspaceContext, enqueueWorkspaceEmail } from '../workspaces';
import { buildAgreementCompletedEmail } from './emails';
import type { AgreementRecord } from './tables';

const TOKEN_PURPOSE = 'completed-agreement';
const DOWNLOAD_DAYS = 90;
// Base64 adds a third, and many relays refuse messages above 10 MB.
const MAX_ATTACHMENT_BYTES = 5 * MEGABYTE;

const copyTokenSchema = z.object({
  workspaceId: z.string(),
  fileId: z.string(),
  expiresAtMs: z.number(),
});

export function buildVerificationUrl({ settings }: Context): string {
  return `${settings.PUBLIC_URL}/verify`;
}

/** Emails the completed PDF once to each signer and to the sender. */
export async function emailCompletedCopies(
  context: WorkspaceContext,
  agreement: AgreementRecord,
  file: FileRow,
  bytes: Uint8Array,
): Promise<void> {
  const { settings, clock, workspace } = context;
  const token = encryptToken(settings.APP_SECRET, TOKEN_PURPOSE, {
    workspaceId: workspace.id,
    fileId: file.id,
    expiresAtMs: clock.now() + DOWNLOAD_DAYS * DAY_MS,
  });
  const isAttached = file.size <= MAX_ATTACHMENT_BYTES;
  const content = buildAgreementCompletedEmail({
    title: agreement.title,
    isAttached,
    downloadUrl: `${settings.PUBLIC_URL}/signed/${token}`,
    downloadDays: DOWNLOAD_DAYS,
    verificationUrl: buildVerificationUrl(context),
  });
  const attachments = isAttached
    ? [
        {
          filename: file.name,
          contentType: file.contentType,
          content: Buffer.from(bytes),
        },
      ]
    : [];
  const sender = await getUser(
    context,
    agreement.senderId ?? workspace.ownerId,
  );
  for (const to of new Set(
    [...agreement.signers, sender].map(party => party.email),
  )) {
    await enqueueWorkspaceEmail(context, { to, content, attachments });
  }
}

export function registerCopyRoute(router: Router, baseContext: Context): void {
  router.get('/signed/:token', async (request, response) => {
    const copy = decryptToken(
      baseContext.settings.APP_SECRET,
      TOKEN_PURPOSE,
      request.params.token,
      copyTokenSchema,
    );
    if (!copy) {
      throw new NotFoundError('download');
    }
    const context = await createWorkspaceContext(baseContext, copy.workspaceId);
    if (copy.expiresAtMs <= context.clock.now()) {
      sendMessagePage(response.status(410), {
        title: 'This download link has expired',
        message: `Ask ${context.workspace.name} to send you another copy.`,
        businessName: context.workspace.name,
      });
      return;
    }
    const file = await getFile(context, copy.fileId);
    await sendDownload(
      response.set('Cache-Control', 'no-store'),
      buildFileDownload(context, file),
    );
  });
}

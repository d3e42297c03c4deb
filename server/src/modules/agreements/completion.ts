import { readFile } from 'node:fs/promises';
import { isAwaitingCompletion } from '@worksprig/core/agreements';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import {
  runInTransaction,
  type WorkspaceContext,
} from '../../platform/context';
import { matchRecord, requireRow } from '../../platform/database/queries';
import { defineJob } from '../../platform/jobs/job';
import { getInstant } from '../../platform/time/clock';
import {
  getFile,
  readFileBytes,
  setFileReferences,
  storeFile,
  type FileRow,
} from '../files';
import { createWorkspaceContext } from '../workspaces';
import { listPartyUserIds } from './access';
import { buildVerificationUrl, emailCompletedCopies } from './completedCopies';
import { listEvents, recordEvent } from './history';
import { notifySender } from './notices';
import type { completePdf } from './pdf/completePdf';
import type { AuditTrail, Seal } from './pdf/types';
import { loadAgreement, updateAgreementRow } from './records';
import { buildSignatureMark, buildStamps, listSignatures } from './stamps';
import { agreements, type AgreementRecord, type SignatureRow } from './tables';

// People have signed, so the job must outlast any outage. Retries are at most six hours apart.
const MAX_COMPLETION_ATTEMPTS = 10_000;

async function readSeal({
  settings,
}: WorkspaceContext): Promise<Seal | undefined> {
  return settings.SEAL_CERTIFICATE_FILE
    ? {
        certificate: await readFile(settings.SEAL_CERTIFICATE_FILE),
        password: settings.SEAL_CERTIFICATE_PASSWORD,
      }
    : undefined;
}

async function buildAuditTrail(
  context: WorkspaceContext,
  agreement: AgreementRecord,
  original: FileRow,
  signatureRows: SignatureRow[],
): Promise<AuditTrail> {
  if (!original.sha256 || original.sha256 !== agreement.originalSha256) {
    throw new Error(
      `The sha256 of file ${original.id} differs from originalSha256`,
    );
  }
  return {
    agreementId: agreement.id,
    title: agreement.title,
    workspaceName: context.workspace.name,
    senderName: agreement.senderName,
    fileName: original.name,
    originalSha256: original.sha256,
    hasDigitalSignature: agreement.hasDigitalSignature,
    completedAt: getInstant(context.clock),
    verificationUrl: buildVerificationUrl(context),
    events: await listEvents(context, agreement.id),
    signers: agreement.signers.map(({ id, name, email }) => {
      const row = requireRow(
        signatureRows.filter(({ signerId }) => signerId === id),
        'signature',
      );
      return {
        ...row,
        name,
        email,
        signedAt: row.createdAt,
        mark: buildSignatureMark(row.signature),
      };
    }),
  };
}

async function buildCompletedPdf(
  context: WorkspaceContext,
  agreement: AgreementRecord,
) {
  const original = await getFile(context, agreement.fileRef);
  const signatureRows = await listSignatures(context, agreement.id);
  const trail = await buildAuditTrail(
    context,
    agreement,
    original,
    signatureRows,
  );
  const seal = await readSeal(context);
  const { bytes, pages } = await context.cpuPool.run<typeof completePdf>(
    'completePdf',
    {
      bytes: await readFileBytes(context, original),
      stamps: buildStamps(agreement.fields, signatureRows),
      trail,
      seal,
    },
  );
  return {
    bytes,
    pages,
    completedAt: trail.completedAt,
    isSealed: seal !== undefined,
  };
}

async function storeCompletedPdf(
  context: WorkspaceContext,
  id: string,
  {
    bytes,
    pages,
    completedAt,
    isSealed,
  }: Awaited<ReturnType<typeof buildCompletedPdf>>,
): Promise<void> {
  const agreement = await loadAgreement(context, id, { isForUpdate: true });
  // Another run of the job finished first.
  if (!isAwaitingCompletion(agreement)) {
    return;
  }
  const file = await storeFile(
    context,
    {
      name: `${agreement.title.replace(/[\\/:*?"<>|\p{Control}]/gu, '-')} (signed).pdf`,
      kind: 'pdf',
      contentType: 'application/pdf',
      pages,
      hasDigitalSignature: isSealed,
      readerIds: await listPartyUserIds(context, eq(agreements.id, id)),
    },
    [bytes],
  );
  await setFileReferences(context, { type: 'agreement', id }, [
    agreement.fileRef,
    file.id,
  ]);
  await updateAgreementRow(context, id, {
    status: 'completed',
    completedAt,
    completedFileRef: file.id,
    completedSha256: file.sha256,
    isSealed,
  });
  await recordEvent(context, id, 'Completed, and emailed to everyone');
  await emailCompletedCopies(context, agreement, file, bytes);
  await notifySender(context, agreement, {
    title: 'Everyone has signed',
    body: `“${agreement.title}” is completed.`,
    isInboxOnly: true,
  });
}

/** Safe to repeat: each run starts from the untouched original, and only one result is stored. */
export async function completeAgreement(
  context: WorkspaceContext,
  id: string,
): Promise<void> {
  const agreement = await loadAgreement(context, id);
  if (isAwaitingCompletion(agreement)) {
    const completedPdf = await buildCompletedPdf(context, agreement);
    await runInTransaction(context, transaction =>
      storeCompletedPdf(transaction, id, completedPdf),
    );
  }
}

export const completeAgreementJob = defineJob({
  name: 'agreements_complete',
  maxAttempts: MAX_COMPLETION_ATTEMPTS,
  payload: z.object({ workspaceId: z.string(), agreementId: z.string() }),
  async run(context, { workspaceId, agreementId }) {
    const condition = matchRecord(
      { workspace: { id: workspaceId } },
      agreements,
      agreementId,
    );
    if ((await context.db.$count(agreements, condition)) > 0) {
      await completeAgreement(
        await createWorkspaceContext(context, workspaceId),
        agreementId,
      );
    }
  },
});

import {
  DEFAULT_EXPIRY_DAYS,
  DELETABLE_STATUSES,
  findLayoutErrors,
  type AgreementContent,
  type SignerIdentity,
} from '@worksprig/core/agreements';
import { foldText } from '@worksprig/core/common';
import { eq } from 'drizzle-orm';
import type { MemberContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { matchRecord, matchWorkspace } from '../../platform/database/queries';
import { ConflictError, ValidationError } from '../../platform/errors';
import { getInstant } from '../../platform/time/clock';
import {
  getFile,
  getReadableFile,
  setFileReferences,
  type FileRow,
} from '../files';
import { buildRecordValues } from '../workspaces';
import { lockManagedAgreement, refreshOriginalReaders } from './access';
import { assertDraft, assertNoErrors } from './assertions';
import { loadAgreement, updateAgreementRow } from './records';
import { agreements, signers, type AgreementRecord } from './tables';

type NewAgreement = Partial<AgreementContent> &
  Pick<AgreementContent, 'title' | 'fileRef'> & { id?: string };

const DEFAULT_CONTENT = {
  message: '',
  expiryDays: DEFAULT_EXPIRY_DAYS,
  expiresAt: null,
  signers: [],
  fields: [],
};

export function buildSearchText(
  title: string,
  identities: SignerIdentity[],
): string {
  return foldText(
    [title, ...identities.flatMap(({ name, email }) => [name, email])].join(
      ' ',
    ),
  );
}

/** Assigns missing ids, and validates `content` against the pages of `file`. */
function buildDraft(content: AgreementContent, file: FileRow) {
  if (!file.pages) {
    throw new ValidationError({
      fileRef: 'Choose a PDF. Other kinds of file can’t be signed.',
    });
  }
  const draftSigners = content.signers.map(
    ({ id = generateId(), name, email, order }) => ({ id, name, email, order }),
  );
  const fields = content.fields.map(field => ({
    ...field,
    id: field.id ?? generateId(),
  }));
  assertNoErrors(
    findLayoutErrors({ signers: draftSigners, fields }, file.pages.length),
  );
  const { title, message, expiryDays, expiresAt } = content;
  return {
    signers: draftSigners,
    columns: {
      title,
      message,
      expiryDays,
      expiresAt,
      fields,
      fileRef: file.id,
      hasDigitalSignature: file.hasDigitalSignature,
      searchText: buildSearchText(title, draftSigners),
    },
  };
}

async function replaceSignersAndFile(
  context: MemberContext,
  agreementId: string,
  draft: ReturnType<typeof buildDraft>,
): Promise<void> {
  const { db, workspace } = context;
  await db
    .delete(signers)
    .where(
      matchWorkspace(context, signers, eq(signers.agreementId, agreementId)),
    );
  if (draft.signers.length > 0) {
    await db.insert(signers).values(
      draft.signers.map(signer => ({
        ...signer,
        workspaceId: workspace.id,
        agreementId,
      })),
    );
  }
  await setFileReferences(context, { type: 'agreement', id: agreementId }, [
    draft.columns.fileRef,
  ]);
  await refreshOriginalReaders(context, draft.columns.fileRef);
}

export async function createAgreement(
  context: MemberContext,
  { id = generateId(), ...content }: NewAgreement,
): Promise<AgreementRecord> {
  const draft = buildDraft(
    { ...DEFAULT_CONTENT, ...content },
    await getReadableFile(context, content.fileRef),
  );
  await context.db.insert(agreements).values({
    ...buildRecordValues(context),
    ...draft.columns,
    id,
    senderId: context.actor.userId,
    updatedAt: getInstant(context.clock),
  });
  await replaceSignersAndFile(context, id, draft);
  return loadAgreement(context, id);
}

export async function updateAgreement(
  context: MemberContext,
  { id, ...changes }: Partial<AgreementContent> & { id: string },
): Promise<AgreementRecord> {
  const agreement = await lockManagedAgreement(context, id);
  assertDraft(agreement);
  const file = changes.fileRef
    ? await getReadableFile(context, changes.fileRef)
    : await getFile(context, agreement.fileRef);
  const draft = buildDraft({ ...agreement, ...changes }, file);
  await updateAgreementRow(context, id, {
    ...draft.columns,
    revision: agreement.revision + 1,
  });
  await replaceSignersAndFile(context, id, draft);
  return loadAgreement(context, id);
}

export async function deleteAgreement(
  context: MemberContext,
  { id }: { id: string },
) {
  const { status } = await lockManagedAgreement(context, id);
  if (!DELETABLE_STATUSES.includes(status)) {
    throw new ConflictError(
      'not_deletable',
      status === 'completed'
        ? 'A completed agreement is kept as a record, and can’t be deleted.'
        : 'Void this agreement before deleting it.',
    );
  }
  await setFileReferences(context, { type: 'agreement', id }, []);
  await context.db
    .delete(agreements)
    .where(matchRecord(context, agreements, id));
  return { id };
}

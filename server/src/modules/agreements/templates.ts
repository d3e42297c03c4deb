import type * as operations from '@worksprig/core/agreements';
import {
  findSendErrors,
  type AgreementTemplate,
} from '@worksprig/core/agreements';
import {
  formatCount,
  type PageInput,
  type ParsedInput,
} from '@worksprig/core/common';
import type { MemberContext } from '../../platform/context';
import { generateId } from '../../platform/database/columns';
import { queryNewestRows } from '../../platform/database/paging';
import {
  matchRecord,
  matchWorkspace,
  requireRow,
} from '../../platform/database/queries';
import { ValidationError } from '../../platform/errors';
import { setFileReferences } from '../files';
import { buildRecordValues } from '../workspaces';
import {
  listMemberIdentities,
  lockManagedAgreement,
  refreshOriginalReaders,
} from './access';
import { assertNoErrors } from './assertions';
import { createAgreement } from './drafts';
import { sendAgreement } from './sendAgreement';
import {
  agreementTemplates,
  type AgreementRecord,
  type TemplateRow,
} from './tables';

type Members = Awaited<ReturnType<typeof listMemberIdentities>>;

/** The role of a member who has left the workspace becomes open. */
function resolveRoles(row: TemplateRow, members: Members): AgreementTemplate {
  const roles = row.roles.map(({ id, memberId }) => {
    const member = members.find(candidate => candidate.id === memberId);
    return {
      id,
      member: member
        ? { name: member.name || member.email, email: member.email }
        : null,
    };
  });
  return {
    ...row,
    roles,
    openRoleCount: roles.filter(role => !role.member).length,
  };
}

export async function listAgreementTemplates(
  context: MemberContext,
  pageInput: PageInput,
) {
  const condition = matchWorkspace(context, agreementTemplates);
  const { items, nextCursor } = await queryNewestRows(
    context.db,
    agreementTemplates,
    condition,
    pageInput,
  );
  const members = await listMemberIdentities(context);
  return { items: items.map(row => resolveRoles(row, members)), nextCursor };
}

export async function getAgreementTemplate(
  context: MemberContext,
  { id }: { id: string },
): Promise<AgreementTemplate> {
  const rows = await context.db
    .select()
    .from(agreementTemplates)
    .where(matchRecord(context, agreementTemplates, id));
  return resolveRoles(
    requireRow(rows, 'template'),
    await listMemberIdentities(context),
  );
}

export async function createAgreementTemplate(
  context: MemberContext,
  {
    id = generateId(),
    agreementId,
    title,
    message,
  }: ParsedInput<typeof operations.createAgreementTemplate>,
): Promise<AgreementTemplate> {
  const agreement = await lockManagedAgreement(context, agreementId);
  assertNoErrors(findSendErrors(agreement));
  const { fileRef, expiryDays, fields } = agreement;
  const members = await listMemberIdentities(context);
  const roles = agreement.signers.map(signer => ({
    id: signer.id,
    memberId: members.find(member => member.email === signer.email)?.id ?? null,
  }));
  await context.db.insert(agreementTemplates).values({
    ...buildRecordValues(context),
    id,
    title,
    message: message ?? agreement.message,
    fileRef,
    expiryDays,
    fields,
    roles,
  });
  await setFileReferences(context, { type: 'agreementTemplate', id }, [
    fileRef,
  ]);
  await refreshOriginalReaders(context, fileRef);
  return getAgreementTemplate(context, { id });
}

export async function deleteAgreementTemplate(
  context: MemberContext,
  { id }: { id: string },
) {
  const rows = await context.db
    .delete(agreementTemplates)
    .where(matchRecord(context, agreementTemplates, id))
    .returning();
  const { fileRef } = requireRow(rows, 'template');
  await refreshOriginalReaders(context, fileRef);
  await setFileReferences(context, { type: 'agreementTemplate', id }, []);
  return { id };
}

export async function sendAgreementTemplate(
  context: MemberContext,
  {
    id,
    signers: namedSigners,
    title,
    message,
  }: ParsedInput<typeof operations.sendAgreementTemplate>,
): Promise<AgreementRecord> {
  const template = await getAgreementTemplate(context, { id });
  if (namedSigners.length !== template.openRoleCount) {
    throw new ValidationError({
      signers: `This template needs ${formatCount(template.openRoleCount, 'signer')}.`,
    });
  }
  const remainingSigners = [...namedSigners];
  const signers = template.roles.flatMap((role, index) => {
    const identity = role.member ?? remainingSigners.shift();
    return identity ? [{ ...identity, id: role.id, order: index + 1 }] : [];
  });
  const draft = await createAgreement(context, {
    title: title ?? template.title,
    message: message ?? template.message,
    fileRef: template.fileRef,
    expiryDays: template.expiryDays,
    fields: template.fields,
    signers,
  });
  return sendAgreement(context, draft);
}

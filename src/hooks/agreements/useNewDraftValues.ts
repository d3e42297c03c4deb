import {
  DEFAULT_EXPIRY_DAYS,
  getAgreementTemplate,
  type AgreementTemplate,
} from '@worksprig/core/agreements';
import type { AgreementsParams } from '../../screens/agreements/params';
import { useContact } from '../contacts/useContacts';
import { useOperationQuery } from '../useOperationQuery';
import { useAgreement, usePdfPreview } from './useAgreements';
import { pickDraftValues, type DraftValues } from './useDraftForm';
import {
  BLANK_IDENTITY,
  getContactIdentity,
  insertSigner,
  numberSigners,
} from './useDraftSigners';

type DraftSource = NonNullable<AgreementsParams['NewAgreement']>;

function buildFileValues(fileRef: string, fileName: string): DraftValues {
  return {
    title: fileName.replace(/\.pdf$/i, ''),
    fileRef,
    message: '',
    expiryDays: DEFAULT_EXPIRY_DAYS,
    expiresAt: null,
    signers: [],
    fields: [],
  };
}

function buildTemplateValues({
  title,
  fileRef,
  message,
  expiryDays,
  fields,
  roles,
}: AgreementTemplate): DraftValues {
  const signers = numberSigners(
    roles.map(({ id, member }) => ({ id, ...(member ?? BLANK_IDENTITY) })),
  );
  return {
    title,
    fileRef,
    message,
    expiryDays,
    expiresAt: null,
    signers,
    fields,
  };
}

/** Loads what a new agreement starts from, in the shape that `QueryView` takes. */
export function useNewDraftValues({
  contactId,
  fileId,
  templateId,
  agreementId,
}: DraftSource) {
  const contact = useContact(contactId);
  const file = usePdfPreview(fileId);
  const template = useOperationQuery(
    getAgreementTemplate,
    templateId ? { id: templateId } : undefined,
  );
  const agreement = useAgreement(agreementId);
  const failedQuery = [contact, file, template, agreement].find(
    query => query.error,
  );

  function buildSourceValues(): DraftValues | undefined {
    if (fileId) {
      return file.data && buildFileValues(fileId, file.data.fileName);
    }
    if (template.data) {
      return buildTemplateValues(template.data);
    }
    return (
      agreement.data && { ...pickDraftValues(agreement.data), expiresAt: null }
    );
  }

  function buildValues(): DraftValues | undefined {
    const values = buildSourceValues();
    if (!values || !contactId) {
      return values;
    }
    return (
      contact.data && {
        ...values,
        signers: insertSigner(values.signers, getContactIdentity(contact.data)),
      }
    );
  }

  return {
    data: buildValues(),
    error: failedQuery?.error,
    refetch: () => failedQuery?.refetch(),
  };
}

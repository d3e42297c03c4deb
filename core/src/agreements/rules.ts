import type { FieldErrors } from '../common';
import { getFieldLabel } from './display';
import type { AgreementField, AgreementStatus, Signer } from './schemas';

export const OPEN_STATUSES: readonly AgreementStatus[] = [
  'sent',
  'partially_signed',
];

export const DELETABLE_STATUSES: readonly AgreementStatus[] = [
  'draft',
  'voided',
  'expired',
];

/** What a signer entered, by field id: text for a text field and a boolean for a checkbox. */
export type FieldValues = Record<string, string | boolean>;

interface Layout {
  signers: Pick<Signer, 'id' | 'name' | 'order'>[];
  fields: Pick<AgreementField, 'id' | 'page' | 'signerId' | 'kind'>[];
}

/** The signer whose turn it is. Undefined once the agreement is closed or everyone has signed. */
export function findCurrentSigner<S extends Pick<Signer, 'status'>>(agreement: {
  status: AgreementStatus;
  signers: S[];
}): S | undefined {
  return OPEN_STATUSES.includes(agreement.status)
    ? agreement.signers.find(signer => signer.status !== 'signed')
    : undefined;
}

/** Everyone has signed, and the completed PDF is not stored yet. */
export function isAwaitingCompletion(agreement: {
  status: AgreementStatus;
  signers: Pick<Signer, 'status'>[];
}): boolean {
  return (
    OPEN_STATUSES.includes(agreement.status) && !findCurrentSigner(agreement)
  );
}

export function isInputField({ kind }: Pick<AgreementField, 'kind'>): boolean {
  return kind === 'text' || kind === 'checkbox';
}

/** The errors that keep even a draft from being saved. */
export function findLayoutErrors(
  { signers, fields }: Layout,
  pageCount: number,
): FieldErrors {
  const errors: FieldErrors = {};
  signers.forEach((signer, index) => {
    const earlierSigners = signers.slice(0, index);
    if (earlierSigners.some(other => other.id === signer.id)) {
      errors[`signers.${index}.id`] = 'Give each signer a different id.';
    }
    if (earlierSigners.some(other => other.order === signer.order)) {
      errors[`signers.${index}.order`] =
        'Give each signer a different place in the order.';
    }
  });
  const fieldIds = new Set<string>();
  fields.forEach((field, index) => {
    if (fieldIds.has(field.id)) {
      errors[`fields.${index}.id`] = 'Give each field a different id.';
    }
    fieldIds.add(field.id);
    if (field.page > pageCount) {
      errors[`fields.${index}.page`] =
        `The document has no page ${field.page}.`;
    }
    if (!signers.some(signer => signer.id === field.signerId)) {
      errors[`fields.${index}.signerId`] =
        'Assign the field to one of the signers.';
    }
  });
  return errors;
}

/** What a draft still lacks before it can be sent. */
export function findSendErrors({
  signers,
  fields,
}: {
  signers: Pick<Signer, 'id' | 'name'>[];
  fields: Layout['fields'];
}): FieldErrors {
  if (signers.length === 0) {
    return { signers: 'Add at least one signer.' };
  }
  const signerWithoutField = signers.find(
    signer =>
      !fields.some(
        field => field.signerId === signer.id && field.kind === 'signature',
      ),
  );
  return signerWithoutField
    ? { fields: `Add a signature field for ${signerWithoutField.name}.` }
    : {};
}

/** Checks `values` against the fields of one signer. */
export function findValueErrors(
  fields: AgreementField[],
  values: FieldValues,
): FieldErrors {
  const errors: FieldErrors = {};
  const inputFields = fields.filter(isInputField);
  const inputFieldIds = new Set(inputFields.map(field => field.id));
  if (Object.keys(values).some(id => !inputFieldIds.has(id))) {
    errors.values = 'Fill in only your own text fields and checkboxes.';
  }
  for (const field of inputFields) {
    const value = values[field.id];
    const isText = field.kind === 'text';
    const hasWrongType =
      value !== undefined && typeof value !== (isText ? 'string' : 'boolean');
    if (hasWrongType) {
      errors[`values.${field.id}`] = isText
        ? 'Enter text.'
        : 'Choose yes or no.';
    } else if (field.isRequired && !value) {
      errors[`values.${field.id}`] =
        `${isText ? 'Fill in' : 'Tick'} “${getFieldLabel(field)}”.`;
    }
  }
  return errors;
}

import type { AgreementField, AgreementStatus, FieldKind } from './schemas';

export const CONSENT_WORDING =
  'I agree to sign this document electronically, and that my electronic signature shows my intent to be bound by it.';

export const AGREEMENT_STATUS_LABELS: Record<AgreementStatus, string> = {
  draft: 'Draft',
  sent: 'Sent',
  partially_signed: 'Partly signed',
  completed: 'Completed',
  voided: 'Voided',
  expired: 'Expired',
};

export const FIELD_KIND_LABELS: Record<FieldKind, string> = {
  signature: 'Signature',
  initials: 'Initials',
  date: 'Date',
  text: 'Text',
  checkbox: 'Checkbox',
};

/** The colour of signatures, on the pads and in the PDF. */
export const INK_COLOR = '#14246E';

export function getFieldLabel(
  field: Pick<AgreementField, 'kind' | 'label'>,
): string {
  return field.label || FIELD_KIND_LABELS[field.kind];
}

export function suggestInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/, 4)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}

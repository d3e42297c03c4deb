import type { Contact } from '../contacts';

export const MERGE_FIELD_LABELS = {
  firstName: 'First name',
  lastName: 'Last name',
  email: 'Email',
  phone: 'Phone',
};

type StandardMergeField = keyof typeof MERGE_FIELD_LABELS;

export type MergeContact = Pick<Contact, StandardMergeField | 'customFields'>;

export interface MergeTag {
  /** A key of `MERGE_FIELD_LABELS`, or the name of a custom field. */
  field: string;
  fallback: string;
}

const MERGE_TAG_PATTERN = /\{\{([^{}|\n]+)(?:\|([^{}\n]*))?\}\}/g;
const STANDARD_FIELDS = Object.keys(MERGE_FIELD_LABELS);

function isStandardField(field: string): field is StandardMergeField {
  return STANDARD_FIELDS.includes(field);
}

export function formatMergeTag({ field, fallback }: MergeTag): string {
  return fallback ? `{{${field}|${fallback}}}` : `{{${field}}}`;
}

export function replaceMergeTags(
  text: string,
  getReplacement: (tag: MergeTag) => string,
): string {
  return text.replace(
    MERGE_TAG_PATTERN,
    (_match, field: string, fallback = '') =>
      getReplacement({ field: field.trim(), fallback: fallback.trim() }),
  );
}

export function resolveMergeTag(
  { field, fallback }: MergeTag,
  contact: MergeContact,
): string {
  const value = isStandardField(field)
    ? contact[field]
    : contact.customFields[field];
  // The type test excludes inherited members, such as `constructor`.
  return (typeof value === 'string' && value.trim()) || fallback;
}

export function applyMergeTags(text: string, contact: MergeContact): string {
  return replaceMergeTags(text, tag => resolveMergeTag(tag, contact));
}

/** Shows each merge tag by its label, as in "Hello [First name]". */
export function labelMergeTags(text: string): string {
  return replaceMergeTags(
    text,
    ({ field }) =>
      `[${isStandardField(field) ? MERGE_FIELD_LABELS[field] : field}]`,
  );
}

export function getCampaignTitle({ subject }: { subject: string }): string {
  return labelMergeTags(subject) || 'Untitled campaign';
}

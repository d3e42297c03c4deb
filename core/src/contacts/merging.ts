import type { Contact } from './contactSchemas';

/**
 * The fields of `kept` after a merge: its blanks are filled from `duplicate`, and the values
 * that conflict are appended to the notes. Consent belongs to the address, so it is not merged.
 */
export function mergeContactFields(kept: Contact, duplicate: Contact) {
  const customFields = { ...duplicate.customFields, ...kept.customFields };
  const fields = {
    firstName: kept.firstName || duplicate.firstName,
    lastName: kept.lastName || duplicate.lastName,
    phone: kept.phone || duplicate.phone,
  };
  const conflictingValues = [
    duplicate.email,
    duplicate.firstName !== fields.firstName && duplicate.firstName,
    duplicate.lastName !== fields.lastName && duplicate.lastName,
    duplicate.phone !== fields.phone && duplicate.phone,
    ...Object.entries(duplicate.customFields).map(
      ([name, value]) => value !== customFields[name] && `${name}: ${value}`,
    ),
  ].filter(Boolean);
  const paragraphs = new Set([
    kept.notes,
    duplicate.notes,
    `Merged with ${conflictingValues.join(', ')}`,
  ]);
  return {
    ...fields,
    customFields,
    tags: [...new Set([...kept.tags, ...duplicate.tags])],
    notes: [...paragraphs].filter(Boolean).join('\n\n'),
  };
}

import type { RecordLink, RecordType } from '@worksprig/core/common';
import type { QueuedEdit } from '../../repositories/editRepository';

/** The input fields that a user typed, in any area. Other fields are neither shown nor editable here. */
const FIELD_LABELS: Record<string, string> = {
  email: 'Email',
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  tags: 'Tags',
  add: 'Add',
  remove: 'Remove',
  consentSource: 'Consent source',
  notes: 'Notes',
  name: 'Name',
  title: 'Title',
};

/** The records whose own screen resolves a version conflict, by operation name. */
const VERSIONED_RECORD_TYPES: Record<string, RecordType> = {
  designs_update: 'design',
};

/** What the edit holds, so that the user can copy it before discarding. */
export function describeEditInput({ input }: QueuedEdit): string {
  const entries = [
    ...Object.entries(FIELD_LABELS).map(([name, label]) => [
      label,
      [input[name] ?? []].flat().join(', '),
    ]),
    ...Object.entries(input.customFields ?? {}),
  ];
  return entries
    .filter(([, text]) => text)
    .map(entry => entry.join(': '))
    .join('\n');
}

/** The text fields that the server rejected. */
export function listFixableFields({ input, problem }: QueuedEdit) {
  return Object.entries(problem?.errors ?? {}).flatMap(([name, error]) => {
    const [label, value] = [FIELD_LABELS[name], input[name]];
    return label && typeof value === 'string' ? [{ name, label, error }] : [];
  });
}

export function getConflictLink({
  operationName,
  recordId,
  problem,
}: QueuedEdit): RecordLink | undefined {
  const type = VERSIONED_RECORD_TYPES[operationName];
  return type && problem?.code === 'version_conflict'
    ? { type, id: recordId }
    : undefined;
}

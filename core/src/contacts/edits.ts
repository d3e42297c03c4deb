import type { OperationInput } from '../common';
import {
  mergeCustomFields,
  repeatsConsent,
  type Contact,
  type ContactFields,
  type CustomFields,
} from './contactSchemas';
import {
  createContact,
  deleteContact,
  deleteSelectedContacts,
  tagContacts,
  updateContact,
} from './operations';

// Predicts what the server will make of a queued write, so that the app can show it at once.

export interface ContactEdit {
  operationName: string;
  input: Record<string, unknown>;
  createdAt: string;
}

export const EMPTY_CONTACT_FIELDS: ContactFields = {
  email: '',
  firstName: '',
  lastName: '',
  phone: null,
  tags: [],
  notes: '',
  customFields: {},
  consent: 'unknown',
  consentSource: '',
};

/** The `customFields` input that turns `previous` into `next`. */
export function diffCustomFields(
  previous: CustomFields,
  next: CustomFields,
): CustomFields {
  const removals = Object.keys(previous).map(name => [name, '']);
  const values: CustomFields = { ...Object.fromEntries(removals), ...next };
  return Object.fromEntries(
    Object.entries(values).filter(
      ([name, value]) => value !== (previous[name] ?? ''),
    ),
  );
}

function applyChanges(
  contact: Contact,
  { input, createdAt }: ContactEdit,
): Contact {
  const { consent, consentSource, ...changes }: Partial<ContactFields> = input;
  const result = { ...contact, ...changes };
  result.phone ||= null;
  result.customFields = mergeCustomFields(
    contact.customFields,
    changes.customFields,
  );
  if (result.email !== contact.email) {
    Object.assign(result, {
      consent: 'unknown',
      consentSource: '',
      consentAt: null,
      bounceCount: 0,
    });
  }
  const requestedConsent = consent ?? result.consent;
  const changesConsent =
    result.consent !== 'unsubscribed' &&
    !repeatsConsent({ consent, consentSource }, contact) &&
    (requestedConsent !== result.consent || consentSource);
  return changesConsent
    ? {
        ...result,
        consent: requestedConsent,
        consentSource: consentSource ?? '',
        consentAt: createdAt,
      }
    : result;
}

function applyCreation(contacts: Contact[], edit: ContactEdit): Contact[] {
  const id = String(edit.input.id);
  const emptyContact = {
    ...EMPTY_CONTACT_FIELDS,
    id,
    consentAt: null,
    bounceCount: 0,
    createdAt: edit.createdAt,
  };
  return contacts.some(contact => contact.id === id)
    ? contacts
    : [applyChanges(emptyContact, edit), ...contacts];
}

function applyTagging(contacts: Contact[], { input }: ContactEdit): Contact[] {
  const {
    select,
    add = [],
    remove = [],
  } = input as OperationInput<typeof tagContacts>;
  const selectedIds = new Set(select.ids);
  return contacts.map(contact =>
    selectedIds.has(contact.id)
      ? {
          ...contact,
          tags: [...new Set([...contact.tags, ...add])].filter(
            tag => !remove.includes(tag),
          ),
        }
      : contact,
  );
}

function applyBulkDeletion(
  contacts: Contact[],
  { input }: ContactEdit,
): Contact[] {
  const { select } = input as OperationInput<typeof deleteSelectedContacts>;
  const selectedIds = new Set(select.ids);
  return contacts.filter(({ id }) => !selectedIds.has(id));
}

function applyEdit(contacts: Contact[], edit: ContactEdit): Contact[] {
  switch (edit.operationName) {
    case createContact.name:
      return applyCreation(contacts, edit);
    case updateContact.name:
      return contacts.map(contact =>
        contact.id === edit.input.id ? applyChanges(contact, edit) : contact,
      );
    case deleteContact.name:
      return contacts.filter(({ id }) => id !== edit.input.id);
    case deleteSelectedContacts.name:
      return applyBulkDeletion(contacts, edit);
    case tagContacts.name:
      return applyTagging(contacts, edit);
    default:
      return contacts;
  }
}

/** A contact that no edit touches keeps its identity. Bulk edits must select by `ids`. */
export function applyContactEdits(
  contacts: Contact[],
  edits: readonly ContactEdit[],
): Contact[] {
  return edits.reduce(applyEdit, contacts);
}

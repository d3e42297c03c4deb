import {
  BOUNCE_LIMIT,
  contactFieldsSchema,
  type Contact,
} from '@worksprig/core/contacts';
import type { Suppression } from './batches';
import { truncateText } from './parsing/cells';
import type { ImportedContact } from './parsing/rowReader';

const WITHDRAWAL_SOURCE = 'Imported file';
const MAX_NOTES_LENGTH = contactFieldsSchema.shape.notes.maxLength ?? Infinity;

/** What the workspace remembers about an address, with or without a contact. */
export interface AddressRecord {
  unsubscribedAt: string | null;
  bounceCount: number;
}

/** A contact with only an address, which brings back its unsubscribe and bounces. */
export function buildBlankContact(
  identity: Pick<Contact, 'id' | 'email' | 'createdAt'>,
  record: AddressRecord | undefined,
): Contact {
  const unsubscribedAt = record?.unsubscribedAt ?? null;
  return {
    firstName: '',
    lastName: '',
    phone: null,
    tags: [],
    notes: '',
    customFields: {},
    consent: unsubscribedAt ? 'unsubscribed' : 'unknown',
    consentSource: unsubscribedAt ? 'Earlier unsubscribe' : '',
    consentAt: unsubscribedAt,
    bounceCount: record?.bounceCount ?? 0,
    ...identity,
  };
}

function appendNotes(current: string, imported: string): string {
  return current.includes(imported)
    ? current
    : truncateText(`${current}\n\n${imported}`.trim(), MAX_NOTES_LENGTH);
}

/** Consent moves only from unknown to opted in here, so an unsubscribe and earlier evidence stay. */
function mergeConsent(current: Contact, row: ImportedContact, now: string) {
  if (current.consent !== 'unknown') {
    return undefined;
  }
  return row.consent === 'opted_in'
    ? {
        consent: row.consent,
        consentSource: row.consentSource,
        consentAt: row.consentAt ?? now,
      }
    : { consentSource: current.consentSource || row.consentSource };
}

/** A filled cell replaces, tags and notes are added, and an empty cell changes nothing. */
export function mergeRow(
  current: Contact,
  row: ImportedContact,
  now: string,
): Contact {
  return {
    ...current,
    firstName: row.firstName || current.firstName,
    lastName: row.lastName || current.lastName,
    phone: row.phone ?? current.phone,
    tags: [...new Set([...current.tags, ...row.tags])],
    notes: appendNotes(current.notes, row.notes),
    customFields: { ...current.customFields, ...row.customFields },
    ...mergeConsent(current, row, now),
  };
}

/** `row` is the imported row of the address, which need not be the one that suppresses it. */
export function applySuppression(
  current: Contact,
  { isWithdrawn, isBounced, withdrawnAt }: Suppression,
  { row, now }: { row: ImportedContact | undefined; now: string },
): Contact {
  const bounceCount = Math.max(
    current.bounceCount,
    isBounced ? BOUNCE_LIMIT : 0,
  );
  if (!isWithdrawn || current.consent === 'unsubscribed') {
    return { ...current, bounceCount };
  }
  return {
    ...current,
    bounceCount,
    consent: 'unsubscribed',
    consentSource:
      (row?.consent === 'unsubscribed' && row.consentSource) ||
      WITHDRAWAL_SOURCE,
    consentAt: withdrawnAt ?? now,
  };
}

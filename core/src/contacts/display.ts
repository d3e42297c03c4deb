import { foldText } from '../common';
import type { Consent, Contact } from './contactSchemas';

type ContactIdentity = Pick<Contact, 'email' | 'firstName' | 'lastName'>;

export const CONSENT_LABELS: Record<Consent, string> = {
  unknown: 'Unknown',
  opted_in: 'Opted in',
  unsubscribed: 'Unsubscribed',
};

export function getContactName(contact: ContactIdentity): string {
  return `${contact.firstName} ${contact.lastName}`.trim() || contact.email;
}

/** The text that search words are matched against, on the server and offline. */
export function buildContactSearchText(
  contact: ContactIdentity & Pick<Contact, 'phone'>,
): string {
  const phone = contact.phone ?? '';
  const compactPhone = phone.replace(/[^\d+]/g, '');
  // Words of a phone number with only spaces already occur in `compactPhone`.
  const punctuatedPhone = /[^\d+ ]/.test(phone) ? phone : '';
  return foldText(
    `${contact.firstName} ${contact.lastName} ${contact.email} ${compactPhone} ${punctuatedPhone}`,
  ).trim();
}

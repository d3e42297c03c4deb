import { splitSearchWords } from '../common';
import type { Contact, ContactFilter } from './contactSchemas';
import { buildContactSearchText } from './display';
import type { SegmentCriteria, SegmentRule } from './segmentSchemas';

// The server's SQL conditions, for contacts that are on the device.

// Folding thousands of contacts again on each keystroke would stall a phone.
const searchTexts = new WeakMap<Contact, string>();

function getSearchText(contact: Contact): string {
  const searchText =
    searchTexts.get(contact) ?? buildContactSearchText(contact);
  searchTexts.set(contact, searchText);
  return searchText;
}

export function createContactMatcher({
  q = '',
  tag,
  consent,
}: Omit<ContactFilter, 'segmentId'>): (contact: Contact) => boolean {
  const words = splitSearchWords(q);
  return contact =>
    (!tag || contact.tags.includes(tag)) &&
    (!consent || contact.consent === consent) &&
    words.every(word => getSearchText(contact).includes(word));
}

function matchesText(
  text: string | null | undefined,
  { op, value }: { op: 'equals' | 'contains'; value: string },
): boolean {
  const lowerCaseText = (text ?? '').toLowerCase();
  return op === 'equals'
    ? lowerCaseText === value.toLowerCase()
    : lowerCaseText.includes(value.toLowerCase());
}

function matchesRule(contact: Contact, rule: SegmentRule): boolean | undefined {
  switch (rule.field) {
    case 'tag':
      return contact.tags.includes(rule.value) === (rule.op === 'has');
    case 'consent':
      return contact.consent === rule.value;
    case 'custom':
      return Object.entries(contact.customFields).some(
        ([name, text]) => name === rule.name && matchesText(text, rule),
      );
    case 'email':
    case 'firstName':
    case 'lastName':
    case 'phone':
      return matchesText(contact[rule.field], rule);
    default:
      return undefined;
  }
}

/** Returns undefined when the result depends on a date or activity rule, which only the server can evaluate. */
export function matchesSegment(
  contact: Contact,
  { match, rules }: SegmentCriteria,
): boolean | undefined {
  if (rules.length === 0) {
    return true;
  }
  const results = rules.map(rule => matchesRule(contact, rule));
  const decisiveResult = match === 'any';
  if (results.includes(decisiveResult)) {
    return decisiveResult;
  }
  return results.includes(undefined) ? undefined : !decisiveResult;
}

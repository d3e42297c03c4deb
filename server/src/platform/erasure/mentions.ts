import { createPhraseMatcher, splitTokens } from './phraseIndex';

export const REDACTED_TEXT = '[deleted]';

/** One name and address of a contact or user, who can have several. */
export interface Identity {
  subjectId: string;
  name: string;
  email: string;
  phone: string | null;
}

export interface ErasedIdentity extends Identity {
  /** A remaining contact or member has the same name, so the name alone identifies nobody. */
  hasNamesake: boolean;
  /** The deadline is near, so the erasure can no longer wait for a record that is in use. */
  isOverdue: boolean;
}

/** Returns the erased people whom any string inside `value` mentions by id, address or full name. */
export type MentionFinder = (value: unknown) => ErasedIdentity[];

export function listStrings(value: unknown): string[] {
  if (typeof value === 'object' && value !== null) {
    return Object.values(value).flatMap(listStrings);
  }
  return typeof value === 'string' ? [value] : [];
}

function listIdentifiers({
  subjectId,
  email,
  name,
  hasNamesake,
}: ErasedIdentity): string[] {
  // A one-word name, such as "May" or "Sales", also occurs in unrelated text.
  const isNameDistinctive = !hasNamesake && splitTokens(name).length > 1;
  return isNameDistinctive ? [subjectId, email, name] : [subjectId, email];
}

export function createMentionFinder(
  identities: ErasedIdentity[],
): MentionFinder {
  const findMatches = createPhraseMatcher(
    identities.flatMap(identity =>
      listIdentifiers(identity).map((phrase): [string, ErasedIdentity] => [
        phrase,
        identity,
      ]),
    ),
  );
  return value => [
    ...new Set(
      listStrings(value)
        .flatMap(findMatches)
        .flatMap(match => match.values),
    ),
  ];
}

/** Also replaces each single word of a name, so use it only on a record that concerns `identities`. */
export function createRedactor(
  identities: Identity[],
): (text: string) => string {
  const findMatches = createPhraseMatcher(
    identities
      .flatMap(({ name, email, phone }) => [
        name,
        email,
        phone ?? '',
        ...splitTokens(name).filter(word => word.length > 1),
      ])
      .map(phrase => [phrase, true]),
  );
  return text => {
    let redactedText = '';
    let offset = 0;
    for (const { startIndex, endIndex } of findMatches(text)) {
      if (startIndex >= offset) {
        redactedText += text.slice(offset, startIndex) + REDACTED_TEXT;
      }
      offset = Math.max(offset, endIndex);
    }
    return redactedText + text.slice(offset);
  };
}

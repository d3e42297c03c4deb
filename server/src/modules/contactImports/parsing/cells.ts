import { stripVTControlCharacters } from 'node:util';
import { foldText, isEmailAddress } from '@worksprig/core/common';

/** What a decoder writes in place of bytes that are invalid in its encoding. */
export const REPLACEMENT_CHARACTER = '\uFFFD';

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
// Joiners are kept, because emoji and Persian names need them.
const INVISIBLE_CHARACTER_PATTERN =
  /(?![\t\n])[\p{Control}\u00AD\u200B\u200E\u200F\u202A-\u202E\uFEFF]/gu;
const FORMULA_ESCAPE_PATTERN = /^'(?='*[=+\-@])/;
const GOOGLE_SEPARATOR = ' ::: ';
const GOOGLE_SYSTEM_LABEL_PREFIX = '* ';
const NAMED_MAILBOX_PATTERN = /^([^<]*)<([^<>]*)>|^([^(@]*)\(([^()]*)\)$/;
const NAME_SUFFIX_PATTERN =
  /^(jr|sr|ii|iii|iv|phd|md|mba|msc|bsc|cpa|esq|inc|ltd|llc|gmbh)$/;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?e\+?\d+$/i;
const QUOTED_TAG_PATTERN = /"((?:[^"]|"")*)"|'([^']*)'|([^,;\s][^,;]*)/g;

export function cleanCell(cell: string): string {
  const text = PRINTABLE_ASCII_PATTERN.test(cell)
    ? cell
    : stripVTControlCharacters(cell)
        .replace(/\r\n?/g, '\n')
        .replace(INVISIBLE_CHARACTER_PATTERN, '')
        .normalize();
  return text.trim().replace(FORMULA_ESCAPE_PATTERN, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Never leaves half of a surrogate pair, which PostgreSQL would refuse. */
export function truncateText(text: string, maxLength: number): string {
  return text.slice(0, maxLength).replace(/\p{Surrogate}$/u, '');
}

/** Only the letters and digits of `text`, without case or accents. */
export function normalizeKeyword(text: string): string {
  return foldText(text).replace(/[^\p{L}\p{M}\p{N}]/gu, '');
}

/** The first address in `text`, with its display name. Undefined when that address is invalid. */
export function parseMailbox(
  text: string,
): { email: string; name: string } | undefined {
  if (isEmailAddress(text)) {
    return { email: text.toLowerCase(), name: '' };
  }
  const match = NAMED_MAILBOX_PATTERN.exec(text);
  const name = collapseWhitespace(match?.[1] ?? match?.[3] ?? '').trim();
  const [address = ''] = (match?.[2] ?? match?.[4] ?? text).split(
    /[;,\n]| ::: /,
    1,
  );
  const email = address
    .trim()
    .toLowerCase()
    .replace(/^mailto:/, '')
    .replace(/’/g, "'")
    .replace(/^'(.*)'$/, '$1');
  if (!isEmailAddress(email)) {
    return undefined;
  }
  return {
    email,
    name: name.includes('@') ? '' : name.replace(/^(["'])(.*)\1$/, '$2'),
  };
}

/** Splits at the first space, or reorders "Last, First". */
export function splitFullName(fullName: string) {
  const [, beforeComma, afterComma] =
    /^([^,]+), ?([^,]+)$/.exec(fullName) ?? [];
  if (
    beforeComma &&
    afterComma &&
    !NAME_SUFFIX_PATTERN.test(normalizeKeyword(afterComma))
  ) {
    return { firstName: afterComma, lastName: beforeComma };
  }
  const [firstName = '', ...otherNames] = fullName.split(' ');
  return { firstName, lastName: otherNames.join(' ') };
}

/** Returns '' for a placeholder, and for a number whose digits a spreadsheet rounded away. */
export function parsePhone(text: string): string {
  const [phone = ''] = text.replace(/^'/, '').split(GOOGLE_SEPARATOR, 1);
  return /\d/.test(phone) && !SCIENTIFIC_NOTATION_PATTERN.test(phone)
    ? collapseWhitespace(phone)
    : '';
}

function splitTagList(text: string): string[] {
  if (
    text.includes(GOOGLE_SEPARATOR) ||
    text.startsWith(GOOGLE_SYSTEM_LABEL_PREFIX)
  ) {
    return text
      .split(GOOGLE_SEPARATOR)
      .filter(label => !label.startsWith(GOOGLE_SYSTEM_LABEL_PREFIX));
  }
  const list = text.replace(/^\[(["'].*)?\]$/s, '$1');
  if (/^["']|, ?"/.test(list)) {
    return [...list.matchAll(QUOTED_TAG_PATTERN)].map(
      ([, doubleQuoted, singleQuoted, unquoted = '']) =>
        doubleQuoted?.replaceAll('""', '"') ?? singleQuoted ?? unquoted,
    );
  }
  return list.split(/[;|\n]/.test(list) ? /[;|\n]/ : ',');
}

export function parseTags(text: string): string[] {
  return splitTagList(text)
    .map(tag => collapseWhitespace(tag.trim()))
    .filter(Boolean);
}

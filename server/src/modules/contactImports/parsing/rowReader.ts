import {
  ENCODING_LABELS,
  IMPORT_FIELDS,
  listMappedColumns,
  type Encoding,
  type ImportField,
} from '@worksprig/core/contactImports';
import type { ContactFields, CustomFields } from '@worksprig/core/contacts';
import {
  cleanCell,
  collapseWhitespace,
  parseMailbox,
  parsePhone,
  parseTags,
  REPLACEMENT_CHARACTER,
  splitFullName,
} from './cells';
import {
  createConsentReader,
  type ReaderSettings,
  type RowConsent,
} from './consentReader';
import { findValueMeaning } from './consentValues';
import { createTimestampParser } from './dates';
import { findLimitViolation } from './fieldLimits';

/** An empty field means that the row says nothing about it. */
export interface ImportedContact extends ContactFields {
  consentAt?: string;
  isBounced: boolean;
}

export type RowResult =
  | { contact: ImportedContact; reason?: undefined }
  | { contact?: undefined; reason: string };

export interface RowReader {
  readEmail(cells: string[]): string | undefined;
  readConsent(cells: string[]): RowConsent;
  readContact(cells: string[]): RowResult;
}

const DATE_REASONS = {
  ambiguous: 'The consent date could be day first or month first',
  invalid: 'The consent date can’t be read',
};

function listValues(cells: string[], indexes: number[]): string[] {
  return indexes.map(index => cleanCell(cells[index] ?? '')).filter(Boolean);
}

/** The first result of `parse` that is not empty. */
function findValue<Value>(
  cells: string[],
  indexes: number[],
  parse: (text: string) => Value,
): Value | undefined {
  for (const index of indexes) {
    const cell = cells[index];
    const value = cell ? parse(cleanCell(cell)) : undefined;
    if (value) {
      return value;
    }
  }
  return undefined;
}

export function createRowReader(
  settings: ReaderSettings & { encoding: Encoding },
  timeZone: string,
): RowReader {
  const { columns, mapping, fill, dateOrder, encoding } = settings;
  const parseTimestamp = createTimestampParser(dateOrder, timeZone);
  const readConsent = createConsentReader(settings, parseTimestamp);
  const findIndexes = (names: string[] = []) =>
    names.map(name => columns.indexOf(name));
  const indexes = Object.fromEntries(
    IMPORT_FIELDS.map(field => [field, findIndexes(mapping[field])]),
  ) as Record<ImportField, number[]>;
  const mappedIndexes = findIndexes(listMappedColumns(mapping));
  const customFieldIndexes = Object.entries(mapping.customFields ?? {}).map(
    ([name, names]) => [name, findIndexes(names)] as const,
  );

  function findRowDefect(cells: string[]): string | undefined {
    if (
      mappedIndexes.some(index => cells[index]?.includes(REPLACEMENT_CHARACTER))
    ) {
      return `Some text can’t be read as ${ENCODING_LABELS[encoding]}`;
    }
    // An unquoted separator shifts every later cell into the wrong column.
    return cells.slice(columns.length).some(cell => cell.trim())
      ? 'More cells than the header has columns'
      : undefined;
  }

  function readConsentTime(
    cells: string[],
    { consent, decidingText }: RowConsent,
  ) {
    const columnTime = findValue(cells, indexes.consentAt, text => {
      const time = parseTimestamp(text);
      const isPlaceholder = !time.instant && findValueMeaning(text) === 'empty';
      return isPlaceholder ? undefined : time;
    });
    const decidingTime = decidingText
      ? parseTimestamp(decidingText)
      : undefined;
    if (!decidingTime || decidingTime.status === 'invalid') {
      return columnTime;
    }
    // Beside an unsubscribe date, the consent date is that of the earlier opt-in.
    return consent === 'unsubscribed'
      ? decidingTime
      : (columnTime ?? decidingTime);
  }

  function readTags(cells: string[]): string[] {
    const tagLists = listValues(cells, indexes.tags).map(parseTags);
    return ([] as string[]).concat(...tagLists, fill.tags ?? []);
  }

  function readCustomFields(cells: string[]): CustomFields {
    const customFields: CustomFields = {};
    for (const [name, fieldIndexes] of customFieldIndexes) {
      const value = findValue(cells, fieldIndexes, String);
      if (value) {
        customFields[name] = value;
      }
    }
    return customFields;
  }

  function readContact(cells: string[]): RowResult {
    const defect = findRowDefect(cells);
    if (defect) {
      return { reason: defect };
    }
    const mailbox = findValue(cells, indexes.email, parseMailbox);
    if (!mailbox) {
      const hasText = listValues(cells, indexes.email).length > 0;
      return { reason: hasText ? 'Invalid email address' : 'No email address' };
    }
    const rowConsent = readConsent(cells);
    const consentSource =
      findValue(cells, indexes.consentSource, String) ?? fill.consentSource;
    const consentTime = readConsentTime(cells, rowConsent);
    if (rowConsent.consent === 'opted_in') {
      if (!consentSource) {
        return { reason: 'Opted in, but with no consent source' };
      }
      if (consentTime && consentTime.status !== 'valid') {
        return { reason: DATE_REASONS[consentTime.status] };
      }
    }

    const readLine = (field: ImportField) =>
      findValue(cells, indexes[field], collapseWhitespace);
    const fullName = readLine('fullName') ?? mailbox.name;
    const names = fullName ? splitFullName(fullName) : undefined;
    const contact: ImportedContact = {
      email: mailbox.email,
      firstName: readLine('firstName') ?? names?.firstName ?? '',
      lastName: readLine('lastName') ?? names?.lastName ?? '',
      phone: findValue(cells, indexes.phone, parsePhone) ?? null,
      tags: readTags(cells),
      notes: listValues(cells, indexes.notes).join('\n'),
      customFields: readCustomFields(cells),
      consent: rowConsent.consent,
      consentSource: consentSource ?? '',
      consentAt: consentTime?.instant,
      isBounced: rowConsent.isBounced,
    };
    const reason = findLimitViolation(contact);
    return reason ? { reason } : { contact };
  }

  return {
    readEmail: cells => findValue(cells, indexes.email, parseMailbox)?.email,
    readConsent,
    readContact,
  };
}

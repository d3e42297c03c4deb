import { validateInput } from '@worksprig/core/common';
import {
  ENCODING_LABELS,
  IMPORT_FIELD_LABELS,
  listMappedColumns,
  type Encoding,
  type ImportField,
} from '@worksprig/core/contactImports';
import {
  contactFieldsSchema,
  type ContactFields,
} from '@worksprig/core/contacts';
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

function describeFieldError([path, message]: [string, string]): string {
  const [field, ...customName] = path.split('.');
  const label =
    IMPORT_FIELD_LABELS[field as ImportField] ?? customName.join('.');
  return `${label}: ${message}`;
}

export function createRowReader(
  settings: ReaderSettings & { encoding: Encoding },
  timeZone: string,
): RowReader {
  const { columns, mapping, fill, dateOrder, encoding } = settings;
  const parseTimestamp = createTimestampParser(dateOrder, timeZone);
  const readConsent = createConsentReader(settings, parseTimestamp);
  const columnIndexes = new Map(columns.map((name, index) => [name, index]));
  const mappedColumns = listMappedColumns(mapping);
  const customFieldColumns = Object.entries(mapping.customFields ?? {});

  const getCell = (cells: string[], column: string) =>
    cells[columnIndexes.get(column) ?? -1] ?? '';
  const listValues = (cells: string[], names: string[] = []) =>
    names.map(name => cleanCell(getCell(cells, name))).filter(Boolean);
  const readLine = (cells: string[], names?: string[]) =>
    collapseWhitespace(listValues(cells, names)[0] ?? '');
  const readMailbox = (cells: string[]) =>
    listValues(cells, mapping.email).map(parseMailbox).find(Boolean);

  function findRowDefect(cells: string[]): string | undefined {
    if (
      mappedColumns.some(name =>
        getCell(cells, name).includes(REPLACEMENT_CHARACTER),
      )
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
    { consent, decidingText = '' }: RowConsent,
  ) {
    if (consent === 'unknown') {
      return undefined;
    }
    const dateText = listValues(cells, mapping.consentAt).find(
      text => findValueMeaning(text) !== 'empty',
    );
    const columnTime = dateText ? parseTimestamp(dateText) : undefined;
    const decidingTime = parseTimestamp(decidingText);
    if (decidingTime.status === 'invalid') {
      return columnTime;
    }
    // Beside an unsubscribe date, the consent date is that of the earlier opt-in.
    return consent === 'unsubscribed'
      ? decidingTime
      : (columnTime ?? decidingTime);
  }

  function readProfile(cells: string[], displayName: string) {
    const names = splitFullName(
      readLine(cells, mapping.fullName) || collapseWhitespace(displayName),
    );
    return {
      firstName: readLine(cells, mapping.firstName) || names.firstName,
      lastName: readLine(cells, mapping.lastName) || names.lastName,
      phone:
        listValues(cells, mapping.phone).map(parsePhone).find(Boolean) ?? null,
      tags: [
        ...listValues(cells, mapping.tags).flatMap(parseTags),
        ...(fill.tags ?? []),
      ],
      notes: listValues(cells, mapping.notes).join('\n'),
      customFields: Object.fromEntries(
        customFieldColumns
          .map(([name, sources]) => [name, listValues(cells, sources)[0]])
          .filter(([, value]) => value),
      ),
    };
  }

  function readContact(cells: string[]): RowResult {
    const defect = findRowDefect(cells);
    if (defect) {
      return { reason: defect };
    }
    const mailbox = readMailbox(cells);
    if (!mailbox) {
      const hasText = listValues(cells, mapping.email).length > 0;
      return { reason: hasText ? 'Invalid email address' : 'No email address' };
    }
    const rowConsent = readConsent(cells);
    const { consent, isBounced } = rowConsent;
    const consentSource =
      listValues(cells, mapping.consentSource)[0] ?? fill.consentSource ?? '';
    if (consent === 'opted_in' && !consentSource) {
      return { reason: 'Opted in, but with no consent source' };
    }
    const consentTime = readConsentTime(cells, rowConsent);
    if (
      consent === 'opted_in' &&
      consentTime &&
      consentTime.status !== 'valid'
    ) {
      return { reason: DATE_REASONS[consentTime.status] };
    }
    const result = validateInput(contactFieldsSchema, {
      email: mailbox.email,
      consent,
      consentSource,
      ...readProfile(cells, mailbox.name),
    });
    if (!result.success) {
      const errors = Object.entries(result.errors).map(describeFieldError);
      return { reason: errors.join(' ') };
    }
    return {
      contact: { consentAt: consentTime?.instant, isBounced, ...result.value },
    };
  }

  return {
    readEmail: cells => readMailbox(cells)?.email,
    readConsent,
    readContact,
  };
}

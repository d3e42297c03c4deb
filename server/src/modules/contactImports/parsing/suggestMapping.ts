import {
  listMappedColumns,
  type ImportMapping,
} from '@worksprig/core/contactImports';
import { normalizeKeyword, parseMailbox } from './cells';
import { findValueMeaning } from './consentValues';
import { LEADING_ROW_COUNT, listColumnValues, type CsvRow } from './csvFile';
import { classifyHeader, type HeaderKind } from './headers';

const INTERNATIONAL_PHONE_PATTERN = /^\+\d[\d ().-]{6,20}$/;
const OTHER_CHANNEL_PATTERN = /sms|text|phone|whatsapp|push/i;
const STATUS_MEANINGS = ['opted_in', 'unsubscribed', 'bounced', 'active'];

interface ColumnProfile {
  name: string;
  kind?: HeaderKind;
  rank: number;
  values: string[];
}

/** Drops a header's claim that its values contradict, and recognises unknown headers by value. */
function determineKind({ name, kind, values }: ColumnProfile) {
  const hasMeaning = (meanings: string[]) =>
    values.some(value => meanings.includes(findValueMeaning(value) ?? ''));
  switch (kind) {
    case 'status':
      return hasMeaning(STATUS_MEANINGS) ? kind : undefined;
    case 'subscription':
      // A list of channels here says only that they are not blocked.
      return values.some(value => value.startsWith('[')) ? undefined : kind;
    case undefined:
      if (
        values.some(value => /^unsubscribed$/i.test(value)) &&
        !OTHER_CHANNEL_PATTERN.test(name)
      ) {
        return 'status';
      }
      return values.length > 0 &&
        values.every(value => INTERNATIONAL_PHONE_PATTERN.test(value)) &&
        !/fax/i.test(name)
        ? 'phone'
        : undefined;
    default:
      return kind;
  }
}

function findEmailColumns(profiles: ColumnProfile[]): ColumnProfile[] {
  const namedColumns = profiles.filter(({ kind }) => kind === 'email');
  if (namedColumns.length > 0) {
    return namedColumns;
  }
  return profiles
    .filter(
      ({ values }) => values.filter(parseMailbox).length * 2 > values.length,
    )
    .slice(0, 1);
}

/** "Name" is the surname beside "Vorname", the first name beside "Apellido", and else the full name. */
function assignNameColumns(select: (kind: HeaderKind) => ColumnProfile[]) {
  const firstName = select('firstName');
  const lastName = select('lastName');
  const [partColumn] = [...firstName, ...lastName];
  const nameColumns = select('name');
  if (firstName.length > 0 && lastName.length > 0) {
    return { firstName, lastName };
  }
  const [partValue = ''] = partColumn?.values ?? [];
  const includesPart = nameColumns[0]?.values.some(
    value => value.includes(' ') && value.includes(partValue),
  );
  if (!partColumn || nameColumns.length === 0 || includesPart) {
    const fullName = [...select('fullName'), ...nameColumns];
    return { firstName, lastName, fullName };
  }
  return firstName.length > 0
    ? { firstName, lastName: nameColumns }
    : { firstName: nameColumns, lastName };
}

export function suggestMapping(
  columns: string[],
  rows: CsvRow[],
  customFieldNames: string[],
): { mapping: ImportMapping; suppressionColumns: string[] } {
  const profiles = columns
    .map((name, index): ColumnProfile => ({
      name,
      rank: Number.MAX_SAFE_INTEGER,
      ...classifyHeader(name),
      values: [...new Set(listColumnValues(rows, index))],
    }))
    .map(profile => ({ ...profile, kind: determineKind(profile) }))
    .sort((first, second) => first.rank - second.rank);
  const select = (...kinds: HeaderKind[]) =>
    profiles.filter(({ kind }) => kind && kinds.includes(kind));
  const listNames = (selected: ColumnProfile[]) =>
    selected.map(({ name }) => name);

  const profilesByField = {
    email: findEmailColumns(profiles),
    ...assignNameColumns(select),
    phone: select('phone'),
    tags: select('tags'),
    notes: select('notes'),
    consent: [
      ...select('optOut', 'status'),
      // A column known to be empty would only override the choice for the file with "unknown".
      ...select('subscription', 'optIn').filter(
        ({ values }) => values.length > 0 || rows.length === LEADING_ROW_COUNT,
      ),
    ],
    consentAt: select('consentAt'),
    consentSource: select('consentSource'),
    bounced: select('bounced'),
  };
  const mapping: ImportMapping = Object.fromEntries(
    Object.entries(profilesByField)
      .filter(([, selected]) => selected.length > 0)
      .map(([field, selected]) => [field, listNames(selected)]),
  );

  const mappedColumns = listMappedColumns(mapping);
  for (const fieldName of customFieldNames) {
    const column = columns.find(
      name => normalizeKeyword(name) === normalizeKeyword(fieldName),
    );
    if (column && !mappedColumns.includes(column)) {
      mapping.customFields = { ...mapping.customFields, [fieldName]: [column] };
    }
  }
  return {
    mapping,
    suppressionColumns: listNames(
      select('optOut', 'status', 'subscription', 'optIn', 'bounced'),
    ),
  };
}

import { isEmailAddress } from '@worksprig/core/common';
import { MAX_COLUMN_COUNT } from '@worksprig/core/contactImports';
import type { Info, Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import {
  cleanCell,
  collapseWhitespace,
  parseMailbox,
  truncateText,
} from './cells';
import { classifyHeader, MAX_HEADER_LENGTH } from './headers';

const DELIMITERS = [',', ';', '\t', '|'];
const SEPARATOR_LINE_PATTERN = /^"?sep=([^\r\n"])/i;
const INSPECTED_ROW_COUNT = 50;

export const CSV_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  // These two bound the memory that one row can take.
  max_record_size: 200_000,
  ignore_last_delimiters: MAX_COLUMN_COUNT + 1,
} satisfies Options;

/** Where the table is in a file. */
export interface TableLayout {
  delimiter: string;
  /** The line, from 1, on which the table starts. */
  startLine: number;
  /** The same position as a spreadsheet numbers it, where a quoted line break starts no row. */
  startRowNumber: number;
  hasHeader: boolean;
}

interface InspectedRow {
  cells: string[];
  endLine: number;
  filledCount: number;
  hasAddress: boolean;
  /** The number of known headers in a row that has an email header, else 0. */
  headerScore: number;
}

function findMaximum<Item>(items: Item[], getScore: (item: Item) => number) {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

function countKnownHeaders(cells: string[]): number {
  const kinds = cells.flatMap(cell => classifyHeader(cell)?.kind ?? []);
  return kinds.includes('email') ? kinds.length : 0;
}

function inspectRows(text: string, delimiter: string): InspectedRow[] {
  const records = parse(text, {
    ...CSV_OPTIONS,
    delimiter,
    to: INSPECTED_ROW_COUNT,
    info: true,
    // `text` is only the start of the file, so it may end inside a quoted cell.
    skip_records_with_error: true,
  }) as unknown as { record: string[]; info: Info }[];
  return records.map(({ record, info }) => {
    const cells = record.map(cleanCell);
    const filledCells = cells.filter(Boolean);
    const hasAddress = filledCells.some(parseMailbox);
    return {
      cells,
      endLine: info.lines,
      filledCount: filledCells.length,
      hasAddress,
      headerScore: hasAddress ? 0 : countKnownHeaders(filledCells),
    };
  });
}

function findHeaderRow(rows: InspectedRow[]): InspectedRow | undefined {
  const listRowsAbove = (row: InspectedRow | undefined) =>
    row ? rows.slice(0, rows.indexOf(row)) : rows;
  const [dataRow, secondDataRow] = rows.filter(row => row.hasAddress);
  // A title may name who exported the file, so one address can precede the header.
  const knownHeaderRow = findMaximum(
    listRowsAbove(secondDataRow),
    row => row.headerScore,
  );
  if (knownHeaderRow?.headerScore) {
    return knownHeaderRow;
  }
  // With unknown names, the header is the fullest row above the data. A title fills far fewer cells.
  const fullestRow = findMaximum(
    listRowsAbove(dataRow),
    row => row.filledCount,
  );
  return fullestRow && fullestRow.filledCount * 2 > (dataRow?.filledCount ?? 0)
    ? fullestRow
    : undefined;
}

/** The right delimiter isolates known headers; failing that, addresses; failing that, most cells. */
function scoreDelimiter(rows: InspectedRow[]): number {
  const headerRow = findHeaderRow(rows);
  const { headerScore = 0, filledCount = 0 } = headerRow ?? {};
  const addressRowCount = rows.filter(
    ({ cells }) =>
      cells.length <= (headerRow?.cells.length ?? Infinity) &&
      // An address may contain "|", so an unsplit row could otherwise pass for one.
      cells.some(cell => isEmailAddress(cell) && !cell.includes('|')),
  ).length;
  return (
    headerScore * INSPECTED_ROW_COUNT +
    addressRowCount +
    filledCount / MAX_COLUMN_COUNT
  );
}

/** Gives every column a distinct, non-empty name. */
function nameColumns(headers: string[], columnCount: number): string[] {
  const names = new Set<string>();
  for (let index = 0; index < columnCount; index++) {
    const header =
      truncateText(
        collapseWhitespace(headers[index] ?? ''),
        MAX_HEADER_LENGTH,
      ) || `Column ${index + 1}`;
    let name = header;
    for (let occurrence = 2; names.has(name); occurrence++) {
      name = `${header} (${occurrence})`;
    }
    names.add(name);
  }
  return [...names];
}

/** `text` is the start of the file. `columns` is empty when it holds no table. */
export function detectLayout(text: string): {
  layout: TableLayout;
  columns: string[];
} {
  const declaredDelimiter = SEPARATOR_LINE_PATTERN.exec(text)?.[1];
  const candidates = (declaredDelimiter ? [declaredDelimiter] : DELIMITERS).map(
    delimiter => ({ delimiter, rows: inspectRows(text, delimiter) }),
  );
  const { delimiter = ',', rows = [] } =
    findMaximum(candidates, candidate => scoreDelimiter(candidate.rows)) ?? {};

  const firstContentIndex = declaredDelimiter ? 1 : 0;
  const headerRow = findHeaderRow(rows.slice(firstContentIndex));
  const startIndex = headerRow ? rows.indexOf(headerRow) : firstContentIndex;
  const filledWidths = rows
    .slice(startIndex)
    .map(row => row.cells.findLastIndex(Boolean) + 1);
  const columnCount = Math.min(
    Math.max(0, ...filledWidths),
    headerRow?.cells.length ?? Infinity,
  );
  return {
    columns: nameColumns(headerRow?.cells ?? [], columnCount),
    layout: {
      delimiter,
      startLine: (rows[startIndex - 1]?.endLine ?? 0) + 1,
      startRowNumber: startIndex + 1,
      hasHeader: headerRow !== undefined,
    },
  };
}

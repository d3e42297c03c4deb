import { stringify } from 'csv-stringify/sync';
import { and, getTableColumns, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { ArchiveEntry } from '../../platform/archive';
import { BATCH_SIZE, readInBatches } from '../../platform/database/batches';
import type { Database } from '../../platform/database/connection';

// Applies to every table, so that a secret column added later is excluded by default.
const EXCLUDED_FIELD_PATTERN =
  /hash|sha256|fingerprint|token|secret|credential|key$|^searchText$/i;

type Row = Record<string, unknown>;

export interface Dataset<Table extends PgTable = PgTable> {
  path: `${string}.${'csv' | 'json'}`;
  table: Table;
  fieldNames: string[];
  condition?: SQL;
  batchSize: number;
}

interface DatasetOptions<Table extends PgTable> {
  omit?: (keyof Table['$inferSelect'])[];
  condition?: SQL;
  batchSize?: number;
}

export function defineDataset<Table extends PgTable>(
  path: Dataset['path'],
  table: Table,
  {
    omit = [],
    condition,
    batchSize = BATCH_SIZE,
  }: DatasetOptions<NoInfer<Table>> = {},
): Dataset<Table> {
  const fieldNames = Object.keys(getTableColumns(table)).filter(
    name => !EXCLUDED_FIELD_PATTERN.test(name) && !omit.includes(name),
  );
  return { path, table, fieldNames, condition, batchSize };
}

function formatCsvRows(rows: unknown[][], options?: { bom: boolean }): string {
  return stringify(rows, {
    ...options,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
    cast: {
      boolean: String,
      number: value => ({ value: String(value), escape_formulas: false }),
    },
  });
}

async function* generateCsv(
  batches: AsyncIterable<Row[]>,
  fieldNames: string[],
): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only after a byte-order mark.
  yield formatCsvRows([fieldNames], { bom: true });
  for await (const rows of batches) {
    yield formatCsvRows(rows.map(row => fieldNames.map(name => row[name])));
  }
}

async function* generateJson(
  batches: AsyncIterable<Row[]>,
  fieldNames: string[],
): AsyncGenerator<string> {
  let separator = '\n';
  yield '[';
  for await (const rows of batches) {
    const lines = rows.map(row =>
      JSON.stringify(
        Object.fromEntries(fieldNames.map(name => [name, row[name]])),
      ),
    );
    yield separator + lines.join(',\n');
    separator = ',\n';
  }
  yield '\n]\n';
}

/** `scope` selects the rows of one workspace or user. */
export function buildDatasetEntry(
  db: Database,
  { path, table, fieldNames, condition, batchSize }: Dataset,
  scope: SQL,
): ArchiveEntry {
  const generateContent = path.endsWith('.csv') ? generateCsv : generateJson;
  return {
    path,
    content: generateContent(
      readInBatches(db, table, and(scope, condition), batchSize),
      fieldNames,
    ),
  };
}

export function buildJsonEntry(path: string, value: unknown): ArchiveEntry {
  return { path, content: [JSON.stringify(value, null, 2)] };
}

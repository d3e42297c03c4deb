import { formatNumber, LIMITS } from '@worksprig/core/common';
import { TooLargeError } from '../../platform/errors';
import { createAddressSet, type AddressSet } from './addressSet';
import type { CsvRow } from './parsing/csvFile';
import type { ImportedContact, RowReader } from './parsing/rowReader';

// A resumed import identifies batches by their first row, so these limits must give the same split.
const MAX_BATCH_ROW_COUNT = 1000;
const MAX_BATCH_TEXT_LENGTH = 1_000_000;

const REPEATED_REASON = 'Repeats the address of an earlier row';

type Rows = AsyncIterable<CsvRow> | Iterable<CsvRow>;

/** What must be known about the whole file before any row is written. */
interface FileScan {
  rowCount: number;
  withdrawnAddresses: AddressSet;
  bouncedAddresses: AddressSet;
}

/** An address that must never be mailed. */
export interface Suppression {
  email: string;
  isWithdrawn: boolean;
  isBounced: boolean;
  withdrawnAt?: string;
}

export interface SkippedRow extends CsvRow {
  reason: string;
}

export interface RowBatch {
  firstRowNumber: number;
  /** An address occurs in only one batch of a file. */
  contacts: ImportedContact[];
  /** Also those of skipped rows, which are honoured although the rest of the row is not. */
  suppressions: Map<string, Suppression>;
  skippedRows: SkippedRow[];
  repeatedRows: SkippedRow[];
}

export async function scanRows(
  rows: Rows,
  reader: RowReader,
  maxRowCount: number = LIMITS.csvRows,
): Promise<FileScan> {
  const withdrawnAddresses = createAddressSet(maxRowCount);
  const bouncedAddresses = createAddressSet(maxRowCount);
  let rowCount = 0;
  for await (const { cells } of rows) {
    if (++rowCount > maxRowCount) {
      throw new TooLargeError(
        `This file has more than ${formatNumber(maxRowCount)} rows. Split it and import each part.`,
      );
    }
    const { consent, isBounced } = reader.readConsent(cells);
    const isWithdrawn = consent === 'unsubscribed';
    const email = (isWithdrawn || isBounced) && reader.readEmail(cells);
    if (email && isWithdrawn) {
      withdrawnAddresses.add(email);
    }
    if (email && isBounced) {
      bouncedAddresses.add(email);
    }
  }
  return { rowCount, withdrawnAddresses, bouncedAddresses };
}

function createBatch(firstRowNumber: number): RowBatch {
  return {
    firstRowNumber,
    contacts: [],
    suppressions: new Map(),
    skippedRows: [],
    repeatedRows: [],
  };
}

export async function* splitIntoBatches(
  rows: Rows,
  reader: RowReader,
  scan: FileScan,
): AsyncGenerator<RowBatch, undefined> {
  const importedAddresses = createAddressSet(scan.rowCount);

  function addRow(batch: RowBatch, row: CsvRow): void {
    const { contact, reason } = reader.readContact(row.cells);
    if (contact && !importedAddresses.add(contact.email)) {
      batch.repeatedRows.push({ ...row, reason: REPEATED_REASON });
      return;
    }
    if (contact) {
      batch.contacts.push(contact);
    } else {
      batch.skippedRows.push({ ...row, reason });
    }
    const email = contact?.email ?? reader.readEmail(row.cells) ?? '';
    const isWithdrawn = scan.withdrawnAddresses.has(email);
    const isBounced = scan.bouncedAddresses.has(email);
    if (isWithdrawn || isBounced) {
      batch.suppressions.set(email, {
        email,
        isWithdrawn,
        isBounced,
        withdrawnAt:
          contact?.consent === 'unsubscribed' ? contact.consentAt : undefined,
      });
    }
  }

  let batch: RowBatch | undefined;
  let textLength = 0;
  for await (const row of rows) {
    batch ??= createBatch(row.rowNumber);
    addRow(batch, row);
    textLength += row.cells.reduce((sum, cell) => sum + cell.length + 1, 0);
    if (
      row.rowNumber - batch.firstRowNumber + 1 >= MAX_BATCH_ROW_COUNT ||
      textLength >= MAX_BATCH_TEXT_LENGTH
    ) {
      yield batch;
      batch = undefined;
      textLength = 0;
    }
  }
  if (batch) {
    yield batch;
  }
}

import { pipeline } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Encoding } from '@worksprig/core/contactImports';
import { CsvError, parse } from 'csv-parse';
import { DecodeStream } from 'encoding-sniffer';
import { ValidationError } from '../../../platform/errors';
import { cleanCell, REPLACEMENT_CHARACTER } from './cells';
import { CSV_OPTIONS, type TableLayout } from './layout';

// Under a millisecond of parsing, which a request waits for at each of its own queries.
const SLICE_BYTES = 2 * 1024;
const LEADING_TEXT_LENGTH = 64 * 1024;

/** The number of rows on which the suggested mapping, the date order and the preview are based. */
export const LEADING_ROW_COUNT = 500;

export interface CsvRow {
  /** As a spreadsheet numbers it, counting the header and any title rows. */
  rowNumber: number;
  cells: string[];
}

type FileChunks = AsyncIterable<Buffer> | Iterable<Buffer>;

// `pipeline` requires a callback, but iterating its last stream already throws any error.
function ignoreCompletion(): void {}

async function* sliceChunks(chunks: FileChunks): AsyncGenerator<Buffer> {
  for await (const chunk of chunks) {
    for (let offset = 0; offset < chunk.length; offset += SLICE_BYTES) {
      yield chunk.subarray(offset, offset + SLICE_BYTES);
      await yieldToEventLoop();
    }
  }
}

/** A byte-order mark takes precedence over `encoding`. */
function decodeText(
  chunks: FileChunks,
  encoding: Encoding,
): AsyncIterable<string> {
  return pipeline(
    sliceChunks(chunks),
    new DecodeStream({ userEncoding: encoding }),
    ignoreCompletion,
  );
}

/** Returns the start of the text, and whether the whole file is valid in `encoding`. */
export async function inspectText(chunks: FileChunks, encoding: Encoding) {
  let leadingText = '';
  let isDecodable = true;
  for await (const text of decodeText(chunks, encoding)) {
    isDecodable &&= !text.includes(REPLACEMENT_CHARACTER);
    if (leadingText.length < LEADING_TEXT_LENGTH) {
      leadingText += text;
    } else if (!isDecodable) {
      break;
    }
  }
  return { leadingText, isDecodable };
}

/** The data rows that have any content. Throws a 422 for malformed CSV. */
export async function* readRows(
  chunks: FileChunks,
  { encoding, layout }: { encoding: Encoding; layout: TableLayout },
  signal?: AbortSignal,
): AsyncGenerator<CsvRow> {
  const { delimiter, startLine, startRowNumber, hasHeader } = layout;
  const parser = parse({ ...CSV_OPTIONS, delimiter, from_line: startLine });
  const records: AsyncIterable<string[]> = pipeline(
    decodeText(chunks, encoding),
    parser,
    ignoreCompletion,
  );
  let rowNumber = startRowNumber;
  try {
    for await (const cells of records) {
      signal?.throwIfAborted();
      const isHeader = hasHeader && rowNumber === startRowNumber;
      if (!isHeader && cells.some(cell => cell.trim())) {
        yield { rowNumber, cells };
      }
      rowNumber++;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) {
      throw error;
    }
    throw new ValidationError(
      {
        fileId: `Row ${startRowNumber + parser.info.records} has a quotation mark that is never closed, or is far too long. Fix that row and choose the file again.`,
      },
      'malformed_csv',
    );
  }
}

/** The non-empty values of one column. */
export function listColumnValues(
  rows: CsvRow[],
  columnIndex: number,
): string[] {
  return rows
    .map(({ cells }) => cleanCell(cells[columnIndex] ?? ''))
    .filter(Boolean);
}

import type { WorkspaceContext } from '../../platform/context';
import { NotFoundError } from '../../platform/errors';
import { getFile, streamFile } from '../files';
import { LEADING_ROW_COUNT, readRows, type CsvRow } from './parsing/csvFile';
import type { ContactImportRow } from './tables';

type RowSource = Pick<ContactImportRow, 'fileId' | 'encoding' | 'layout'>;

export async function openRows(
  context: WorkspaceContext,
  source: RowSource,
  signal?: AbortSignal,
): Promise<AsyncIterable<CsvRow>> {
  if (!source.fileId) {
    throw new NotFoundError('file');
  }
  const file = await getFile(context, source.fileId);
  return readRows(streamFile(context, file), source, signal);
}

export async function readLeadingRows(
  context: WorkspaceContext,
  source: RowSource,
): Promise<CsvRow[]> {
  const rows: CsvRow[] = [];
  for await (const row of await openRows(context, source)) {
    if (rows.push(row) === LEADING_ROW_COUNT) {
      break;
    }
  }
  return rows;
}

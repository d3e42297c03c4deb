import { stringify } from 'csv-stringify/sync';
import { eq, gt, sql } from 'drizzle-orm';
import type { WorkspaceContext } from '../../platform/context';
import { matchWorkspace } from '../../platform/database/queries';
import type { Download } from '../../platform/http/handler';
import type { SkippedRow } from './batches';
import { getContactImport } from './importRecords';
import { cleanCell, parseMailbox } from './parsing/cells';
import { skippedImportRows, type ContactImportRow } from './tables';

const PAGE_SIZE = 500;

export async function writeSkippedRows(
  { db, workspace }: WorkspaceContext,
  importId: string,
  rows: SkippedRow[],
): Promise<void> {
  if (rows.length === 0) {
    return;
  }
  const storedRows = rows.map(row => {
    const cells = row.cells.map(cleanCell);
    return { ...row, cells: cells.some(parseMailbox) ? [] : cells };
  });
  await db.execute(sql`
    insert into ${skippedImportRows} (workspace_id, import_id, row_number, reason, cells)
    select ${workspace.id}, ${importId}, skipped.* from json_to_recordset(${JSON.stringify(storedRows)}::json)
      as skipped("rowNumber" integer, reason text, cells text[])`);
}

function formatRows(rows: (string | number)[][], options?: { bom: boolean }) {
  return stringify(rows, {
    ...options,
    record_delimiter: 'windows',
    quoted_match: /[\r\n;\t]/,
    escape_formulas: true,
  });
}

async function* generateCsv(
  context: WorkspaceContext,
  { id, columns }: ContactImportRow,
): AsyncGenerator<string> {
  // Excel reads a file as UTF-8 only after a byte-order mark.
  yield formatRows([['Row', 'Reason', ...columns]], { bom: true });
  let lastRowNumber: number | undefined = 0;
  while (lastRowNumber !== undefined) {
    const rows: SkippedRow[] = await context.db
      .select()
      .from(skippedImportRows)
      .where(
        matchWorkspace(
          context,
          skippedImportRows,
          eq(skippedImportRows.importId, id),
          gt(skippedImportRows.rowNumber, lastRowNumber),
        ),
      )
      .orderBy(skippedImportRows.rowNumber)
      .limit(PAGE_SIZE);
    yield formatRows(
      rows.map(({ rowNumber, reason, cells }) => [
        rowNumber,
        reason,
        ...columns.map((_name, index) => cells[index] ?? ''),
      ]),
    );
    lastRowNumber = rows.at(-1)?.rowNumber;
  }
}

export async function downloadSkippedRows(
  context: WorkspaceContext,
  input: { id: string },
): Promise<Download> {
  return {
    fileName: 'skipped-rows.csv',
    contentType: 'text/csv; charset=utf-8',
    content: generateCsv(context, await getContactImport(context, input)),
  };
}

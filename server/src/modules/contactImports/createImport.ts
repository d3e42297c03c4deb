import { formatNumber, type ParsedInput } from '@worksprig/core/common';
import {
  ENCODING_LABELS,
  MAX_COLUMN_COUNT,
  UNDECODABLE_TEXT_CODE,
} from '@worksprig/core/contactImports';
import type * as operations from '@worksprig/core/contactImports';
import type { MemberContext } from '../../platform/context';
import { requireRow } from '../../platform/database/queries';
import { ValidationError } from '../../platform/errors';
import { listCustomFieldNames } from '../contacts';
import { getReadableFile, streamFile, type FileRow } from '../files';
import { buildRecordValues } from '../workspaces';
import { readLeadingRows } from './importRows';
import { inspectText } from './parsing/csvFile';
import { isContactExport, suggestExportMapping } from './parsing/exportMapping';
import { detectLayout } from './parsing/layout';
import { suggestMapping } from './parsing/suggestMapping';
import { contactImports } from './tables';

const SAMPLE_ROW_COUNT = 10;
// ZIP (xlsx, ods, Numbers) and Compound File Binary (xls).
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];

function createFileError(code: string, message: string): ValidationError {
  return new ValidationError({ fileId: message }, code);
}

async function assertTextFile(
  context: MemberContext,
  file: FileRow,
): Promise<void> {
  if (file.kind !== 'data') {
    throw createFileError(
      'not_csv',
      'This isn’t a CSV file. Export your contacts as CSV and choose that file.',
    );
  }
  const { value: firstChunk } = await streamFile(context, file).next();
  if (WORKBOOK_SIGNATURES.includes(firstChunk?.toString('hex', 0, 4))) {
    throw createFileError(
      'not_csv',
      /\.zip$/i.test(file.name)
        ? 'This is a ZIP archive. Unzip it and choose the CSV file inside.'
        : 'This is a workbook. Open it in your spreadsheet app, save it as CSV (UTF-8) and choose that file.',
    );
  }
}

export async function createContactImport(
  context: MemberContext,
  {
    id,
    fileId,
    encoding,
    skipUndecodableRows,
  }: ParsedInput<typeof operations.createContactImport>,
) {
  const file = await getReadableFile(context, fileId);
  await assertTextFile(context, file);
  const { leadingText, isDecodable } = await inspectText(
    streamFile(context, file),
    encoding,
  );
  if (!isDecodable && !skipUndecodableRows) {
    throw new ValidationError(
      {
        encoding: `Some of this file can’t be read as ${ENCODING_LABELS[encoding]}. Choose the encoding that it was saved in.`,
      },
      UNDECODABLE_TEXT_CODE,
    );
  }

  const { layout, columns } = detectLayout(leadingText);
  if (columns.length > MAX_COLUMN_COUNT) {
    throw createFileError(
      'too_many_columns',
      `This file has more than ${formatNumber(MAX_COLUMN_COUNT)} columns. Remove those that you don’t need.`,
    );
  }
  const rows = await readLeadingRows(context, { fileId, encoding, layout });
  if (rows.length === 0) {
    throw createFileError('no_rows', 'This file has no rows to import.');
  }

  const suggestion = isContactExport(columns)
    ? suggestExportMapping(columns, rows)
    : suggestMapping(columns, rows, await listCustomFieldNames(context));
  const drafts = await context.db
    .insert(contactImports)
    .values({
      ...buildRecordValues(context),
      ...suggestion,
      id,
      fileId,
      fileName: file.name,
      encoding,
      layout,
      columns,
    })
    .returning();
  const sample = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .map(({ cells }) =>
      Object.fromEntries(
        columns.map((name, index) => [name, cells[index] ?? '']),
      ),
    );
  return { ...requireRow(drafts, 'import'), sample };
}

import {
  countProcessedRows,
  type ImportPreview,
} from '@worksprig/core/contactImports';
import type { WorkspaceContext } from '../../platform/context';
import { scanRows, splitIntoBatches } from './batches';
import { collapseWhitespace, truncateText } from './parsing/cells';
import {
  LEADING_ROW_COUNT,
  listColumnValues,
  type CsvRow,
} from './parsing/csvFile';
import { createRowReader } from './parsing/rowReader';
import { planBatch } from './planBatch';
import { resolveDraft, type SettingsInput } from './resolveDraft';

const PREVIEW_ROW_COUNT = 5;
const EXAMPLE_COUNT = 3;
const MAX_EXAMPLE_LENGTH = 80;

function listExamples(rows: CsvRow[], columnIndex: number): string[] {
  return [...new Set(listColumnValues(rows, columnIndex))]
    .slice(0, EXAMPLE_COUNT)
    .map(value => collapseWhitespace(truncateText(value, MAX_EXAMPLE_LENGTH)));
}

export async function previewContactImport(
  context: WorkspaceContext,
  input: SettingsInput,
): Promise<ImportPreview> {
  const { draft, rows, settings, ambiguousDate } = await resolveDraft(
    context,
    input,
  );
  const reader = createRowReader(
    { ...draft, ...settings },
    context.workspace.timeZone,
  );
  const scan = await scanRows(rows, reader, rows.length);
  const { value: batch } = await splitIntoBatches(rows, reader, scan).next();
  if (!batch) {
    throw new Error(`The file of import ${draft.id} has no rows`);
  }
  const { changes, counts } = await planBatch(context, batch);
  return {
    ...counts,
    isWholeFile:
      rows.length < LEADING_ROW_COUNT &&
      countProcessedRows(counts) === rows.length,
    ambiguousDate: ambiguousDate ?? null,
    columns: draft.columns.map((name, index) => ({
      name,
      examples: listExamples(rows, index),
    })),
    contacts: changes.slice(0, PREVIEW_ROW_COUNT).map(({ next }) => next),
    skippedRows: batch.skippedRows.slice(0, PREVIEW_ROW_COUNT),
  };
}

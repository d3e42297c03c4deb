import type { ParsedInput } from '@worksprig/core/common';
import {
  listMappedColumns,
  type ImportSettings,
} from '@worksprig/core/contactImports';
import type * as operations from '@worksprig/core/contactImports';
import type { WorkspaceContext } from '../../platform/context';
import { ConflictError, ValidationError } from '../../platform/errors';
import { getContactImport } from './importRecords';
import { readLeadingRows } from './importRows';
import { listColumnValues } from './parsing/csvFile';
import { detectDateOrder } from './parsing/dates';

export type SettingsInput = ParsedInput<typeof operations.startContactImport>;

export function createAlreadyStartedError(): ConflictError {
  return new ConflictError(
    'already_started',
    'This import has already started.',
  );
}

/** Loads a draft and its first rows, and completes `input` with what the file suggests. */
export async function resolveDraft(
  context: WorkspaceContext,
  input: SettingsInput,
) {
  const draft = await getContactImport(context, input);
  if (draft.status !== 'draft') {
    throw createAlreadyStartedError();
  }
  const { mapping = draft.mapping, fill } = input;
  const unknownColumn = listMappedColumns(mapping).find(
    column => !draft.columns.includes(column),
  );
  if (unknownColumn !== undefined) {
    throw new ValidationError({
      mapping: `The file has no column named “${unknownColumn}”.`,
    });
  }

  const rows = await readLeadingRows(context, draft);
  const { consentAt = [], consent = [], unsubscribed = [] } = mapping;
  const { dateOrder, ambiguousDate } = detectDateOrder(
    [...new Set([...consentAt, ...consent, ...unsubscribed])].flatMap(column =>
      listColumnValues(rows, draft.columns.indexOf(column)),
    ),
  );
  const settings: ImportSettings = {
    mapping,
    fill,
    dateOrder: input.dateOrder ?? dateOrder ?? null,
  };
  return { draft, rows, settings, ambiguousDate };
}

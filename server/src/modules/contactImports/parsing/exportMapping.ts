import {
  customFieldNameSchema,
  MAX_CUSTOM_FIELD_COUNT,
} from '@worksprig/core/contacts';
import { EXPORT_COLUMN_NAMES } from '../../contacts';
import type { CsvRow } from './csvFile';
import { suggestMapping } from './suggestMapping';

export function isContactExport(columns: string[]): boolean {
  return EXPORT_COLUMN_NAMES.every((name, index) => columns[index] === name);
}

/** In Worksprig's own export every further column is a custom field, even one named "Newsletter" or "Category". */
export function suggestExportMapping(
  columns: string[],
  rows: CsvRow[],
): ReturnType<typeof suggestMapping> {
  const { mapping } = suggestMapping(EXPORT_COLUMN_NAMES, rows, []);
  const fieldNames = columns
    .slice(EXPORT_COLUMN_NAMES.length)
    .filter(name => customFieldNameSchema.safeParse(name).success)
    .slice(0, MAX_CUSTOM_FIELD_COUNT);
  return {
    mapping: {
      ...mapping,
      customFields: Object.fromEntries(fieldNames.map(name => [name, [name]])),
    },
    // A withdrawal still wins, in case its column was added to the export by hand.
    suppressionColumns: suggestMapping(columns, rows, []).suppressionColumns,
  };
}

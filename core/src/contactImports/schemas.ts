import * as z from 'zod';
import type { FieldErrors } from '../common';
import { contactFieldsSchema, contactSchema } from '../contacts';
import { encodingSchema } from './encodings';
import { mappingSchema } from './mapping';

export const IMPORT_STATUSES = ['draft', 'running', 'done', 'failed'] as const;
export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export const SKIPPED_ROW_RETENTION_DAYS = 7;

export const importSettingsSchema = z.object({
  /** Defaults to the suggested mapping. */
  mapping: mappingSchema.optional(),
  /** `consent` and `consentSource` apply where the file gives none; `tags` are added to every row. */
  fill: contactFieldsSchema
    .pick({ consent: true, consentSource: true, tags: true })
    .partial()
    .default({}),
  dateOrder: z.enum(DATE_ORDERS).nullish(),
});

/** Each row with content counts as exactly one of the first four. */
const importCountsSchema = z.object({
  created: z.number().int(),
  updated: z.number().int(),
  repeated: z.number().int(),
  skipped: z.number().int(),
  /** Contacts who had already unsubscribed, although the file does not say so. */
  keptOptOuts: z.number().int(),
  /** Created or updated contacts that a campaign may go to. */
  mailable: z.number().int(),
});

export const contactImportSchema = importCountsSchema.extend({
  id: z.string(),
  status: z.enum(IMPORT_STATUSES),
  /** Null once the import has ended, which deletes the file. */
  fileId: z.string().nullable(),
  fileName: z.string(),
  encoding: encodingSchema,
  columns: z.array(z.string()),
  mapping: mappingSchema,
  /** Columns whose unsubscribes and bounces apply even when they are not mapped. */
  suppressionColumns: z.array(z.string()),
  /** Null until the whole file has been checked. */
  rowCount: z.number().int().nullable(),
  hasSkippedRowsFile: z.boolean(),
  error: z.string().nullable(),
  createdAt: z.string(),
});

export const importPreviewSchema = importCountsSchema.extend({
  /** False when the counts cover only the first rows. */
  isWholeFile: z.boolean(),
  columns: z.array(
    z.object({ name: z.string(), examples: z.array(z.string()) }),
  ),
  /** A consent date such as 01/02/2024, when the file does not reveal the order. */
  ambiguousDate: z.string().nullable(),
  contacts: z.array(contactSchema),
  skippedRows: z.array(
    z.object({ rowNumber: z.number().int(), reason: z.string() }),
  ),
});

export type ContactImport = z.infer<typeof contactImportSchema>;
export type DateOrder = (typeof DATE_ORDERS)[number];
export type ImportCounts = z.infer<typeof importCountsSchema>;
export type ImportPreview = z.infer<typeof importPreviewSchema>;
export type ImportSettings = Required<z.infer<typeof importSettingsSchema>>;

export function countProcessedRows(counts: ImportCounts): number {
  return counts.created + counts.updated + counts.repeated + counts.skipped;
}

/** What keeps an import with these settings from starting. */
export function findSettingsErrors({
  mapping,
  fill,
}: Pick<ImportSettings, 'mapping' | 'fill'>): FieldErrors {
  const errors: FieldErrors = {};
  if (!mapping.email?.length) {
    errors.mapping = 'Choose the column that holds the email address.';
  }
  if (!mapping.consentSource?.length && !fill.consentSource) {
    errors['fill.consentSource'] =
      'A consent source is required. Say where these people came from, or choose the column that does.';
  }
  return errors;
}

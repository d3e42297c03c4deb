import * as z from 'zod';
import {
  APP_AND_KEY,
  defineOperation,
  definePage,
  downloadSchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { encodingSchema } from './encodings';
import {
  contactImportSchema,
  importPreviewSchema,
  importSettingsSchema,
} from './schemas';

export const listContactImports = defineOperation({
  name: 'contact_imports_list',
  summary: 'List contact imports',
  method: 'GET',
  path: '/contact-imports',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(contactImportSchema),
});

export const getContactImport = defineOperation({
  name: 'contact_imports_get',
  summary: 'Read the status and counts of an import',
  method: 'GET',
  path: '/contact-imports/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: contactImportSchema,
});

export const createContactImport = defineOperation({
  name: 'contact_imports_create',
  summary: 'Read an uploaded CSV file and suggest a mapping for its columns',
  method: 'POST',
  path: '/contact-imports',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: z.object({
    id: idSchema.optional(),
    fileId: idSchema,
    /** A byte-order mark takes precedence. */
    encoding: encodingSchema.default('utf-8'),
    /** Accepts a file with undecodable text, and skips the affected rows. */
    skipUndecodableRows: z.boolean().default(false),
  }),
  output: contactImportSchema.extend({
    /** The first rows, keyed by column name. */
    sample: z.array(z.record(z.string(), z.string())).optional(),
  }),
  // The rows are personal data, which must not outlive the file.
  secretFields: ['sample'],
});

export const previewContactImport = defineOperation({
  name: 'contact_imports_preview',
  summary: 'Show what an import would do with its first rows',
  method: 'POST',
  path: '/contact-imports/{id}/preview',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: importSettingsSchema.extend({ id: idSchema }),
  output: importPreviewSchema,
});

export const startContactImport = defineOperation({
  name: 'contact_imports_start',
  summary: 'Start an import in the background',
  method: 'POST',
  path: '/contact-imports/{id}/start',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: importSettingsSchema.extend({ id: idSchema }),
  output: contactImportSchema,
});

export const deleteContactImport = defineOperation({
  name: 'contact_imports_delete',
  summary: 'Delete an import that is not running, keeping its contacts',
  method: 'DELETE',
  path: '/contact-imports/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const downloadSkippedRows = defineOperation({
  name: 'contact_imports_skipped_rows',
  summary: 'Download the skipped and repeated rows of an import, with reasons',
  method: 'GET',
  path: '/contact-imports/{id}/skipped-rows',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  responseMediaType: 'text/csv',
  input: idObjectSchema,
  output: downloadSchema,
});

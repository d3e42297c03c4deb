import * as z from 'zod';
import { idSchema, instantSchema } from '../common';

export const EXPORT_STATUSES = ['running', 'done', 'failed'] as const;
export const EXPORT_RETENTION_DAYS = 7;

export const workspaceExportSchema = z.object({
  id: idSchema,
  status: z.enum(EXPORT_STATUSES),
  progressPercent: z.number().int(),
  /** In bytes. Null until the export is done. */
  size: z.number().int().nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});

export const deletionSchema = z.object({
  id: idSchema,
  /** The latest time at which the erasure finishes. */
  eraseBy: instantSchema,
});

export type WorkspaceExport = z.infer<typeof workspaceExportSchema>;
export type Deletion = z.infer<typeof deletionSchema>;

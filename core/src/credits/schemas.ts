import * as z from 'zod';
import { PLANS } from '../workspaces';

export const LEDGER_REASONS = [
  'purchase',
  'agent',
  'ai_coach',
  'campaign',
  'referral',
  'refund',
] as const;

export const ledgerEntrySchema = z.object({
  id: z.string(),
  workspaceId: z.string(),
  delta: z.number().int(),
  reason: z.enum(LEDGER_REASONS),
  description: z.string(),
  at: z.string(),
});

export const productSchema = z.object({
  id: z.string(),
  name: z.string(),
  credits: z.number().int(),
  /** The plan that the workspace moves to. Null for a credit pack. */
  plan: z.enum(PLANS).nullable(),
});

export type Product = z.infer<typeof productSchema>;
export type LedgerReason = (typeof LEDGER_REASONS)[number];
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

import * as z from 'zod';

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
  delta: z.number().int(),
  reason: z.enum(LEDGER_REASONS),
  description: z.string(),
  at: z.string(),
});

export type LedgerReason = (typeof LEDGER_REASONS)[number];
export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;

import * as z from 'zod';

export const REFERRAL_REWARD_CREDITS = 100;
export const REFERRAL_STATUSES = ['pending', 'qualified', 'rewarded'] as const;
/** The query parameter of a link that fills in the code at sign-up. */
export const REFERRAL_PARAMETER = 'ref';

export const referralSchema = z.object({
  id: z.string(),
  code: z.string(),
  referrerId: z.string(),
  /** Null, like `name`, once the referred account is deleted. */
  referredUserId: z.string().nullable(),
  name: z.string().nullable(),
  status: z.enum(REFERRAL_STATUSES),
  creditsAwarded: z.number().int(),
  createdAt: z.string(),
});

export type ReferralStatus = (typeof REFERRAL_STATUSES)[number];
export type Referral = z.infer<typeof referralSchema>;

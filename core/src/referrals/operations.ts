import * as z from 'zod';
import { defineOperation, definePage, pageInputSchema } from '../common';
import { referralSchema } from './schemas';

export const listReferrals = defineOperation({
  name: 'referrals_list',
  summary: 'Read the user’s referral code, and list the sign-ups that used it',
  method: 'GET',
  path: '/referrals',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(referralSchema).extend({
    code: z.string(),
    url: z.string(),
    signUpCount: z.number().int(),
    creditsEarned: z.number().int(),
  }),
});

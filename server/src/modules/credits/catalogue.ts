import type { Product } from '@worksprig/core/credits';

/** What each product gives. Prices belong to the store. */
export const CATALOGUE: Product[] = [
  { id: 'credits_500', name: 'Small pack', credits: 500, plan: null },
  { id: 'credits_2000', name: 'Medium pack', credits: 2000, plan: null },
  { id: 'credits_10000', name: 'Large pack', credits: 10_000, plan: null },
  { id: 'pro', name: 'Pro plan', credits: 3000, plan: 'pro' },
  { id: 'team', name: 'Team plan', credits: 15_000, plan: 'team' },
];

import { NOTIFICATION_KINDS } from '@worksprig/core/notifications';
import type { Fixtures } from './fixtureClient';

export const TEAM_FIXTURES: Fixtures = {
  credits_products: {
    items: [
      { id: 'credits_500', name: 'Small pack', credits: 500, plan: null },
      { id: 'pro', name: 'Pro plan', credits: 3000, plan: 'pro' },
    ],
  },
  credits_purchase: { creditsAdded: 500, balance: 1740 },
  notifications_list: { items: [], nextCursor: null, unreadCount: 0 },
  notifications_list_preferences: {
    items: NOTIFICATION_KINDS.map(kind => ({
      kind,
      isEmailEnabled: true,
      isDeviceEnabled: true,
    })),
  },
  referrals_list: {
    code: '7C41A9E2B0',
    url: 'https://fixtures.example/app/?ref=7C41A9E2B0',
    signUpCount: 0,
    creditsEarned: 0,
    items: [],
    nextCursor: null,
  },
};

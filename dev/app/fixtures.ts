import type { User } from '@worksprig/core/accounts';
import type { Contact } from '@worksprig/core/contacts';
import type { Member, Workspace } from '@worksprig/core/workspaces';
import type { AuthClient } from '../../src/api/clients';
import { CAMPAIGN_FIXTURES } from './campaignFixtures';
import type { Fixtures } from './fixtureClient';
import { buildAnalyticsFixture, buildHomeFixture } from './homeFixtures';
import { TEAM_FIXTURES } from './teamFixtures';

const createdAt = '2027-01-04T09:00:00.000Z';

export const FIXTURE_USER: User = {
  id: '00000000-0000-4000-8000-000000000001',
  email: 'maya@riverside.example',
  name: 'Maya Lindqvist',
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  createdAt,
};

export const FIXTURE_WORKSPACE: Workspace = {
  id: '00000000-0000-4000-8000-000000000002',
  name: 'Riverside Yoga',
  timeZone: 'Europe/London',
  postalAddress: '12 Mill Lane, Bristol BS1 4QA',
  replyTo: FIXTURE_USER.email,
  ownerId: FIXTURE_USER.id,
  plan: 'free',
  creditBalance: 1240,
  role: 'owner',
  canApproveAgent: true,
  createdAt,
};

export const FIXTURE_MEMBER: Member = {
  ...FIXTURE_USER,
  workspaceId: FIXTURE_WORKSPACE.id,
  userId: FIXTURE_USER.id,
  role: 'owner',
  canApproveAgent: true,
};

export const FIXTURE_CONTACT: Contact = {
  id: '00000000-0000-4000-8000-000000000003',
  email: 'zoe@example.com',
  firstName: 'Zoë',
  lastName: 'Martin',
  phone: '+44 7700 900123',
  tags: ['vip'],
  notes: '',
  customFields: {},
  consent: 'opted_in',
  consentSource: 'Sign-up sheet',
  consentAt: createdAt,
  bounceCount: 0,
  createdAt,
};

export function buildFixturePage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

export const FIXTURES: Fixtures = {
  ...CAMPAIGN_FIXTURES,
  health_get: { status: 'ok', queueAgeSeconds: 0 },
  me_get: FIXTURE_USER,
  workspaces_list: buildFixturePage(FIXTURE_WORKSPACE),
  members_list: buildFixturePage(FIXTURE_MEMBER),
  ...TEAM_FIXTURES,
  credits_get: { balance: FIXTURE_WORKSPACE.creditBalance },
  agent_get: { isAvailable: true, autoApprove: false, currentRunId: null },
  agent_approvals_list: { count: 0, items: [], approverNames: [] },
  home_get: () =>
    buildHomeFixture({ balance: FIXTURE_WORKSPACE.creditBalance }),
  analytics_get: buildAnalyticsFixture,
  search_list: { items: [], truncatedTypes: [] },
  contacts_list: buildFixturePage(FIXTURE_CONTACT),
  contacts_get: FIXTURE_CONTACT,
  contacts_count: { total: 1, optedIn: 1 },
  segments_count: { total: 1, mailable: 1, sample: [FIXTURE_CONTACT] },
};

export const fixtureAuth: AuthClient = {
  requestCode: async () => {},
  signIn: async () => FIXTURE_USER,
  signOut: async () => {},
  subscribeToSessionEnd: () => () => {},
};

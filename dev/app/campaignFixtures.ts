import type { Campaign, CampaignFields } from '@worksprig/core/campaigns';
import type { Fixtures } from './fixtureClient';

const createdAt = '2027-01-04T09:00:00.000Z';

export const FIXTURE_CAMPAIGN: Campaign = {
  id: '00000000-0000-4000-8000-000000000c01',
  workspaceId: '00000000-0000-4000-8000-000000000002',
  subject: 'Spring timetable',
  previewText: '',
  senderName: 'Riverside Yoga',
  segmentId: null,
  sendsToEveryone: true,
  audienceName: 'All opted-in contacts',
  bodyBlocks: [
    { type: 'heading', text: 'More room on the mat' },
    { type: 'text', text: 'Three new classes' },
  ],
  status: 'draft',
  notice: null,
  revision: 1,
  scheduledAt: null,
  startedAt: null,
  stoppedAt: null,
  finishedAt: null,
  recipientCount: 0,
  uncertainCount: 0,
  refusedCount: 0,
  leftOutCount: 0,
  creditsUsed: 0,
  stats: {
    sent: 0,
    delivered: 0,
    opened: 0,
    clicked: 0,
    bounced: 0,
    unsubscribed: 0,
  },
  createdAt,
  updatedAt: createdAt,
};

export const CAMPAIGN_FIXTURES: Fixtures = {
  campaigns_list: { items: [FIXTURE_CAMPAIGN], nextCursor: null },
  campaigns_get: FIXTURE_CAMPAIGN,
  campaigns_create: FIXTURE_CAMPAIGN,
  campaigns_send: FIXTURE_CAMPAIGN,
  campaigns_update: (
    input: Partial<CampaignFields> & { expectedRevision: number },
  ) => ({
    ...FIXTURE_CAMPAIGN,
    ...input,
    revision: input.expectedRevision + 1,
  }),
  campaigns_preview: {
    ...FIXTURE_CAMPAIGN,
    html: '<h1>More room on the mat</h1><p>Three new classes</p>',
    text: 'More room on the mat\n\nThree new classes',
  },
  campaigns_quote: {
    recipientCount: 1,
    excludedCount: 1,
    cost: 1,
    balance: 1240,
    hasPostalAddress: true,
  },
  campaigns_report: {
    stats: FIXTURE_CAMPAIGN.stats,
    opensByHour: [],
    opensByDay: [],
    topLinks: [],
    hasBounceRoute: false,
  },
};

import type { ContentBlock } from '@worksprig/core/blocks';

const SITE_URL = 'https://riverside.example';
const GREETING = 'Hi {{firstName|there}},';

export interface DemoCampaign {
  subject: string;
  previewText: string;
  /** Without it, the campaign goes to every opted-in contact. */
  segmentName?: string;
  bannerSkyColor?: string;
  blocks: ContentBlock[];
}

export const THANK_YOU_CAMPAIGN: DemoCampaign = {
  subject: 'Five years by the river',
  previewText: 'A thank-you, and a free class for a friend',
  blocks: [
    { type: 'heading', text: 'Thank you for five years' },
    {
      type: 'text',
      text: `${GREETING}\n\nFive years ago we unrolled eight mats in an old mill. To celebrate, **bring a friend for free** to any class this month.`,
    },
    { type: 'button', label: 'Bring a friend', url: `${SITE_URL}/friends` },
    { type: 'text', text: `Or read [how it all began](${SITE_URL}/story).` },
  ],
};

export const TIMETABLE_CAMPAIGN: DemoCampaign = {
  subject: 'Our new timetable',
  previewText: 'Three more classes, and an earlier start',
  segmentName: 'Active students',
  bannerSkyColor: '#FBF1DF',
  blocks: [
    { type: 'heading', text: 'More room on the mat' },
    {
      type: 'text',
      text: `${GREETING}\n\nYou asked for more mornings, so here they are:\n\n- **Sunrise flow**, Tuesdays at 06:45\n- **Lunchtime stretch**, Thursdays at 12:30\n- **Slow Sunday**, at 10:00`,
    },
    { type: 'button', label: 'Book a class', url: `${SITE_URL}/book` },
    { type: 'divider' },
    {
      type: 'text',
      text: `See the [full timetable](${SITE_URL}/timetable), or just reply with any question.\n\n_Maya and the team_`,
    },
  ],
};

export const RETREAT_CAMPAIGN: DemoCampaign = {
  subject: 'The retreat is open for booking',
  previewText: 'Past guests choose their rooms first',
  segmentName: 'Retreat guests',
  bannerSkyColor: '#DCEEF7',
  blocks: [
    { type: 'heading', text: 'Three days in the Wye Valley' },
    {
      type: 'text',
      text: `${GREETING}\n\nMorning practice, long walks and very good soup. There are **14 places**, and you get the first choice.`,
    },
    { type: 'button', label: 'Save my place', url: `${SITE_URL}/retreat` },
  ],
};

export const WORKSHOP_CAMPAIGN: DemoCampaign = {
  subject: 'A breathwork evening',
  previewText: 'Ninety quiet minutes with Elena',
  segmentName: 'Active students',
  blocks: [
    { type: 'heading', text: 'Breathe with Elena' },
    {
      type: 'text',
      text: `${GREETING}\n\nElena is leading a **candlelit workshop** next month. You’ll learn:\n\n1. A two-minute reset for busy days\n2. A wind-down for better sleep`,
    },
    {
      type: 'button',
      label: 'Join the workshop',
      url: `${SITE_URL}/workshops`,
    },
  ],
};

function buildNewsletter(subject: string, news: string): DemoCampaign {
  return {
    subject,
    previewText: news,
    blocks: [
      { type: 'heading', text: subject },
      { type: 'text', text: `${GREETING}\n\n${news}` },
      { type: 'button', label: 'Book a call', url: `${SITE_URL}/book` },
      { type: 'text', text: `Or see the [timetable](${SITE_URL}/timetable).` },
    ],
  };
}

export const PAST_NEWSLETTERS = [
  {
    ageInDays: 52,
    content: buildNewsletter(
      'Meet Elena, our new teacher',
      'Elena joins us from Turin, and will lead the beginners’ class.',
    ),
  },
  {
    ageInDays: 37,
    content: buildNewsletter(
      'Notes from the last retreat',
      'Thank you for three slow days. The soup recipe is on our site.',
    ),
  },
  {
    ageInDays: 24,
    content: buildNewsletter(
      'A first class, on us',
      'Tell us what you need, and we’ll pick a class together.',
    ),
  },
];

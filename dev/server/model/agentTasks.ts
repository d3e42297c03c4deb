import { formatCount, formatPercent } from '@worksprig/core/common';

/** One finished tool call, with the fields that these tasks read. */
export interface Exchange {
  args: { add?: string[] };
  result: {
    id?: string;
    error?: string;
    count?: number;
    changed?: number;
    sample?: {
      id: string;
      title?: string;
      subject?: string;
      contactCount?: number;
    }[];
    stats?: { delivered: number; opened: number; clicked: number };
  };
}

interface ScriptedStep {
  tool: string;
  title: string;
  buildArguments(exchanges: Exchange[], instructions: string): object;
}

interface ScriptedTask {
  pattern: RegExp;
  steps: ScriptedStep[];
  /** The reply when a list comes back empty. */
  notFoundReply?: string;
  buildReply(exchanges: Exchange[]): string;
}

/** The best attended of the records that the first step found, or else the first. */
function getFoundRecord([search]: Exchange[]) {
  return search?.result.sample?.toSorted(
    (first, second) => (second.contactCount ?? 0) - (first.contactCount ?? 0),
  )[0];
}

function getLatestMarch(instructions: string) {
  const [, currentYear, month] =
    /(\d{4})-(\d\d)-\d\dT/.exec(instructions) ?? [];
  const year = Number(currentYear) - (Number(month) < 3 ? 1 : 0);
  return { from: `${year}-03-01`, to: `${year}-03-31` };
}

function describeTagging(exchanges: Exchange[]): string {
  return `I tagged ${formatCount(exchanges[1]?.result.changed ?? 0, 'contact')} from ${getFoundRecord(exchanges)?.title}.`;
}

const NO_EVENT_REPLY = 'I found no open day in March. Which event do you mean?';

const TAGGING_STEPS: ScriptedStep[] = [
  {
    tool: 'events_list',
    title: 'Find the event’s attendees',
    buildArguments: (_exchanges, instructions) => ({
      q: 'open day',
      ...getLatestMarch(instructions),
    }),
  },
  {
    tool: 'contacts_tag',
    title: 'Tag them',
    buildArguments: exchanges => ({
      select: { eventId: getFoundRecord(exchanges)?.id },
      add: ['march-event'],
    }),
  },
];

const THANK_YOU_STEPS: ScriptedStep[] = [
  {
    tool: 'segments_create',
    title: 'Make a segment of them',
    buildArguments: exchanges => ({
      name: `${getFoundRecord(exchanges)?.title} guests`,
      rules: [{ field: 'tag', op: 'has', value: exchanges[1]?.args.add?.[0] }],
    }),
  },
  {
    tool: 'campaigns_create',
    title: 'Draft the campaign',
    buildArguments: exchanges => ({
      subject: 'Thank you for coming',
      segmentId: exchanges[2]?.result.id,
      bodyBlocks: [
        { type: 'heading', text: 'It was lovely to see you' },
        {
          type: 'text',
          text: `Hi {{firstName|there}},\n\nThank you for joining us at ${getFoundRecord(exchanges)?.title}. We hope to see you again soon.`,
        },
      ],
    }),
  },
];

/** The first task whose `pattern` matches the prompt is played. */
export const AGENT_TASKS: ScriptedTask[] = [
  {
    pattern: /tag everyone from the march event.*thank/i,
    steps: [...TAGGING_STEPS, ...THANK_YOU_STEPS],
    notFoundReply: NO_EVENT_REPLY,
    buildReply: exchanges =>
      `${describeTagging(exchanges)} The thank-you is a draft in Campaigns.`,
  },
  {
    pattern: /tag everyone from the march event/i,
    steps: TAGGING_STEPS,
    notFoundReply: NO_EVENT_REPLY,
    buildReply: describeTagging,
  },
  {
    pattern: /last campaign/i,
    steps: [
      {
        tool: 'campaigns_list',
        title: 'Find the last campaign',
        buildArguments: () => ({ status: 'sent', limit: 1 }),
      },
      {
        tool: 'campaigns_report',
        title: 'Read its report',
        buildArguments: exchanges => ({ id: getFoundRecord(exchanges)?.id }),
      },
    ],
    notFoundReply: 'You haven’t sent a campaign yet.',
    buildReply(exchanges) {
      const {
        delivered = 0,
        opened = 0,
        clicked = 0,
      } = exchanges[1]?.result.stats ?? {};
      return `“${getFoundRecord(exchanges)?.subject}” reached ${formatCount(delivered, 'person', 'people')}. ${formatPercent(opened, delivered)} opened it and ${formatPercent(clicked, delivered)} clicked.`;
    },
  },
  {
    pattern: /remind.*sign/i,
    steps: [
      {
        tool: 'agreements_list',
        title: 'Find the open agreement',
        buildArguments: () => ({ status: 'sent', limit: 1 }),
      },
      {
        tool: 'agreements_remind',
        title: 'Remind its signer',
        buildArguments: exchanges => ({ id: getFoundRecord(exchanges)?.id }),
      },
    ],
    notFoundReply: 'No agreement is waiting for a signature.',
    buildReply: exchanges =>
      `I sent a reminder about “${getFoundRecord(exchanges)?.title}”.`,
  },
  {
    pattern: /poster/i,
    steps: [
      {
        tool: 'designs_create_from_template',
        title: 'Make the poster',
        buildArguments: () => ({
          template: 'poster',
          headline: 'Open day',
          subheading: 'Come and meet us',
          details: 'Free taster sessions all day. Bring a friend.',
          footer: 'Everyone is welcome',
        }),
      },
    ],
    buildReply: () => 'The poster is in Design, ready to edit or export.',
  },
  {
    pattern: /open day page/i,
    steps: [
      {
        tool: 'sites_list',
        title: 'Find the site',
        buildArguments: () => ({ limit: 1 }),
      },
      {
        tool: 'sites_save_page',
        title: 'Write the page',
        buildArguments: exchanges => ({
          id: getFoundRecord(exchanges)?.id,
          path: '/open-day',
          title: 'Open day',
          blocks: [
            {
              type: 'hero',
              heading: 'Come to our open day',
              text: 'Free taster sessions all day. Bring a friend.',
            },
            { type: 'enquiry', heading: 'Save your place' },
          ],
        }),
      },
      {
        tool: 'sites_publish',
        title: 'Publish the site',
        buildArguments: exchanges => ({ id: getFoundRecord(exchanges)?.id }),
      },
    ],
    notFoundReply: 'You have no site yet. Start one in Sites.',
    buildReply: () => 'The open day page is live.',
  },
  {
    pattern: /send my latest draft/i,
    steps: [
      {
        tool: 'campaigns_list',
        title: 'Find the latest draft',
        buildArguments: () => ({ status: 'draft', limit: 1 }),
      },
      {
        tool: 'campaigns_send',
        title: 'Send it',
        buildArguments: exchanges => ({ id: getFoundRecord(exchanges)?.id }),
      },
    ],
    notFoundReply: 'You have no draft campaign.',
    buildReply: () => 'That’s done. You can follow it in Campaigns.',
  },
];

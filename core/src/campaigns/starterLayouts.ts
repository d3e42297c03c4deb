import type { ContentBlock } from '../blocks';

export interface StarterLayout {
  name: string;
  description: string;
  blocks: ContentBlock[];
}

const GREETING = 'Hi {{firstName|there}},';

export const STARTER_LAYOUTS: StarterLayout[] = [
  {
    name: 'Newsletter',
    description: 'A lead story, short updates and one link',
    blocks: [
      { type: 'heading', text: 'What’s new this month' },
      {
        type: 'text',
        text: `${GREETING}\n\nIt’s been a busy few weeks. Here’s what we’ve been working on, and what’s coming next.`,
      },
      { type: 'divider' },
      {
        type: 'text',
        text: '**In brief**\n- Something new to try\n- A date for your diary\n- A tip from the team',
      },
      { type: 'button', label: 'Read more', url: '' },
    ],
  },
  {
    name: 'Announcement',
    description: 'A big picture and one clear action',
    blocks: [
      { type: 'image', fileId: null, alt: '' },
      { type: 'heading', text: 'Something new has arrived' },
      {
        type: 'text',
        text: `${GREETING}\n\nWe’ve been looking forward to sharing this, and we wanted you to be the **first to know**.`,
      },
      { type: 'button', label: 'Take a look', url: '' },
    ],
  },
  {
    name: 'Invitation',
    description: 'The when and where, with a booking button',
    blocks: [
      { type: 'heading', text: 'You’re invited' },
      {
        type: 'text',
        text: `${GREETING}\n\nWe’d love you to join us.\n\n**When:** day and time\n**Where:** place\n**Bring:** a friend, if you like`,
      },
      { type: 'button', label: 'Save my place', url: '' },
      { type: 'divider' },
      { type: 'text', text: '_Any questions? Just reply to this email._' },
    ],
  },
  {
    name: 'Plain letter',
    description: 'Just your words',
    blocks: [{ type: 'text', text: `${GREETING}\n\n` }],
  },
];

/** The blocks of `layout`, led by the image `fileId` when one is given. */
export function buildStarterBlocks(
  layout: StarterLayout,
  fileId?: string,
): ContentBlock[] {
  return fileId
    ? [
        { type: 'image', fileId, alt: '' },
        ...layout.blocks.filter(block => block.type !== 'image'),
      ]
    : layout.blocks;
}

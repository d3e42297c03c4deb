import { sitePageSchema, type SitePage } from './schemas';

/** Three pages that read well as they are, and can be published at once. */
export function createStarterPages(businessName: string): SitePage[] {
  return sitePageSchema.array().parse([
    {
      path: '/',
      title: 'Home',
      description: `Find out what ${businessName} can do for you.`,
      blocks: [
        {
          type: 'hero',
          heading: `Welcome to ${businessName}`,
          text: 'We’re a small team who care about doing things properly. Tell us what you need, and we’ll take it from there.',
          label: 'Get in touch',
          url: '/contact',
        },
        { type: 'heading', text: 'How it works' },
        {
          type: 'cards',
          cards: [
            {
              title: 'Say hello',
              text: 'Send us a message and tell us what you have in mind.',
            },
            {
              title: 'Make a plan',
              text: 'We’ll talk it through and agree on what suits you.',
            },
            {
              title: 'Leave it to us',
              text: 'We get to work, and keep you posted along the way.',
            },
          ],
        },
      ],
    },
    {
      path: '/about',
      title: 'About',
      blocks: [
        { type: 'heading', text: 'Our story' },
        {
          type: 'text',
          text: `${businessName} is an independent business. We know our customers by name, and we’d like to know yours.`,
        },
        { type: 'button', label: 'Talk to us', url: '/contact' },
      ],
    },
    {
      path: '/contact',
      title: 'Contact',
      blocks: [
        {
          type: 'enquiry',
          heading: 'Send us a message',
          text: 'We read every message and reply as soon as we can.',
        },
      ],
    },
  ]);
}

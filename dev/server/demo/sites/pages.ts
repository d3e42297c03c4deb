import { sitePageSchema, type SitePage } from '@worksprig/core/sites';

interface DemoPageRecords {
  pictures: { fileId: string; alt: string }[];
  bookingPageId?: string;
  mailingListId?: string;
}

export function buildDemoPages({
  pictures: [heroPicture, ...galleryPictures],
  bookingPageId,
  mailingListId,
}: DemoPageRecords): SitePage[] {
  return sitePageSchema.array().parse([
    {
      path: '/',
      title: 'Home',
      description:
        'Small, friendly yoga classes beside the river in Bristol. Your first class is free.',
      blocks: [
        {
          type: 'hero',
          heading: 'Find your breath by the river',
          text: 'Small, friendly classes in a converted mill in the heart of Bristol. Your first one is free.',
          label: 'See the classes',
          url: '/classes',
          ...heroPicture,
        },
        { type: 'heading', text: 'A class for every body' },
        {
          type: 'cards',
          cards: [
            {
              title: 'Beginners',
              text: 'Learn the foundations at an easy pace, with no need to touch your toes.',
            },
            {
              title: 'Morning flow',
              text: 'An hour of steady movement that has you at your desk by nine.',
            },
            {
              title: 'Restore',
              text: 'Long, supported poses by candlelight, to end the week well.',
            },
          ],
        },
        { type: 'booking', bookingPageId },
        { type: 'heading', text: 'From our retreats' },
        { type: 'gallery', images: galleryPictures },
        { type: 'mailingList', mailingListId },
      ],
    },
    {
      path: '/classes',
      title: 'Classes',
      description: 'Prices and online booking for classes at Riverside Yoga.',
      blocks: [
        { type: 'heading', text: 'Classes and prices' },
        {
          type: 'text',
          text: 'Mats, props and tea are always included, and there is no joining fee.',
        },
        {
          type: 'cards',
          cards: [
            {
              title: 'Drop in',
              text: '**£14 a class**\nCome whenever it suits you.',
            },
            {
              title: 'Ten classes',
              text: '**£115**\nUse them within six months.',
            },
            {
              title: 'Unlimited',
              text: '**£79 a month**\nPause or stop at any time.',
            },
          ],
        },
        { type: 'booking', bookingPageId },
      ],
    },
    {
      path: '/about',
      title: 'About',
      blocks: [
        { type: 'heading', text: 'Our story' },
        {
          type: 'text',
          text: 'Maya Lindqvist opened Riverside Yoga in 2018, with six mats and a borrowed kettle.\n\nToday four teachers share the top floor of the old mill. We still keep classes small, and **we still know everyone’s name**.',
        },
        { type: 'button', label: 'Come and meet us', url: '/contact' },
        { type: 'image', ...galleryPictures[1] },
      ],
    },
    {
      path: '/contact',
      title: 'Contact',
      blocks: [
        {
          type: 'enquiry',
          heading: 'Ask us anything',
          text: 'Not sure which class to try, or planning a session for your team? We reply within a day.',
        },
      ],
    },
  ]);
}

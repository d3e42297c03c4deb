import { randomUUID } from 'node:crypto';
import { createMailingList } from '@worksprig/core/mailingLists';

export function createSampleMailingList(client, fields = {}) {
  return client.call(createMailingList, {
    name: 'Newsletter',
    slug: `news-${randomUUID()}`,
    tag: 'news',
    ...fields,
  });
}

async function createListInput(owner) {
  const { id } = await createSampleMailingList(owner, {
    description: 'Once a month',
    welcomeEmail: { subject: 'Welcome', text: 'Thank you for joining.' },
  });
  return { id };
}

export const operationSamples = {
  mailing_lists_create: () => ({ name: 'News', slug: randomUUID() }),
  mailing_lists_get: createListInput,
  mailing_lists_delete: createListInput,
  mailing_lists_ensure_segment: createListInput,
  mailing_lists_update: async owner => ({
    ...(await createListInput(owner)),
    name: 'Offers',
    tag: 'offers',
    description: 'Twice a year',
    consentWording: 'Send me offers.',
    welcomeEmail: null,
    active: false,
  }),
};

export const emailSamples = {
  buildOptInEmail: {
    listName: 'Newsletter',
    workspaceName: 'Harbour Studio',
    url: 'https://work.example.com/join/confirm/token',
    validDayCount: 7,
  },
  buildListWelcomeEmail: { subject: 'Welcome', text: 'Hello.\n\nThank you.' },
};

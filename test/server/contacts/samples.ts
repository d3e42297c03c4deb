import { createContact, createSegment } from '@worksprig/core/contacts';
import { generateEmail } from '../support/testClient';

export const OPTED_IN = { consent: 'opted_in', consentSource: 'Sign-up sheet' };

export function createSampleContact(client, fields = {}) {
  return client.call(createContact, {
    email: generateEmail('contact'),
    ...fields,
  });
}

async function createContactInput(owner) {
  const fields = {
    firstName: 'Ada',
    lastName: 'Byron',
    phone: '0100',
    tags: ['vip'],
    notes: 'Met at the fair',
    ...OPTED_IN,
  };
  const { id } = await createSampleContact(owner, fields);
  return { id };
}

async function createSegmentInput(owner) {
  const { id } = await owner.call(createSegment, {
    name: 'VIPs',
    match: 'any',
    rules: [{ field: 'tag', op: 'has', value: 'vip' }],
  });
  return { id };
}

export const operationSamples = {
  contacts_create: () => ({ email: 'ada@example.com' }),
  contacts_get: createContactInput,
  contacts_timeline: createContactInput,
  contacts_delete: createContactInput,
  contacts_update: async owner => ({
    ...(await createContactInput(owner)),
    firstName: 'Adah',
    lastName: 'King',
    phone: '0200',
    tags: ['lead'],
    notes: 'Call back',
  }),
  contacts_tag: async owner => ({
    select: { ids: [(await createContactInput(owner)).id] },
    add: ['fair'],
  }),
  segments_create: () => ({ name: 'Everyone' }),
  segments_get: createSegmentInput,
  segments_delete: createSegmentInput,
  segments_update: async owner => ({
    ...(await createSegmentInput(owner)),
    name: 'Renamed',
    match: 'all',
    rules: [],
  }),
};

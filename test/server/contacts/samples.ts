import {
  createContact,
  createFollowUp,
  createSegment,
} from '@worksprig/core/contacts';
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
    customFields: { City: 'Bath' },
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

export async function createSampleFollowUp(client, fields = {}) {
  return client.call(createFollowUp, {
    contactId: fields.contactId ?? (await createSampleContact(client)).id,
    dueAt: '2099-06-24T09:00:00.000Z',
    note: 'Send the quote',
    ...fields,
  });
}

async function createFollowUpInput(owner) {
  return { id: (await createSampleFollowUp(owner)).id };
}

export const operationSamples = {
  contacts_create: () => ({ email: 'ada@example.com' }),
  contacts_get: createContactInput,
  contacts_timeline: createContactInput,
  contacts_consent_history: createContactInput,
  contacts_delete: createContactInput,
  contacts_update: async owner => ({
    ...(await createContactInput(owner)),
    firstName: 'Adah',
    lastName: 'King',
    phone: '0200',
    tags: ['lead'],
    notes: 'Call back',
    customFields: { City: 'Leeds' },
  }),
  contacts_tag: async owner => ({
    select: { ids: [(await createContactInput(owner)).id] },
    add: ['fair'],
  }),
  contacts_delete_selected: async owner => ({
    select: { ids: [(await createContactInput(owner)).id] },
  }),
  contacts_merge: async owner => ({
    ...(await createContactInput(owner)),
    duplicateId: (await createContactInput(owner)).id,
  }),
  follow_ups_create: async owner => ({
    contactId: (await createContactInput(owner)).id,
    dueAt: '2099-06-24T09:00:00.000Z',
  }),
  follow_ups_get: createFollowUpInput,
  follow_ups_delete: createFollowUpInput,
  follow_ups_update: async (owner, server) => ({
    ...(await createFollowUpInput(owner)),
    assigneeId: (await server.createMember(owner)).user.id,
    dueAt: '2099-07-01T09:00:00.000Z',
    note: 'Call back',
    done: true,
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

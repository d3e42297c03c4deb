import { randomUUID } from 'node:crypto';
import { createPressKit } from '@worksprig/core/pressKits';

export function createSamplePressKit(client, fields = {}) {
  return client.call(createPressKit, {
    title: 'Harbour Studio',
    slug: randomUUID(),
    bio: 'A studio by the water.',
    links: ['https://harbour.example'],
    ...fields,
  });
}

async function createKitInput(owner) {
  const { id } = await createSamplePressKit(owner);
  return { id };
}

export const operationSamples = {
  press_kits_create: () => ({ title: 'Harbour Studio', slug: randomUUID() }),
  press_kits_get: createKitInput,
  press_kits_delete: createKitInput,
  press_kits_update: async owner => ({
    ...(await createKitInput(owner)),
    title: 'Quay Studio',
    bio: 'We have moved.',
    links: [],
    contactName: 'Olivia',
    contactEmail: 'press@harbour.example',
    contactPhone: '0117 496 0123',
    isPublic: false,
  }),
};

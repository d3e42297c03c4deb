import { randomUUID } from 'node:crypto';
import {
  createSite,
  createSiteTheme,
  createStarterPages,
  listSiteVersions,
  pickSiteContent,
  publishSite,
} from '@worksprig/core/sites';
import sharp from 'sharp';

/** Node's and headless Chromium's own user agents count as bots. */
export const VISITOR_USER_AGENT =
  'Mozilla/5.0 (X11; Linux x86_64; rv:140.0) Gecko/20100101 Firefox/140.0';

export function drawPng(width = 900, height = 600) {
  return sharp({
    create: { width, height, channels: 3, background: '#2F7D5B' },
  })
    .png()
    .toBuffer();
}

export async function uploadImage(client) {
  return client.upload('photo.png', await drawPng());
}

export function createSampleSite(client, fields = {}) {
  return client.call(createSite, {
    name: 'Harbour Studio',
    slug: randomUUID(),
    pages: createStarterPages('Harbour Studio'),
    ...fields,
  });
}

export async function createPublishedSite(client, fields = {}) {
  const { id } = await createSampleSite(client, fields);
  return client.call(publishSite, { id });
}

async function createSiteInput(owner) {
  const { id } = await createPublishedSite(owner);
  return { id };
}

export const operationSamples = {
  sites_create: () => ({ name: 'Harbour', slug: randomUUID(), pages: [] }),
  sites_get: createSiteInput,
  sites_delete: createSiteInput,
  sites_get_page: createSiteInput,
  sites_preview: createSiteInput,
  sites_stats: createSiteInput,
  sites_publish: createSiteInput,
  sites_unpublish: createSiteInput,
  sites_list_versions: createSiteInput,
  sites_verify_domain: createSiteInput,
  sites_update: async owner => ({
    ...(await createSiteInput(owner)),
    draftVersion: 1,
    name: 'Quay Studio',
    theme: createSiteTheme('poster'),
    pages: createStarterPages('Quay Studio'),
  }),
  sites_save_page: async owner => ({
    ...(await createSiteInput(owner)),
    path: '/about',
    blocks: [{ type: 'text', text: 'Since 2012.' }],
  }),
  sites_set_domain: async owner => ({
    ...(await createSiteInput(owner)),
    domain: 'www.harbour.example',
  }),
  async sites_create_backup(owner) {
    const site = await createSampleSite(owner);
    return { id: site.id, ...pickSiteContent(site) };
  },
  async sites_restore_version(owner) {
    const { id } = await createSiteInput(owner);
    const { items } = await owner.call(listSiteVersions, { id });
    return { id, versionId: items[0].id };
  },
};

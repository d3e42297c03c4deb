import {
  createSite,
  createSiteBackup,
  deleteSite,
  getSite,
  getSitePage,
  getSitePreview,
  listSiteVersions,
  publishSite,
  restoreSiteVersion,
  saveSitePage,
  unpublishSite,
  updateSite,
} from '@worksprig/core/sites';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../../server/src/platform/time/clock';
import { startTestServer } from '../support/testServer';
import { createPublishedSite, createSampleSite, uploadImage } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

const fetchAsGuest = url => server.guest.request('GET', url);
const buildPages = (...blocks) => [{ path: '/', blocks }];

function saveText({ id, draftVersion }, text) {
  return owner.call(updateSite, {
    id,
    draftVersion,
    pages: buildPages({ type: 'text', text }),
  });
}

async function listVersions({ id }) {
  return (await owner.call(listSiteVersions, { id })).items;
}

async function createSiteWithImage() {
  const image = await uploadImage(owner);
  const site = await createSampleSite(owner, {
    pages: buildPages({ type: 'image', fileId: image.id }),
  });
  const getImageStatus = async () =>
    (await fetchAsGuest(`/media/${owner.workspace.id}/${image.id}`)).status;
  return { site, image, getImageStatus };
}

test('a site is a 404 until it is published', async () => {
  const { id, url } = await createSampleSite(owner);
  expect((await fetchAsGuest(url)).status).toBe(404);

  await owner.call(publishSite, { id });

  expect((await fetchAsGuest(url)).body).toContain('Welcome to Harbour Studio');
});

test('an edit changes the preview and not the live site', async () => {
  const site = await saveText(await createPublishedSite(owner), 'New wording');

  const preview = await owner.call(getSitePreview, { id: site.id });

  expect(site.hasUnpublishedChanges).toBe(true);
  expect((await fetchAsGuest(preview.url)).body).toContain('New wording');
  expect((await fetchAsGuest(site.url)).body).not.toContain('New wording');
});

test('undoing an edit leaves no unpublished changes', async () => {
  const site = await createPublishedSite(owner);
  const { id, draftVersion } = await saveText(site, 'New wording');

  const reverted = await owner.call(updateSite, {
    id,
    draftVersion,
    pages: site.pages,
  });

  expect(reverted.hasUnpublishedChanges).toBe(false);
});

test.for([updateSite, publishSite])(
  '$name refuses a stale draftVersion and returns the current site',
  async operation => {
    const site = await createSampleSite(owner);
    const current = await saveText(site, 'Theirs');

    const response = await owner.send(operation, {
      id: site.id,
      draftVersion: site.draftVersion,
    });

    expect(response).toMatchObject({
      status: 409,
      body: { code: 'version_conflict', current },
    });
  },
);

test('restoring a version replaces the draft and backs up its unpublished changes', async () => {
  const site = await createPublishedSite(owner);
  const edited = await saveText(site, 'Unpublished');
  const [version] = await listVersions(site);

  const restored = await owner.call(restoreSiteVersion, {
    id: site.id,
    versionId: version.id,
  });
  const [backup] = await listVersions(site);
  const recovered = await owner.call(restoreSiteVersion, {
    id: site.id,
    versionId: backup.id,
  });

  expect(restored.pages).toEqual(site.pages);
  expect(recovered.pages).toEqual(edited.pages);
});

test('only the latest 20 backups are kept, beside every published version', async () => {
  const site = await createPublishedSite(owner);

  for (let index = 0; index < 22; index++) {
    await owner.call(createSiteBackup, site);
  }

  expect((await listVersions(site)).map(version => version.number)).toEqual([
    ...Array(20).fill(null),
    1,
  ]);
});

test('version numbers continue after an unpublish', async () => {
  const { id } = await createPublishedSite(owner);
  await owner.call(unpublishSite, { id });

  expect(await owner.call(publishSite, { id })).toMatchObject({
    publishedVersion: 2,
  });
});

test.for([unpublishSite, deleteSite])(
  'an image is public only from the publish until $name',
  async operation => {
    const { site, getImageStatus } = await createSiteWithImage();
    expect(await getImageStatus()).toBe(404);

    await owner.call(publishSite, { id: site.id });
    expect(await getImageStatus()).toBe(200);

    await owner.call(operation, { id: site.id });
    expect(await getImageStatus()).toBe(404);
  },
);

test('an older version keeps a private reference to its image', async () => {
  const { site, image, getImageStatus } = await createSiteWithImage();
  await owner.call(publishSite, { id: site.id });
  await saveText(site, 'No image');
  expect(await getImageStatus()).toBe(200);

  await owner.call(publishSite, { id: site.id });

  expect(
    await server.query(
      'select is_public from file_references where file_id = $1',
      [image.id],
    ),
  ).toEqual([{ is_public: false }]);
});

test('an image of another workspace is refused', async () => {
  const image = await uploadImage(await server.createOwner());

  const response = await owner.send(createSite, {
    name: 'Site',
    slug: 'foreign-image',
    pages: buildPages({ type: 'image', fileId: image.id }),
  });

  expect(response.status).toBe(404);
});

test('a repeated path gets a message by its field', async () => {
  const { body } = await owner.send(createSite, {
    name: 'Site',
    slug: 'repeated',
    pages: [{ path: '/about' }, { path: 'About/' }],
  });

  expect(body.errors).toEqual({
    'pages.1.path': 'Another page already has this address.',
  });
});

test('a slug that another workspace has taken gets a message by its field', async () => {
  const { slug } = await createSampleSite(await server.createOwner());

  const { body } = await owner.send(createSite, { name: 'Site', slug });

  expect(body.errors).toEqual({ slug: 'This link is taken. Try another.' });
});

test('an unfinished block stops a publish, and the message names its page', async () => {
  const { id } = await createSampleSite(owner, {
    pages: buildPages({ type: 'button', label: 'Go', url: '' }),
  });

  const { body } = await owner.send(publishSite, { id });

  expect(body.errors).toEqual({
    'pages.0.blocks.0.url': 'Home page: Give the button a link.',
  });
});

test('a link to a missing page stops a publish', async () => {
  const { id } = await createSampleSite(owner, {
    pages: buildPages({ type: 'button', label: 'Go', url: '/prices' }),
  });

  const { body } = await owner.send(publishSite, { id });

  expect(body.detail).toBe(
    'Home page: A link leads to /prices, which isn’t one of your pages.',
  );
});

test('saving one page keeps its omitted fields and the other pages', async () => {
  const { id, pages } = await createSampleSite(owner);

  await owner.call(saveSitePage, { id, path: '/about', title: 'Team' });

  expect((await owner.call(getSite, { id })).pages).toEqual(
    pages.with(1, { ...pages[1], title: 'Team' }),
  );
});

test('saving a page at a new path adds it', async () => {
  const { id } = await createSampleSite(owner);

  await owner.call(saveSitePage, { id, path: 'prices', title: 'Prices' });

  expect(await owner.call(getSitePage, { id, path: '/prices' })).toMatchObject({
    title: 'Prices',
    blocks: [],
  });
});

test('a preview link opens no other site', async () => {
  const [site, otherSite] = [
    await createSampleSite(owner),
    await createSampleSite(owner),
  ];
  const { url } = await owner.call(getSitePreview, { id: site.id });

  expect((await fetchAsGuest(url.replace(site.id, otherSite.id))).status).toBe(
    404,
  );
});

test('a preview link expires', async () => {
  const { id } = await createSampleSite(owner);
  const { url } = await owner.call(getSitePreview, { id });

  await server.advanceTime(2 * HOUR_MS);

  expect((await fetchAsGuest(url)).status).toBe(404);
});

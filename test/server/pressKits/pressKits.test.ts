import {
  createPressKit,
  deletePressKit,
  updatePressKit,
} from '@worksprig/core/pressKits';
import { unzipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPng, uploadImage } from '../sites/samples';
import { startTestServer } from '../support/testServer';
import { createSamplePressKit } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

const fetchAsGuest = url => server.guest.request('GET', url);

test('saving a kit makes its public page', async () => {
  const { url } = await createSamplePressKit(owner, {
    bio: 'Since **2012**.',
    contactEmail: 'press@harbour.example',
  });

  const { body } = await fetchAsGuest(url);

  expect(body).toContain('Since <strong>2012</strong>.');
  expect(body).toContain('href="https://harbour.example"');
  expect(body).toContain('href="mailto:press@harbour.example"');
});

test('an asset downloads at full size', async () => {
  const image = await owner.upload('wide.png', await drawPng(3000, 200));
  const { url, slug } = await createSamplePressKit(owner, {
    assets: [image.id],
  });

  const { headers, bytes } = await fetchAsGuest(
    `${url}/files/${slug}-image-1.png`,
  );

  expect(headers.get('Content-Disposition')).toContain('attachment');
  expect((await sharp(bytes).metadata()).width).toBe(3000);
});

test('the ZIP holds every logo and image, although their uploads had one name', async () => {
  const [logo, image] = [await uploadImage(owner), await uploadImage(owner)];
  const { url } = await createSamplePressKit(owner, {
    slug: 'harbour',
    logos: [logo.id],
    assets: [image.id],
  });

  const entries = unzipSync((await fetchAsGuest(`${url}/assets.zip`)).bytes);

  expect(
    Object.entries(entries).map(([name, bytes]) => [name, bytes.length]),
  ).toEqual([
    ['harbour-logo-1.png', logo.size],
    ['harbour-image-1.png', image.size],
  ]);
});

test.for([
  { state: 'hidden', operation: updatePressKit },
  { state: 'deleted', operation: deletePressKit },
])('a $state kit serves no page and no file', async ({ operation }) => {
  const image = await uploadImage(owner);
  const { id, url, slug } = await createSamplePressKit(owner, {
    assets: [image.id],
  });
  const urls = [
    url,
    `${url}/assets.zip`,
    `${url}/files/${slug}-image-1.png`,
    `/media/${owner.workspace.id}/${image.id}`,
  ];

  await owner.call(operation, { id, isPublic: false });

  expect(
    (await Promise.all(urls.map(fetchAsGuest))).map(
      response => response.status,
    ),
  ).toEqual([404, 404, 404, 404]);
});

test('markup in any field stays text', async () => {
  const text = '"><script>alert(1)</script> [x](javascript:alert(1))';
  const { url } = await createSamplePressKit(owner, {
    title: text,
    bio: text,
    contactName: text,
  });

  const { body } = await fetchAsGuest(url);

  expect(body).toContain('&lt;script&gt;');
  expect(body).not.toMatch(/<script|href="javascript/);
});

test('a script link is refused by its field', async () => {
  const { body } = await owner.send(createPressKit, {
    title: 'Kit',
    slug: 'links',
    // eslint-disable-next-line no-script-url -- the input under test
    links: ['javascript:alert(1)'],
  });

  expect(Object.keys(body.errors)).toEqual(['links.0']);
});

test('a taken slug gets a message by its field', async () => {
  const { slug } = await createSamplePressKit(owner);

  const { body } = await owner.send(createPressKit, { title: 'Kit', slug });

  expect(body.errors).toEqual({ slug: 'This link is taken. Try another.' });
});

test('an image of another workspace is refused', async () => {
  const image = await uploadImage(await server.createOwner());

  const response = await owner.send(createPressKit, {
    title: 'Kit',
    slug: 'foreign',
    assets: [image.id],
  });

  expect(response.status).toBe(404);
});

import {
  createSite,
  createSiteTheme,
  publishSite,
  SITE_THEME_NAMES,
} from '@worksprig/core/sites';
import { colord } from 'colord';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivePalette } from '../../../server/src/modules/sites/rendering/stylesheet';
import { createSamplePage } from '../booking/samples';
import { startTestServer } from '../support/testServer';
import { createPublishedSite, uploadImage } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();
const site = await createPublishedSite(owner);

const fetchAsGuest = (url, headers) =>
  server.guest.request('GET', url, { headers });

async function renderBlock(block) {
  const { url } = await createPublishedSite(owner, {
    pages: [{ path: '/', blocks: [block] }],
  });
  return (await fetchAsGuest(url)).body;
}

test('a page allows no script and sets no cookie', async () => {
  const { headers } = await fetchAsGuest(site.url);

  expect(headers.get('Content-Security-Policy')).toMatch(
    /^default-src 'none';/,
  );
  expect(headers.get('Content-Security-Policy')).not.toMatch(
    /script-src|unsafe/,
  );
  expect(headers.get('Set-Cookie')).toBeNull();
});

test('an unchanged page answers its ETag with 304', async () => {
  const { headers } = await fetchAsGuest(site.url);

  const response = await fetchAsGuest(site.url, {
    'If-None-Match': headers.get('ETag'),
  });

  expect(response.status).toBe(304);
});

test('the sitemap lists every page', async () => {
  const { body } = await fetchAsGuest(`${site.url}/sitemap.xml`);

  expect(body.match(/(?<=<loc>)[^<]+/g)).toEqual([
    `${site.url}/`,
    `${site.url}/about`,
    `${site.url}/contact`,
  ]);
});

test('a missing page is a 404 with the site’s menu', async () => {
  const { status, body } = await fetchAsGuest(`${site.url}/missing`);

  expect(status).toBe(404);
  expect(body).toContain(`href="/s/${site.slug}/about"`);
});

test('a site without a home page shows its first page at the root', async () => {
  const { url } = await createPublishedSite(owner, {
    pages: [{ path: '/opening-hours' }],
  });

  expect((await fetchAsGuest(url)).body).toContain('>Opening hours</h1>');
});

test('pages keep answering during publishes', async () => {
  const responses = await Promise.all(
    Array.from({ length: 60 }, (_, index) =>
      index % 6 === 0
        ? owner.send(publishSite, { id: site.id })
        : fetchAsGuest(site.url),
    ),
  );

  expect(responses.filter(response => response.status >= 300)).toEqual([]);
});

test('an image has its size and no source wider than the original', async () => {
  const html = await renderBlock({
    type: 'image',
    fileId: (await uploadImage(owner)).id,
  });

  expect(html).toContain('width="900" height="600"');
  expect(html.match(/(?<= )\d+w\b/g).slice(-4)).toEqual([
    '160w',
    '320w',
    '640w',
    '900w',
  ]);
});

test('a booking block links to its booking page', async () => {
  const page = await createSamplePage(owner);

  expect(
    await renderBlock({ type: 'booking', bookingPageId: page.id }),
  ).toContain(`href="${server.url}/book/${page.slug}"`);
});

test('a booking page of another workspace is not shown', async () => {
  const page = await createSamplePage(await server.createOwner());

  expect(
    await renderBlock({ type: 'booking', bookingPageId: page.id }),
  ).not.toContain(page.slug);
});

test('markup in any field stays text', async () => {
  const text = '"><script>alert(1)</script> [x](javascript:alert(1))';
  const image = { fileId: (await uploadImage(owner)).id, alt: text };
  const blocks = [
    { type: 'hero', heading: text, text, label: text, url: '/', ...image },
    { type: 'heading', text },
    { type: 'text', text },
    { type: 'image', ...image },
    { type: 'button', label: text, url: 'https://example.com/"><script>' },
    { type: 'cards', cards: [{ title: text, text }] },
    { type: 'gallery', images: [image] },
    { type: 'enquiry', heading: text, text },
  ];
  const { url } = await createPublishedSite(owner, {
    name: text,
    theme: { ...createSiteTheme('studio'), footerText: text },
    pages: [{ path: '/', title: text, description: text, blocks }],
  });

  const { body } = await fetchAsGuest(url);

  expect(body).toContain('&lt;script&gt;');
  expect(body).not.toMatch(/<script|href="javascript/);
});

// eslint-disable-next-line no-script-url -- the input under test
test.for(['javascript:alert(1)', 'data:text/html,x', '//other.example'])(
  'the link %s is refused',
  async url => {
    const { body } = await owner.send(createSite, {
      name: 'Site',
      slug: 'links',
      pages: [{ path: '/', blocks: [{ type: 'button', label: 'Go', url }] }],
    });

    expect(Object.keys(body.errors)).toEqual(['pages.0.blocks.0.url']);
  },
);

test('a colour that is not a hex value is refused', async () => {
  const { body } = await owner.send(createSite, {
    name: 'Site',
    slug: 'colors',
    theme: { ...createSiteTheme('studio'), color: 'red}</style>' },
  });

  expect(Object.keys(body.errors)).toEqual(['theme.color']);
});

test('text has a contrast of 4.5 in every theme with any colour', () => {
  const colors = fc
    .integer({ min: 0, max: 0xffffff })
    .map(value => `#${value.toString(16).padStart(6, '0')}`);
  const pairs = [
    ['on-accent', 'accent'],
    ['accent-text', 'page'],
    ['accent-text', 'tint'],
    ['muted', 'tint'],
  ];

  fc.assert(
    fc.property(fc.constantFrom(...SITE_THEME_NAMES), colors, (name, color) => {
      const palette = derivePalette({ name, color });
      for (const [foreground, background] of pairs) {
        expect(
          colord(palette[foreground]).contrast(palette[background]),
        ).toBeGreaterThanOrEqual(4.5);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

import { getSitePreview, getSiteStats, sumViews } from '@worksprig/core/sites';
import { expect, test, vi } from 'vitest';
import { getSiteStats as readSiteStats } from '../../../server/src/modules/sites';
import { startTestServer } from '../support/testServer';
import { createPublishedSite, VISITOR_USER_AGENT } from './samples';

const FLUSH_TIMEOUT = { timeout: 15_000 };

const server = await startTestServer();

function visitPage(url, { method = 'GET', ...headers } = {}) {
  return server.guest.request(method, url, {
    headers: { 'User-Agent': VISITOR_USER_AGENT, ...headers },
  });
}

async function createVisitedSite(ownerOptions) {
  const owner = await server.createOwner(ownerOptions);
  const { id, url } = await createPublishedSite(owner);
  const expectStats = expected =>
    expect
      .poll(() => owner.call(getSiteStats, { id }), FLUSH_TIMEOUT)
      .toMatchObject(expected);
  return { owner, id, url, expectStats };
}

test('a page is one row whatever its query, case or trailing slash', async () => {
  const { url, expectStats } = await createVisitedSite();

  for (const suffix of [
    '/about',
    '/about/',
    '/About?utm_source=mail',
    '',
    '/',
  ]) {
    await visitPage(url + suffix);
  }

  await expectStats({
    topPages: [
      { path: '/about', views: 3 },
      { path: '/', views: 2 },
    ],
  });
});

test('bots, HEAD, prefetches, previews, the sitemap and missing pages are not counted', async () => {
  const { owner, id, url, expectStats } = await createVisitedSite();

  await visitPage(url, { 'User-Agent': 'Googlebot/2.1' });
  await visitPage(url, { method: 'HEAD' });
  await visitPage(url, { 'Sec-Purpose': 'prefetch' });
  await visitPage((await owner.call(getSitePreview, { id })).url);
  await visitPage(`${url}/sitemap.xml`);
  await visitPage(`${url}/missing`);
  await visitPage(`${url}/contact`);

  await expectStats({ topPages: [{ path: '/contact', views: 1 }] });
});

test('referrers are host names, without internal links or IP addresses', async () => {
  const { url, expectStats } = await createVisitedSite();

  for (const Referer of [
    url,
    'http://192.0.2.7/',
    'not a url',
    'https://www.search.example/?q=yoga',
    'https://search.example/',
  ]) {
    await visitPage(url, { Referer });
  }
  await visitPage(url);

  await expectStats({
    referrers: [
      { host: 'search.example', views: 2 },
      { host: '', views: 1 },
    ],
  });
});

test.for([7, 30, 90])(
  'a period of %i days has a row for each day',
  async days => {
    const { owner, id } = await createVisitedSite();

    expect((await owner.call(getSiteStats, { id, days })).days).toHaveLength(
      days,
    );
  },
);

test('days follow the workspace’s time zone', async () => {
  const { owner, id, url } = await createVisitedSite({
    workspace: { timeZone: 'Asia/Shanghai' },
  });
  const readDays = async () =>
    (await readSiteStats(owner.context, { id, days: 2 })).days;

  for (const time of ['15:59', '16:00', '23:30']) {
    await server.setTime(`2027-06-14T${time}:00Z`);
    await visitPage(url);
  }
  await vi.waitUntil(
    async () => sumViews(await readDays()) === 3,
    FLUSH_TIMEOUT,
  );

  expect(await readDays()).toEqual([
    { date: '2027-06-14', views: 1 },
    { date: '2027-06-15', views: 2 },
  ]);
});

import {
  getCampaignReport,
  listCampaignRecipients,
} from '@worksprig/core/campaigns';
import {
  countSegment,
  deleteContact,
  listContactTimeline,
} from '@worksprig/core/contacts';
import { describe, expect, test } from 'vitest';
import { campaignsModule } from '../../../server/src/modules/campaigns';
import {
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '../../../server/src/platform/time/clock';
import { createSampleContact, OPTED_IN } from '../contacts/samples';
import { startTestServer } from '../support/testServer';
import {
  arrangeDelivery,
  arrangeSend,
  deliverCampaign,
} from './support/campaignHelpers';

const BUTTON_URL = 'https://example.com/Book?a=1&b=%2F|{x}#top';
const FIELDS = {
  bodyBlocks: [
    {
      type: 'text',
      text: '[Story](https://example.com/story), [call](tel:0100)',
    },
    { type: 'button', label: 'Book a call', url: BUTTON_URL },
  ],
};

const server = await startTestServer();
await server.setTime(Date.now());

function getTrackedUrls({ html }) {
  const [storyUrl, buttonUrl, pixelUrl] = html.match(/http[^"]+\/mail\/[^"]+/g);
  return { storyUrl, buttonUrl, pixelUrl };
}

async function arrangeTrackedMail() {
  const delivery = await arrangeDelivery(server, FIELDS);
  return { ...delivery, ...getTrackedUrls(delivery.message) };
}

/** Fetches `urls` at one instant, after `delayMs`, and lets the server classify the fetches. */
async function fetchAfter(delayMs, urls, method = 'GET') {
  await server.advanceTime(delayMs);
  const responses = await Promise.all(
    urls.map(url => server.guest.request(method, url)),
  );
  await server.advanceTime(3 * SECOND_MS);
  await server.runJobs();
  return responses;
}

describe('scanners', () => {
  test('links fetched just after sending redirect uncounted, and a click an hour later counts', async () => {
    const { storyUrl, buttonUrl, readStats } = await arrangeTrackedMail();

    const responses = await fetchAfter(0, [storyUrl, buttonUrl]);
    expect(responses.map(({ status }) => status)).toEqual([302, 302]);
    expect(await readStats()).toMatchObject({ clicked: 0 });

    await fetchAfter(HOUR_MS, [buttonUrl]);
    expect(await readStats()).toMatchObject({ clicked: 1 });
  });

  test('a late burst over several links is not a click', async () => {
    const { storyUrl, buttonUrl, readStats } = await arrangeTrackedMail();

    await fetchAfter(5 * MINUTE_MS, [storyUrl, buttonUrl]);

    expect(await readStats()).toMatchObject({ clicked: 0 });
  });

  test('HEAD counts nothing', async () => {
    const { pixelUrl, buttonUrl, readStats } = await arrangeTrackedMail();

    await fetchAfter(MINUTE_MS, [pixelUrl, buttonUrl], 'HEAD');

    expect(await readStats()).toMatchObject({ opened: 0, clicked: 0 });
  });
});

describe('a reader who opens and clicks twice', () => {
  async function arrangeReader() {
    const mail = await arrangeTrackedMail();
    await fetchAfter(MINUTE_MS, [mail.pixelUrl, mail.pixelUrl]);
    await fetchAfter(MINUTE_MS, [mail.buttonUrl]);
    await fetchAfter(MINUTE_MS, [mail.buttonUrl]);
    return mail;
  }

  test('counts once in the report', async () => {
    const { owner, id } = await arrangeReader();

    expect(await owner.call(getCampaignReport, { id })).toMatchObject({
      stats: { opened: 1, clicked: 1 },
      opensByHour: [{ count: 1 }],
      topLinks: [
        { url: BUTTON_URL, clicked: 1 },
        { label: 'Story', clicked: 0 },
      ],
      hasBounceRoute: false,
    });
  });

  test('has it on the timeline', async () => {
    const { owner, contact } = await arrangeReader();

    const { items } = await owner.call(listContactTimeline, { id: contact.id });

    expect(items.filter(({ link }) => link).map(({ title }) => title)).toEqual([
      'Clicked “Book a call” in “Spring timetable”',
      'Opened “Spring timetable”',
      'Was sent “Spring timetable”',
    ]);
  });

  test.for(['opened', 'clicked'])(
    'matches the segment rule %s',
    async field => {
      const { owner, id, contact } = await arrangeReader();
      await createSampleContact(owner);

      const { sample } = await owner.call(countSegment, {
        rules: [{ field, op: 'has', value: id }],
        sampleSize: 5,
      });

      expect(sample).toMatchObject([{ id: contact.id }]);
    },
  );

  test('leaves totals and working links, but no address, when deleted', async () => {
    const { owner, contact, buttonUrl, readStats } = await arrangeReader();

    await owner.call(deleteContact, { id: contact.id });

    expect(
      await server.query('select from campaign_recipients where email = $1', [
        contact.email,
      ]),
    ).toEqual([]);
    expect(await readStats()).toMatchObject({ sent: 1, opened: 1, clicked: 1 });
    expect((await server.guest.request('GET', buttonUrl)).status).toBe(302);
  });
});

test('a tracked link leads to its URL exactly as typed', async () => {
  const { buttonUrl } = await arrangeTrackedMail();

  const { headers } = await server.guest.request(
    'GET',
    `${buttonUrl}?url=https://other.example`,
  );

  expect(headers.get('Location')).toBe(BUTTON_URL);
});

test('a link index that the campaign lacks is a 404', async () => {
  const { buttonUrl } = await arrangeTrackedMail();

  expect((await server.guest.request('GET', `${buttonUrl}9`)).status).toBe(404);
});

test('merging two recipients keeps every campaign and click of the source', async () => {
  const { owner, contact: source } = await arrangeTrackedMail();
  const target = await createSampleContact(owner, OPTED_IN);
  const { message } = await deliverCampaign(server, owner, source, FIELDS);
  await fetchAfter(MINUTE_MS, [getTrackedUrls(message).buttonUrl]);

  await campaignsModule.moveContactRecords(owner.context, source.id, target.id);
  await owner.call(deleteContact, { id: source.id });

  const entries = await campaignsModule.listTimeline(owner.context, target);
  expect(entries.map(({ kind }) => kind).sort()).toEqual([
    'clicked',
    'delivered',
    'delivered',
    'opened',
  ]);
});

test('the list of people pages through every recipient once', async () => {
  const { owner, id, emails } = await arrangeSend(server, 3);
  await server.runJobs();
  const input = { id, group: 'delivered', limit: 2 };

  const firstPage = await owner.call(listCampaignRecipients, input);
  const secondPage = await owner.call(listCampaignRecipients, {
    ...input,
    cursor: firstPage.nextCursor,
  });

  const people = [...firstPage.items, ...secondPage.items];
  expect(people.map(({ email }) => email).sort()).toEqual(emails);
});

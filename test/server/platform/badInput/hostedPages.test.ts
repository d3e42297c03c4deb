import { bookSlot } from '@worksprig/core/booking';
import { createShift } from '@worksprig/core/rota';
import express from 'express';
import { describe, expect, test } from 'vitest';
import { HOUR_MS } from '../../../../server/src/platform/time/clock';
import { MODULES } from '../../../../server/src/registry';
import { createSentAgreement } from '../../agreements/support/agreements';
import { deliverCampaign } from '../../campaigns/support/campaignHelpers';
import { createSampleContact, OPTED_IN } from '../../contacts/samples';
import { createSampleMailingList } from '../../mailingLists/samples';
import { createSamplePressKit } from '../../pressKits/samples';
import { buildShiftInput } from '../../rota/samples';
import { createPublishedSite, uploadImage } from '../../sites/samples';
import { generateEmail } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';
import { BAD_PARAMETERS } from './badValues';
import { crawlPages } from './crawlPages';
import { CASE_FACTOR, selectCases } from './mutations';
import { publicSamples } from './publicSamples';

const FORM_TYPE = 'application/x-www-form-urlencoded';
const ENCODED_VALUES = [
  ...BAD_PARAMETERS.map(encodeURIComponent),
  '%',
  '%ED%A0%80',
  'x'.repeat(3000),
];
const BAD_BODIES = [
  [FORM_TYPE, ''],
  [FORM_TYPE, 'a=1&'.repeat(5000)],
  [FORM_TYPE, `a=${'x'.repeat(200_000)}`],
  [`${FORM_TYPE}; charset=unknown`, 'a=1'],
  ['application/json', '{"email":{}}'],
  ['multipart/form-data; boundary=x', '--x\r\n'],
  ['text/plain', 'text'],
];

const server = await startTestServer();

async function listRoutes() {
  const router = express.Router();
  const stopFunctions = [];
  for (const serverModule of MODULES) {
    serverModule.registerPages?.(router, server.context, stop =>
      stopFunctions.push(stop),
    );
  }
  await Promise.all(stopFunctions.map(stop => stop()));
  return router.stack
    .filter(({ route }) => typeof route?.path === 'string')
    .map(({ route }) => ({
      method: route.methods.post ? 'POST' : 'GET',
      path: route.path,
    }));
}

/** Creates one of each public record. Returns their addresses, and every link that was mailed. */
async function createEntryUrls() {
  const owner = await server.createOwner({ credits: 10 });
  const booking = await publicSamples.book_slot(owner, server);
  await server.guest.call(bookSlot, booking);
  await owner.call(
    createShift,
    buildShiftInput(await server.createMember(owner)),
  );
  await createSentAgreement(owner);
  await deliverCampaign(
    server,
    owner,
    await createSampleContact(owner, OPTED_IN),
    {
      bodyBlocks: [
        { type: 'image', fileId: (await uploadImage(owner)).id, alt: 'Studio' },
        { type: 'button', label: 'Open', url: `${server.url}/health` },
      ],
    },
  );
  const joinPath = `/join/${(await createSampleMailingList(owner)).slug}`;
  await server.guest.request('POST', joinPath, {
    body: new URLSearchParams({ email: generateEmail() }),
  });
  const pagePaths = [
    joinPath,
    `/book/${booking.slug}`,
    `/press/${(await createSamplePressKit(owner)).slug}`,
    `/s/${(await createPublishedSite(owner)).slug}/`,
  ];
  await server.advanceTime(HOUR_MS);
  await server.runJobs();
  return [
    ...pagePaths,
    ...server.inbox.messages.flatMap(({ html }) =>
      html.match(/http:[^"<\s]+/g),
    ),
  ];
}

const routes = await listRoutes();
const targets = await crawlPages(server, [
  ...routes.map(({ path }) => path).filter(path => !path.includes(':')),
  ...(await createEntryUrls()),
]);

/** Sends each request, and describes those that got a 5xx. */
async function listServerErrors(requests) {
  const failures = [];
  for (const {
    method,
    path,
    encodedFields = '',
    contentType = FORM_TYPE,
  } of requests) {
    await server.query('delete from rate_limits');
    const headers = { Accept: 'text/html', 'Content-Type': contentType };
    const { status } = await (method === 'GET'
      ? server.guest.request(method, `${server.url}${path}?${encodedFields}`, {
          headers,
        })
      : server.guest.request(method, server.url + path, {
          headers,
          body: encodedFields,
        }));
    if (status >= 500) {
      failures.push(
        `${status} for ${path.slice(-80)} with ${contentType} ${encodedFields.slice(-80)}`,
      );
    }
  }
  return failures;
}

test.for(
  routes
    .filter(({ path }) => path.includes(':'))
    .map(({ method, path }) => [method, path]),
)('%s %s never responds 5xx to bad path parameters', async ([method, path]) => {
  const requests = ['%00', ...selectCases(ENCODED_VALUES, 8)].map(value => ({
    method,
    path: path.replace(/:\w+/g, () => value),
  }));

  expect(await listServerErrors(requests)).toEqual([]);
});

describe.each(targets)(
  '$name',
  { timeout: 60_000 * CASE_FACTOR },
  ({ method, path, fields }) => {
    test('never responds 5xx to a bad last path segment', async () => {
      const requests = ['%00', ...selectCases(ENCODED_VALUES, 4)].map(
        value => ({
          method,
          path: path.replace(/[^/]*$/, () => value),
          encodedFields: String(new URLSearchParams(fields)),
        }),
      );

      expect(await listServerErrors(requests)).toEqual([]);
    });

    test.for(Object.keys(fields))(
      'never responds 5xx to a bad %s field',
      async name => {
        const otherFields = new URLSearchParams(fields);
        otherFields.delete(name);
        const repeatedValue = `a&${name}=b`;
        const requests = [
          '%00',
          repeatedValue,
          ...selectCases(ENCODED_VALUES, 6),
        ].map(value => ({
          method,
          path,
          encodedFields: `${otherFields}&${name}=${value}`,
        }));

        expect(await listServerErrors(requests)).toEqual([]);
      },
    );

    if (method === 'POST') {
      test('never responds 5xx to a body that is not its form', async () => {
        const requests = BAD_BODIES.map(([contentType, encodedFields]) => ({
          method,
          path,
          contentType,
          encodedFields,
        }));

        expect(await listServerErrors(requests)).toEqual([]);
      });
    }
  },
);

import { getAgreement, remindSigner } from '@worksprig/core/agreements';
import { beforeEach, expect, test } from 'vitest';
import { runOperation } from '../../../server/src/platform/http/execute';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { startTestServer } from '../support/testServer';
import {
  createSentAgreement,
  readSigningUrl,
  readSubjects,
  signByEmail,
  TYPED_SUBMISSION,
} from './support/agreements';
import { readPageTexts } from './support/readPdf';

const server = await startTestServer();
let owner;

beforeEach(async () => {
  await server.setTime('2027-07-12T15:00:00Z');
  owner = await server.createOwner();
});

// The owner's session expires as the clock advances, so this does not use HTTP.
const getStatus = async ({ id }) =>
  (await runOperation(owner.context, getAgreement, { id })).status;

async function advanceDays(dayCount) {
  await server.advanceTime(dayCount * DAY_MS);
  await server.runScheduledJobs();
}

test('the audit trail shows UTC, and the date field the signer’s own day', async () => {
  const { signers } = await createSentAgreement(owner, {
    signers: [{}],
    fields: [{}, { kind: 'date', y: 0.7 }],
  });
  await server.guest.request(
    'POST',
    `${await readSigningUrl(server, signers[0])}/view`,
  );
  await server.setTime('2027-07-15T02:30:00Z');

  await signByEmail(server, signers[0], { timeZone: 'America/Chicago' });

  const message = (await server.readMail(signers[0].email)).at(-1);
  const [pageText, trailText] = await readPageTexts(
    message.attachments[0].content,
  );
  expect(pageText).toContain('14 July 2027');
  expect(trailText).toContain(
    `Email ${signers[0].email} Signed 2027-07-15 02:30 UTC`,
  );
});

test('the signer whose turn it is gets one automatic reminder, after three days', async () => {
  const { signers } = await createSentAgreement(owner);
  const emailCounts = [];

  for (const dayCount of [2, 1, 10]) {
    await advanceDays(dayCount);
    emailCounts.push((await readSubjects(server, signers[0])).length);
  }

  expect(emailCounts).toEqual([1, 2, 2]);
  expect(await readSubjects(server, signers[1])).toEqual([]);
});

test('a short expiry brings the automatic reminder forward', async () => {
  const { signers } = await createSentAgreement(owner, { expiryDays: 2 });

  await advanceDays(1);

  expect(await readSubjects(server, signers[0])).toContain(
    'Reminder: please sign “Lease”',
  );
});

test('a manual reminder leaves the first link working', async () => {
  const { id, signers } = await createSentAgreement(owner);
  const firstUrl = await readSigningUrl(server, signers[0]);

  await owner.call(remindSigner, { id });

  expect(await readSubjects(server, signers[0])).toContain(
    'Reminder: please sign “Lease”',
  );
  expect(
    (await server.guest.request('POST', firstUrl, { body: TYPED_SUBMISSION }))
      .status,
  ).toBe(200);
});

test('a link closes at the expiry, even before the job has run', async () => {
  const { signers, expiresAt } = await createSentAgreement(owner);
  const url = await readSigningUrl(server, signers[0]);

  await server.setTime(expiresAt);

  expect((await server.guest.request('GET', url)).body).toContain(
    'This agreement has expired',
  );
  expect(
    (await server.guest.request('POST', url, { body: TYPED_SUBMISSION }))
      .status,
  ).toBe(409);
});

test('an unsigned agreement expires, and the sender is told', async () => {
  const agreement = await createSentAgreement(owner);

  await advanceDays(30);

  expect(await getStatus(agreement)).toBe('expired');
  expect(await readSubjects(server, owner.user)).toContain(
    '“Lease” has expired',
  );
});

test('an agreement that everyone signed in time completes after its expiry', async () => {
  const agreement = await createSentAgreement(owner, { signers: [{}] });
  await signByEmail(server, agreement.signers[0]);

  await advanceDays(31);

  expect(await getStatus(agreement)).toBe('completed');
});

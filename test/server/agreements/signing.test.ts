import { randomUUID } from 'node:crypto';
import {
  correctSigner,
  getAgreement,
  signAgreement,
  voidAgreement,
} from '@worksprig/core/agreements';
import { expect, test } from 'vitest';
import { expireAgreementsJob } from '../../../server/src/modules/agreements/scheduledJobs';
import { hashToken } from '../../../server/src/platform/tokens';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import {
  createSentAgreement,
  readCompletedPdf,
  readSigningUrl,
  readSubjects,
  signByEmail,
  TYPED_SUBMISSION,
} from './support/agreements';
import { readPageTexts } from './support/readPdf';

const server = await startTestServer();
const owner = await server.createOwner();
const { guest } = server;

const reloadAgreement = ({ id }) => owner.call(getAgreement, { id });

async function expectClosedLink(url, expectedTitle) {
  expect(await guest.request('GET', url)).toMatchObject({
    status: 410,
    body: expect.stringContaining(expectedTitle),
  });
  expect(
    (await guest.request('POST', url, { body: TYPED_SUBMISSION })).body.code,
  ).toBe('link_closed');
  expect((await guest.request('GET', `${url}/pdf`)).body.code).toBe(
    'link_closed',
  );
  expect((await guest.request('GET', `${url}/pages/1`)).body.code).toBe(
    'link_closed',
  );
}

test('acceptance check 7: the first signature makes it partially signed and emails the second signer', async () => {
  const agreement = await createSentAgreement(owner);
  const [firstSigner, secondSigner] = agreement.signers;
  expect(await readSubjects(server, secondSigner)).toEqual([]);

  await signByEmail(server, firstSigner);

  expect((await reloadAgreement(agreement)).status).toBe('partially_signed');
  expect(await readSubjects(server, secondSigner)).toEqual([
    'Please sign “Lease”',
  ]);
});

test('fetching a link changes nothing', async () => {
  const agreement = await createSentAgreement(owner);
  const url = await readSigningUrl(server, agreement.signers[0]);

  for (const method of ['GET', 'HEAD', 'GET', 'GET']) {
    expect((await guest.request(method, url)).status).toBe(200);
  }

  expect(await reloadAgreement(agreement)).toEqual(agreement);
});

test('the page’s view report sets the signer to viewed', async () => {
  const agreement = await createSentAgreement(owner);

  await guest.request(
    'POST',
    `${await readSigningUrl(server, agreement.signers[0])}/view`,
  );

  expect((await reloadAgreement(agreement)).signers[0]).toMatchObject({
    status: 'viewed',
    viewedAt: expect.any(String),
  });
});

test('a link submitted twice gives one signature and one email to the next signer', async () => {
  const { signers } = await createSentAgreement(owner);
  const url = await readSigningUrl(server, signers[0]);

  const responses = await Promise.all(
    [url, url].map(() =>
      guest.request('POST', url, { body: TYPED_SUBMISSION }),
    ),
  );

  expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  expect(await server.readMail(signers[1].email)).toHaveLength(1);
  await expectClosedLink(url, 'You’ve already signed');
});

test('stores only the hash of a token', async () => {
  const { id, signers } = await createSentAgreement(owner);
  const token = (await readSigningUrl(server, signers[0])).split('/').at(-1);

  const rows = await server.query(
    'select * from signing_links where agreement_id = $1',
    [id],
  );

  expect(rows).toMatchObject([{ token_hash: hashToken(token) }]);
  expect(JSON.stringify(rows)).not.toContain(token);
});

test.each([
  { name: 'no consent', submission: { consent: false }, field: 'consent' },
  {
    name: 'a blank name',
    submission: { signature: { text: ' ' } },
    field: 'signature',
  },
  {
    name: 'an empty pad',
    submission: { signature: { strokes: [] } },
    field: 'signature',
  },
  {
    name: 'a single dot',
    submission: { signature: { strokes: [[[5, 5]]] } },
    field: 'signature',
  },
  {
    name: 'a value for an unknown field',
    submission: { values: { [randomUUID()]: 'x' } },
    field: 'values',
  },
])('refuses $name, and leaves the link open', async ({ submission, field }) => {
  const { signers } = await createSentAgreement(owner);

  const response = await signByEmail(server, signers[0], submission);

  expect(Object.keys(response.body.errors)).toEqual([
    expect.stringContaining(field),
  ]);
  expect((await signByEmail(server, signers[0])).status).toBe(200);
});

test('refuses a signature while a required field is empty', async () => {
  const { signers } = await createSentAgreement(owner, {
    signers: [{}],
    fields: [{}, { kind: 'text', label: 'Phone', isRequired: true }],
  });

  const response = await signByEmail(server, signers[0]);

  expect(response.body).toMatchObject({
    status: 422,
    detail: 'Fill in “Phone”.',
  });
});

test('consent and a signature are enough for fields of every kind, unless one is marked required', async () => {
  const fields = ['signature', 'initials', 'date', 'text', 'checkbox'].map(
    kind => ({ kind }),
  );
  const { signers } = await createSentAgreement(owner, {
    signers: [{}],
    fields,
  });

  const response = await signByEmail(server, signers[0]);

  expect(response.body).toEqual({ status: 'signed' });
});

test('a member cannot sign in the app until it is their turn', async () => {
  const { id, signers } = await createSentAgreement(owner, {
    signers: [{}, owner.user],
  });
  const signInApp = () =>
    owner.send(signAgreement, { id, ...TYPED_SUBMISSION });

  expect((await signInApp()).body).toMatchObject({
    status: 409,
    code: 'out_of_turn',
  });
  await signByEmail(server, signers[0]);
  expect((await signInApp()).body.signers).toMatchObject([
    { status: 'signed' },
    { status: 'signed' },
  ]);
});

test('the sender cannot sign for a signer', async () => {
  const { id } = await createSentAgreement(owner);

  const response = await owner.send(signAgreement, { id, ...TYPED_SUBMISSION });

  expect(response.status).toBe(403);
});

test('a decline voids the agreement with its reason, and tells the others', async () => {
  const agreement = await createSentAgreement(owner);
  await signByEmail(server, agreement.signers[0]);
  const url = await readSigningUrl(server, agreement.signers[1]);

  await guest.request('POST', `${url}/decline`, {
    body: { reason: 'The rent is wrong' },
  });

  expect(await reloadAgreement(agreement)).toMatchObject({
    status: 'voided',
    voidReason: 'Ben Pike declined: The rent is wrong',
    signers: [{ status: 'signed' }, { status: 'declined' }],
  });
  expect(await readSubjects(server, agreement.signers[0])).toContain(
    'Voided: “Lease”',
  );
  expect(await readSubjects(server, owner.user)).toContain(
    'Ben Pike declined to sign “Lease”',
  );
  await expectClosedLink(url, 'You declined to sign');
});

test('voiding closes the link, and emails only those who had received the agreement', async () => {
  const { id, signers } = await createSentAgreement(owner);

  await owner.call(voidAgreement, { id });

  await expectClosedLink(
    await readSigningUrl(server, signers[0]),
    'This agreement was voided',
  );
  expect(await readSubjects(server, signers[0])).toContain('Voided: “Lease”');
  expect(await readSubjects(server, signers[1])).toEqual([]);
});

test('correcting an address ends the old link and emails a new one', async () => {
  const { id, signers } = await createSentAgreement(owner);
  const email = generateEmail();

  await owner.call(correctSigner, { id, signerId: signers[0].id, email });

  await expectClosedLink(
    await readSigningUrl(server, signers[0]),
    'The sender has replaced it',
  );
  expect((await signByEmail(server, { email })).status).toBe(200);
});

test('correcting a later signer sends nothing before their turn', async () => {
  const { id, signers } = await createSentAgreement(owner);
  const email = generateEmail();

  await owner.call(correctSigner, { id, signerId: signers[1].id, email });

  expect(await server.readMail(email)).toHaveLength(0);
  await signByEmail(server, signers[0]);
  expect(await server.readMail(email)).toHaveLength(1);
});

test('a signer who has signed cannot be corrected', async () => {
  const { id, signers } = await createSentAgreement(owner);
  await signByEmail(server, signers[0]);

  const response = await owner.send(correctSigner, {
    id,
    signerId: signers[0].id,
    email: generateEmail(),
  });

  expect(response.body.code).toBe('already_signed');
});

test('the recorded IP ignores forwarding headers by default', async () => {
  const agreement = await createSentAgreement(owner, { signers: [{}] });

  await signByEmail(
    server,
    agreement.signers[0],
    {},
    { 'X-Forwarded-For': '203.0.113.9' },
  );

  const [, trailText] = await readPageTexts(
    await readCompletedPdf(server, owner, agreement),
  );
  expect(trailText).toContain('IP address 127.0.0.1');
  expect(trailText).not.toContain('203.0.113.9');
});

test('markup in a title, a message or a name stays text on the page', async () => {
  const markup = '<b>bold</b>';
  const { signers } = await createSentAgreement(owner, {
    title: markup,
    message: markup,
    signers: [{ name: markup }],
  });

  const { body } = await guest.request(
    'GET',
    await readSigningUrl(server, signers[0]),
  );

  expect(body).toContain('&lt;b&gt;bold');
  expect(body).not.toContain(markup);
});

test.each([
  {
    order: ['sign', 'void', 'expire'],
    status: 'completed',
    signerStatus: 'signed',
    emails: ['Completed: “Lease”'],
  },
  {
    order: ['void', 'expire', 'sign'],
    status: 'voided',
    signerStatus: 'pending',
    emails: ['Voided: “Lease”'],
  },
  {
    order: ['expire', 'sign', 'void'],
    status: 'expired',
    signerStatus: 'pending',
    emails: [],
  },
])(
  'a race in the order $order ends only as $status',
  async ({ order, status, signerStatus, emails }) => {
    const agreement = await createSentAgreement(owner, {
      signers: [{}],
      expiryDays: 1,
    });
    const url = await readSigningUrl(server, agreement.signers[0]);
    const actions = {
      sign: () => guest.request('POST', url, { body: TYPED_SUBMISSION }),
      void: () => owner.send(voidAgreement, { id: agreement.id }),
      expire: () =>
        expireAgreementsJob.run({
          ...server.context,
          clock: { now: () => Date.parse(agreement.expiresAt) },
        }),
    };
    const listBlockedQueries = () =>
      server.query(
        `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`,
      );

    // Holding the row lock makes all three start before any can finish.
    const pendingActions = [];
    await server.context.db.transaction(async transaction => {
      await transaction.execute(
        `select from agreements where id = '${agreement.id}' for update`,
      );
      for (const name of order) {
        pendingActions.push(actions[name]());
        await expect
          .poll(listBlockedQueries, { timeout: 10_000 })
          .toHaveLength(pendingActions.length);
      }
    });
    await Promise.all(pendingActions);

    expect(await readSubjects(server, agreement.signers[0])).toEqual([
      'Please sign “Lease”',
      ...emails,
    ]);
    expect(await reloadAgreement(agreement)).toMatchObject({
      status,
      signers: [{ status: signerStatus }],
    });
  },
);

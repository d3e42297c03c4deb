import { requestSignInCode, verifySignIn } from '@worksprig/core/accounts';
import { createPurchase, getCredits } from '@worksprig/core/credits';
import { listReferrals } from '@worksprig/core/referrals';
import { describe, expect, test } from 'vitest';
import { createSignUpInvitation } from '../../../server/src/modules/accounts';
import { DAY_MS } from '../../../server/src/platform/time/clock';
import { buildPurchase } from '../credits/samples';
import { extractCode } from '../support/testAccounts';
import { generateEmail } from '../support/testClient';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
const inviteOnlyServer = await startTestServer({
  environment: { SIGN_UP: 'invite' },
});

async function getBalance(account) {
  return (await account.call(getCredits)).balance;
}

async function readReferrals(account) {
  return (await account.call(listReferrals)).items;
}

async function createReferredOwner(referrer, options) {
  const { code } = await referrer.call(listReferrals);
  return server.createOwner({
    referralCode: code.toLowerCase(),
    name: 'Bea Buyer',
    ...options,
  });
}

async function requestCredentials({ guest, readNextMail }) {
  const email = generateEmail();
  const message = await readNextMail(email, () =>
    guest.call(requestSignInCode, { email }),
  );
  return { email, code: extractCode(message) };
}

test('a sign-up with the code is listed as pending', async () => {
  const referrer = await server.createOwner();

  await createReferredOwner(referrer);

  expect(await readReferrals(referrer)).toMatchObject([
    { name: 'Bea Buyer', status: 'pending', creditsAwarded: 0 },
  ]);
});

test('acceptance check 10: the referrer gains 100 credits once', async () => {
  const referrer = await server.createOwner();
  const buyer = await createReferredOwner(referrer);

  await buyer.call(createPurchase, buildPurchase());
  await buyer.call(createPurchase, buildPurchase());

  expect(await getBalance(referrer)).toBe(100);
  expect(await readReferrals(referrer)).toMatchObject([
    { status: 'rewarded', creditsAwarded: 100 },
  ]);
});

test('twenty concurrent posts of one receipt credit once and reward once', async () => {
  const referrer = await server.createOwner();
  const buyer = await createReferredOwner(referrer);
  const purchase = buildPurchase();

  await Promise.all(
    Array.from({ length: 20 }, () => buyer.call(createPurchase, purchase)),
  );

  expect(await Promise.all([buyer, referrer].map(getBalance))).toEqual([
    500, 100,
  ]);
});

test('concurrent first purchases reward once', async () => {
  const referrer = await server.createOwner();
  const buyer = await createReferredOwner(referrer);

  await Promise.all(
    Array.from({ length: 5 }, () =>
      buyer.call(createPurchase, buildPurchase()),
    ),
  );

  expect(await Promise.all([buyer, referrer].map(getBalance))).toEqual([
    2500, 100,
  ]);
});

test('a receipt posted three times, then by another account, counts once', async () => {
  const referrer = await server.createOwner();
  const [buyer, otherBuyer] = [
    await createReferredOwner(referrer),
    await createReferredOwner(referrer),
  ];
  const purchase = buildPurchase();

  for (const account of [buyer, buyer, buyer, otherBuyer]) {
    await account.send(createPurchase, purchase);
  }

  expect(
    await Promise.all([buyer, referrer, otherBuyer].map(getBalance)),
  ).toEqual([500, 100, 0]);
});

test('an operator’s grant does not qualify', async () => {
  const referrer = await server.createOwner();

  await createReferredOwner(referrer, { credits: 500 });

  expect(await readReferrals(referrer)).toMatchObject([{ status: 'pending' }]);
});

test('a purchase in a workspace that the referrer belongs to does not qualify', async () => {
  const referrer = await server.createOwner();
  const buyer = await createReferredOwner(referrer);
  await server.createMember(buyer, { email: referrer.user.email });

  await buyer.call(createPurchase, buildPurchase());

  expect(await readReferrals(referrer)).toMatchObject([{ status: 'pending' }]);
});

test('a code given by an existing account is ignored', async () => {
  const referrer = await server.createOwner();
  const { user } = await server.signIn();

  await createReferredOwner(referrer, { email: user.email });

  expect(await readReferrals(referrer)).toEqual([]);
});

describe('the reward', () => {
  test('goes to an owned workspace before one that was joined earlier', async () => {
    const employer = await server.createOwner();
    const { user } = await server.createMember(employer);
    const referrer = await server.createOwner({ email: user.email });

    await (
      await createReferredOwner(referrer)
    ).call(createPurchase, buildPurchase());

    expect(await Promise.all([referrer, employer].map(getBalance))).toEqual([
      100, 0,
    ]);
  });

  test('goes to the first joined workspace of a referrer who owns none', async () => {
    const employers = [await server.createOwner(), await server.createOwner()];
    const referrer = await server.createMember(employers[0]);
    await server.createMember(employers[1], { email: referrer.user.email });

    await (
      await createReferredOwner(referrer)
    ).call(createPurchase, buildPurchase());

    expect(await Promise.all(employers.map(getBalance))).toEqual([100, 0]);
  });

  test('waits until the referrer has a workspace', async () => {
    const account = await server.signIn();
    await (
      await createReferredOwner(account)
    ).call(createPurchase, buildPurchase());
    const referrer = await server.createOwner({ email: account.user.email });

    await server.runScheduledJobs();

    expect(await getBalance(referrer)).toBe(100);
  });
});

describe('an unknown referral code', () => {
  test('is reported by field', async () => {
    const { body } = await server.guest.send(verifySignIn, {
      ...(await requestCredentials(server)),
      referralCode: 'TYPO',
    });

    expect(Object.keys(body.errors)).toEqual(['referralCode']);
  });

  test('does not use up the sign-in code', async () => {
    const credentials = await requestCredentials(server);
    await server.guest.send(verifySignIn, {
      ...credentials,
      referralCode: 'TYPO',
    });

    expect((await server.guest.send(verifySignIn, credentials)).status).toBe(
      200,
    );
  });
});

describe('with SIGN_UP=invite, a code', () => {
  async function signUpConcurrently(signUpCount) {
    const email = generateEmail();
    await createSignUpInvitation(inviteOnlyServer.context, email);
    const referrer = await inviteOnlyServer.signIn({ email });
    const { code: referralCode } = await referrer.call(listReferrals);
    const inputs = [];
    while (inputs.length < signUpCount) {
      inputs.push({
        ...(await requestCredentials(inviteOnlyServer)),
        referralCode,
      });
    }
    const responses = await Promise.all(
      inputs.map(input => inviteOnlyServer.guest.send(verifySignIn, input)),
    );
    return {
      referralCode,
      statuses: responses.map(({ status }) => status).sort(),
    };
  }

  test('admits five people a day', async () => {
    const { statuses } = await signUpConcurrently(7);

    expect(statuses).toEqual([200, 200, 200, 200, 200, 429, 429]);
  });

  test('admits people again the next day', async () => {
    const { referralCode } = await signUpConcurrently(5);

    await inviteOnlyServer.advanceTime(DAY_MS);

    await expect(
      inviteOnlyServer.signIn({ referralCode }),
    ).resolves.toHaveProperty('sessionToken');
  });
});

import { getCredits, listLedgerEntries } from '@worksprig/core/credits';
import { listReferrals } from '@worksprig/core/referrals';
import { generateEmail } from '../server/support/testClient';
import {
  expect,
  expectAccessiblePage,
  getButton,
  getField,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

const BUY_BUTTON = 'Buy 500 credits for £4.99';

test('acceptance check 10: the referrer gains 100 credits once', async ({
  page,
  openDevice,
}) => {
  const referrer = await server.createOwner();
  const { url } = await referrer.call(listReferrals);
  await signInAs(page, generateEmail(), url.split('/app/')[1]);
  await getField(page, 'Your name').fill('Bea Buyer');
  await getField(page, 'Workspace name').fill('Bea’s Bakery');
  await getButton(page, 'Create workspace').click();
  await page.getByRole('button', { name: /^Credits/i }).click();

  for (const expectedBalance of ['1,000', '1,500']) {
    await getButton(page, BUY_BUTTON).click();
    await expect(getText(page, expectedBalance)).toBeVisible();
  }

  const { items } = await referrer.call(listLedgerEntries);
  expect(items.filter(({ reason }) => reason === 'referral')).toMatchObject([
    { delta: 100 },
  ]);
  const referrerPage = await openDevice();
  await signInAs(referrerPage, referrer.user.email, 'referrals');
  await expect(getText(referrerPage, 'Rewarded')).toBeVisible();
  await expectAccessiblePage(referrerPage);
});

test('restore delivers a purchase that never reached the server', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'credits');
  await page.route('**/credits/purchases', route => route.abort());
  await getButton(page, BUY_BUTTON).click();
  await expect(page.getByText(/the credits haven’t arrived yet/)).toBeVisible();
  await page.unrouteAll();
  await page.reload();

  await getButton(page, 'Restore purchases').click();

  await expect(getText(page, '1,000')).toBeVisible();
});

test('a refused purchase charges nothing', async ({ page }) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'credits?billing=refused');
  await expect(getButton(page, BUY_BUTTON)).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, BUY_BUTTON).click();

  await expect(
    getText(page, 'The payment was refused. Nothing was charged.'),
  ).toBeVisible();
  expect((await owner.call(getCredits)).balance).toBe(
    owner.workspace.creditBalance,
  );
});

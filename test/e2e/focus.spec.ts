import { getCredits, listLedgerEntries } from '@worksprig/core/credits';
import { listHabits } from '@worksprig/core/focus';
import { DESKTOP_VIEWPORT } from './support/browser';
import { spendAllCredits } from './support/credits';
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

// A zone in which it is about noon, so that no test crosses midnight.
const hoursAfterNoon = new Date().getUTCHours() - 12;
const timeZone = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon || 1}`;

test.use({ timezoneId: timeZone });

async function openFocus(page, tab) {
  const owner = await server.createOwner({ timeZone });
  await signInAs(page, owner.user.email, `focus?tab=${tab}`);
  return owner;
}

test('acceptance check 5: with 0 credits the coach is blocked, links to the store and writes no ledger entry', async ({
  page,
}) => {
  const owner = await openFocus(page, 'coach');
  await spendAllCredits(owner.workspace);
  const ledgerBefore = await owner.call(listLedgerEntries);

  await getField(page, 'Ask your coach').fill('Any advice?');
  await getButton(page, 'Send').click();

  await expect(getText(page, 'Not enough credits')).toBeVisible();
  expect(await owner.call(listLedgerEntries)).toEqual(ledgerBefore);
  await getButton(page, 'Get credits').click();
  await expect(page).toHaveURL(/\/credits$/);
});

test('acceptance check 9: a habit checked off offline syncs, and its streak increases', async ({
  page,
  context,
}) => {
  const owner = await openFocus(page, 'habits');
  const getServerStreak = async () =>
    (await owner.call(listHabits)).items[0]?.streak;
  await getButton(page, 'Add a habit').click();
  await getField(page, 'Name').fill('Stretch');
  await getButton(page, 'Save').click();
  await getButton(page, 'Stretch, yesterday', 'checkbox').click();
  await expect.poll(getServerStreak).toBe(1);

  await context.setOffline(true);
  await getButton(page, 'Stretch, today', 'checkbox').click();
  await expect(getText(page, '2 days in a row')).toBeVisible();
  expect(await getServerStreak()).toBe(1);

  await context.setOffline(false);
  await expect.poll(getServerStreak).toBe(2);
  await page.reload();
  await expect(getText(page, '2 days in a row')).toBeVisible();
  await expectAccessiblePage(page);
});

test('a timer paused on one device continues and finishes on another', async ({
  page,
  openDevice,
}) => {
  const owner = await openFocus(page, 'timer');
  await getField(page, 'Minutes').fill('ten');
  await getButton(page, 'Start').click();
  await expect(
    getText(page, 'Enter a whole number of minutes from 1 to 180.'),
  ).toBeVisible();
  await getButton(page, '45 min', 'radio').click();
  await getButton(page, 'Start').click();
  await expect(page.getByRole('timer')).toHaveText(/^44:/);
  await getButton(page, 'Pause').click();
  await expect(getText(page, 'Paused')).toBeVisible();
  await expectAccessiblePage(page);

  const desktop = await openDevice({
    viewport: DESKTOP_VIEWPORT,
    timezoneId: timeZone,
  });
  await signInAs(desktop, owner.user.email, 'focus');
  await expect(desktop.getByRole('timer')).toHaveText(
    await page.getByRole('timer').innerText(),
  );
  await getButton(desktop, 'Resume').click();
  await expect(getButton(desktop, 'Pause')).toBeVisible();
  await getButton(desktop, 'Finish').click();

  await expect(getText(desktop, '1 day')).toBeVisible();
});

test('the coach answers, shows the cost and keeps the history', async ({
  page,
}) => {
  const owner = await openFocus(page, 'coach');
  const { balance } = await owner.call(getCredits);

  await getButton(page, 'How was my week?').click();
  await expect(page.getByText(/^1 credit ·/)).toBeVisible();
  await page.reload();

  await expect(page.getByText(/You focused for 0 min/)).toBeVisible();
  expect(await owner.call(getCredits)).toMatchObject({ balance: balance - 1 });
  await expectAccessiblePage(page);
});

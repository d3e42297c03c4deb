import { createSampleEvent } from '../server/calendar/samples';
import {
  createSampleContact,
  createSampleFollowUp,
} from '../server/contacts/samples';
import { DESKTOP_VIEWPORT } from './support/browser';
import {
  expect,
  expectAccessiblePage,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

test('a due follow-up on Home opens its record', async ({ page }) => {
  const owner = await server.createOwner();
  const { id, note } = await createSampleFollowUp(owner, {
    dueAt: '2020-01-01',
  });
  await signInAs(page, owner.user.email);
  await expect(getText(page, '1 of 5 done')).toBeVisible();
  await expectAccessiblePage(page);

  await getText(page, note).click();

  await expect(page).toHaveURL(`${server.url}/app/follow-ups/${id}`);
});

test('Ctrl-K, the arrow keys and Enter open a search result', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await createSampleContact(owner, { firstName: 'Zoë' });
  const event = await createSampleEvent(owner, { title: 'Lunch with Zoë' });
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signInAs(page, owner.user.email, 'analytics');

  // The shortcut's code loads after the first screen.
  await expect(async () => {
    await page.keyboard.press('Control+k');
    await expect(page.getByRole('searchbox')).toBeFocused({ timeout: 1000 });
  }).toPass();
  await page.keyboard.type('zoe');
  await expect(getText(page, event.title)).toBeVisible();
  await expectAccessiblePage(page);
  await page.keyboard.press('ArrowDown');
  await page.keyboard.press('Enter');

  await expect(page).toHaveURL(`${server.url}/app/events/${event.id}`);
});

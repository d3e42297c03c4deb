import { createSampleContact } from '../server/contacts/samples';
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

test('a daily event is added on the grid, moved for one day and ended', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await createSampleContact(owner, { firstName: 'Ada', lastName: 'Byron' });
  const occurrences = page.getByRole('button', { name: /^Morning flow, / });
  await signInAs(page, owner.user.email, 'calendar?view=week&date=2097-06-17');

  await getButton(page, 'Add an event on Mon 17 Jun at 09:00').click();
  await getField(page, 'Title').fill('Morning flow');
  await getButton(page, 'Repeat: Does not repeat').click();
  await getButton(page, 'Every day').click();
  await getButton(page, 'Add contact').click();
  await getButton(page, /Ada Byron/).click();
  await getButton(page, 'Save').click();
  await expect(occurrences).toHaveCount(7);

  await getButton(page, 'Morning flow, Tue 18 Jun, 09:00–10:00').click();
  await getButton(page, 'Edit').click();
  await getField(page, 'Start time').fill('11:30');
  await getButton(page, 'Save').click();
  await expect(
    getText(page, 'Tuesday 18 June 2097, 11:30–12:30'),
  ).toBeVisible();
  await expect(getText(page, 'Ada Byron')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Morning flow, Thu 20 Jun, 09:00–10:00').click();
  await expect(getText(page, 'Every day')).toBeVisible();
  await getButton(page, 'More actions').click();
  await getButton(page, 'Delete this and following').click();
  await getButton(page, 'Delete').click();

  await expect(occurrences).toHaveCount(3);
  await expect(
    getButton(page, 'Morning flow, Tue 18 Jun, 11:30–12:30'),
  ).toBeVisible();
  await page.reload();
  await expect(occurrences).toHaveCount(3);
  await expectAccessiblePage(page);
});

test('a calendar feed works until it is revoked', async ({ page }) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'calendar/feed');

  await getButton(page, 'Create link').click();
  const url = await getText(page, /\.ics$/).innerText();
  expect((await server.guest.request('GET', url)).body).toContain(
    'BEGIN:VCALENDAR',
  );

  await getButton(page, 'Revoke link').click();
  await getButton(page, 'Revoke').click();
  await expect(getButton(page, 'Create link')).toBeVisible();
  expect((await server.guest.request('GET', url)).status).toBe(404);
});

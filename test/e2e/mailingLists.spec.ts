import { createSampleContact } from '../server/contacts/samples';
import { extractLink } from '../server/support/testAccounts';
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

test('an unsubscribed contact rejoins through the form of a new list', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const { email } = await createSampleContact(owner, {
    firstName: 'Nora',
    consent: 'unsubscribed',
  });
  await signInAs(page, owner.user.email, 'mailing-lists');
  await getButton(page, 'Create a list').click();
  await getField(page, 'Name').fill('Monthly news');
  await getField(page, 'Link name').fill(owner.workspace.id);
  await page.getByRole('switch', { name: 'Send a welcome email' }).click();
  await getButton(page, 'Save').click();
  const formUrl = `${server.url}/join/${owner.workspace.id}`;
  await expect(getButton(page, 'Copy link')).toBeVisible();

  const guestPage = await openDevice();
  await guestPage.goto(formUrl);
  await expectAccessiblePage(guestPage);
  await getField(guestPage, 'Email').fill(email);
  await getButton(guestPage, 'Subscribe').click();
  const message = await server.waitForMail(email, /^Confirm/);
  await guestPage.goto(extractLink(message, '/join/confirm/'));
  await getButton(guestPage, 'Yes, subscribe me').click();
  await expect(getText(guestPage, 'You’re subscribed')).toBeVisible();
  await server.waitForMail(email, /^Welcome to Harbour Studio$/);

  await page.reload();
  await expect(getText(page, 'Nora')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Write a campaign').click();
  await expect(getField(page, 'Send to').locator('option:checked')).toHaveText(
    'Monthly news',
  );
});

import { createSampleContact } from '../server/contacts/samples';
import { generateEmail } from '../server/support/testClient';
import { DESKTOP_VIEWPORT } from './support/browser';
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

async function createOwnerWithContact() {
  const owner = await server.createOwner();
  const contact = await createSampleContact(owner, {
    firstName: 'Ada',
    lastName: 'Byron',
  });
  return { email: owner.user.email, contact };
}

test('acceptance check 1: a new workspace has an empty contact list with Add and Import', async ({
  page,
}) => {
  await signInAs(page, generateEmail());
  await getField(page, 'Your name').fill('Maya');
  await getField(page, 'Workspace name').fill('Riverside Yoga');
  await getButton(page, 'Create workspace').click();

  await getButton(page, 'Contacts', 'tab').click();

  await expect(getText(page, 'No contacts yet')).toBeVisible();
  await expect(getButton(page, 'Add')).toBeVisible();
  await expect(getButton(page, 'Import')).toBeVisible();
});

test('a record has a URL, and Back returns to its list', async ({ page }) => {
  const { email, contact } = await createOwnerWithContact();
  await signInAs(page, email, 'contacts');
  await getText(page, 'Ada Byron').click();
  await expect(page).toHaveURL(`${server.url}/app/contacts/${contact.id}`);

  await page.goBack();

  await expect(page.getByRole('searchbox')).toBeVisible();
});

test('a link to a record survives sign-in and a reload', async ({ page }) => {
  const { email, contact } = await createOwnerWithContact();
  await signInAs(page, email, `contacts/${contact.id}`);
  await expect(getText(page, 'Timeline')).toBeVisible();

  await page.reload();

  await expect(getText(page, 'Timeline')).toBeVisible();
});

test('a wide window shows a list beside its detail', async ({ page }) => {
  const { email } = await createOwnerWithContact();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signInAs(page, email);
  await getButton(page.getByRole('navigation'), 'Contacts').click();

  await getText(page, 'Ada Byron').click();

  await expect(getText(page, 'Timeline')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await expectAccessiblePage(page);
});

test('the browser’s Back button asks before discarding a form', async ({
  page,
}) => {
  const { email } = await createOwnerWithContact();
  await signInAs(page, email, 'contacts');
  await getButton(page, 'Add contact').click();
  await getField(page, 'First name').fill('Ben');

  await page.goBack();
  await getButton(page, 'Keep editing').click();

  await expect(getField(page, 'First name')).toHaveValue('Ben');
});

test('an empty list on a wide window has no detail pane', async ({ page }) => {
  const owner = await server.createOwner();
  await page.setViewportSize(DESKTOP_VIEWPORT);

  await signInAs(page, owner.user.email, 'contacts');

  await expect(getText(page, 'No contacts yet')).toBeVisible();
  await expect(getText(page, 'No contact selected')).toBeHidden();
});

test('a list that is not in the sidebar has Back on a wide window', async ({
  page,
}) => {
  const { email } = await createOwnerWithContact();
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signInAs(page, email, 'contacts');
  await getButton(page, 'Mailing lists').click();
  await expect(getText(page, 'No mailing lists yet')).toBeVisible();

  await getButton(page, 'Back').click();

  await expect(getText(page, 'Ada Byron')).toBeVisible();
});

import { getProfile } from '@worksprig/core/accounts';
import { createContact } from '@worksprig/core/contacts';
import { createWorkspace } from '@worksprig/core/workspaces';
import { strFromU8, unzipSync } from 'fflate';
import { readFile } from 'node:fs/promises';
import { extractCode, signInUser } from '../server/support/testAccounts';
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

async function downloadArchive(page, buttonLabel) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonLabel).click();
  return unzipSync(await readFile(await (await download).path()));
}

async function submitConfirmation(page, text) {
  await getField(page, `Type “${text}” to confirm`).fill(text);
  await getButton(page, 'Delete for good').click();
}

test('an owner exports and deletes the workspace, then the account', async ({
  page,
}) => {
  const owner = await server.createOwner();
  const { email } = owner.user;
  await owner.call(createContact, { email: 'ada@example.com' });
  await signInAs(page, email, 'settings/delete-account');
  await expect(getButton(page, 'Delete my account')).toBeDisabled();
  await expectAccessiblePage(page);

  await getButton(page, 'Delete workspace').click();
  await getButton(page, 'Export workspace').click();
  const workspaceArchive = await downloadArchive(page, 'Download ZIP');
  expect(strFromU8(workspaceArchive['contacts/contacts.csv'])).toContain(
    'ada@example.com',
  );
  await getButton(page, 'Delete this workspace').click();
  await submitConfirmation(page, 'Harbour Studio');
  await expect(getText(page, 'Name your workspace')).toBeVisible();
  await server.waitForMail(email, /Harbour Studio has been erased/);

  await getButton(page, 'Delete account').click();
  const accountArchive = await downloadArchive(page, 'Download my data');
  expect(strFromU8(accountArchive['profile.json'])).toContain(email);
  await submitConfirmation(page, 'DELETE');
  await expect(getButton(page, 'Email me a code')).toBeVisible();
  await server.waitForMail(email, /account has been erased/);
});

test('deleting one of two workspaces opens the Home of the other', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await owner.call(createWorkspace, {
    name: 'Kiln House',
    timeZone: 'Europe/London',
  });
  await signInAs(page, owner.user.email, 'settings/delete-workspace');

  await getButton(page, 'Delete this workspace').click();
  await submitConfirmation(page, 'Harbour Studio');

  await expect(page.getByText(/^Kiln House · /)).toBeVisible();
  await expect(page).toHaveURL(/\/app\/home/);
});

test('the hosted page deletes an account with an emailed code', async ({
  page,
}) => {
  const account = await signInUser(server);
  const { email } = account.user;
  await page.goto(`${server.url}/delete-account`);
  await expectAccessiblePage(page);

  await getField(page, 'Email').fill(email);
  const message = await server.readNextMail(email, () =>
    getButton(page, 'Email me a code').click(),
  );
  await getField(page, 'Code').fill(extractCode(message));
  await getField(page, 'Type “DELETE” to confirm').fill('DELETE');
  await expectAccessiblePage(page);
  await getButton(page, 'Delete my account for good').click();

  await expect(getText(page, 'Your account is deleted')).toBeVisible();
  expect((await account.send(getProfile)).status).toBe(401);
});

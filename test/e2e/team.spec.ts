import { getProfile } from '@worksprig/core/accounts';
import { listContacts } from '@worksprig/core/contacts';
import {
  acceptInvitation,
  createInvitation,
  listMembers,
  transferOwnership,
} from '@worksprig/core/workspaces';
import { extractLink } from '../server/support/testAccounts';
import { createTestClient, generateEmail } from '../server/support/testClient';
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

/** An owner of Harbour Studio who is also a member of Kiln House. */
async function createUserOfTwoWorkspaces() {
  const account = await server.createOwner();
  const otherOwner = await server.createOwner({
    name: 'Hana Sato',
    workspace: { name: 'Kiln House' },
  });
  const { id } = await otherOwner.call(createInvitation, {
    email: account.user.email,
  });
  await account.call(acceptInvitation, { id });
  return { user: account.user, otherOwner };
}

function getHomeSubtitle(page, workspaceName) {
  return page.getByText(new RegExp(`^${workspaceName} · `));
}

test('an invitation leads from the mail to membership', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const email = generateEmail();
  await signInAs(page, owner.user.email, 'settings/members');
  await getButton(page, 'Invite a member').click();
  await getField(page, 'Email').fill(email);
  await getButton(page, 'Send invitation').click();
  const link = extractLink(
    await server.waitForMail(email, /invited you/),
    '/app/',
  );

  const inviteePage = await openDevice();
  await signInAs(inviteePage, email, link.split('/app/')[1]);
  await getField(inviteePage, 'Your name').fill('Imani Cole');
  await getButton(inviteePage, 'Join workspace').click();

  await expect(getHomeSubtitle(inviteePage, 'Harbour Studio')).toBeVisible();
  expect((await owner.call(listMembers)).items[1]).toMatchObject({
    name: 'Imani Cole',
    role: 'member',
  });
});

test('a mailed link opens in its workspace while another is active', async ({
  page,
}) => {
  const { user, otherOwner } = await createUserOfTwoWorkspaces();
  await signInAs(page, user.email);
  await expect(getHomeSubtitle(page, 'Harbour Studio')).toBeVisible();
  await otherOwner.call(transferOwnership, { id: user.id });

  await page.goto(
    extractLink(await server.waitForMail(user.email, /You now own/), '/app/'),
  );

  await expect(getText(page, 'Hana Sato')).toBeVisible();
  await expectAccessiblePage(page);
});

test('a polled notification is shown by the browser, and opens its record', async ({
  page,
}) => {
  const { user, otherOwner } = await createUserOfTwoWorkspaces();
  await page.clock.install();
  // Headless Chromium displays no notification that a test could click.
  await page.addInitScript(() => {
    window.Notification = class {
      static permission = 'granted';
      constructor(title) {
        window.lastNotification = Object.assign(this, { title });
      }
    };
  });
  const firstPoll = page.waitForResponse(/\/notifications\?/, { timeout: 0 });
  await signInAs(page, user.email);
  await firstPoll;
  await otherOwner.call(transferOwnership, { id: user.id });

  await page.clock.fastForward(20_000);
  await expect
    .poll(() => page.evaluate(() => window.lastNotification?.title))
    .toBe('You now own Kiln House');
  await page.evaluate(() => window.lastNotification.onclick());

  await expect(getText(page, 'Hana Sato')).toBeVisible();
});

test('leaving a workspace returns to the user’s own', async ({ page }) => {
  const { user, otherOwner } = await createUserOfTwoWorkspaces();
  await signInAs(
    page,
    user.email,
    `settings/members?workspace=${otherOwner.workspace.id}`,
  );

  await getButton(page, 'Leave workspace').click();
  await getButton(page, 'Leave').click();

  await expect(getHomeSubtitle(page, 'Harbour Studio')).toBeVisible();
});

test('a new workspace opens, and stays selected after a reload', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'workspaces');
  await getButton(page, 'New workspace').click();
  await getField(page, 'Workspace name').fill('Pop-up Shop');
  await getButton(page, 'Create workspace').click();
  await expect(getHomeSubtitle(page, 'Pop-up Shop')).toBeVisible();

  await page.reload();

  await expect(getHomeSubtitle(page, 'Pop-up Shop')).toBeVisible();
});

test('a passkey from Chromium’s virtual authenticator signs in', async ({
  page,
}) => {
  const owner = await server.createOwner();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  await signInAs(page, owner.user.email, 'settings');
  await getText(page, 'Passkeys and devices').click();
  await getButton(page, 'Add a passkey').click();
  await expect(getText(page, 'Never used')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Sign out').click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await getButton(page, 'Use a passkey').click();

  await expect(getText(page, owner.user.email)).toBeVisible();
  await expectAccessiblePage(page);
});

test('another device is signed out from the list', async ({ page }) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'settings/security');

  await getButton(page, 'Sign out Unknown device').click();
  await getButton(page, 'Sign out').click();

  await expect(getText(page, 'Device signed out')).toBeVisible();
  expect((await owner.send(getProfile)).status).toBe(401);
});

test('acceptance check 11: calls with a revoked key get 401', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'settings/api-keys');
  await getButton(page, 'Create a key').click();
  await getField(page, 'Label').fill('Website');
  await getButton(page, 'Create key').click();
  const secret = await page.getByText(/^worksprig_[\w-]{43}$/).innerText();
  const keyClient = createTestClient(server.url, {
    Authorization: `Bearer ${secret}`,
  });
  await getButton(page, 'Done').click();
  await expectAccessiblePage(page);
  expect((await keyClient.send(listContacts)).status).toBe(200);

  await getButton(page, 'Revoke Website').click();
  await getButton(page, 'Revoke').click();

  await expect(getText(page, 'Revoked')).toBeVisible();
  expect((await keyClient.send(listContacts)).status).toBe(401);
});

test('the API reference leads to a resource’s operations', async ({ page }) => {
  await page.goto(`${server.url}/api-reference`);

  await page.getByRole('link', { name: /^Contacts/ }).click();

  await expect(
    page.getByRole('heading', { name: 'POST /contacts/tags' }),
  ).toBeVisible();
  await expectAccessiblePage(page);
});

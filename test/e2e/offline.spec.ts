import { listContacts, updateContact } from '@worksprig/core/contacts';
import { createSampleContact } from '../server/contacts/samples';
import { CHROMIUM_LAUNCH_OPTIONS } from './support/browser';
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

test.use({ serviceWorkers: 'allow' });

async function openInstalledApp(page) {
  const owner = await server.createOwner();
  const contact = await createSampleContact(owner, {
    email: 'tom@example.com',
    firstName: 'Tom',
  });
  await signInAs(page, owner.user.email, 'contacts');
  await expect(getText(page, 'Tom')).toBeVisible();
  await expect
    .poll(
      () => page.evaluate(() => navigator.serviceWorker.controller?.state),
      { timeout: 60_000 },
    )
    .toBe('activated');
  return { owner, contact };
}

async function addContact(page, email, firstName) {
  await getButton(page, 'Add contact').click();
  await getField(page, 'Email').fill(email);
  await getField(page, 'First name').fill(firstName);
  await getButton(page, 'Save').click();
  await expect(getText(page, firstName)).toBeVisible();
}

async function renameContact(page, firstName, newFirstName) {
  await getText(page, firstName).click();
  await getButton(page, 'Edit').click();
  await getField(page, 'First name').fill(newFirstName);
  await getButton(page, 'Save').click();
  await expect(getButton(page, newFirstName, 'heading')).toBeVisible();
  await getButton(page, 'Back').click();
}

async function listFirstNames(owner) {
  return (await owner.call(listContacts)).items.map(
    contact => contact.firstName,
  );
}

test('offline edits survive a reload, and each reaches the server once', async ({
  page,
  context,
}) => {
  const { owner } = await openInstalledApp(page);
  const writeMethods = [];
  page.on('response', response => {
    const method = response.request().method();
    if (method !== 'GET' && response.url().includes('/contacts')) {
      writeMethods.push(method);
    }
  });

  await context.setOffline(true);
  await addContact(page, 'ada@example.com', 'Ada');
  await renameContact(page, 'Ada', 'Adah');
  await renameContact(page, 'Tom', 'Thomas');
  await expect(page).toHaveURL(/\/contacts$/);
  await page.reload();
  await expect(
    getText(page, 'Offline. 3 changes will sync when you reconnect.'),
  ).toBeVisible();
  await expect(getText(page, 'Adah')).toBeVisible();
  await context.setOffline(false);

  await getButton(page, 'Home', 'tab').click();
  await expect(getText(page, 'All changes synced')).toBeVisible();
  expect(await listFirstNames(owner)).toEqual(['Adah', 'Thomas']);
  expect(writeMethods).toEqual(['POST', 'PATCH', 'PATCH']);
});

test('with only our server unreachable, the list opens and a rejected edit can be fixed later', async ({
  page,
}) => {
  const { owner } = await openInstalledApp(page);
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await page.reload();
  await expect(
    getText(page, 'Offline. Showing what’s saved on this device.'),
  ).toBeVisible();
  await expect(getText(page, 'Tom')).toBeVisible();
  await addContact(page, 'tom@example.com', 'Tommy');
  await page.unrouteAll();

  await getText(page, '1 change couldn’t sync. Review now.').click();
  await expect(
    getText(page, 'Another contact already has this email address.'),
  ).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Fix').click();
  await getField(page, 'Email').fill('tommy@example.com');
  await getButton(page, 'Save and retry').click();

  await expect(getText(page, 'All changes synced')).toBeVisible();
  expect(await listFirstNames(owner)).toEqual(['Tommy', 'Tom']);
});

test('a change from another device appears on return to the list', async ({
  page,
}) => {
  const { owner, contact } = await openInstalledApp(page);
  await getButton(page, 'Home', 'tab').click();

  await owner.call(updateContact, { id: contact.id, firstName: 'Thomas' });
  await getButton(page, 'Contacts', 'tab').click();

  await expect(getText(page, 'Thomas')).toBeVisible();
});

test('a new service worker makes the app offer a reload', async ({ page }) => {
  await openInstalledApp(page);

  // The browser treats another script URL in the same scope as a new version.
  await page.evaluate(() =>
    navigator.serviceWorker
      .register('/app/sw.js?version=2')
      .then(() => undefined),
  );
  await expect(getText(page, 'A new version is ready')).toBeVisible();
  await Promise.all([
    page.waitForEvent('load'),
    getButton(page, 'Reload').click(),
  ]);

  expect(
    await page.evaluate(() => navigator.serviceWorker.controller.scriptURL),
  ).toContain('version=2');
});

test('Chromium finds the web app installable', async ({
  playwright,
}, testInfo) => {
  // A private context is never installable.
  const context = await playwright.chromium.launchPersistentContext(
    testInfo.outputPath('profile'),
    CHROMIUM_LAUNCH_OPTIONS,
  );
  const page = await context.newPage();
  await page.goto(`${server.url}/app/`);
  const devTools = await context.newCDPSession(page);

  const { installabilityErrors } = await devTools.send(
    'Page.getInstallabilityErrors',
  );
  const manifest = await devTools.send('Page.getAppManifest');
  await context.close();

  expect(installabilityErrors).toEqual([]);
  expect(JSON.parse(manifest.data)).toMatchObject({
    name: 'Worksprig',
    start_url: '/app/',
    display: 'standalone',
  });
});

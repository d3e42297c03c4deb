import { readFile } from 'node:fs/promises';
import { readContacts } from '../server/contactImports/samples';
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

const CSV = [
  'Name;E-Mail;Firma;Opt-in date',
  'Zoé Lefèvre;zoe@example.com;Acme;01/02/2024',
  'Omar Haddad;omar@example.com;;03/02/2024',
  'Nobody;not-an-address;;',
].join('\r\n');

async function chooseFile(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer });
}

test('a file is mapped, imported and found again with its skipped rows', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await createSampleContact(owner, {
    email: 'omar@example.com',
    consent: 'unsubscribed',
  });
  await signInAs(page, owner.user.email, 'contact-imports');
  await chooseFile(page, Buffer.from(CSV));
  await expect(
    getText(page, '3 rows: 1 new · 1 to update · 1 to skip'),
  ).toBeVisible();
  await expectAccessiblePage(page);

  await getField(page, 'Consent source').fill('Spring fair');
  await getButton(page, 'Opted in', 'radio').click();
  await getField(page, 'Import Firma as').selectOption('New custom field');
  await getButton(page, 'Start import').click();
  await expect(page.getByRole('alert')).toContainText('01/02/2024');
  await getButton(page, 'Day first', 'radio').click();
  await getButton(page, 'Start import').click();
  await expect(getText(page, '1 opt-out was kept')).toBeVisible();
  await getButton(page, 'View contacts').click();
  await expect(getText(page, 'Zoé Lefèvre')).toBeVisible();
  expect(await readContacts(owner)).toMatchObject([
    { lastName: 'Haddad', consent: 'unsubscribed' },
    {
      consent: 'opted_in',
      consentAt: '2024-02-01T00:00:00.000Z',
      customFields: { Firma: 'Acme' },
    },
  ]);

  await page.goto(`${server.url}/app/contact-imports`);
  await getText(page, 'list.csv').click();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download skipped rows').click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    '4,Invalid email address,Nobody,not-an-address',
  );
});

test('the encoding is asked for, and can be changed in the preview', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'contact-imports');
  await chooseFile(page, Buffer.from(CSV, 'latin1'));
  await expect(page.getByRole('alert')).toContainText('UTF-8');

  await getField(page, 'Text encoding').selectOption('windows-1250');
  await getButton(page, 'Read again').click();
  await expect(getText(page, 'Zoé Lefčvre')).toBeVisible();
  await getField(page, 'Text encoding').selectOption('windows-1252');

  await expect(getText(page, 'Zoé Lefèvre')).toBeVisible();
});

test('an edited draft is deleted after one question', async ({ page }) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'contact-imports');
  await chooseFile(page, Buffer.from(CSV));
  await getField(page, 'Consent source').fill('Spring fair');

  await getButton(page, 'Delete import').click();
  await getButton(page, 'Delete').click();

  await expect(getButton(page, 'Choose a file')).toBeVisible();
  await expect(getText(page, 'list.csv')).toBeHidden();
});

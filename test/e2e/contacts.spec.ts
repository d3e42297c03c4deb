import { readFile } from 'node:fs/promises';
import { countContacts, listContacts } from '@worksprig/core/contacts';
import { createSampleContact, OPTED_IN } from '../server/contacts/samples';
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

async function openContacts(page, extraContactCount = 0) {
  const owner = await server.createOwner();
  for (let index = 0; index < extraContactCount; index++) {
    await createSampleContact(owner, { lastName: 'Extra' });
  }
  await createSampleContact(owner, {
    email: 'ada@example.com',
    firstName: 'Ada',
    tags: ['vip'],
    ...OPTED_IN,
  });
  await createSampleContact(owner, {
    email: 'byron@example.com',
    lastName: 'Byron',
    tags: ['vip'],
  });
  await createSampleContact(owner, {
    email: 'tom@example.com',
    firstName: 'Tom',
  });
  await signInAs(page, owner.user.email, 'contacts');
  return owner;
}

test('a segment is built with a live count, filters the list and is exported', async ({
  page,
}) => {
  await openContacts(page);
  await getButton(page, 'Segments').click();
  await getButton(page, 'Create a segment').click();
  await getField(page, 'Name').fill('Regulars');
  await getButton(page, 'Add a rule').click();
  await getButton(page, 'Rule 1 value', 'combobox').selectOption('vip');
  await expect(getText(page, '2 matching · 1 mailable')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Save').click();
  await expect(getText(page, 'Has the tag vip')).toBeVisible();
  await getButton(page, 'Back').click();

  await getButton(page, 'Segment').click();
  await getButton(page, 'Regulars').click();
  await expect(getText(page, 'Tom')).toBeHidden();
  await getButton(page, 'Select or export contacts').click();
  await getButton(page, 'Export as CSV').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export').click(),
  ]);

  const csv = await readFile(await download.path(), 'utf8');
  expect(csv.match(/\w+@example\.com/g)).toEqual([
    'byron@example.com',
    'ada@example.com',
  ]);
});

test('Select all deletes every match, also on pages that are not loaded', async ({
  page,
}) => {
  const owner = await openContacts(page, 55);
  await getField(page, 'Search name, email or phone').fill('extra');
  await expect(getText(page, 'Follow-ups')).toBeHidden();
  await expect(getText(page, 'Extra')).toBeVisible();
  await expect(getText(page, 'Tom')).toBeHidden();
  await getButton(page, 'Select or export contacts').click();
  await getButton(page, 'Select contacts').click();

  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await expect(getText(page, 'Delete 55 contacts?')).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(getText(page, 'Nobody matches')).toBeVisible();
  expect((await owner.call(countContacts)).total).toBe(3);
});

test.describe('on a desktop', () => {
  test.use({ viewport: DESKTOP_VIEWPORT });

  test('a merge carries a custom field and a follow-up to the kept contact', async ({
    page,
  }) => {
    const owner = await openContacts(page);
    await getText(page, 'Byron').click();
    await getButton(page, 'Follow up').click();
    await getField(page, 'Note').fill('Send the quote');
    await getButton(page, 'Save').click();
    await getButton(page, 'Edit').click();
    await getButton(page, 'Add a field').click();
    await getField(page, 'Field name').fill('Ref. no.');
    await getButton(page, 'Add field').click();
    await getField(page, 'Ref. no.').fill('A-17');
    await getButton(page, 'Save').click();
    await expect(getText(page, 'A-17')).toBeVisible();

    await getText(page, 'Ada').click();
    await getButton(page, 'More actions').click();
    await getButton(page, 'Merge with a duplicate').click();
    await page.getByRole('dialog').getByText('Byron', { exact: true }).click();
    await getButton(page, 'Merge').click();

    await expect(getButton(page, 'Ada Byron', 'heading')).toBeVisible();
    await expect(getText(page, 'Send the quote')).toBeVisible();
    await expectAccessiblePage(page);
    expect(
      (await owner.call(listContacts, { tag: 'vip' })).items,
    ).toMatchObject([
      { email: 'ada@example.com', customFields: { 'Ref. no.': 'A-17' } },
    ]);
  });
});

import { sendCampaign } from '@worksprig/core/campaigns';
import { createSegment } from '@worksprig/core/contacts';
import { createSampleCampaign } from '../server/campaigns/samples';
import { createSampleContact, OPTED_IN } from '../server/contacts/samples';
import { createImageBytes } from '../server/files/samples';
import { extractLink } from '../server/support/testAccounts';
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

async function createOwnerWithReader(options) {
  const owner = await server.createOwner(options);
  const reader = await createSampleContact(owner, {
    firstName: 'Ada',
    lastName: 'Byron',
    ...OPTED_IN,
  });
  return { owner, reader };
}

test('acceptance check 2: only the opted-in contact is counted, mailed and charged', async ({
  page,
}) => {
  const { owner, reader } = await createOwnerWithReader({
    workspace: { postalAddress: '' },
  });
  const unknownContact = await createSampleContact(owner);
  await owner.call(createSegment, { name: 'Students' });
  await signInAs(page, owner.user.email, 'campaigns');

  await getButton(page, 'Write a campaign').click();
  await getButton(page, 'Plain letter').click();
  await getField(page, 'Send to').selectOption('Students');
  await getField(page, 'Subject').fill('Spring timetable');
  await expectAccessiblePage(page);
  await getButton(page, 'Review and send').click();
  await getField(page, 'Postal address').fill('3 Dock Road, Hull');
  await getButton(page, 'Send to 1 person').click();

  await expect(getButton(page, 'Delivered: 1')).toBeVisible();
  await expect(getText(page, /To “Students” · .* · 1 credit$/)).toBeVisible();
  const message = await server.waitForMail(reader.email, /Spring timetable/);
  expect(message.text).toMatch(/Hi Ada,.*3 Dock Road, Hull/s);
  expect(await server.readMail(unknownContact.email)).toEqual([]);
});

test('acceptance check 3: an unsubscribe shows in the report and on the contact', async ({
  page,
}) => {
  const { owner, reader } = await createOwnerWithReader();
  const { id } = await createSampleCampaign(owner);
  const message = await server.readNextMail(reader.email, () =>
    owner.call(sendCampaign, { id }),
  );

  await page.goto(extractLink(message, '/unsubscribe/'));
  await getButton(page, 'Unsubscribe').click();
  await expect(getText(page, 'You’re unsubscribed')).toBeVisible();

  await signInAs(page, owner.user.email, `campaigns/${id}`);
  await expect(getText(page, 'Opens by hour')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Unsubscribed: 1').click();
  await getText(page, 'Ada Byron').click();
  await expect(getText(page, 'Unsubscribe link')).toBeVisible();
  await expect(getText(page, 'Unsubscribed')).toBeVisible();
});

test('edits reach the preview beside the editor, and a test mail', async ({
  page,
}) => {
  const { owner } = await createOwnerWithReader();
  const { id } = await createSampleCampaign(owner);
  const preview = page.frameLocator('iframe[title="Email preview"]');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await signInAs(page, owner.user.email, `campaigns/${id}/edit`);

  await getButton(page, 'Add text').click();
  await getField(page, 'Text').pressSequentially('Doors open ');
  await getButton(page, 'Bold').click();
  await expect(getField(page, 'Text')).toBeFocused();
  await page.keyboard.type('Friday');
  await expect(preview.locator('strong')).toHaveText('Friday');

  await getButton(page, 'Add image').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose image').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'studio.png',
    mimeType: 'image/png',
    buffer: await createImageBytes(),
  });
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 400);

  await getButton(page, 'View as').click();
  await getText(page, 'Ada Byron').click();
  await expect(preview.getByText('Hi Ada')).toBeVisible();

  await getButton(page, 'Send a test').click();
  await getButton(page, 'Send test').click();
  const message = await server.waitForMail(owner.user.email, /^\[Test\]/);
  expect(message.text).toContain('Hi Ada\n\nDoors open Friday');
});

test('a campaign is scheduled and unscheduled', async ({ page }) => {
  const { owner } = await createOwnerWithReader();
  const { id } = await createSampleCampaign(owner);
  await signInAs(page, owner.user.email, `campaigns/${id}`);

  await getButton(page, 'Review and send').click();
  await getButton(page, 'Later', 'radio').click();
  await getButton(page, 'Schedule').click();
  await expect(getText(page, /^Sends on .* at 09:00/)).toBeVisible();

  await getButton(page, 'Unschedule').click();
  await expect(getText(page, 'Draft')).toBeVisible();
});

import {
  createSiteTheme,
  getSite,
  saveSitePage,
  SITE_THEME_NAMES,
} from '@worksprig/core/sites';
import { createSamplePage } from '../server/booking/samples';
import { createSampleMailingList } from '../server/mailingLists/samples';
import {
  createPublishedSite,
  uploadImage,
  VISITOR_USER_AGENT,
} from '../server/sites/samples';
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

async function writeHeading(page, text) {
  await getButton(page, 'Add heading').click();
  await getField(page, 'Heading text').fill(text);
  await getButton(page, 'Back').click();
}

test('a member builds three pages, previews them and publishes', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'sites');
  await getButton(page, 'Create a site').click();
  await getField(page, 'Link name').fill(owner.workspace.id);
  await getButton(page, 'Journal', 'radio').click();
  await expectAccessiblePage(page);
  await getButton(page, 'Create site').click();

  await getButton(page, /^Home.*blocks/).click();
  await writeHeading(page, 'Open all week');
  await getButton(page, /^About.*blocks/).click();
  await writeHeading(page, 'Meet the team');
  await getButton(page, 'Add a page').click();
  await getField(page, 'Title').fill('Prices');
  await getButton(page, 'Add page').click();
  await writeHeading(page, 'From ten pounds');
  await expect(getText(page, '/prices · 1 block')).toBeVisible();
  await expectAccessiblePage(page);

  await getButton(page, 'Preview').click();
  const preview = page.getByTitle('Site preview').contentFrame();
  await expect(preview.getByText('Open all week')).toBeVisible();
  await preview.getByRole('link', { name: 'About' }).click();
  await expect(preview.getByText('Meet the team')).toBeVisible();
  await getButton(page, 'Publish').click();
  await expect(getText(page, 'Live and up to date')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();

  const guestPage = await openDevice();
  await guestPage.goto(`${server.url}/s/${owner.workspace.id}`);
  await getButton(guestPage, 'Prices', 'link').click();
  await expect(getText(guestPage, 'From ten pounds')).toBeVisible();
});

test('a conflicting edit stays in the draft, and a version restores it', async ({
  page,
}) => {
  const owner = await server.createOwner();
  const { id, url, pages } = await createPublishedSite(owner);
  await signInAs(page, owner.user.email, `sites/${id}`);
  await getButton(page, /^Home.*blocks/).click();
  await getButton(page, 'Edit hero').click();
  // An invalid link holds the autosave back until the other device has saved.
  await getField(page, 'Button link').fill('ht');
  await getField(page, 'Headline').fill('My headline');
  await owner.call(saveSitePage, { id, path: '/about', title: 'Team' });
  await getButton(page, 'Link to About').click();

  await getButton(page, 'Keep mine').click();
  await expect(getText(page, 'Saved · Unpublished changes')).toBeVisible();
  await expectAccessiblePage(page);
  expect((await owner.call(getSite, { id })).pages[0].blocks[0].heading).toBe(
    'My headline',
  );
  expect((await server.guest.request('GET', url)).body).not.toContain(
    'My headline',
  );

  await getButton(page, 'Back').click();
  await getButton(page, /^Versions/).click();
  await expect(getText(page, 'Draft backup')).toBeVisible();
  await getButton(page, /^Version 1/).click();
  await getButton(page, 'Restore').click();
  await expect(getText(page, 'Live and up to date')).toBeVisible();
  expect((await owner.call(getSite, { id })).pages).toEqual(pages);
});

test('a guest’s views are charted, and their enquiry is in Contacts', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const { id, url } = await createPublishedSite(owner);
  const guestPage = await openDevice({ userAgent: VISITOR_USER_AGENT });
  await guestPage.goto(url);
  await getButton(guestPage, 'Get in touch', 'link').click();
  await getField(guestPage, 'Name').fill('Nora Quinn');
  await getField(guestPage, 'Email').fill('nora@example.com');
  await getField(guestPage, 'Message').fill('Are you open on Sundays?');
  await getButton(guestPage, 'Send message').click();
  await expect(guestPage.getByRole('status')).toContainText('Thank you');

  await signInAs(page, owner.user.email, 'contacts');
  await getText(page, 'Nora Quinn').click();
  await expect(
    getText(page, 'Enquired: “Are you open on Sundays?”'),
  ).toBeVisible();

  await page.goto(`${server.url}/app/sites/${id}/analytics`);
  await expect(page.getByLabel(/^Views per day\./)).toBeVisible();
  await expect(
    page.getByLabel(/^Top pages\. Home\D+1, Contact\D+1$/),
  ).toBeVisible();
  await expectAccessiblePage(page);
});

for (const themeName of SITE_THEME_NAMES) {
  test(`the ${themeName} theme is accessible and fits narrow and wide windows`, async ({
    page,
  }) => {
    const owner = await server.createOwner();
    const image = { fileId: (await uploadImage(owner)).id, alt: 'The studio' };
    const blocks = [
      {
        type: 'hero',
        heading: 'Physiotherapy appointments',
        text: 'By the harbour.',
        label: 'About us',
        url: '/about',
        ...image,
      },
      { type: 'heading', text: 'What we do' },
      {
        type: 'text',
        text: 'Read [our guide](https://example.com).\n- One\n- Two',
      },
      { type: 'image', url: '/about', ...image },
      { type: 'button', label: 'Call us', url: 'tel:01174960123' },
      { type: 'cards', cards: [{ title: 'Massage', text: 'One hour' }] },
      { type: 'gallery', images: [image, image, image] },
      { type: 'divider' },
      { type: 'booking', bookingPageId: (await createSamplePage(owner)).id },
      {
        type: 'mailingList',
        mailingListId: (await createSampleMailingList(owner)).id,
      },
      { type: 'enquiry', text: 'We reply within a day.' },
    ];
    const { url } = await createPublishedSite(owner, {
      theme: { ...createSiteTheme(themeName), logoFileId: image.fileId },
      pages: [{ path: '/', blocks }, { path: '/about' }],
    });
    await page.goto(url);

    for (const viewport of [{ width: 320, height: 640 }, DESKTOP_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await expectAccessiblePage(page);
      expect(
        await page.locator('html').evaluate(root => root.scrollWidth),
      ).toBe(viewport.width);
    }
  });
}

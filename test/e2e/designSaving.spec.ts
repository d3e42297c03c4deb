import { getDesign, listDesigns, updateDesign } from '@worksprig/core/designs';
import sharp from 'sharp';
import { readPixel } from '../server/designs/pictures';
import { createSampleDesign } from '../server/designs/samples';
import { createImageBytes } from '../server/files/samples';
import { DESKTOP_VIEWPORT } from './support/browser';
import {
  addShape,
  captureSlide,
  downloadFromExportSheet,
  pickImage,
  readSavedDesign,
} from './support/designCanvas';
import {
  expect,
  getButton,
  getText,
  server,
  signInAs,
  test,
} from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const EXPECTED_DESIGNS = {
  'Keep mine': {
    'Bake sale': ['star'],
    'Bake sale (their version)': ['ellipse'],
  },
  'Take theirs': {
    'Bake sale': ['ellipse'],
    'Bake sale (my version)': ['star'],
  },
};

async function openVersionThree(page) {
  const owner = await server.createOwner();
  const { id } = await createSampleDesign(owner);
  await owner.call(updateDesign, { id, version: 1 });
  await owner.call(updateDesign, { id, version: 2 });
  await signInAs(page, owner.user.email, `designs/${id}`);
  await expect(getText(page, 'Saved')).toBeVisible();
  return { owner, id };
}

async function listLayerTypesByTitle(owner) {
  const { items } = await owner.call(listDesigns);
  return Object.fromEntries(
    items.map(({ title, firstSlide }) => [
      title,
      firstSlide.layers.map(layer => layer.type),
    ]),
  );
}

for (const isOffline of [false, true]) {
  for (const [answer, expectedDesigns] of Object.entries(EXPECTED_DESIGNS)) {
    test(`acceptance check 8: ${isOffline ? 'a queued offline' : 'a'} save of version 3 conflicts with version 4, and ${answer} loses neither`, async ({
      page,
      context,
      openDevice,
    }) => {
      const { owner, id } = await openVersionThree(page);
      const webPage = await openDevice({ viewport: DESKTOP_VIEWPORT });
      await signInAs(webPage, owner.user.email, `designs/${id}`);
      await context.setOffline(isOffline);
      await addShape(webPage, 'Ellipse');
      expect((await readSavedDesign(webPage, owner)).version).toBe(4);

      await addShape(page, 'Star');
      await expect(
        page
          .getByText(
            isOffline ? /1 change will sync/ : /1 change couldn’t sync/,
          )
          .last(),
      ).toBeVisible();
      await context.setOffline(false);
      await expect(
        page.getByRole('group', { name: 'Mine' }).locator('path'),
      ).toBeVisible();
      await expect(
        page.getByRole('group', { name: 'Theirs' }).locator('path'),
      ).toBeVisible();
      await getButton(page, answer).click();

      await expect
        .poll(() => listLayerTypesByTitle(owner))
        .toEqual(expectedDesigns);
      await addShape(page, 'Line');
      const { slides } = await readSavedDesign(page, owner);
      expect(slides[0].layers.map(layer => layer.type)).toEqual([
        ...expectedDesigns['Bake sale'],
        'line',
      ]);
    });
  }
}

test('an image picked offline shows after a reload, then syncs', async ({
  page,
}) => {
  const { owner } = await openVersionThree(page);
  await page.route(
    url => !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await pickImage(page, await createImageBytes({ color: '#FF0000' }));
  await expect
    .poll(() => page.evaluate('JSON.stringify(localStorage)'))
    .toContain('aspectRatio');

  await page.reload();
  await expect
    .poll(async () => readPixel(await captureSlide(page), 175, 116))
    .toEqual([255, 0, 0]);
  await page.unrouteAll();

  await readSavedDesign(page, owner);
  expect(
    await readPixel(await downloadFromExportSheet(page, 'PNG image'), 300, 200),
  ).toEqual([255, 0, 0]);
});

test('a truncated photo is refused, and the design stays as it was', async ({
  page,
}) => {
  const { owner, id } = await openVersionThree(page);
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const photo = await sharp({
    create: { width: 400, height: 400, channels: 3, noise },
  })
    .jpeg()
    .toBuffer();

  await pickImage(page, photo.subarray(0, photo.length / 2));

  await expect(page.getByText(/damaged/)).toBeVisible();
  expect(await owner.call(getDesign, { id })).toMatchObject({
    version: 3,
    slides: [{ layers: [] }],
  });
});

import { readFile } from 'node:fs/promises';
import { createDesign } from '@worksprig/core/designs';
import { unzipSync } from 'fflate';
import { drawPng } from '../server/sites/samples';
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

test('a guest opens a new press kit and downloads its logo and design', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const slug = owner.workspace.id;
  await owner.call(createDesign, {
    title: 'Launch poster',
    kind: 'graphic',
    width: 400,
    height: 400,
  });
  await signInAs(page, owner.user.email, 'press-kits');
  await getButton(page, 'Create a press kit').click();
  await getField(page, 'Link name').fill(slug);
  await getField(page, 'Bio').fill('A studio by the water.');
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Add logo').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'logo.png',
    mimeType: 'image/png',
    buffer: await drawPng(),
  });
  await expect(getButton(page, 'Remove logo 1')).toBeVisible();
  await getButton(page, 'Use a design').click();
  await getText(page, 'Launch poster').click();
  await expect(getButton(page, 'Remove image 1')).toBeVisible();
  await expectAccessiblePage(page);
  await getButton(page, 'Save').click();
  await expect(getButton(page, 'Copy link')).toBeVisible();

  const guestPage = await openDevice();
  await guestPage.goto(`${server.url}/press/${slug}`);
  await expect(getText(guestPage, 'A studio by the water.')).toBeVisible();
  await expectAccessiblePage(guestPage);
  const download = guestPage.waitForEvent('download');
  await getButton(guestPage, /^Download all/, 'link').click();

  const archive = await readFile(await (await download).path());
  expect(Object.keys(unzipSync(archive))).toEqual([
    `${slug}-logo-1.png`,
    `${slug}-image-1.png`,
  ]);
});

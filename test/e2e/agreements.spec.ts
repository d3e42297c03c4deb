import { readFile } from 'node:fs/promises';
import { getAgreement, listAgreements } from '@worksprig/core/agreements';
import { createDesign } from '@worksprig/core/designs';
import { createSentAgreement } from '../server/agreements/support/agreements';
import { buildPdf } from '../server/agreements/support/pdfs';
import { readPageTexts } from '../server/agreements/support/readPdf';
import { extractLink } from '../server/support/testAccounts';
import { generateEmail } from '../server/support/testClient';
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
import {
  finishSigning,
  openSigningLink,
  typeSignature,
  uploadPdf,
} from './support/signing';

const ZIGZAG_OFFSETS = [
  [40, 90],
  [80, 20],
  [130, 100],
  [220, 40],
];

/** Drags from just inside the top left corner of `locator` through each offset. */
async function dragPointer(page, locator, offsets) {
  const box = await locator.boundingBox();
  const [startX, startY] = [box.x + 8, box.y + 8];
  await page.mouse.move(startX, startY);
  await page.mouse.down();
  for (const [offsetX, offsetY] of offsets) {
    await page.mouse.move(startX + offsetX, startY + offsetY, { steps: 4 });
  }
  await page.mouse.up();
}

async function downloadCompletedPdf(page) {
  await expect(getButton(page, 'Download signed PDF')).toBeVisible();
  const download = page.waitForEvent('download');
  await getButton(page, 'Download signed PDF').click();
  return (await download).path();
}

test('acceptance check 7: an uploaded PDF is signed in order, by drawing and by typing, and completed', async ({
  page,
  openDevice,
}) => {
  const owner = await server.createOwner();
  const signers = ['Ada Byron', 'Ben Pike'].map(name => ({
    name,
    email: generateEmail(),
  }));
  await signInAs(page, owner.user.email, 'agreements/new');
  await uploadPdf(page, await buildPdf());
  for (const { name, email } of signers) {
    await getButton(page, 'Type an address').click();
    await getField(page, 'Name').fill(name);
    await getField(page, 'Email').fill(email);
  }
  await getButton(page, 'Next').click();
  for (const { name } of signers) {
    await getButton(page, name, 'radio').click();
    await getButton(page, 'Add signature field').click();
  }
  await getButton(page, 'Next').click();
  await getButton(page, 'Send').click();
  await expect(getText(page, 'Waiting for Ada Byron')).toBeVisible();

  const signerPage = await openDevice();
  await openSigningLink(signerPage, signers[0]);
  expect(await server.readMail(signers[1].email)).toEqual([]);
  await getButton(signerPage, 'Start').click();
  await getButton(signerPage, 'Sign').click();
  await dragPointer(
    signerPage,
    signerPage.getByRole('img', { name: 'Draw your signature' }),
    ZIGZAG_OFFSETS,
  );
  await getButton(signerPage, 'Use signature').click();
  await finishSigning(signerPage);
  await page.reload();
  await expect(getText(page, 'Partly signed')).toBeVisible();

  await openSigningLink(signerPage, signers[1]);
  await getButton(signerPage, 'Start').click();
  await typeSignature(signerPage);
  await finishSigning(signerPage);

  await page.reload();
  const pdfPath = await downloadCompletedPdf(page);
  const [pageText, trailText] = await readPageTexts(await readFile(pdfPath));
  expect(pageText).toBe('Terms, page 1 Ben Pike');
  expect(trailText).toMatch(
    /Ada Byron .*Signature Drawn.* Ben Pike .*Signature Typed/,
  );
  await signerPage.goto(`${server.url}/verify`);
  await signerPage.getByLabel('Choose a PDF').setInputFiles(pdfPath);
  await expect(
    getText(signerPage, 'This file was completed here'),
  ).toBeVisible();
});

test('a field on an exported design is saved where it was dragged and resized', async ({
  page,
}) => {
  const owner = await server.createOwner();
  await owner.call(createDesign, {
    title: 'Quote',
    kind: 'graphic',
    width: 800,
    height: 1000,
  });
  await signInAs(page, owner.user.email, 'agreements/new');
  await getButton(page, 'Use a design').click();
  await getText(page, 'Quote').click();
  await getButton(page, 'Add me').click();
  await getButton(page, 'Next').click();
  await getButton(page, 'Add signature field').click();
  const field = getButton(page, 'Signature field for Olivia Owner');
  const initialBox = await field.boundingBox();
  const pageBox = await getField(page, 'Page 1').boundingBox();

  await dragPointer(page, field, [[-80, 100]]);
  await dragPointer(page, page.getByTestId('resize-handle'), [[50, 20]]);

  await expectAccessiblePage(page);
  await getButton(page, 'Save draft').click();
  await expect(getText(page, 'Not sent yet')).toBeVisible();
  const { items } = await owner.call(listAgreements);
  expect(
    (await owner.call(getAgreement, { id: items[0].id })).fields,
  ).toMatchObject([
    {
      x: expect.closeTo((initialBox.x - 80 - pageBox.x) / pageBox.width),
      y: expect.closeTo((initialBox.y + 100 - pageBox.y) / pageBox.height),
      w: expect.closeTo((initialBox.width + 50) / pageBox.width),
      h: expect.closeTo((initialBox.height + 20) / pageBox.height),
    },
  ]);
});

test('the signer is led through each kind of field, page by page', async ({
  page,
}) => {
  const owner = await server.createOwner();
  const { id, signers } = await createSentAgreement(owner, {
    pdf: await buildPdf({ pageCount: 3 }),
    signers: [{ name: 'Ada Byron' }],
    fields: [
      { page: 3 },
      { kind: 'text', label: 'Phone', isRequired: true, y: 0.1 },
      { kind: 'checkbox', label: 'Photos', y: 0.3 },
      { kind: 'initials', page: 2 },
    ],
  });
  await openSigningLink(page, signers[0]);
  await expectAccessiblePage(page);

  await getButton(page, 'Start').click();
  await getButton(page, 'Fill in').click();
  await page.getByRole('textbox', { name: 'Phone' }).fill('0117 496 0000');
  await getButton(page, 'Save').click();
  await getButton(page, 'Skip').click();
  await getButton(page, 'Initial').click();
  await getButton(page, 'Type', 'radio').check();
  await getButton(page, 'Use initials').click();
  await expect(getButton(page, 'Signature')).toBeInViewport();
  await typeSignature(page);
  await finishSigning(page);

  const message = await server.waitForMail(signers[0].email, /Completed/);
  const { bytes } = await server.guest.request(
    'GET',
    extractLink(message, '/signed/'),
  );
  expect((await readPageTexts(bytes)).slice(0, 3)).toEqual([
    'Terms, page 1 0117 496 0000',
    'Terms, page 2 AB',
    'Terms, page 3 Ada Byron',
  ]);
  expect(
    (await owner.call(getAgreement, { id })).signers[0].viewedAt,
  ).not.toBeNull();
});

test('declining closes the link', async ({ page }) => {
  const { signers } = await createSentAgreement(await server.createOwner());
  await openSigningLink(page, signers[0]);
  await getButton(page, 'Decline to sign').click();
  await getField(page, 'Your reason').fill('The rent is wrong');

  await getButton(page, 'Decline').click();

  await expect(getText(page, 'You declined to sign')).toBeVisible();
  await page.reload();
  await expect(page.getByText('This link is closed')).toBeVisible();
});

test('a member signs on the pad in the app', async ({ page }) => {
  const owner = await server.createOwner();
  const { id } = await createSentAgreement(owner, { signers: [owner.user] });
  await signInAs(page, owner.user.email, `agreements/${id}`);
  await getButton(page, 'Review and sign').click();
  await getButton(page, 'Add signature').click();
  await dragPointer(
    page,
    page.getByRole('img', { name: 'Signature pad' }),
    ZIGZAG_OFFSETS,
  );
  await page.getByRole('checkbox').click();

  await getButton(page, 'Sign document').click();

  const [, trailText] = await readPageTexts(
    await readFile(await downloadCompletedPdf(page)),
  );
  expect(trailText).toContain('Drawn, while signed in to Worksprig');
});

test('a file that is no PDF is refused with what to do', async ({ page }) => {
  const owner = await server.createOwner();
  await signInAs(page, owner.user.email, 'agreements/new');

  await uploadPdf(page, Buffer.from('Dear Ada'));

  await expect(page.getByRole('alert')).toContainText(
    'Save or export it as a PDF',
  );
});

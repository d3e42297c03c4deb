import { extractLink } from '../../server/support/testAccounts';
import { expect, getButton, server } from './fixtures';

export async function uploadPdf(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Upload a PDF').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Lease.pdf', mimeType: 'application/pdf', buffer });
}

export async function openSigningLink(page, { email }) {
  await page.goto(
    extractLink(await server.waitForMail(email, /Please sign/), '/sign/'),
  );
}

export async function typeSignature(page) {
  await getButton(page, 'Sign').click();
  await getButton(page, 'Type', 'radio').check();
  await getButton(page, 'Use signature').click();
}

export async function finishSigning(page) {
  await getButton(page, 'Finish').click();
  await page
    .getByRole('checkbox', { name: /sign this document electronically/ })
    .check();
  await getButton(page, 'Sign document').click();
  await expect(
    page.getByRole('heading', { name: 'You’ve signed' }),
  ).toBeVisible();
}

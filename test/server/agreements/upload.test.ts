import { PDF, PdfBool } from '@libpdf/core';
import { uploadFile } from '@worksprig/core/files';
import { expect, test } from 'vitest';
import { createImageBytes } from '../files/samples';
import { buildFileForm } from '../support/testClient';
import { startTestServer } from '../support/testServer';
import { buildPdf } from './support/pdfs';

const server = await startTestServer();
const owner = await server.createOwner();

async function buildEditedPdf(edit) {
  const pdf = await PDF.load(await buildPdf());
  edit(pdf);
  return pdf.save();
}

test('reports the size of each page as displayed', async () => {
  const pdf = await buildPdf({ rotation: 90, cropBox: [50, 100, 550, 700] });

  const file = await owner.upload('scan.pdf', pdf);

  expect(file).toMatchObject({
    contentType: 'application/pdf',
    pages: [{ width: 600, height: 500 }],
  });
});

test('detects a PDF by a header that is not at the first byte', async () => {
  const content = Buffer.concat([
    Buffer.from('@PJL ENTER LANGUAGE=PDF\n'),
    await buildPdf(),
  ]);

  const file = await owner.upload('scan', content);

  expect(file).toMatchObject({
    kind: 'pdf',
    pages: [{ width: 600, height: 800 }],
  });
});

test.each([
  {
    name: 'text',
    status: 422,
    detail: /isn’t a PDF\. Save or export/,
    buildContent: () => 'Dear Ada',
  },
  {
    name: 'an image',
    status: 422,
    detail: /isn’t a PDF/,
    buildContent: createImageBytes,
  },
  {
    name: 'a header alone',
    status: 422,
    detail: /damaged\. Export it again/,
    buildContent: () => '%PDF-1.7\n1 0 obj\n<<',
  },
  {
    name: '501 pages',
    status: 413,
    detail: /The limit is 500/,
    buildContent: () => buildPdf({ pageCount: 501 }),
  },
  {
    name: 'a PDF that needs a password',
    status: 422,
    detail: /a copy without the password/,
    buildContent: () =>
      buildEditedPdf(pdf => pdf.setProtection({ userPassword: 'secret' })),
  },
  {
    name: 'a dynamic XFA form',
    status: 422,
    detail: /Print it to a new PDF/,
    buildContent: () =>
      buildEditedPdf(pdf =>
        pdf.getCatalog().set('NeedsRendering', PdfBool.of(true)),
      ),
  },
])(
  'refuses $name, and says what to do',
  async ({ status, detail, buildContent }) => {
    const body = buildFileForm('lease.pdf', await buildContent());

    const response = await owner.send(uploadFile, {}, { body });

    expect(response.body).toMatchObject({
      status,
      detail: expect.stringMatching(detail),
    });
  },
);

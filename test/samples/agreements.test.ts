import { execFileSync } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PDF } from '@libpdf/core';
import { uploadFile } from '@worksprig/core/files';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCompletedAgreement } from '../server/agreements/support/agreements';
import { createSealEnvironment } from '../server/agreements/support/certificate';
import {
  buildCornerSignature,
  decodeGreyImage,
  isInsideBox,
  listChangedPoints,
  listInkedQuarters,
  UPRIGHT_CORNER_QUARTERS,
} from '../server/agreements/support/readPdf';
import { buildFileForm } from '../server/support/testClient';
import { startTestServer } from '../server/support/testServer';

// Poppler is the independent reader here: the server uses only libpdf, pdfkit and PDFium.

const readSample = fileName =>
  readFileSync(path.join(process.env.SAMPLES_DIRECTORY, 'pdf', fileName));
const samples = Object.entries(JSON.parse(readSample('expected.json'))).map(
  ([fileName, expected]) => ({ fileName, ...expected }),
);
const needsPassword = sample => sample.encryption === 'user-password';

const server = await startTestServer({ environment: createSealEnvironment() });
const owner = await server.createOwner();
const outputDirectory = mkdtempSync(path.join(tmpdir(), 'worksprig-pdf-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function writePdf(bytes) {
  const filePath = path.join(outputDirectory, `${randomUUID()}.pdf`);
  writeFileSync(filePath, bytes);
  return filePath;
}

function runPoppler(command, ...commandArguments) {
  return execFileSync(command, commandArguments.map(String), {
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function renderPage(filePath, page) {
  return decodeGreyImage(
    runPoppler(
      'pdftoppm',
      '-f',
      page,
      '-l',
      page,
      '-cropbox',
      '-scale-to',
      1200,
      '-png',
      filePath,
    ),
  );
}

function readWords(filePath) {
  return runPoppler('pdftotext', '-raw', filePath, '-').toString().split(/\s+/);
}

/** A square, off the page's centre so that a wrong rotation misses it. */
function buildSquareField({ displayedSize: [width, height] }, pageIndex) {
  const side = Math.min(100, 0.3 * width, 0.7 * height);
  return {
    page: pageIndex + 1,
    x: 0.65,
    y: 0.9 - side / height,
    w: side / width,
    h: side / height,
  };
}

describe.each(samples.filter(sample => !needsPassword(sample)))(
  '$fileName',
  sample => {
    const original = readSample(sample.fileName);
    const fields = sample.pages.map(buildSquareField);
    let agreement, completed, originalPath, completedPath;

    beforeAll(async () => {
      ({ agreement, pdf: completed } = await createCompletedAgreement(
        server,
        owner,
        {
          pdf: original,
          signers: [{}],
          fields,
          submission: {
            signature: buildCornerSignature({ width: 100, height: 100 }),
          },
        },
      ));
      originalPath = writePdf(original);
      completedPath = writePdf(completed);
    });

    test('shows each page at its displayed size', async () => {
      const { body } = await owner.request(
        'GET',
        `/files/${agreement.fileRef}/pages`,
      );

      expect(body.pages.map(({ width, height }) => [width, height])).toEqual(
        sample.pages.map(page =>
          page.displayedSize.map(side => expect.closeTo(side, 1)),
        ),
      );
      for (const { width, height, url } of body.pages) {
        const image = await decodeGreyImage(
          (await server.guest.request('GET', url)).bytes,
        );
        expect(image.width / image.height).toBeCloseTo(width / height);
        expect(image.pixels.some(pixel => pixel < 128)).toBe(true);
      }
    });

    test.each(fields)(
      'has upright ink inside its field on page $page, and is otherwise unchanged',
      async field => {
        const before = await renderPage(originalPath, field.page);

        const changedPoints = listChangedPoints(
          before,
          await renderPage(completedPath, field.page),
        );

        const ink = changedPoints.filter(point => isInsideBox(point, field));
        expect(listInkedQuarters(ink, field)).toEqual(UPRIGHT_CORNER_QUARTERS);
        // Poppler draws a live form's fields slightly differently from their stored appearances.
        const maxChangedFraction = sample.formFields > 0 ? 0.005 : 0;
        expect(
          (changedPoints.length - ink.length) / before.pixels.length,
        ).toBeLessThanOrEqual(maxChangedFraction);
      },
    );

    test('keeps its text', () => {
      const completedWords = new Set(readWords(completedPath));

      expect(
        readWords(originalPath).filter(word => !completedWords.has(word)),
      ).toEqual([]);
    });

    test('has the seal as its only field', async () => {
      const formFields = (await PDF.load(completed)).getForm().getFields();

      expect(formFields.map(field => field.type)).toEqual(['signature']);
      expect(runPoppler('pdfsig', '-nocert', completedPath).toString()).toMatch(
        /Total document signed\s+.*Signature is Valid/,
      );
    });

    test('is kept byte for byte, with its SHA-256 in the audit trail', async () => {
      const { bytes } = await owner.request(
        'GET',
        `/files/${agreement.fileRef}`,
      );

      expect(bytes.equals(original)).toBe(true);
      expect(readWords(completedPath)).toContain(
        createHash('sha256').update(original).digest('hex'),
      );
    });

    test('is flagged, and attached to the result, only if a person had signed it digitally', async () => {
      const attachment = (await PDF.load(completed)).getAttachment(
        'original.pdf',
      );

      expect(agreement.hasDigitalSignature).toBe(sample.digitalSignatures > 0);
      expect(attachment !== null && original.equals(attachment)).toBe(
        sample.digitalSignatures > 0,
      );
    });
  },
);

test.each(samples.filter(needsPassword))(
  '$fileName is refused at upload',
  async ({ fileName }) => {
    const response = await owner.send(
      uploadFile,
      {},
      { body: buildFileForm(fileName, readSample(fileName)) },
    );

    expect(response.body).toMatchObject({
      status: 422,
      code: 'pdf_needs_password',
    });
  },
);

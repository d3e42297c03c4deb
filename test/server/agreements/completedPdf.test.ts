import { createHash, randomUUID } from 'node:crypto';
import { PDF } from '@libpdf/core';
import { getAgreement } from '@worksprig/core/agreements';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { completeAgreement } from '../../../server/src/modules/agreements/completion';
import { placeBox } from '../../../server/src/modules/agreements/pdf/geometry';
import { renderPdfPage } from '../../../server/src/modules/agreements/pdf/renderPdfPage';
import { extractLink } from '../support/testAccounts';
import { startTestServer } from '../support/testServer';
import {
  createCompletedAgreement,
  createSentAgreement,
  readCompletedPdf,
  readSigningUrl,
  readSubjects,
  signByEmail,
} from './support/agreements';
import { buildPdf } from './support/pdfs';
import {
  buildCornerSignature,
  decodeGreyImage,
  isInsideBox,
  listChangedPoints,
  listInkedQuarters,
  readPageTexts,
  UPRIGHT_CORNER_QUARTERS,
} from './support/readPdf';

const server = await startTestServer();
const owner = await server.createOwner();

const hashBytes = bytes => createHash('sha256').update(bytes).digest('hex');
const renderFirstPage = async bytes =>
  decodeGreyImage(await renderPdfPage({ bytes, pageIndex: 0 }));

describe.each([
  { rotation: 0, expectedRect: [100, 710, 250, 750] },
  { rotation: 90, expectedRect: [50, 100, 90, 250] },
  { rotation: 180, expectedRect: [350, 50, 500, 90] },
  { rotation: 270, expectedRect: [510, 550, 550, 700] },
  {
    rotation: 0,
    cropBox: [50, 100, 550, 700],
    expectedRect: [150, 610, 300, 650],
  },
  {
    rotation: 90,
    cropBox: [50, 100, 550, 700],
    expectedRect: [100, 200, 140, 350],
  },
])(
  'a 150 by 40 field with rotation $rotation and CropBox $cropBox',
  ({ rotation, cropBox, expectedRect }) => {
    const storedSize = cropBox ? [500, 600] : [600, 800];
    const [pageWidth, pageHeight] =
      rotation % 180 === 0 ? storedSize : storedSize.toReversed();
    const box = {
      x: 100 / pageWidth,
      y: 50 / pageHeight,
      w: 150 / pageWidth,
      h: 40 / pageHeight,
    };

    test(`covers ${expectedRect} in user space`, async () => {
      const pdf = await PDF.load(await buildPdf({ rotation, cropBox }));

      const { width, height, matrix } = placeBox(pdf.getPage(0), box);

      const [a, b, c, d, originX, originY] = matrix;
      const xValues = [originX, originX + a * width + c * height];
      const yValues = [originY, originY + b * width + d * height];
      const rect = [
        Math.min(...xValues),
        Math.min(...yValues),
        Math.max(...xValues),
        Math.max(...yValues),
      ];
      expect(rect).toEqual(expectedRect.map(value => expect.closeTo(value)));
    });

    test('holds all the ink, upright', async () => {
      const original = await buildPdf({ rotation, cropBox });

      const { pdf } = await createCompletedAgreement(server, owner, {
        pdf: original,
        signers: [{}],
        fields: [box],
        submission: {
          signature: buildCornerSignature({ width: 150, height: 40 }),
        },
      });

      const ink = listChangedPoints(
        await renderFirstPage(original),
        await renderFirstPage(pdf),
      );
      expect(ink.filter(point => !isInsideBox(point, box))).toHaveLength(0);
      expect(listInkedQuarters(ink, box)).toEqual(UPRIGHT_CORNER_QUARTERS);
    });
  },
);

test.each(['林小雨', 'Олена', 'ليلى', 'Łucja'])(
  'prints the name %s in its field and in the audit trail',
  async name => {
    const { pdf } = await createCompletedAgreement(server, owner, {
      signers: [{ name }],
    });

    const [pageText, trailText] = await readPageTexts(pdf);

    expect(pageText).toContain(name);
    expect(trailText).toContain(name);
  },
);

describe('a form whose values have no appearance', () => {
  const widgets = [
    { name: 'rent', value: '875', rect: [60, 700, 180, 720], isReadOnly: true },
    { name: 'pets', value: true, rect: [60, 640, 80, 660] },
    { name: 'smoking', value: false, rect: [60, 600, 80, 620] },
    { name: 'tenant', value: 'Олена', rect: [60, 560, 180, 580] },
  ];

  async function listInkedWidgets(image) {
    const ink = listChangedPoints(
      await renderFirstPage(await buildPdf()),
      image,
    );
    // The inset leaves out any border.
    const getInnerBox = ([left, bottom, right, top]) => ({
      x: (left + 3) / 600,
      y: (803 - top) / 800,
      w: (right - left - 6) / 600,
      h: (top - bottom - 6) / 800,
    });
    return widgets
      .filter(({ rect }) =>
        ink.some(point => isInsideBox(point, getInnerBox(rect))),
      )
      .map(({ name }) => name);
  }

  test('shows them to the signer', async () => {
    const { signers } = await createSentAgreement(owner, {
      pdf: await buildPdf({ widgets }),
    });

    const response = await server.guest.request(
      'GET',
      `${await readSigningUrl(server, signers[0])}/pages/1`,
    );

    expect(
      await listInkedWidgets(await decodeGreyImage(response.bytes)),
    ).toEqual(['rent', 'pets', 'tenant']);
  });

  test.each([true, false])(
    'flattens them into the completed PDF when isFormListed is %s',
    async isFormListed => {
      const original = await buildPdf({ widgets, isFormListed });

      const { pdf } = await createCompletedAgreement(server, owner, {
        pdf: original,
        signers: [{}],
      });

      expect((await readPageTexts(pdf))[0]).toMatch(/875.*Олена/);
      expect(await listInkedWidgets(await renderFirstPage(pdf))).toEqual([
        'rent',
        'pets',
        'tenant',
      ]);
      expect(pdf.toString('latin1')).not.toMatch(/\/Widget|\/AcroForm/);
    },
  );
});

test('stamps initials, text and ticks, and keeps the text of each page', async () => {
  const [textId, checkboxId] = [randomUUID(), randomUUID()];
  const checkboxBox = { x: 0.8, y: 0.1, w: 0.04, h: 0.03 };
  const address =
    'Flat 12, The Old Granary, Welsh Back, Bristol BS1 4SB, United Kingdom';

  const { pdf } = await createCompletedAgreement(server, owner, {
    pdf: await buildPdf({ pageCount: 2 }),
    signers: [{ name: 'Ada Byron' }],
    fields: [
      {},
      { id: checkboxId, kind: 'checkbox', ...checkboxBox },
      { page: 2, kind: 'initials' },
      { id: textId, page: 2, kind: 'text', y: 0.7, h: 0.03 },
    ],
    submission: { values: { [textId]: address, [checkboxId]: true } },
  });

  const ink = listChangedPoints(
    await renderFirstPage(await buildPdf()),
    await renderFirstPage(pdf),
  );
  expect(ink.some(point => isInsideBox(point, checkboxBox))).toBe(true);
  expect((await readPageTexts(pdf)).slice(0, 2)).toEqual([
    'Terms, page 1 Ada Byron',
    expect.stringMatching(`^Terms, page 2 AB ?${address}$`),
  ]);
});

test('keeps the original byte for byte, with its SHA-256 in the audit trail', async () => {
  const original = await buildPdf();

  const { pdf, agreement } = await createCompletedAgreement(server, owner, {
    pdf: original,
  });

  expect(
    (await owner.request('GET', `/files/${agreement.fileRef}`)).bytes,
  ).toEqual(original);
  expect((await readPageTexts(pdf))[1]).toContain(
    `Original SHA-256 ${hashBytes(original)}`,
  );
});

test('emails the completed PDF to each signer and to the sender', async () => {
  const { pdf, agreement } = await createCompletedAgreement(server, owner);

  for (const { email } of [...agreement.signers, owner.user]) {
    const message = (await server.readMail(email)).at(-1);
    const download = await server.guest.request(
      'GET',
      extractLink(message, '/signed/'),
    );
    expect(hashBytes(message.attachments[0].content)).toBe(hashBytes(pdf));
    expect(hashBytes(download.bytes)).toBe(hashBytes(pdf));
  }
});

test('the verification page confirms only the exact bytes', async () => {
  const { pdf } = await createCompletedAgreement(server, owner);
  const verifyBytes = async bytes =>
    (await server.guest.request('GET', `/verify?sha256=${hashBytes(bytes)}`))
      .body;

  expect(await verifyBytes(pdf)).toContain('This file was completed here');
  expect(await verifyBytes(Buffer.concat([pdf, Buffer.from('\n')]))).toContain(
    'This file doesn’t match',
  );
});

test('two concurrent completions store and email one PDF', async () => {
  const { id, signers } = await createSentAgreement(owner, { signers: [{}] });
  await signByEmail(server, signers[0]);

  await Promise.all([
    completeAgreement(owner.context, id),
    completeAgreement(owner.context, id),
  ]);

  expect(await readSubjects(server, signers[0])).toEqual([
    'Please sign “Lease”',
    'Completed: “Lease”',
  ]);
});

test('a failure while flattening keeps the signatures, and the retry stamps each field once', async () => {
  const agreement = await createSentAgreement(owner);
  for (const signer of agreement.signers) {
    await signByEmail(server, signer, { signature: { text: signer.name } });
  }
  vi.spyOn(server.context.cpuPool, 'run').mockRejectedValueOnce(
    new Error('The worker thread exited'),
  );
  vi.spyOn(server.context.logger, 'error').mockImplementationOnce(() => {});
  onTestFinished(() => vi.restoreAllMocks());

  await server.runJobs();

  expect(await owner.call(getAgreement, { id: agreement.id })).toMatchObject({
    status: 'partially_signed',
    completedFileRef: null,
    signers: [{ status: 'signed' }, { status: 'signed' }],
  });
  await server.advanceTime(60_000);
  const [pageText] = await readPageTexts(
    await readCompletedPdf(server, owner, agreement),
  );
  expect(pageText).toBe('Terms, page 1 Ada Byron Ben Pike');
});

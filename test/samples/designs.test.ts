import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  downloadExport,
  measureDifference,
  readPdfPage,
} from '../server/designs/pictures';
import { createSampleDesign } from '../server/designs/samples';
import { startTestServer } from '../server/support/testServer';

/** The correction for each EXIF orientation, stated independently of the server's. A flip applies before the rotation. */
const CORRECTIONS = {
  1: image => image,
  3: image => image.rotate(180),
  5: image => image.flip().rotate(90),
  6: image => image.rotate(90),
};
const COMPARISON_SIZE = { width: 300, height: 300 };

const readSample = fileName =>
  readFile(path.join(process.env.SAMPLES_DIRECTORY, 'images', fileName));
const expectations = JSON.parse(await readSample('expected.json'));
const owner = await (await startTestServer()).createOwner();

test.for(Object.entries(expectations))(
  '%s is upright in the PNG and the PDF',
  async ([fileName, { orientation, displayedSize }]) => {
    const bytes = await readSample(fileName);
    const expectedPicture = await CORRECTIONS[orientation](
      sharp(bytes),
    ).toBuffer();
    const { id: fileId, width, height } = await owner.upload(fileName, bytes);
    const design = await createSampleDesign(owner, {
      width,
      height,
      layers: [
        { type: 'image', x: 0, y: 0, w: width, h: height, props: { fileId } },
      ],
    });

    const png = await downloadExport(owner, design, { format: 'png' });
    const pdfPage = await readPdfPage(
      await downloadExport(owner, design, { format: 'pdf' }),
      design,
    );

    expect([width, height]).toEqual(displayedSize);
    expect(await measureDifference(png, expectedPicture, COMPARISON_SIZE)).toBe(
      0,
    );
    expect(
      await measureDifference(
        pdfPage.picture,
        expectedPicture,
        COMPARISON_SIZE,
      ),
    ).toBe(0);
    expect(
      await measureDifference(
        png,
        await sharp(expectedPicture).flop().toBuffer(),
        COMPARISON_SIZE,
      ),
    ).toBeGreaterThan(0.01);
  },
);

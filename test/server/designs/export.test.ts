import { exportDesign } from '@worksprig/core/designs';
import { getFileLink } from '@worksprig/core/files';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { uploadSampleImage } from '../files/samples';
import { startTestServer } from '../support/testServer';
import { downloadExport, readPdfPage, readPixel } from './pictures';
import { buildLayer, createSampleDesign } from './samples';

const server = await startTestServer();
const owner = await server.createOwner();

/** 400 × 200 pixels, red on the left and blue on the right. */
function createRedAndBlueImage() {
  return sharp({
    create: { width: 200, height: 200, channels: 3, background: 'red' },
  }).extend({ right: 200, background: 'blue' });
}

async function readDominantChannel(picture, x, y) {
  const channels = await readPixel(picture, x, y);
  return ['red', 'green', 'blue'][channels.indexOf(Math.max(...channels))];
}

test('a PNG has the size of the design by default', async () => {
  const design = await createSampleDesign(owner, { width: 601, height: 333 });

  const png = await downloadExport(owner, design, { format: 'png' });

  expect(await sharp(png).metadata()).toMatchObject({
    format: 'png',
    width: 601,
    height: 333,
  });
});

test('a PNG shows the chosen slide, out to its last pixel, at the chosen scale', async () => {
  const design = await createSampleDesign(owner, {
    slides: [{}, { background: '#102030' }],
  });

  const png = await downloadExport(owner, design, {
    format: 'png',
    slideIndex: 1,
    scale: 2,
  });

  expect(await readPixel(png, 1199, 799)).toEqual([0x10, 0x20, 0x30]);
});

test.for([{ slideIndex: 1 }, { scale: 2 }])(
  'a PNG with %o out of range responds 422',
  async options => {
    const { id } = await createSampleDesign(owner, {
      width: 4096,
      height: 4096,
    });

    const response = await owner.send(exportDesign, {
      id,
      format: 'png',
      ...options,
    });

    expect(Object.keys(response.body.errors)).toEqual(Object.keys(options));
  },
);

test('a hidden layer is not exported', async () => {
  const design = await createSampleDesign(owner, {
    layers: [buildLayer('rectangle', { isHidden: true })],
  });

  const png = await downloadExport(owner, design, { format: 'png' });

  expect(await readPixel(png, 200, 150)).toEqual([255, 255, 255]);
});

test('a PDF is stored with the size of each page', async () => {
  const { id } = await createSampleDesign(owner, { slides: [{}, {}] });

  const { fileId } = await owner.call(exportDesign, { id, format: 'pdf' });

  expect(await owner.call(getFileLink, { id: fileId })).toMatchObject({
    kind: 'pdf',
    pages: Array(2).fill({ width: 450, height: 300 }),
  });
});

test('a PDF has vector shapes and selectable text', async () => {
  const props = {
    text: 'Fresh bread every Saturday morning\n林小雨 Олена',
    fontWeight: 'bold',
    fontSize: 48,
  };
  const design = await createSampleDesign(owner, {
    layers: [buildLayer('star'), buildLayer('text', { w: 400, props })],
  });

  const page = await readPdfPage(
    await downloadExport(owner, design, { format: 'pdf' }),
    design,
  );

  expect(new Set(page.objectTypes)).toEqual(new Set(['path', 'text']));
  expect(page.lines).toEqual([
    'Fresh bread',
    'every Saturday',
    'morning',
    '林小雨 Олена',
  ]);
});

test('an image on several slides is embedded once', async () => {
  const { id: fileId } = await uploadSampleImage(owner);
  const design = await createSampleDesign(owner, {
    slides: Array(3).fill({
      layers: [buildLayer('image', { props: { fileId } })],
    }),
  });

  const pdf = await downloadExport(owner, design, { format: 'pdf' });

  expect(pdf.toString('latin1').match(/\/Subtype \/Image/g)).toHaveLength(1);
});

test('layers of zero size export without an error', async () => {
  const { id: fileId } = await uploadSampleImage(owner);
  const layers = ['star', 'ellipse', 'arrow', 'text', 'image'].map(type =>
    buildLayer(type, { w: 0, h: 0, props: { fileId, radius: 9 } }),
  );
  const { id } = await createSampleDesign(owner, { layers });

  expect((await owner.send(exportDesign, { id, format: 'png' })).status).toBe(
    200,
  );
});

test('a crop shows the chosen part of the image', async () => {
  const { id: fileId } = await owner.upload(
    'flag.png',
    await createRedAndBlueImage().png().toBuffer(),
  );
  const design = await createSampleDesign(owner, {
    layers: [
      buildLayer('image', { h: 200, props: { fileId, crop: { x: 1 } } }),
    ],
  });

  const png = await downloadExport(owner, design, { format: 'png' });

  expect(await readPixel(png, 110, 200)).toEqual([0, 0, 255]);
  expect(await readPixel(png, 90, 200)).toEqual([255, 255, 255]);
});

test('a photo with EXIF orientation 6 and a GPS tag exports upright, without the tag', async () => {
  const photo = createRedAndBlueImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 27/1 0/1' } })
    .withMetadata({ orientation: 6 });
  const file = await owner.upload('photo.jpg', await photo.jpeg().toBuffer());
  const design = await createSampleDesign(owner, {
    layers: [
      { type: 'image', x: 0, y: 0, w: 200, h: 400, props: { fileId: file.id } },
    ],
  });

  const pdf = await downloadExport(owner, design, { format: 'pdf' });

  const { picture } = await readPdfPage(pdf, design);
  expect(file).toMatchObject({ width: 200, height: 400 });
  expect(await readDominantChannel(picture, 150, 100)).toBe('red');
  expect(await readDominantChannel(picture, 50, 300)).toBe('blue');
  expect(pdf.includes('Exif')).toBe(false);
});

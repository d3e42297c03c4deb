import { PDFiumLibrary } from '@hyzyla/pdfium';
import { exportDesign } from '@worksprig/core/designs';
import { downloadFile } from '@worksprig/core/files';
import sharp from 'sharp';

/** How far a colour channel may differ before two pixels count as different. */
const CHANNEL_TOLERANCE = 64;

export async function downloadExport(owner, design, options) {
  const { fileId } = await owner.call(exportDesign, {
    id: design.id,
    ...options,
  });
  return (await owner.send(downloadFile, { id: fileId })).bytes;
}

/** The text, object types and picture (a PNG of `size`) of the first page. */
export async function readPdfPage(bytes, { width, height }) {
  const document = await (await PDFiumLibrary.init()).loadDocument(bytes);
  const page = document.getPage(0);
  const lines = page.getText().split('\r\n');
  const objectTypes = [...page.objects()].map(object => object.type);
  const { data } = await page.render({ width, height, render: 'bitmap' });
  document.destroy();
  return {
    lines,
    objectTypes,
    picture: await sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer(),
  };
}

export async function readPixel(picture, x, y) {
  return [
    ...(await sharp(picture)
      .removeAlpha()
      .extract({ left: x, top: y, width: 1, height: 1 })
      .raw()
      .toBuffer()),
  ];
}

/** The fraction of pixels that differ, after a blur that hides differences in anti-aliasing. */
export async function measureDifference(firstPicture, secondPicture, size) {
  const readChannels = picture =>
    sharp(picture)
      .resize({ ...size, fit: 'fill' })
      .removeAlpha()
      .blur(1.5)
      .raw()
      .toBuffer();
  const [first, second] = await Promise.all(
    [firstPicture, secondPicture].map(readChannels),
  );
  let differingCount = 0;
  for (let index = 0; index < first.length; index += 3) {
    const isDifferent = [0, 1, 2].some(
      channel =>
        Math.abs(first[index + channel] - second[index + channel]) >
        CHANNEL_TOLERANCE,
    );
    differingCount += Number(isDifferent);
  }
  return differingCount / (size.width * size.height);
}

/** The runs of adjacent columns that contain a dark pixel, within the rows of `band`. */
export async function listInkRuns(picture, band) {
  const { width } = await sharp(picture).metadata();
  const pixels = await sharp(picture)
    .extract({ left: 0, width, ...band })
    .removeAlpha()
    .greyscale()
    .raw()
    .toBuffer();
  const columns = Array(width).fill(' ');
  pixels.forEach((value, index) => {
    if (value < 160) {
      columns[index % width] = '#';
    }
  });
  return [...columns.join('').matchAll(/#+/g)].map(match => ({
    left: match.index,
    right: match.index + match[0].length,
  }));
}

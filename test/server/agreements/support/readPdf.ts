import { PDFiumLibrary } from '@hyzyla/pdfium';
import sharp from 'sharp';

const INK_THRESHOLD = 60;

const pendingLibrary = PDFiumLibrary.init();

export async function readPageTexts(pdf) {
  const document = await (await pendingLibrary).loadDocument(pdf);
  const texts = Array.from(document.pages(), page =>
    page.getText().replace(/\s+/g, ' '),
  );
  document.destroy();
  return texts;
}

export async function decodeGreyImage(image) {
  const { data, info } = await sharp(image)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}

/** The centre of each pixel that differs between two grey images, as fractions of the page. */
export function listChangedPoints(before, { pixels, width, height }) {
  const points = [];
  for (let index = 0; index < pixels.length; index++) {
    if (Math.abs(pixels[index] - before.pixels[index]) > INK_THRESHOLD) {
      points.push({
        x: ((index % width) + 0.5) / width,
        y: (Math.floor(index / width) + 0.5) / height,
      });
    }
  }
  return points;
}

export function isInsideBox(point, { x, y, w, h }) {
  return point.x >= x && point.x <= x + w && point.y >= y && point.y <= y + h;
}

/** An "L", whose empty top right quarter moves under any rotation and any flip. */
export function buildCornerSignature({ width, height }) {
  return {
    strokes: [
      [
        [0, 0],
        [0, height],
      ],
      [
        [0, height],
        [width, height],
      ],
    ],
  };
}

/** Names the quarters of `box` that hold any of `points`. */
export function listInkedQuarters(points, { x, y, w, h }) {
  const quarters = points.map(
    point =>
      `${point.y < y + h / 2 ? 'top' : 'bottom'} ${point.x < x + w / 2 ? 'left' : 'right'}`,
  );
  return [...new Set(quarters)].sort();
}

export const UPRIGHT_CORNER_QUARTERS = [
  'bottom left',
  'bottom right',
  'top left',
];

import sharp from 'sharp';

const WIDTH = 2400;
const HEIGHT = 1040;
const CHANNEL_COUNT = 3;

/** A PNG of a sun over two hills. */
export function drawBanner(skyColor: string): Promise<Buffer> {
  // Stored column by column, so that each shape fills one contiguous range of a column.
  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNEL_COUNT);
  for (let x = 0; x < WIDTH; x++) {
    const getOffset = (y: number) =>
      (x * HEIGHT + Math.round(y)) * CHANNEL_COUNT;
    const fillColumn = (color: string, top: number, bottom = HEIGHT) =>
      pixels.fill(color.slice(1), getOffset(top), getOffset(bottom), 'hex');
    const sunHalfHeight = Math.sqrt(Math.max(0, 220 ** 2 - (x - 1760) ** 2));
    fillColumn(skyColor, 0);
    fillColumn('#F5B84A', 380 - sunHalfHeight, 380 + sunHalfHeight);
    fillColumn('#2F7D5B', 640 - 100 * Math.sin(x / 360));
    fillColumn('#1C523B', 850 - 60 * Math.sin(x / 520));
  }
  return sharp(pixels, {
    raw: { width: HEIGHT, height: WIDTH, channels: CHANNEL_COUNT },
  })
    .resize({ height: WIDTH / 2 })
    .affine([0, 1, 1, 0], { interpolator: 'nearest' })
    .png()
    .toBuffer();
}

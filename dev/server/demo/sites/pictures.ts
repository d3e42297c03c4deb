import sharp from 'sharp';

const WIDTH = 1600;
const HEIGHT = 1100;
const WATER_Y = 700;
const CHANNELS = [0, 1, 2] as const;

export interface Landscape {
  sky: string;
  horizon: string;
  sun: string;
  hills: string;
  /** Shifts the ridges, so that no two pictures have the same outline. */
  phase: number;
}

function parseColor(hex: string): Buffer {
  return Buffer.from(hex.slice(1), 'hex');
}

/** An `opacity` outside 0 to 1 is clamped, so a distance to an edge gives antialiasing. */
function blendPixel(
  pixels: Buffer,
  offset: number,
  color: Buffer,
  opacity: number,
): void {
  if (opacity > 0) {
    const weight = Math.min(opacity, 1);
    for (const channel of CHANNELS) {
      pixels[offset + channel] =
        pixels[offset + channel]! * (1 - weight) + color[channel]! * weight;
    }
  }
}

function getOffset(x: number, y: number): number {
  return (y * WIDTH + x) * CHANNELS.length;
}

function drawReflection(pixels: Buffer, waterColor: Buffer): void {
  for (let y = WATER_Y; y < HEIGHT; y++) {
    const depth = y - WATER_Y;
    const ripple = Math.round(Math.sin(Math.sqrt(depth) * 7) * depth * 0.06);
    for (let x = 0; x < WIDTH; x++) {
      const source = getOffset(
        Math.max(0, Math.min(WIDTH - 1, x + ripple)),
        WATER_Y - 1 - depth,
      );
      for (const channel of CHANNELS) {
        pixels[getOffset(x, y) + channel] = pixels[source + channel]!;
      }
      blendPixel(pixels, getOffset(x, y), waterColor, 0.35);
    }
  }
}

/** A JPEG of a sun behind three ridges, reflected in a river. */
export function drawLandscape(landscape: Landscape): Promise<Buffer> {
  const sky = parseColor(landscape.sky);
  const horizon = parseColor(landscape.horizon);
  const sun = parseColor(landscape.sun);
  const hills = parseColor(landscape.hills);
  const pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNELS.length, sky);
  for (let x = 0; x < WIDTH; x++) {
    const ridgeTops = [0, 1, 2].map(index => {
      const angle = x / (210 + index * 60) + landscape.phase * (index + 1);
      return (
        470 +
        index * 82 -
        (70 - index * 18) * Math.sin(angle) -
        16 * Math.sin(angle * 2.7)
      );
    });
    for (let y = 0; y < WATER_Y; y++) {
      const offset = getOffset(x, y);
      blendPixel(pixels, offset, horizon, y / 520);
      blendPixel(
        pixels,
        offset,
        sun,
        Math.min(
          120 - Math.sqrt((x - 860) ** 2 + (y - 370) ** 2),
          ridgeTops[0]! - y,
        ),
      );
      for (const [index, top] of ridgeTops.entries()) {
        blendPixel(
          pixels,
          offset,
          hills,
          Math.min(y - top, 1) * (0.3 + index * 0.25),
        );
      }
    }
  }
  drawReflection(pixels, sky);
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}

/** A round PNG mark: a sun over waves. */
export function drawLogo(
  groundColor: string,
  waveColor: string,
): Promise<Buffer> {
  const size = 512;
  const sun = parseColor('#F5B947');
  const wave = parseColor(waveColor);
  const pixels = Buffer.alloc(size * size * 4, parseColor(`${groundColor}00`));
  for (let y = 0; y < size; y++) {
    for (let x = 0; x < size; x++) {
      const offset = (y * size + x) * 4;
      const waveY = y - 14 * Math.cos((x - 256) / 32);
      blendPixel(
        pixels,
        offset,
        sun,
        Math.min(112 - Math.hypot(x - 256, y - 232), 258 - waveY),
      );
      blendPixel(
        pixels,
        offset,
        wave,
        15 - Math.min(Math.abs(waveY - 300), Math.abs(waveY - 366)),
      );
      pixels[offset + 3] =
        255 * Math.max(0, Math.min(1, 254 - Math.hypot(x - 256, y - 256)));
    }
  }
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } })
    .png()
    .toBuffer();
}

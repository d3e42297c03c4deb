import { LIMITS } from '@worksprig/core/common';
import sharp from 'sharp';
import { TooLargeError, ValidationError } from '../../platform/errors';

// libvips's operation cache would only hold on to memory: no image is processed twice.
sharp.cache(false);
// SVG is a document that can refer to other resources, not a picture.
sharp.block({ operation: ['VipsForeignLoadSvg'] });

function throwUnreadableImage(): never {
  throw new ValidationError(
    {
      file: 'This image is damaged, or in a format we can’t read. Try a JPEG, PNG or WebP.',
    },
    'unreadable_image',
  );
}

/** Turns the image upright and re-encodes it, which drops its metadata. */
export async function normalizeImage(bytes: Buffer) {
  const image = sharp(bytes, {
    limitInputPixels: false,
    failOn: 'error',
    autoOrient: true,
  });
  const { width, height, hasAlpha, format } = await image
    .metadata()
    .catch(throwUnreadableImage);
  if (width * height > LIMITS.imagePixels) {
    throw new TooLargeError(
      'This image is too large. The limit is 100 megapixels.',
    );
  }
  const encoder =
    hasAlpha || format === 'png' ? image.png() : image.jpeg({ quality: 90 });
  const { data, info } = await encoder
    .toBuffer({ resolveWithObject: true })
    .catch(throwUnreadableImage);
  return {
    bytes: data,
    format: info.format,
    width: info.width,
    height: info.height,
  };
}

export function resizeImage(bytes: Buffer, width: number): Promise<Buffer> {
  return sharp(bytes).resize({ width, withoutEnlargement: true }).toBuffer();
}

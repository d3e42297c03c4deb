import { PDFiumLibrary, type PDFiumDocument } from '@hyzyla/pdfium';
import sharp from 'sharp';

// Sharp enough for small print on a zoomed phone screen.
const MAX_IMAGE_WIDTH = 1600;
const MAX_IMAGE_HEIGHT = 4000;

const library = await PDFiumLibrary.init();

async function readDocument<Result>(
  bytes: Uint8Array,
  read: (document: PDFiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await library.loadDocument(bytes);
  try {
    return await read(document);
  } finally {
    document.destroy();
  }
}

export function countRenderablePages(bytes: Uint8Array): Promise<number> {
  return readDocument(bytes, document => document.getPageCount());
}

/** Returns a WebP image. */
export async function renderPdfPage({
  bytes,
  pageIndex,
}: {
  bytes: Uint8Array;
  pageIndex: number;
}): Promise<Uint8Array> {
  const { data, width, height } = await readDocument(bytes, document => {
    const page = document.getPage(pageIndex);
    const { originalWidth, originalHeight } = page.getOriginalSize();
    const scale = Math.min(
      MAX_IMAGE_WIDTH / originalWidth,
      MAX_IMAGE_HEIGHT / originalHeight,
    );
    return page.render({
      width: Math.ceil(originalWidth * scale),
      height: Math.ceil(originalHeight * scale),
    });
  });
  return sharp(data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp({ quality: 80, effort: 1 })
    .toBuffer();
}

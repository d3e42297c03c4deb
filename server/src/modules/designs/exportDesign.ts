import { formatCount, LIMITS, type ParsedInput } from '@worksprig/core/common';
import type * as operations from '@worksprig/core/designs';
import {
  getImageFrame,
  getMaxExportScale,
  listImageLayers,
  type Design,
  type Slide,
} from '@worksprig/core/designs';
import sharp from 'sharp';
import type { WorkspaceContext } from '../../platform/context';
import { TooLargeError, ValidationError } from '../../platform/errors';
import { getImages, readFileBytes, storeFile, type FileRow } from '../files';
import { getPageSize } from './pageSize';
import { getDesign } from './readDesigns';
import type { renderPdf } from './renderPdf';
import type { renderPng } from './renderPng';

type ExportInput = ParsedInput<typeof operations.exportDesign>;

// Image pixels along the longer side of a PDF page, which is 300 dpi on A4.
const PDF_IMAGE_RESOLUTION = 3508;
const MAX_IMAGE_SIDE_LENGTH = 5000;
// Bounds memory, and leaves one of libuv's four threads for other requests.
const IMAGE_BATCH_SIZE = 3;

async function readResizedImage(
  context: WorkspaceContext,
  file: FileRow,
  width: number,
) {
  return sharp(await readFileBytes(context, file))
    .resize(Math.min(width, MAX_IMAGE_SIDE_LENGTH), MAX_IMAGE_SIDE_LENGTH, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: 88, force: false })
    .toBuffer();
}

/** Reads the images of `slides`, each reduced to the largest size at which it is drawn. */
async function loadImages(
  context: WorkspaceContext,
  slides: Slide[],
  scale: number,
) {
  const drawnWidths = new Map<string, number>();
  for (const layer of listImageLayers(slides).filter(
    ({ isHidden }) => !isHidden,
  )) {
    const { fileId } = layer.props;
    drawnWidths.set(
      fileId,
      Math.max(
        drawnWidths.get(fileId) ?? 1,
        Math.ceil(getImageFrame(layer).w * scale),
      ),
    );
  }

  const files = [
    ...(await getImages(context, [...drawnWidths.keys()])).values(),
  ];
  const images = new Map<string, Uint8Array>();
  for (let index = 0; index < files.length; index += IMAGE_BATCH_SIZE) {
    await Promise.all(
      files
        .slice(index, index + IMAGE_BATCH_SIZE)
        .map(async file =>
          images.set(
            file.id,
            await readResizedImage(context, file, drawnWidths.get(file.id)!),
          ),
        ),
    );
    const totalBytes = [...images.values()].reduce(
      (total, bytes) => total + bytes.length,
      0,
    );
    if (totalBytes > LIMITS.pdfBytes) {
      throw new TooLargeError(
        'The images in this design come to more than 50 MB. Remove some, or split the design in two.',
      );
    }
  }
  return images;
}

async function exportPdf(context: WorkspaceContext, design: Design) {
  const images = await loadImages(
    context,
    design.slides,
    PDF_IMAGE_RESOLUTION / Math.max(design.width, design.height),
  );
  const bytes = await context.cpuPool.run<typeof renderPdf>(
    'designs_render_pdf',
    { design, images },
  );
  const pages = design.slides.map(() => getPageSize(design));
  return storeFile(
    context,
    {
      name: `${design.title}.pdf`,
      kind: 'pdf',
      contentType: 'application/pdf',
      pages,
    },
    [bytes],
  );
}

async function exportPng(
  context: WorkspaceContext,
  design: Design,
  { slideIndex, scale }: ExportInput,
) {
  const slide = design.slides[slideIndex];
  if (!slide) {
    throw new ValidationError({
      slideIndex: `This design has only ${formatCount(design.slides.length, 'slide')}.`,
    });
  }
  if (scale > getMaxExportScale(design)) {
    throw new ValidationError({
      scale: `A design of this size exports at a scale of up to ${getMaxExportScale(design)}.`,
    });
  }
  const images = await loadImages(context, [slide], scale);
  const size = { width: design.width * scale, height: design.height * scale };
  const bytes = await context.cpuPool.run<typeof renderPng>(
    'designs_render_png',
    { design: { ...design, slides: [slide] }, images, size },
  );
  return storeFile(
    context,
    {
      name: `${design.title}.png`,
      kind: 'image',
      contentType: 'image/png',
      ...size,
    },
    [bytes],
  );
}

export async function exportDesign(
  context: WorkspaceContext,
  input: ExportInput,
) {
  const design = await getDesign(context, input);
  const file = await (input.format === 'pdf'
    ? exportPdf(context, design)
    : exportPng(context, design, input));
  return { fileId: file.id };
}

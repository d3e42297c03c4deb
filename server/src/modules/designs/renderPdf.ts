import { buffer as readToBuffer } from 'node:stream/consumers';
import {
  layOutSlide,
  type DesignFields,
  type ImageContent,
  type PathContent,
  type SceneNode,
  type TextContent,
} from '@worksprig/core/designs';
import PDFDocument from 'pdfkit';
import { drawLine } from '../../platform/fonts';
import { getPageSize, POINTS_PER_PIXEL } from './pageSize';

type Document = typeof PDFDocument;

export interface RenderInput {
  design: DesignFields;
  /** JPEG or PNG bytes by file id. */
  images: Map<string, Uint8Array>;
}

function drawPath(
  document: Document,
  { path, fill, stroke, strokeWidth }: PathContent,
) {
  if (fill) {
    document.path(path).fill(fill);
  }
  if (stroke) {
    document
      .lineWidth(strokeWidth)
      .lineCap('round')
      .lineJoin('round')
      .path(path)
      .stroke(stroke);
  }
}

function drawText(
  document: Document,
  { lines, color, x, align, fontSize }: TextContent,
) {
  document.fillColor(color);
  for (const { text, fontName, baselineY } of lines) {
    drawLine(document, text, { x, baselineY, align, fontName, fontSize });
  }
}

function drawImage(
  document: Document,
  { clipPath, frame }: ImageContent,
  source: string,
) {
  document
    .path(clipPath)
    .clip()
    .image(source, frame.x, frame.y, { width: frame.w, height: frame.h });
}

function drawNode(
  document: Document,
  { origin, rotation, opacity, content }: SceneNode,
  imageSources: Map<string, string>,
) {
  document
    .save()
    .translate(origin.x, origin.y)
    .rotate(rotation)
    .opacity(opacity);
  if (content.kind === 'path') {
    drawPath(document, content);
  } else if (content.kind === 'text') {
    drawText(document, content);
  } else {
    drawImage(document, content, imageSources.get(content.fileId)!);
  }
  document.restore();
}

/** One page for each slide, with vector shapes and embedded fonts. */
export function renderPdf({
  design,
  images,
}: RenderInput): Promise<Uint8Array> {
  const document = new PDFDocument({
    autoFirstPage: false,
    pdfVersion: '1.7',
    info: { Title: design.title, Creator: 'Worksprig' },
  });
  // pdfkit embeds a repeated image only once when its source is a string.
  const imageSources = new Map(
    [...images].map(([fileId, bytes]) => [
      fileId,
      `data:image;base64,${Buffer.from(bytes).toString('base64')}`,
    ]),
  );
  const { width, height } = getPageSize(design);
  for (const slide of design.slides) {
    document
      .addPage({ size: [width, height], margin: 0 })
      .scale(POINTS_PER_PIXEL);
    document.rect(0, 0, design.width, design.height).fill(slide.background);
    layOutSlide(slide).forEach(node => drawNode(document, node, imageSources));
  }
  document.end();
  return readToBuffer(document);
}

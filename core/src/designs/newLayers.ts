import type { Size } from './designSchemas';
import { clampNumber } from './geometry';
import {
  LAYER_RANGES,
  layerSchema,
  type Layer,
  type LineLayer,
  type ShapeLayer,
} from './layerSchemas';
import { measureText } from './textMeasurement';
import { getFitScale } from './viewport';

const LINE_LAYER_HEIGHT = 24;

function centerBox({ width, height }: Size, w: number, h: number) {
  return { x: (width - w) / 2, y: (height - h) / 2, w, h };
}

function isDarkColor(color: string): boolean {
  const readChannel = (index: number) =>
    parseInt(color.slice(index, index + 2), 16);
  return (
    0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5) <
    140
  );
}

function getContrastingColor(background: string): string {
  return isDarkColor(background) ? '#FFFFFF' : '#111827';
}

export function createShapeLayer(
  type: (ShapeLayer | LineLayer)['type'],
  slideSize: Size,
  background: string,
): Layer {
  const length = Math.round(Math.min(slideSize.width, slideSize.height) * 0.4);
  return layerSchema.parse(
    type === 'line' || type === 'arrow'
      ? {
          type,
          ...centerBox(slideSize, length, LINE_LAYER_HEIGHT),
          props: { stroke: getContrastingColor(background) },
        }
      : {
          type,
          ...centerBox(slideSize, length, length),
          props: { fill: isDarkColor(background) ? '#F5B947' : '#007A3D' },
        },
  );
}

export function createTextLayer(
  text: string,
  slideSize: Size,
  background: string,
): Layer {
  const isHeadline = text.length <= 28;
  const fontSize = clampNumber(
    Math.round(
      Math.min(slideSize.width, slideSize.height) * (isHeadline ? 0.1 : 0.045),
    ),
    LAYER_RANGES.fontSize,
  );
  const width = clampNumber(
    measureText(text, 'Inter-Bold', fontSize) + fontSize,
    { min: slideSize.width * 0.3, max: slideSize.width * 0.8 },
  );
  return layerSchema.parse({
    type: 'text',
    ...centerBox(slideSize, Math.round(width), fontSize),
    props: {
      text,
      fontSize,
      fontWeight: isHeadline ? 'bold' : 'regular',
      align: 'center',
      color: getContrastingColor(background),
    },
  });
}

export function createImageLayer(
  fileId: string,
  imageSize: Size,
  slideSize: Size,
): Layer {
  const scale = getFitScale(imageSize, slideSize) * 0.7;
  return layerSchema.parse({
    type: 'image',
    ...centerBox(slideSize, imageSize.width * scale, imageSize.height * scale),
    props: { fileId, aspectRatio: imageSize.width / imageSize.height },
  });
}

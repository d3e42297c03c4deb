import type { DesignFormat } from '../designSchemas';
import { getFontName } from '../fonts';
import {
  LAYER_RANGES,
  layerSchema,
  shapeLayerSchema,
  textLayerSchema,
  type Layer,
  type LineLayer,
  type ShapeLayer,
  type Slide,
  type TextLayer,
} from '../layerSchemas';
import { measureText } from '../textMeasurement';
import { getTextHeight } from '../textWrapping';
import { normalizeLayer, setLayerProps } from '../transforms';
import type { TemplateText } from './schemas';

type Bounds = [x: number, y: number, w: number, h: number];

const VERTICAL_ALIGNMENT_FRACTIONS = { top: 0, middle: 0.5, bottom: 1 };

interface TextOptions extends Partial<TextLayer['props']> {
  verticalAlign?: keyof typeof VERTICAL_ALIGNMENT_FRACTIONS;
  rotation?: number;
}

export interface Template {
  label: string;
  format: DesignFormat;
  /** The text that a user starts from. Its footer is the name of the workspace. */
  sampleText: Omit<TemplateText, 'footer'>;
  buildSlides(text: TemplateText): Slide[];
}

export function buildShape(
  type: ShapeLayer['type'],
  [x, y, w, h]: Bounds,
  fill: string | null,
  {
    rotation,
    ...props
  }: Partial<ShapeLayer['props']> & { rotation?: number } = {},
): Layer {
  return shapeLayerSchema.parse({
    type,
    x,
    y,
    w,
    h,
    rotation,
    props: { fill, ...props },
  });
}

export function buildLine(
  type: LineLayer['type'],
  [x, y, w, h]: Bounds,
  stroke: string,
  strokeWidth: number,
): Layer {
  return layerSchema.parse({
    type,
    x,
    y,
    w,
    h,
    props: { stroke, strokeWidth },
  });
}

function isOverflowing(layer: TextLayer): boolean {
  const { text, fontSize } = layer.props;
  const fontName = getFontName(layer.props, text);
  const hasSplitWord = text
    .split(/[\s\u3040-\u9FFF]/)
    .some(word => measureText(word, fontName, fontSize) > layer.w);
  return hasSplitWord || getTextHeight(layer) > layer.h;
}

/** Reduces the font size until `text` fits its bounds. */
export function buildText(
  text: string,
  [x, y, w, h]: Bounds,
  { verticalAlign = 'middle', rotation, ...props }: TextOptions,
): Layer {
  let layer = textLayerSchema.parse({
    type: 'text',
    x,
    y,
    w,
    h,
    rotation,
    props: { text, ...props },
  });
  while (
    isOverflowing(layer) &&
    layer.props.fontSize > LAYER_RANGES.fontSize.min
  ) {
    layer = setLayerProps(layer, {
      fontSize: Math.floor(layer.props.fontSize * 0.96),
    });
  }
  const textHeight = getTextHeight(layer);
  return normalizeLayer({
    ...layer,
    y: y + (h - textHeight) * VERTICAL_ALIGNMENT_FRACTIONS[verticalAlign],
    h: textHeight,
  });
}

/** Omits text layers that have no text. */
export function buildSlide(background: string, layers: Layer[]): Slide {
  return {
    id: '',
    background,
    layers: layers.filter(
      layer => layer.type !== 'text' || layer.props.text !== '',
    ),
  };
}

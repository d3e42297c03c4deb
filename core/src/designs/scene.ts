import { getBoxPoint, type Point, type Rectangle } from './geometry';
import { getImageFrame } from './imageCrop';
import {
  isLineLayer,
  type Layer,
  type Slide,
  type TextLayer,
} from './layerSchemas';
import { buildLinePath, buildShapePath } from './shapePaths';
import { wrapText, type WrappedLine } from './textWrapping';

// Half the cap height of the bundled fonts, in em. It centres capitals in their line.
const BASELINE_OFFSET = 0.36;

export const ALIGNMENT_FRACTIONS = { left: 0, center: 0.5, right: 1 };

/** Stroked with round caps and joins. */
export interface PathContent {
  kind: 'path';
  path: string;
  fill: string | null;
  stroke: string | null;
  strokeWidth: number;
}

export interface TextContent extends Pick<
  TextLayer['props'],
  'color' | 'fontSize' | 'align'
> {
  kind: 'text';
  /** The left edge, centre or right edge of every line, as `align` says. */
  x: number;
  lines: (WrappedLine & { baselineY: number })[];
}

export interface ImageContent {
  kind: 'image';
  fileId: string;
  frame: Rectangle;
  clipPath: string;
}

/** To draw a node, translate to `origin`, rotate by `rotation` degrees, then draw `content`. */
export interface SceneNode {
  layerId: string;
  origin: Point;
  rotation: number;
  opacity: number;
  content: PathContent | TextContent | ImageContent;
}

// Layers are immutable, so an unchanged layer keeps its node and is not rendered again.
const nodesByLayer = new WeakMap<Layer, SceneNode>();

function layOutText(layer: TextLayer): TextContent {
  const { color, fontSize, align, lineHeight } = layer.props;
  const lines = wrapText(layer).map((line, index) => ({
    ...line,
    baselineY: ((index + 0.5) * lineHeight + BASELINE_OFFSET) * fontSize,
  }));
  return {
    kind: 'text',
    color,
    fontSize,
    align,
    x: layer.w * ALIGNMENT_FRACTIONS[align],
    lines,
  };
}

function layOutContent(layer: Layer): SceneNode['content'] {
  if (layer.type === 'text') {
    return layOutText(layer);
  }
  if (layer.type === 'image') {
    const { fileId, radius } = layer.props;
    return {
      kind: 'image',
      fileId,
      frame: getImageFrame(layer),
      clipPath: buildShapePath('rectangle', layer, radius),
    };
  }
  const { strokeWidth } = layer.props;
  // PDF draws a stroke of width 0 as a hairline, where SVG draws nothing.
  const stroke = strokeWidth > 0 ? layer.props.stroke : null;
  const outline = isLineLayer(layer)
    ? { path: buildLinePath(layer), fill: null }
    : {
        path: buildShapePath(layer.type, layer, layer.props.radius),
        fill: layer.props.fill,
      };
  return { kind: 'path', ...outline, stroke, strokeWidth };
}

export function layOutLayer(layer: Layer): SceneNode {
  const node = nodesByLayer.get(layer) ?? {
    layerId: layer.id,
    origin: getBoxPoint(layer, { x: -1, y: -1 }),
    rotation: layer.rotation,
    opacity: layer.props.opacity,
    content: layOutContent(layer),
  };
  nodesByLayer.set(layer, node);
  return node;
}

/** The positioned shapes, text lines and images of a slide, from back to front. Canvas and export both draw these. */
export function layOutSlide(slide: Slide): SceneNode[] {
  return slide.layers.filter(layer => !layer.isHidden).map(layOutLayer);
}

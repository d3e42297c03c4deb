import * as z from 'zod';
import { idSchema, LIMITS } from '../common';
import { FONT_FAMILIES, FONT_WEIGHTS } from './fonts';

export interface NumberRange {
  min: number;
  max: number;
}

/** Lengths are in the design's own pixels. */
export const LAYER_RANGES = {
  position: { min: -20_000, max: 20_000 },
  size: { min: 0, max: 20_000 },
  rotation: { min: -360, max: 360 },
  fraction: { min: 0, max: 1 },
  strokeWidth: { min: 0, max: 200 },
  radius: { min: 0, max: 4096 },
  fontSize: { min: 4, max: 1000 },
  lineHeight: { min: 0.7, max: 3 },
  cropZoom: { min: 1, max: 8 },
} satisfies Record<string, NumberRange>;

export const MAX_TEXT_LENGTH = 5000;
export const SHAPE_TYPES = [
  'rectangle',
  'ellipse',
  'triangle',
  'star',
] as const;
export const LINE_TYPES = ['line', 'arrow'] as const;

function defineNumber(rangeName: keyof typeof LAYER_RANGES) {
  const { min, max } = LAYER_RANGES[rangeName];
  return z.number().min(min).max(max);
}

export const colorSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^#[0-9A-Fa-f]{6}$/, 'Enter a colour code like #007A3D.');

/** Unique among its siblings. The server replaces an empty or repeated one. */
const localIdSchema = z.string().max(64).default('');
const opacitySchema = defineNumber('fraction').default(1);

const baseLayerSchema = z.object({
  id: localIdSchema,
  x: defineNumber('position'),
  y: defineNumber('position'),
  w: defineNumber('size'),
  h: defineNumber('size'),
  /** Degrees clockwise around the centre. */
  rotation: defineNumber('rotation').default(0),
  isLocked: z.boolean().default(false),
  isHidden: z.boolean().default(false),
});

export const shapeLayerSchema = baseLayerSchema.extend({
  type: z.enum(SHAPE_TYPES),
  props: z
    .object({
      fill: colorSchema.nullable().default('#007A3D'),
      stroke: colorSchema.nullable().default(null),
      strokeWidth: defineNumber('strokeWidth').default(6),
      radius: defineNumber('radius').default(0),
      opacity: opacitySchema,
    })
    .prefault({}),
});

const lineLayerSchema = baseLayerSchema.extend({
  type: z.enum(LINE_TYPES),
  props: z
    .object({
      stroke: colorSchema.default('#111827'),
      strokeWidth: defineNumber('strokeWidth').default(6),
      opacity: opacitySchema,
    })
    .prefault({}),
});

export const textLayerSchema = baseLayerSchema.extend({
  type: z.literal('text'),
  props: z
    .object({
      text: z.string().max(MAX_TEXT_LENGTH).default(''),
      fontFamily: z.enum(FONT_FAMILIES).default('Inter'),
      fontWeight: z.enum(FONT_WEIGHTS).default('regular'),
      fontSize: defineNumber('fontSize').default(48),
      color: colorSchema.default('#111827'),
      align: z.enum(['left', 'center', 'right']).default('left'),
      /** A multiple of `fontSize`. */
      lineHeight: defineNumber('lineHeight').default(1.2),
      opacity: opacitySchema,
    })
    .prefault({}),
});

const imageLayerSchema = baseLayerSchema.extend({
  type: z.literal('image'),
  props: z.object({
    fileId: idSchema,
    /** The file's width divided by its height. The server sets it on every save. */
    aspectRatio: z.number().positive().default(1),
    /** The image covers the layer, enlarged by `zoom`. `x` and `y` work like CSS `object-position`. */
    crop: z
      .object({
        zoom: defineNumber('cropZoom').default(1),
        x: defineNumber('fraction').default(0.5),
        y: defineNumber('fraction').default(0.5),
      })
      .prefault({}),
    radius: defineNumber('radius').default(0),
    opacity: opacitySchema,
  }),
});

export const layerSchema = z.discriminatedUnion(
  'type',
  [shapeLayerSchema, lineLayerSchema, textLayerSchema, imageLayerSchema],
  {
    error: `Use one of ${[...SHAPE_TYPES, ...LINE_TYPES].join(', ')}, text or image.`,
  },
);

export const slideSchema = z.object({
  id: localIdSchema,
  background: colorSchema.default('#FFFFFF'),
  /** From back to front. */
  layers: z
    .array(layerSchema)
    .max(
      LIMITS.layersPerSlide,
      `A slide holds up to ${LIMITS.layersPerSlide} layers.`,
    )
    .default([]),
});

export const slidesSchema = z
  .array(slideSchema)
  .min(1, 'A design needs at least one slide.')
  .max(LIMITS.slides, `A design holds up to ${LIMITS.slides} slides.`);

export type Layer = z.output<typeof layerSchema>;
export type ShapeLayer = z.output<typeof shapeLayerSchema>;
export type LineLayer = z.output<typeof lineLayerSchema>;
export type TextLayer = z.output<typeof textLayerSchema>;
export type ImageLayer = z.output<typeof imageLayerSchema>;
export type Slide = z.output<typeof slideSchema>;

export function isLineLayer(layer: Layer): layer is LineLayer {
  return layer.type === 'line' || layer.type === 'arrow';
}

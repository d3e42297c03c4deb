import * as z from 'zod';
import { defineRequiredText } from '../common';
import { slideSchema, slidesSchema } from './layerSchemas';

const MIN_SIDE_LENGTH = 16;
const MAX_SIDE_LENGTH = 4096;
const SIDE_LENGTH_MESSAGE = `Enter a number from ${MIN_SIDE_LENGTH} to ${MAX_SIDE_LENGTH}.`;

export const DESIGN_KINDS = ['graphic', 'deck'] as const;
export const EXPORT_FORMATS = ['png', 'pdf'] as const;
export const MAX_EXPORT_SCALE = 3;

/** A PDF has 96 pixels to the inch, which makes `a4` exactly that paper size. */
export const DESIGN_FORMATS = {
  post: { kind: 'graphic', width: 1080, height: 1080 },
  story: { kind: 'graphic', width: 1080, height: 1920 },
  a4: { kind: 'graphic', width: 794, height: 1123 },
  widescreen: { kind: 'deck', width: 1920, height: 1080 },
} as const;

const sideLengthSchema = z
  .int(SIDE_LENGTH_MESSAGE)
  .min(MIN_SIDE_LENGTH, SIDE_LENGTH_MESSAGE)
  .max(MAX_SIDE_LENGTH, SIDE_LENGTH_MESSAGE);

export const MAX_TITLE_LENGTH = 120;

export const designFieldsSchema = z.object({
  title: defineRequiredText(MAX_TITLE_LENGTH),
  kind: z.enum(DESIGN_KINDS),
  width: sideLengthSchema,
  height: sideLengthSchema,
  slides: slidesSchema,
});

export const designSchema = designFieldsSchema.extend({
  id: z.string(),
  version: z.int(),
  createdAt: z.string(),
  updatedAt: z.string(),
});

export const designSummarySchema = designSchema
  .omit({ slides: true })
  .extend({ firstSlide: slideSchema, slideCount: z.int() });

export const savedColorSchema = z.object({ id: z.string(), color: z.string() });

export type DesignFields = z.output<typeof designFieldsSchema>;
export type DesignFormat = Pick<DesignFields, 'kind' | 'width' | 'height'>;
export type Design = z.output<typeof designSchema>;
export type DesignSummary = z.output<typeof designSummarySchema>;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface Size {
  width: number;
  height: number;
}

/** The largest scale at which a PNG has no more pixels than the largest design. */
export function getMaxExportScale({ width, height }: Size): number {
  return Math.min(
    MAX_EXPORT_SCALE,
    Math.floor(MAX_SIDE_LENGTH / Math.sqrt(width * height)),
  );
}

import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  defineText,
  idObjectSchema,
  idSchema,
  LIMITS,
  pageInputSchema,
} from '../common';
import {
  designFieldsSchema,
  designSchema,
  designSummarySchema,
  EXPORT_FORMATS,
  MAX_EXPORT_SCALE,
  savedColorSchema,
} from './designSchemas';
import { colorSchema } from './layerSchemas';
import { TEMPLATE_NAMES, templateTextSchema } from './templates/schemas';

export const listDesigns = defineOperation({
  name: 'designs_list',
  summary:
    'List designs, most recently changed first, each with its first slide',
  method: 'GET',
  path: '/designs',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema.extend({
    q: defineText(200).optional(),
    kind: designFieldsSchema.shape.kind.optional(),
  }),
  output: definePage(designSummarySchema),
});

export const getDesign = defineOperation({
  name: 'designs_get',
  summary: 'Read a design with all its slides',
  method: 'GET',
  path: '/designs/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: designSchema,
});

export const createDesign = defineOperation({
  name: 'designs_create',
  summary: 'Create a graphic or a deck, with one blank slide by default',
  method: 'POST',
  path: '/designs',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: designFieldsSchema
    .partial({ slides: true })
    .extend({ id: idSchema.optional() }),
  output: designSchema,
});

export const createDesignFromTemplate = defineOperation({
  name: 'designs_create_from_template',
  summary:
    'Create a design from a template with the given words. announcement, sale and review are square posts; invitation and hiring are stories; poster and price_list are A4; pitch is a slide deck',
  method: 'POST',
  path: '/designs/from-template',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: templateTextSchema.extend({
    id: idSchema.optional(),
    template: z.enum(TEMPLATE_NAMES),
    title: designFieldsSchema.shape.title.optional(),
  }),
  output: designSchema,
});

export const updateDesign = defineOperation({
  name: 'designs_update',
  summary:
    'Save the title or slides of a design; version must be the stored one',
  method: 'PATCH',
  path: '/designs/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: designFieldsSchema
    .pick({ title: true, slides: true })
    .partial()
    .extend({ id: idSchema, version: z.int() }),
  output: designSchema,
});

export const deleteDesign = defineOperation({
  name: 'designs_delete',
  summary: 'Delete a design',
  method: 'DELETE',
  path: '/designs/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const exportDesign = defineOperation({
  name: 'designs_export',
  summary: 'Store a PNG of one slide, or a PDF of all slides, as a file',
  method: 'POST',
  path: '/designs/{id}/exports',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema.extend({
    format: z.enum(EXPORT_FORMATS),
    slideIndex: z.int().min(0).lt(LIMITS.slides).default(0),
    scale: z.int().min(1).max(MAX_EXPORT_SCALE).default(1),
  }),
  output: z.object({ fileId: z.string() }),
});

export const listSavedColors = defineOperation({
  name: 'design_colors_list',
  summary: 'List the saved colours of the workspace',
  method: 'GET',
  path: '/design-colors',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(savedColorSchema),
});

export const createSavedColor = defineOperation({
  name: 'design_colors_create',
  summary: 'Save a colour for everyone in the workspace',
  method: 'POST',
  path: '/design-colors',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: z.object({ color: colorSchema }),
  output: savedColorSchema,
});

export const deleteSavedColor = defineOperation({
  name: 'design_colors_delete',
  summary: 'Remove a saved colour',
  method: 'DELETE',
  path: '/design-colors/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const QUEUEABLE_DESIGN_OPERATIONS = [
  createDesign,
  updateDesign,
  deleteDesign,
];

import * as z from 'zod';
import {
  ALL_CALLERS,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { contactSchema } from './contactSchemas';
import {
  segmentCriteriaSchema,
  segmentFieldsSchema,
  segmentSchema,
} from './segmentSchemas';

export const listSegments = defineOperation({
  name: 'segments_list',
  summary: 'List segments',
  method: 'GET',
  path: '/segments',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(segmentSchema),
});

export const getSegment = defineOperation({
  name: 'segments_get',
  summary: 'Read a segment',
  method: 'GET',
  path: '/segments/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: segmentSchema,
});

export const createSegment = defineOperation({
  name: 'segments_create',
  summary: 'Create a segment; no rules means everyone',
  method: 'POST',
  path: '/segments',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: segmentCriteriaSchema.extend({
    id: idSchema.optional(),
    name: segmentFieldsSchema.shape.name,
  }),
  output: segmentSchema,
});

export const updateSegment = defineOperation({
  name: 'segments_update',
  summary: 'Change the name or rules of a segment',
  method: 'PATCH',
  path: '/segments/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: segmentFieldsSchema.partial().extend({ id: idSchema }),
  output: segmentSchema,
});

export const deleteSegment = defineOperation({
  name: 'segments_delete',
  summary: 'Delete a segment, keeping its contacts',
  method: 'DELETE',
  path: '/segments/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const countSegment = defineOperation({
  name: 'segments_count',
  summary: 'Count the matching and the mailable contacts for a set of rules',
  method: 'POST',
  path: '/segments/count',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: segmentCriteriaSchema.extend({
    sampleSize: z.number().int().min(1).max(20).optional(),
  }),
  output: z.object({
    total: z.number().int(),
    mailable: z.number().int(),
    sample: z.array(contactSchema).optional(),
  }),
});

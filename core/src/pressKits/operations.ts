import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { pressKitFieldsSchema, pressKitSchema } from './schemas';

export const listPressKits = defineOperation({
  name: 'press_kits_list',
  summary: 'List press kits',
  method: 'GET',
  path: '/press-kits',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(pressKitSchema),
});

export const getPressKit = defineOperation({
  name: 'press_kits_get',
  summary: 'Read a press kit',
  method: 'GET',
  path: '/press-kits/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: pressKitSchema,
});

export const createPressKit = defineOperation({
  name: 'press_kits_create',
  summary: 'Create a press kit and its public page',
  method: 'POST',
  path: '/press-kits',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'publish',
  input: pressKitFieldsSchema.partial().extend({
    id: idSchema.optional(),
    title: pressKitFieldsSchema.shape.title,
    slug: pressKitFieldsSchema.shape.slug,
  }),
  output: pressKitSchema,
});

export const updatePressKit = defineOperation({
  name: 'press_kits_update',
  summary: 'Change, hide or show a press kit',
  method: 'PATCH',
  path: '/press-kits/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'publish',
  input: pressKitFieldsSchema.partial().extend({ id: idSchema }),
  output: pressKitSchema,
});

export const deletePressKit = defineOperation({
  name: 'press_kits_delete',
  summary: 'Delete a press kit and its public page',
  method: 'DELETE',
  path: '/press-kits/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

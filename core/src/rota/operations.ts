import * as z from 'zod';
import { rangeFilterSchema } from '../calendar';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  dateSchema,
  defineOperation,
  definePage,
  emptySchema,
  idObjectSchema,
  idSchema,
  LIMITS,
  pageInputSchema,
} from '../common';
import { newShiftSchema, shiftFieldsSchema, shiftSchema } from './schemas';

const shiftBatchSchema = z.object({ items: z.array(shiftSchema) });

export const listRotas = defineOperation({
  name: 'rotas_list',
  summary: 'List the names of the rotas',
  method: 'GET',
  path: '/rotas',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: emptySchema,
  output: z.object({ items: z.array(z.object({ name: z.string() })) }),
});

export const listShifts = defineOperation({
  name: 'shifts_list',
  summary:
    'Find shifts by dates, rota, member or status; a declined shift is unfilled',
  method: 'GET',
  path: '/shifts',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    ...rangeFilterSchema.shape,
    rotaName: shiftFieldsSchema.shape.rotaName.optional(),
    memberId: idSchema.optional(),
    status: shiftSchema.shape.status.optional(),
  }),
  output: definePage(shiftSchema),
});

export const getShift = defineOperation({
  name: 'shifts_get',
  summary: 'Read a shift',
  method: 'GET',
  path: '/shifts/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: shiftSchema,
});

export const createShift = defineOperation({
  name: 'shifts_create',
  summary: 'Assign a shift to a member, who is notified',
  method: 'POST',
  path: '/shifts',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: newShiftSchema,
  output: shiftSchema,
});

export const createShifts = defineOperation({
  name: 'shifts_create_batch',
  summary: 'Assign several shifts; each member is notified once',
  method: 'POST',
  path: '/shifts/batch',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: z.object({
    shifts: z.array(newShiftSchema).min(1).max(LIMITS.pageSize),
  }),
  output: shiftBatchSchema,
});

export const copyPreviousWeek = defineOperation({
  name: 'shifts_copy_week',
  summary:
    'Copy the previous week’s shifts; weekStart is the first day of the week to fill',
  method: 'POST',
  path: '/shifts/copy-week',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: z.object({
    weekStart: dateSchema,
    rotaName: shiftFieldsSchema.shape.rotaName.optional(),
  }),
  output: shiftBatchSchema,
});

export const updateShift = defineOperation({
  name: 'shifts_update',
  summary: 'Move or reassign a shift; its member is asked again',
  method: 'PATCH',
  path: '/shifts/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: shiftFieldsSchema.partial().extend({ id: idSchema }),
  output: shiftSchema,
});

export const deleteShift = defineOperation({
  name: 'shifts_delete',
  summary: 'Delete a shift',
  method: 'DELETE',
  path: '/shifts/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const acceptShift = defineOperation({
  name: 'shifts_accept',
  summary: 'Accept your own shift',
  method: 'POST',
  path: '/shifts/{id}/accept',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: shiftSchema,
});

export const declineShift = defineOperation({
  name: 'shifts_decline',
  summary: 'Decline your own shift, which returns to the owner as unfilled',
  method: 'POST',
  path: '/shifts/{id}/decline',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: shiftSchema,
});

import * as z from 'zod';
import {
  ALL_CALLERS,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  DUE_PERIODS,
  followUpFieldsSchema,
  followUpSchema,
} from './followUpSchemas';

export const listFollowUps = defineOperation({
  name: 'follow_ups_list',
  summary: 'List follow-ups by contact, assignee or due period',
  method: 'GET',
  path: '/follow-ups',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema.extend({
    contactId: idSchema.optional(),
    assigneeId: idSchema.optional(),
    done: z.boolean().optional(),
    /** Implies `done: false`, unless `done` is given. */
    due: z.enum(DUE_PERIODS).optional(),
  }),
  output: definePage(followUpSchema),
});

export const getFollowUp = defineOperation({
  name: 'follow_ups_get',
  summary: 'Read a follow-up',
  method: 'GET',
  path: '/follow-ups/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema,
  output: followUpSchema,
});

export const createFollowUp = defineOperation({
  name: 'follow_ups_create',
  summary:
    'Add a follow-up to a contact; it is assigned to the caller by default',
  method: 'POST',
  path: '/follow-ups',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: followUpFieldsSchema.partial().extend({
    id: idSchema.optional(),
    contactId: idSchema,
    dueAt: followUpFieldsSchema.shape.dueAt,
  }),
  output: followUpSchema,
});

export const updateFollowUp = defineOperation({
  name: 'follow_ups_update',
  summary: 'Change a follow-up, or mark it as done',
  method: 'PATCH',
  path: '/follow-ups/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: followUpFieldsSchema.partial().extend({ id: idSchema }),
  output: followUpSchema,
});

export const deleteFollowUp = defineOperation({
  name: 'follow_ups_delete',
  summary: 'Delete a follow-up',
  method: 'DELETE',
  path: '/follow-ups/{id}',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

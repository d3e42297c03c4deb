import {
  APP_AND_KEY,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import { segmentSchema } from '../contacts';
import { mailingListFieldsSchema, mailingListSchema } from './schemas';

export const listMailingLists = defineOperation({
  name: 'mailing_lists_list',
  summary: 'List mailing lists',
  method: 'GET',
  path: '/mailing-lists',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(mailingListSchema),
});

export const getMailingList = defineOperation({
  name: 'mailing_lists_get',
  summary: 'Read a mailing list',
  method: 'GET',
  path: '/mailing-lists/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: mailingListSchema,
});

export const createMailingList = defineOperation({
  name: 'mailing_lists_create',
  summary: 'Create a mailing list and publish its sign-up form',
  method: 'POST',
  path: '/mailing-lists',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'publish',
  input: mailingListFieldsSchema.partial().extend({
    id: idSchema.optional(),
    name: mailingListFieldsSchema.shape.name,
    slug: mailingListFieldsSchema.shape.slug,
  }),
  output: mailingListSchema,
});

export const updateMailingList = defineOperation({
  name: 'mailing_lists_update',
  summary: 'Change a mailing list and its sign-up form',
  method: 'PATCH',
  path: '/mailing-lists/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'publish',
  input: mailingListFieldsSchema.partial().extend({ id: idSchema }),
  output: mailingListSchema,
});

export const deleteMailingList = defineOperation({
  name: 'mailing_lists_delete',
  summary: 'Delete a mailing list, keeping its contacts and their consent',
  method: 'DELETE',
  path: '/mailing-lists/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const ensureMailingListSegment = defineOperation({
  name: 'mailing_lists_ensure_segment',
  summary: 'Find or create the segment of the contacts with a list’s tag',
  method: 'POST',
  path: '/mailing-lists/{id}/segment',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema,
  output: segmentSchema,
});

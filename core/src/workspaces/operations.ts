import * as z from 'zod';
import {
  defineOperation,
  definePage,
  emptySchema,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  memberSchema,
  workspaceFieldsSchema,
  workspaceSchema,
} from './schemas';

export const listWorkspaces = defineOperation({
  name: 'workspaces_list',
  summary: 'List the workspaces of the signed-in user',
  method: 'GET',
  path: '/workspaces',
  access: 'user',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(workspaceSchema),
});

export const createWorkspace = defineOperation({
  name: 'workspaces_create',
  summary: 'Create a workspace owned by the signed-in user',
  method: 'POST',
  path: '/workspaces',
  access: 'user',
  effect: 'write',
  input: workspaceFieldsSchema
    .partial({ postalAddress: true, replyTo: true })
    .extend({ id: idSchema.optional() }),
  output: workspaceSchema,
});

export const getWorkspace = defineOperation({
  name: 'workspaces_get',
  summary: 'Read a workspace',
  method: 'GET',
  path: '/workspaces/{id}',
  access: 'user',
  effect: 'read',
  input: idObjectSchema,
  output: workspaceSchema,
});

export const updateWorkspace = defineOperation({
  name: 'workspaces_update',
  summary: 'Change the name, time zone or addresses of a workspace',
  method: 'PATCH',
  path: '/workspaces/{id}',
  access: 'owner',
  effect: 'write',
  input: workspaceFieldsSchema.partial().extend({ id: idSchema }),
  output: workspaceSchema,
});

export const listTimeZones = defineOperation({
  name: 'time_zones_list',
  summary: 'List the IANA time zones',
  method: 'GET',
  path: '/time-zones',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: z.object({
    items: z.array(z.object({ id: z.string(), name: z.string() })),
  }),
});

export const listMembers = defineOperation({
  name: 'members_list',
  summary: 'List the members of the workspace',
  method: 'GET',
  path: '/members',
  access: 'member',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(memberSchema),
});

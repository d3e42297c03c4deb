import {
  defineOperation,
  definePage,
  downloadSchema,
  emptySchema,
  idObjectSchema,
  pageInputSchema,
} from '../common';
import { deletionSchema, workspaceExportSchema } from './schemas';

export const createExport = defineOperation({
  name: 'exports_create',
  summary: 'Start a ZIP export of the workspace, which replaces the last one',
  method: 'POST',
  path: '/exports',
  access: 'owner',
  effect: 'write',
  input: emptySchema,
  output: workspaceExportSchema,
});

export const listExports = defineOperation({
  name: 'exports_list',
  summary: 'List the workspace exports that have not expired',
  method: 'GET',
  path: '/exports',
  access: 'owner',
  effect: 'read',
  input: pageInputSchema,
  output: definePage(workspaceExportSchema),
});

export const getExport = defineOperation({
  name: 'exports_get',
  summary: 'Read the progress of a workspace export',
  method: 'GET',
  path: '/exports/{id}',
  access: 'owner',
  effect: 'read',
  input: idObjectSchema,
  output: workspaceExportSchema,
});

export const downloadExport = defineOperation({
  name: 'exports_download',
  summary: 'Download a finished workspace export',
  method: 'GET',
  path: '/exports/{id}/download',
  access: 'owner',
  effect: 'read',
  input: idObjectSchema,
  output: downloadSchema,
  responseMediaType: 'application/zip',
});

export const exportAccount = defineOperation({
  name: 'me_export',
  summary: 'Download the signed-in user’s own data as a ZIP',
  method: 'GET',
  path: '/me/export',
  access: 'user',
  effect: 'read',
  input: emptySchema,
  output: downloadSchema,
  responseMediaType: 'application/zip',
});

export const deleteAccount = defineOperation({
  name: 'me_delete',
  summary: 'Delete the signed-in user, who must own no workspace',
  method: 'DELETE',
  path: '/me',
  access: 'user',
  effect: 'delete',
  input: emptySchema,
  output: deletionSchema,
});

export const deleteWorkspace = defineOperation({
  name: 'workspaces_delete',
  summary: 'Delete a workspace and everything in it',
  method: 'DELETE',
  path: '/workspaces/{id}',
  access: 'owner',
  effect: 'delete',
  input: idObjectSchema,
  output: deletionSchema,
});

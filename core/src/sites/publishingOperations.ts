import * as z from 'zod';
import {
  ALL_CALLERS,
  APP_AND_KEY,
  defineOperation,
  definePage,
  idObjectSchema,
  idSchema,
  pageInputSchema,
} from '../common';
import {
  domainNameSchema,
  siteContentSchema,
  siteSchema,
  siteVersionSchema,
} from './schemas';

export const publishSite = defineOperation({
  name: 'sites_publish',
  summary: 'Publish a site’s draft as a new version',
  method: 'POST',
  path: '/sites/{id}/publish',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'publish',
  input: idObjectSchema.extend({ draftVersion: z.number().int().optional() }),
  output: siteSchema,
});

export const unpublishSite = defineOperation({
  name: 'sites_unpublish',
  summary: 'Take a site offline, keeping its draft and versions',
  method: 'POST',
  path: '/sites/{id}/unpublish',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'publish',
  input: idObjectSchema,
  output: siteSchema,
});

export const listSiteVersions = defineOperation({
  name: 'sites_list_versions',
  summary: 'List a site’s published versions and draft backups',
  method: 'GET',
  path: '/sites/{id}/versions',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: pageInputSchema.extend({ id: idSchema }),
  output: definePage(siteVersionSchema),
});

export const createSiteBackup = defineOperation({
  name: 'sites_create_backup',
  summary: 'Store content among a site’s versions without publishing it',
  method: 'POST',
  path: '/sites/{id}/backups',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: siteContentSchema.extend({ id: idSchema }),
  output: idObjectSchema,
});

export const restoreSiteVersion = defineOperation({
  name: 'sites_restore_version',
  summary: 'Replace a site’s draft with one of its versions',
  method: 'POST',
  path: '/sites/{id}/versions/{versionId}/restore',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: idObjectSchema.extend({ versionId: idSchema }),
  output: siteSchema,
});

export const setSiteDomain = defineOperation({
  name: 'sites_set_domain',
  summary: 'Set or remove a site’s own domain',
  method: 'PUT',
  path: '/sites/{id}/domain',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'publish',
  input: idObjectSchema.extend({ domain: domainNameSchema.nullable() }),
  output: siteSchema,
});

export const verifySiteDomain = defineOperation({
  name: 'sites_verify_domain',
  summary: 'Check the DNS record that proves a site’s domain',
  method: 'POST',
  path: '/sites/{id}/domain/verify',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'publish',
  input: idObjectSchema,
  output: siteSchema,
});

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
  pagePathSchema,
  siteFieldsSchema,
  sitePageFieldsSchema,
  sitePageSchema,
  siteSchema,
  siteStatsSchema,
  siteSummarySchema,
} from './schemas';
import { siteThemeSchema } from './themes';

export const listSites = defineOperation({
  name: 'sites_list',
  summary: 'List sites with the paths of their pages',
  method: 'GET',
  path: '/sites',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: pageInputSchema,
  output: definePage(siteSummarySchema),
});

export const getSite = defineOperation({
  name: 'sites_get',
  summary: 'Read a site with its whole draft',
  method: 'GET',
  path: '/sites/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: siteSchema,
});

export const createSite = defineOperation({
  name: 'sites_create',
  summary: 'Create a site as an unpublished draft',
  method: 'POST',
  path: '/sites',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: siteFieldsSchema.extend({
    id: idSchema.optional(),
    theme: siteThemeSchema.optional(),
    pages: siteFieldsSchema.shape.pages.default([]),
  }),
  output: siteSchema,
});

export const updateSite = defineOperation({
  name: 'sites_update',
  summary: 'Save the draft of a site. A new slug applies at once',
  method: 'PATCH',
  path: '/sites/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'write',
  input: siteFieldsSchema
    .partial()
    .extend({ id: idSchema, draftVersion: z.number().int() }),
  output: siteSchema,
});

export const deleteSite = defineOperation({
  name: 'sites_delete',
  summary: 'Delete a site with its versions and view counts',
  method: 'DELETE',
  path: '/sites/{id}',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'delete',
  input: idObjectSchema,
  output: idObjectSchema,
});

export const getSitePage = defineOperation({
  name: 'sites_get_page',
  summary: 'Read one page of a site’s draft',
  method: 'GET',
  path: '/sites/{id}/page',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema.extend({ path: pagePathSchema.default('/') }),
  output: sitePageSchema,
});

export const saveSitePage = defineOperation({
  name: 'sites_save_page',
  summary: 'Change or add one page of a site’s draft',
  method: 'PUT',
  path: '/sites/{id}/page',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'write',
  input: sitePageFieldsSchema.omit({ shareImageId: true }).partial().extend({
    id: idSchema,
    path: pagePathSchema,
    draftVersion: z.number().int().optional(),
  }),
  output: siteSummarySchema,
});

export const getSitePreview = defineOperation({
  name: 'sites_preview',
  summary: 'Get a link that shows a site’s draft for at least an hour',
  method: 'GET',
  path: '/sites/{id}/preview',
  access: 'member',
  callers: APP_AND_KEY,
  effect: 'read',
  input: idObjectSchema,
  output: z.object({ url: z.string() }),
});

export const getSiteStats = defineOperation({
  name: 'sites_stats',
  summary: 'Read a site’s views per day, top pages and referrers',
  method: 'GET',
  path: '/sites/{id}/stats',
  access: 'member',
  callers: ALL_CALLERS,
  effect: 'read',
  input: idObjectSchema.extend({
    days: z.number().int().min(1).max(366).default(30),
  }),
  output: siteStatsSchema,
});

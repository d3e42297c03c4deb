import { ApiError } from '@worksprig/core/client';
import { createSiteTheme, createStarterPages } from '@worksprig/core/sites';

export const SITE = {
  id: '0190a000-0000-7000-8000-000000000001',
  name: 'Harbour Studio',
  slug: 'harbour',
  theme: createSiteTheme('studio'),
  pages: createStarterPages('Harbour Studio'),
  draftVersion: 3,
  publishedVersion: 1,
  hasUnpublishedChanges: true,
  url: 'https://fixtures.example/s/harbour',
  domain: null,
  createdAt: '2027-03-09T09:00:00.000Z',
  updatedAt: '2027-03-09T09:00:00.000Z',
};

export const SITE_FIXTURES = {
  sites_get: SITE,
  sites_create: SITE,
  sites_update: input => ({
    ...SITE,
    ...input,
    draftVersion: input.draftVersion + 1,
  }),
  sites_publish: { ...SITE, publishedVersion: 2 },
  sites_unpublish: SITE,
  sites_restore_version: SITE,
  sites_create_backup: { id: SITE.id },
  sites_preview: { url: 'https://fixtures.example/site-preview/token' },
  sites_stats: {
    days: [
      { date: '2027-03-08', views: 12 },
      { date: '2027-03-09', views: 30 },
    ],
    topPages: [{ path: '/about', views: 42 }],
    referrers: [{ host: '', views: 9 }],
  },
};

/** Fixtures of a server on which another device has saved version 4. */
export const CONFLICT_FIXTURES = {
  ...SITE_FIXTURES,
  sites_update(input) {
    const current = {
      ...SITE,
      draftVersion: 4,
      pages: createStarterPages('Quay Studio'),
    };
    if (input.draftVersion < current.draftVersion) {
      throw new ApiError({
        title: 'Conflict',
        status: 409,
        code: 'version_conflict',
        detail: 'This site was changed.',
        current,
      });
    }
    return SITE_FIXTURES.sites_update(input);
  },
};

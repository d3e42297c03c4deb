import * as operations from '@worksprig/core/sites';
import { defineHandler } from '../../platform/http/handler';
import type { ServerModule } from '../../platform/module';
import { setSiteDomain, verifySiteDomain } from './domains';
import { listEnquiryTimeline, moveContactEnquiries } from './enquiries';
import { registerLiveRoutes } from './hosting/liveRoutes';
import { getSitePreview, registerPreviewRoute } from './hosting/preview';
import {
  deleteSite,
  publishSite,
  restoreSiteVersion,
  unpublishAllSites,
  unpublishSite,
} from './publishing';
import { getSite, getSitePage, listSites } from './readSites';
import { registerFontRoutes } from './rendering/fonts';
import { getSiteStats } from './stats';
import { createSiteBackup, listSiteVersions } from './versions';
import { createSite, saveSitePage, updateSite } from './writeSites';

export const sitesModule: ServerModule = {
  handlers: [
    defineHandler(operations.listSites, listSites),
    defineHandler(operations.getSite, getSite),
    defineHandler(operations.createSite, createSite),
    defineHandler(operations.updateSite, updateSite),
    defineHandler(operations.deleteSite, deleteSite),
    defineHandler(operations.getSitePage, getSitePage),
    defineHandler(operations.saveSitePage, saveSitePage),
    defineHandler(operations.getSitePreview, getSitePreview),
    defineHandler(operations.getSiteStats, getSiteStats),
    defineHandler(operations.publishSite, publishSite),
    defineHandler(operations.unpublishSite, unpublishSite),
    defineHandler(operations.listSiteVersions, listSiteVersions),
    defineHandler(operations.createSiteBackup, createSiteBackup),
    defineHandler(operations.restoreSiteVersion, restoreSiteVersion),
    defineHandler(operations.setSiteDomain, setSiteDomain),
    defineHandler(operations.verifySiteDomain, verifySiteDomain, {
      managesTransactions: true,
    }),
  ],
  registerFirst: registerLiveRoutes,
  registerPages(router, context) {
    registerFontRoutes(router);
    registerPreviewRoute(router, context);
  },
  listTimeline: listEnquiryTimeline,
  moveContactRecords: moveContactEnquiries,
  closeWorkspace: unpublishAllSites,
};

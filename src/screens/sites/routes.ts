import { RECORD_PATHS } from '@worksprig/core/common';
import {
  defineScreen,
  type ScreensByDestination,
} from '../../navigation/defineScreen';

const loadSitesScreen = async () => (await import('./SitesScreen')).SitesScreen;

export const sitesScreens: ScreensByDestination = {
  Sites: [
    defineScreen('Sites', 'sites', loadSitesScreen),
    defineScreen('SiteDetail', RECORD_PATHS.site, loadSitesScreen),
    defineScreen(
      'NewSite',
      'sites/new',
      async () => (await import('./NewSiteScreen')).NewSiteScreen,
    ),
    defineScreen(
      'SitePageEditor',
      'sites/:id/edit',
      async () => (await import('./SitePageEditorScreen')).SitePageEditorScreen,
    ),
    defineScreen(
      'SitePreview',
      'sites/:id/preview',
      async () => (await import('./SitePreviewScreen')).SitePreviewScreen,
    ),
    defineScreen(
      'SiteAppearance',
      'sites/:id/appearance',
      async () => (await import('./SiteAppearanceScreen')).SiteAppearanceScreen,
    ),
    defineScreen(
      'SiteStats',
      'sites/:id/analytics',
      async () => (await import('./SiteStatsScreen')).SiteStatsScreen,
    ),
    defineScreen(
      'SiteVersions',
      'sites/:id/versions',
      async () => (await import('./SiteVersionsScreen')).SiteVersionsScreen,
    ),
    defineScreen(
      'SiteAddress',
      'sites/:id/address',
      async () => (await import('./SiteAddressScreen')).SiteAddressScreen,
    ),
  ],
};

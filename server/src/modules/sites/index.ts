export { sitesModule } from './module';
export { getSite, getSitePage, listSites } from './readSites';
export { RichTextHtml } from './rendering/RichTextHtml';
export { getSiteStats } from './stats';
export {
  siteEnquiries,
  siteReferrers,
  sites,
  siteStats,
  siteVersions,
} from './tables';

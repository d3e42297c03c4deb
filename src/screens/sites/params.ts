export type SitesParams = {
  Sites: { id?: string } | undefined;
  SiteDetail: { id: string };
  NewSite: undefined;
  /** `page` is the page's path. */
  SitePageEditor: { id: string; page?: string };
  SitePreview: { id: string; page?: string };
  SiteAppearance: { id: string };
  SiteStats: { id: string };
  SiteVersions: { id: string };
  SiteAddress: { id: string };
};

export type SitesParams = {
  Sites: { id?: string } | undefined;
};

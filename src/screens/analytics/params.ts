export type AnalyticsParams = {
  Analytics: undefined;
};

import type { FunnelStage } from '@worksprig/core/analytics';

export type AnalyticsParams = {
  /** `days` is the length of the period, and `to` its last day. */
  Analytics: { days?: string; to?: string } | undefined;
  FunnelContacts: { id: string; stage: FunnelStage };
};

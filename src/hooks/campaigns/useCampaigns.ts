import {
  getCampaign,
  getCampaignReport,
  listCampaigns,
  type CampaignStatus,
} from '@worksprig/core/campaigns';
import { useOperationQuery, usePagedQuery } from '../useOperationQuery';

const PROGRESS_POLL_INTERVAL_MS = 1000;
const RESULTS_POLL_INTERVAL_MS = 5000;

export function useCampaigns(status: CampaignStatus | undefined) {
  return usePagedQuery(
    listCampaigns,
    { status },
    { keepsPreviousData: true, refetchInterval: RESULTS_POLL_INTERVAL_MS },
  );
}

export function useCampaign(id: string) {
  return useOperationQuery(
    getCampaign,
    { id },
    {
      refetchInterval: ({ state }) =>
        state.data?.status === 'sending'
          ? PROGRESS_POLL_INTERVAL_MS
          : RESULTS_POLL_INTERVAL_MS,
    },
  );
}

export function useCampaignReport(id: string) {
  return useOperationQuery(
    getCampaignReport,
    { id },
    { refetchInterval: RESULTS_POLL_INTERVAL_MS },
  );
}

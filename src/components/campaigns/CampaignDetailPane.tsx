import { hasStarted } from '@worksprig/core/campaigns';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { QueryView, type DetailPaneProps } from '../ui';
import { CampaignHeaderActions } from './CampaignHeaderActions';
import { CampaignReportPage } from './report/CampaignReportPage';
import { UnsentCampaignPage } from './UnsentCampaignPage';

export function CampaignDetailPane({ id, onClose }: DetailPaneProps) {
  return (
    <QueryView query={useCampaign(id)} pageTitle="Campaign">
      {campaign => {
        const actions = (
          <CampaignHeaderActions campaign={campaign} onDeleted={onClose} />
        );
        return hasStarted(campaign) ? (
          <CampaignReportPage campaign={campaign} actions={actions} />
        ) : (
          <UnsentCampaignPage campaign={campaign} actions={actions} />
        );
      }}
    </QueryView>
  );
}

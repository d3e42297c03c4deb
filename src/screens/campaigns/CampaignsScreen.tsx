import { CampaignDetailPane } from '../../components/campaigns/CampaignDetailPane';
import { CampaignListPane } from '../../components/campaigns/CampaignListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function CampaignsScreen() {
  return (
    <SplitView
      detailRoute="CampaignDetail"
      renderList={props => <CampaignListPane {...props} />}
      renderDetail={props => <CampaignDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="email-open-outline"
          title="No campaign selected"
          message="Choose one to see the email or its report."
        />
      }
    />
  );
}

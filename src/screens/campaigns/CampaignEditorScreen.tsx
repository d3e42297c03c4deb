import { CampaignEditor } from '../../components/campaigns/editor/CampaignEditor';
import { QueryView } from '../../components/ui';
import { useCampaign } from '../../hooks/campaigns/useCampaigns';
import { useIsWide } from '../../hooks/useIsWide';
import type { ScreenProps } from '../../navigation/routeParams';

export function CampaignEditorScreen({
  navigation,
  route,
}: ScreenProps<'CampaignEditor'>) {
  const { id } = route.params;
  const detailRoute = useIsWide() ? 'Campaigns' : 'CampaignDetail';
  return (
    <QueryView query={useCampaign(id)} pageTitle="Campaign">
      {campaign => (
        <CampaignEditor
          key={id}
          campaign={campaign}
          onDone={() => navigation.popTo(detailRoute, { id })}
        />
      )}
    </QueryView>
  );
}

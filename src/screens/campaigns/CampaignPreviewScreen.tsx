import { View } from 'react-native';
import { MailPreview } from '../../components/campaigns/preview/MailPreview';
import { Page } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routeParams';

export function CampaignPreviewScreen({
  route,
}: ScreenProps<'CampaignPreview'>) {
  return (
    <Page title="Preview" layout="fill">
      <View className="flex-1 px-4 py-3">
        <MailPreview campaignId={route.params.id} />
      </View>
    </Page>
  );
}

import type { ContentBlock } from '@worksprig/core/blocks';
import {
  buildStarterBlocks,
  createCampaign,
  STARTER_LAYOUTS,
} from '@worksprig/core/campaigns';
import { StarterLayoutCard } from '../../components/campaigns/StarterLayoutCard';
import { Grid, Page, Text, useOfflineReason } from '../../components/ui';
import { useAction } from '../../hooks/useAction';
import { useApiCall } from '../../hooks/useApiCall';
import type { ScreenProps } from '../../navigation/routeParams';

export function NewCampaignScreen({
  navigation,
  route,
}: ScreenProps<'NewCampaign'>) {
  const call = useApiCall();
  const offlineReason = useOfflineReason(createCampaign);
  const createDraft = useAction(async (bodyBlocks: ContentBlock[]) => {
    const { id } = await call(createCampaign, { bodyBlocks });
    navigation.replace('CampaignEditor', { id });
  });

  return (
    <Page title="New campaign" layout="form">
      <Text tone="muted">
        {offlineReason ??
          'Choose a layout to start from. You can change every part of it.'}
      </Text>
      <Grid columnCount={2}>
        {STARTER_LAYOUTS.map(layout => {
          const blocks = buildStarterBlocks(layout, route.params?.imageFileId);
          return (
            <StarterLayoutCard
              key={layout.name}
              {...layout}
              blocks={blocks}
              isDisabled={createDraft.isPending || offlineReason !== undefined}
              onPress={() => createDraft.run(blocks)}
            />
          );
        })}
      </Grid>
    </Page>
  );
}

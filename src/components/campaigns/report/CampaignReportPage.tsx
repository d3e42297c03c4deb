import { useNavigation } from '@react-navigation/native';
import {
  duplicateCampaign,
  getCampaignTitle,
  type Campaign,
  type RecipientGroup,
} from '@worksprig/core/campaigns';
import {
  formatCount,
  formatPercent,
  joinDetails,
} from '@worksprig/core/common';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useDuplicateCampaign } from '../../../hooks/campaigns/useCampaignActions';
import { useCampaignReport } from '../../../hooks/campaigns/useCampaigns';
import { formatDateTime } from '../../../utils/dates';
import {
  Button,
  FigureCard,
  Grid,
  Notice,
  OnlineButton,
  Page,
  QueryView,
  Text,
} from '../../ui';
import { OpensCard } from './OpensCard';
import { ResultsCard } from './ResultsCard';
import { SendProgressCard } from './SendProgressCard';
import { TopLinksCard } from './TopLinksCard';
import { UnsentNotices } from './UnsentNotices';

interface CampaignReportPageProps {
  campaign: Campaign;
  actions: ReactNode;
}

export function CampaignReportPage({
  campaign,
  actions,
}: CampaignReportPageProps) {
  const { id, stats, audienceName, startedAt, creditsUsed } = campaign;
  const navigation = useNavigation();
  const report = useCampaignReport(id);
  const duplicate = useDuplicateCampaign(id);
  const openGroup = (group: RecipientGroup) =>
    navigation.navigate('CampaignRecipients', { id, group });

  return (
    <Page title={getCampaignTitle(campaign)} actions={actions}>
      <Text variant="small" tone="muted">
        {joinDetails(
          `To “${audienceName}”`,
          formatDateTime(startedAt),
          formatCount(creditsUsed, 'credit'),
        )}
      </Text>
      {campaign.status === 'sending' ? (
        <SendProgressCard campaign={campaign} />
      ) : (
        <UnsentNotices campaign={campaign} onOpenGroup={openGroup} />
      )}
      <Grid columnCount={2}>
        <FigureCard
          label="Opened"
          value={formatPercent(stats.opened, stats.sent)}
          icon="email-open-outline"
          status="success"
          onPress={() => openGroup('opened')}
        />
        <FigureCard
          label="Clicked"
          value={formatPercent(stats.clicked, stats.sent)}
          icon="cursor-default-click-outline"
          status="info"
          onPress={() => openGroup('clicked')}
        />
      </Grid>
      <ResultsCard stats={stats} onOpenGroup={openGroup} />
      <QueryView query={report}>
        {({ opensByHour, opensByDay, topLinks, hasBounceRoute }) => (
          <>
            <OpensCard opensByHour={opensByHour} opensByDay={opensByDay} />
            {topLinks.length > 0 && <TopLinksCard links={topLinks} />}
            {!hasBounceRoute && (
              <Notice
                status="neutral"
                message="Bounces that come back after the send aren’t counted, because this server isn’t set up to receive them."
                action={
                  <Button
                    label="Check deliverability"
                    variant="link"
                    onPress={() => navigation.navigate('Deliverability')}
                  />
                }
              />
            )}
          </>
        )}
      </QueryView>
      <View className="flex-row flex-wrap items-start gap-3">
        <Button
          label="View email"
          icon="eye-outline"
          variant="secondary"
          className="grow"
          onPress={() => navigation.navigate('CampaignPreview', { id })}
        />
        <OnlineButton
          operation={duplicateCampaign}
          label="Duplicate"
          icon="content-copy"
          variant="secondary"
          className="grow"
          isLoading={duplicate.isPending}
          onPress={duplicate.run}
        />
      </View>
    </Page>
  );
}

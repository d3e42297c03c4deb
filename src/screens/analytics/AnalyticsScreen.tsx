import { getAnalytics } from '@worksprig/core/analytics';
import { CampaignFunnels } from '../../components/analytics/CampaignFunnels';
import { CampaignRates } from '../../components/analytics/CampaignRates';
import { MetricCard } from '../../components/analytics/MetricCard';
import { PeriodPicker } from '../../components/analytics/PeriodPicker';
import { Grid, Page, QueryView, Text } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useIsWide } from '../../hooks/useIsWide';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function AnalyticsScreen({
  navigation,
  route,
}: ScreenProps<'Analytics'>) {
  const { days = '30', to } = route.params ?? {};
  const columnCount = useIsWide() ? 2 : 1;
  const query = useOperationQuery(
    getAnalytics,
    { days: Number(days), to },
    { keepsPreviousData: true },
  );

  return (
    <Page title="Analytics" subtitle={useWorkspace().name}>
      <PeriodPicker
        days={days}
        analytics={query.data}
        onChange={navigation.setParams}
      />
      <QueryView query={query}>
        {({ metrics, period, campaigns, timeZone }) => (
          <>
            <Grid columnCount={columnCount}>
              <MetricCard
                label="Emails sent"
                kind="bar"
                metric={metrics.emailsSent}
                period={period}
              >
                <CampaignRates metrics={metrics} />
              </MetricCard>
              <CampaignFunnels campaigns={campaigns} />
              <MetricCard
                label="Bookings"
                kind="bar"
                tone="info"
                metric={metrics.bookings}
                period={period}
              />
              <MetricCard
                label="Site views"
                kind="line"
                metric={metrics.siteViews}
                period={period}
              />
              <MetricCard
                label="Agreements completed"
                kind="bar"
                metric={metrics.agreementsCompleted}
                period={period}
              />
              <MetricCard
                label="New contacts"
                kind="line"
                tone="info"
                metric={metrics.newContacts}
                period={period}
              />
              <MetricCard
                label="Credits spent"
                kind="bar"
                tone="warning"
                isChangeNeutral
                metric={metrics.creditsSpent}
                period={period}
              />
            </Grid>
            <Text variant="caption" tone="muted" className="text-center">
              {`Touch a chart to see its values. The dashed line is the period before. Days follow ${timeZone.replace(/_/g, ' ')} time.`}
            </Text>
          </>
        )}
      </QueryView>
    </Page>
  );
}

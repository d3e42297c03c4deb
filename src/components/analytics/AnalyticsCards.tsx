import type { Analytics } from '@worksprig/core/analytics';
import { useIsWide } from '../../hooks/useIsWide';
import { Grid, Text } from '../ui';
import { CampaignFunnels } from './CampaignFunnels';
import { CampaignRates } from './CampaignRates';
import { MetricCard } from './MetricCard';

const CHARTS = [
  { name: 'emailsSent', label: 'Emails sent', kind: 'bar' },
  { name: 'siteViews', label: 'Site views', kind: 'line' },
  { name: 'bookings', label: 'Bookings', kind: 'bar', tone: 'info' },
  { name: 'agreementsCompleted', label: 'Agreements completed', kind: 'bar' },
  { name: 'newContacts', label: 'New contacts', kind: 'bar', tone: 'info' },
  {
    name: 'creditsSpent',
    label: 'Credits spent',
    kind: 'bar',
    tone: 'warning',
    isChangeNeutral: true,
  },
] as const;

export function AnalyticsCards({ analytics }: { analytics: Analytics }) {
  const { metrics, period, campaigns, timeZone } = analytics;
  const columnCount = useIsWide() ? 2 : 1;
  const chartCards = CHARTS.map(({ name, ...cardProps }) => (
    <MetricCard
      key={name}
      {...cardProps}
      metric={metrics[name]}
      period={period}
    >
      {name === 'emailsSent' && <CampaignRates metrics={metrics} />}
    </MetricCard>
  ));

  return (
    <>
      <Grid columnCount={columnCount}>{chartCards.slice(0, columnCount)}</Grid>
      <CampaignFunnels campaigns={campaigns} columnCount={columnCount} />
      <Grid columnCount={columnCount}>{chartCards.slice(columnCount)}</Grid>
      <Text variant="caption" tone="muted" className="text-center">
        {`Touch a chart to see its values. The dashed line is the period before. Days follow ${timeZone.replace(/_/g, ' ')} time.`}
      </Text>
    </>
  );
}

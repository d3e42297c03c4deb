import { formatNumber } from '@worksprig/core/common';
import {
  getPageTitle,
  sumViews,
  type SitePage,
  type SiteStats,
} from '@worksprig/core/sites';
import dayjs from 'dayjs';
import { View } from 'react-native';
import { useIsWide } from '../../hooks/useIsWide';
import { Chart, type ChartPoint } from '../charts/Chart';
import { Card, EmptyState, FigureCard, Grid, ProgressBar, Text } from '../ui';

const CHARTED_PAGE_COUNT = 4;

function CountLine({ label, value }: ChartPoint) {
  return (
    <View className="flex-row gap-3">
      <Text variant="small" numberOfLines={1} className="flex-1">
        {label}
      </Text>
      <Text variant="label">{formatNumber(value)}</Text>
    </View>
  );
}

function ReferrersCard({ referrers }: Pick<SiteStats, 'referrers'>) {
  const visitCount = sumViews(referrers);
  return (
    <Card title="Where visitors come from" className="grow">
      {referrers.map(({ host, views }) => (
        <View key={host} className="gap-1 pt-1">
          <CountLine label={host || 'Direct'} value={views} />
          <ProgressBar
            label={host || 'Direct'}
            fraction={views / visitCount}
            tone="info"
          />
        </View>
      ))}
    </Card>
  );
}

export function SiteCharts({
  stats,
  pages,
}: {
  stats: SiteStats;
  pages: SitePage[];
}) {
  const isWide = useIsWide();
  const viewCount = sumViews(stats.days);
  if (viewCount === 0) {
    return (
      <EmptyState
        icon="chart-line"
        title="No views in this period"
        message="Publish your site and share its link. Views show here within seconds."
      />
    );
  }
  const pagePoints = stats.topPages.map(({ path, views }) => {
    const page = pages.find(candidate => candidate.path === path);
    return { label: page ? getPageTitle(page) : path, value: views };
  });

  return (
    <>
      <Grid columnCount={2}>
        <FigureCard
          label="Views"
          value={formatNumber(viewCount)}
          icon="eye-outline"
          status="success"
        />
        <FigureCard
          label="Today"
          value={formatNumber(sumViews(stats.days.slice(-1)))}
          icon="calendar-today-outline"
          status="info"
        />
      </Grid>
      <Card title="Views per day">
        <Chart
          kind="line"
          label="Views per day"
          points={stats.days.map(({ date, views }) => ({
            label: dayjs(date).format('D MMM'),
            value: views,
          }))}
        />
      </Card>
      <Grid columnCount={isWide ? 2 : 1}>
        <Card title="Top pages" className="grow">
          <Chart
            kind="bar"
            label="Top pages"
            points={pagePoints.slice(0, CHARTED_PAGE_COUNT)}
          />
          {pagePoints.map((point, index) => (
            <CountLine key={index} {...point} />
          ))}
        </Card>
        {stats.referrers.length > 0 && (
          <ReferrersCard referrers={stats.referrers} />
        )}
      </Grid>
      <Text variant="caption" tone="muted">
        Counted without cookies. Bots and previews are left out.
      </Text>
    </>
  );
}

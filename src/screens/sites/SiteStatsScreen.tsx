import { getSiteStats } from '@worksprig/core/sites';
import { useState } from 'react';
import { SiteCharts } from '../../components/sites/SiteCharts';
import { Page, QueryView, SegmentedControl } from '../../components/ui';
import { useSite } from '../../hooks/sites/useSiteActions';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

const PERIOD_OPTIONS = ['7', '30', '90'].map(value => ({
  value,
  label: `${value} days`,
}));

export function SiteStatsScreen({ route }: ScreenProps<'SiteStats'>) {
  const { id } = route.params;
  const [period, setPeriod] = useState('30');
  const site = useSite(id).data;
  const statsQuery = useOperationQuery(
    getSiteStats,
    { id, days: Number(period) },
    { keepsPreviousData: true },
  );
  return (
    <Page title="Site analytics" subtitle={site?.name}>
      <SegmentedControl
        label="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <QueryView query={statsQuery}>
        {stats => <SiteCharts stats={stats} pages={site?.pages ?? []} />}
      </QueryView>
    </Page>
  );
}

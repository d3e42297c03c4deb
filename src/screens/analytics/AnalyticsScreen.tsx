import { getAnalytics } from '@worksprig/core/analytics';
import { AnalyticsCards } from '../../components/analytics/AnalyticsCards';
import { PeriodPicker } from '../../components/analytics/PeriodPicker';
import { Page, QueryView } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

export function AnalyticsScreen({
  navigation,
  route,
}: ScreenProps<'Analytics'>) {
  const { days = '30', to } = route.params ?? {};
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
        {analytics => <AnalyticsCards analytics={analytics} />}
      </QueryView>
    </Page>
  );
}

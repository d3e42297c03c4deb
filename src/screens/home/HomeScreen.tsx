import { joinDetails } from '@worksprig/core/common';
import dayjs from 'dayjs';
import { lazy, Suspense } from 'react';
import { FirstStepsCard } from '../../components/home/FirstStepsCard';
import { HomeFigures } from '../../components/home/HomeFigures';
import { ModuleTiles } from '../../components/home/ModuleTiles';
import { TodayCard } from '../../components/home/TodayCard';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { TwoColumns } from '../../components/settings/TwoColumns';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { IconButton, Page, QueryView } from '../../components/ui';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { useHome } from '../../hooks/home/useHome';
import type { ScreenProps } from '../../navigation/routeParams';

// Most days no shift is open, so the rota's code stays out of the first load.
const OpenShiftCards = lazy(async () => ({
  default: (await import('../../components/rota/OpenShiftCards'))
    .OpenShiftCards,
}));

function formatGreeting(userName: string): string {
  const hour = dayjs().hour();
  const partOfDay = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  const [firstName] = userName.split(' ');
  return firstName ? `Good ${partOfDay}, ${firstName}` : `Good ${partOfDay}`;
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const user = useUser();
  const workspace = useWorkspace();
  const query = useHome();
  const home = query.data;

  return (
    <Page
      title={formatGreeting(user.name)}
      subtitle={joinDetails(workspace.name, dayjs().format('ddd D MMMM'))}
      actions={
        <>
          <IconButton
            icon="magnify"
            label="Search"
            onPress={() => navigation.navigate('Search')}
          />
          <NotificationBell />
        </>
      }
    >
      <HomeFigures home={home} />
      <TwoColumns
        first={
          <QueryView query={query}>
            {data => (
              <>
                {data.firstSteps.length > 0 && (
                  <FirstStepsCard steps={data.firstSteps} />
                )}
                <TodayCard home={data} />
              </>
            )}
          </QueryView>
        }
        second={
          <>
            {home && home.openShifts.length > 0 && (
              <Suspense>
                <OpenShiftCards maxColumnCount={1} />
              </Suspense>
            )}
            <ModuleTiles />
            <SyncStatus />
          </>
        }
      />
    </Page>
  );
}

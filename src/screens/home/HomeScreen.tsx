import { formatNumber, joinDetails } from '@worksprig/core/common';
import { getCredits } from '@worksprig/core/credits';
import dayjs from 'dayjs';
import { DueFollowUpsFigure } from '../../components/contacts/followUps/DueFollowUpsFigure';
import { ModuleTiles } from '../../components/home/ModuleTiles';
import { SyncStatus } from '../../components/sync/SyncStatus';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { FigureCard, Grid, Page, QueryView } from '../../components/ui';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { useOperationQuery } from '../../hooks/useOperationQuery';
import type { ScreenProps } from '../../navigation/routeParams';

function formatGreeting(userName: string): string {
  const hour = dayjs().hour();
  const partOfDay = hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening';
  const [firstName] = userName.split(' ');
  return firstName ? `Good ${partOfDay}, ${firstName}` : `Good ${partOfDay}`;
}

export function HomeScreen({ navigation }: ScreenProps<'Home'>) {
  const user = useUser();
  const workspace = useWorkspace();
  const credits = useOperationQuery(getCredits, {});

  return (
    <Page
      title={formatGreeting(user.name)}
      subtitle={joinDetails(workspace.name, dayjs().format('ddd D MMMM'))}
      actions={<NotificationBell />}
    >
      <QueryView query={credits}>
        {({ balance }) => (
          <Grid columnCount={2}>
            <FigureCard
              label="Credits"
              value={formatNumber(balance)}
              icon="circle-multiple-outline"
              status="success"
              onPress={() => navigation.navigate('Credits')}
            />
            <DueFollowUpsFigure />
          </Grid>
        )}
      </QueryView>
      <ModuleTiles />
      <SyncStatus />
    </Page>
  );
}

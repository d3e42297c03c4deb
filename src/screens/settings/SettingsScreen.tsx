import { formatCount, joinDetails } from '@worksprig/core/common';
import { PLAN_LABELS } from '@worksprig/core/workspaces';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { ThemeCard } from '../../components/settings/ThemeCard';
import { TwoColumns } from '../../components/settings/TwoColumns';
import { Button, Card, Page, Row, RowGroup } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useEditQueueState } from '../../hooks/useEditQueue';
import type { ScreenProps } from '../../navigation/routeParams';
import type { IconName } from '../../theme/iconNames';

function SettingsRow(props: {
  icon: IconName;
  title: string;
  subtitle: string;
  onPress(): void;
}) {
  return <Row {...props} iconTone="action" hasChevron />;
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const workspace = useWorkspace();
  const signOut = useSignOut();
  const pendingCount = useEditQueueState().pendingEdits.length;

  const workspaceCard = (
    <Card overline="Workspace" className="pb-2">
      <RowGroup>
        <SettingsRow
          icon="circle-multiple-outline"
          title="Credits store"
          subtitle={joinDetails(
            formatCount(workspace.creditBalance, 'credit'),
            `${PLAN_LABELS[workspace.plan]} plan`,
          )}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
    </Card>
  );
  const accountCard = (
    <Card overline="Account" className="pb-2">
      <RowGroup>
        <SettingsRow
          icon="cloud-sync-outline"
          title="Pending changes"
          subtitle={
            pendingCount > 0
              ? `${formatCount(pendingCount, 'change')} waiting to sync`
              : 'Edits made while offline'
          }
          onPress={() => navigation.navigate('PendingChanges')}
        />
      </RowGroup>
    </Card>
  );

  return (
    <Page title="Settings" subtitle={workspace.name}>
      <TwoColumns
        first={
          <>
            <ProfileCard />
            {workspaceCard}
          </>
        }
        second={
          <>
            <ThemeCard />
            {accountCard}
            <Button
              label="Sign out"
              icon="logout"
              variant="danger"
              onPress={signOut}
            />
          </>
        }
      />
    </Page>
  );
}

import { formatCount, joinDetails, LIMITS } from '@worksprig/core/common';
import {
  listReceivedInvitations,
  PLAN_LABELS,
} from '@worksprig/core/workspaces';
import { PrivacyCard } from '../../components/privacy/PrivacyCard';
import { ProfileCard } from '../../components/settings/ProfileCard';
import { ThemeCard } from '../../components/settings/ThemeCard';
import { TwoColumns } from '../../components/settings/TwoColumns';
import { Button, Card, Page, Row, RowGroup } from '../../components/ui';
import { useWorkspace } from '../../hooks/accounts/useSession';
import { useSignOut } from '../../hooks/accounts/useSignOut';
import { useEditQueueState } from '../../hooks/useEditQueue';
import { useOperationQuery } from '../../hooks/useOperationQuery';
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
  const invitationCount =
    useOperationQuery(listReceivedInvitations, { limit: LIMITS.pageSize }).data
      ?.items.length ?? 0;

  const workspaceCard = (
    <Card overline="Workspace" className="pb-2">
      <RowGroup>
        <SettingsRow
          icon="domain"
          title="Workspace details"
          subtitle="Name, time zone and addresses"
          onPress={() => navigation.navigate('WorkspaceDetails')}
        />
        <SettingsRow
          icon="account-multiple-outline"
          title="Members and roles"
          subtitle="Your team and their rights"
          onPress={() => navigation.navigate('Members')}
        />
        <SettingsRow
          icon="creation-outline"
          title="Agent approvals"
          subtitle="Auto-approve, and who may approve"
          onPress={() => navigation.navigate('AgentSettings')}
        />
        <SettingsRow
          icon="circle-multiple-outline"
          title="Credits store"
          subtitle={joinDetails(
            formatCount(workspace.creditBalance, 'credit'),
            `${PLAN_LABELS[workspace.plan]} plan`,
          )}
          onPress={() => navigation.navigate('Credits')}
        />
        <SettingsRow
          icon="key-outline"
          title="API keys"
          subtitle="Connect other tools"
          onPress={() => navigation.navigate('ApiKeys')}
        />
        <SettingsRow
          icon="swap-horizontal"
          title="Switch workspace"
          subtitle={
            invitationCount > 0
              ? `${formatCount(invitationCount, 'invitation')} waiting`
              : 'Open, join or create another'
          }
          onPress={() => navigation.navigate('Workspaces')}
        />
      </RowGroup>
    </Card>
  );
  const accountCard = (
    <Card overline="Account" className="pb-2">
      <RowGroup>
        <SettingsRow
          icon="bell-outline"
          title="Notifications"
          subtitle="By email and on your devices"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <SettingsRow
          icon="fingerprint"
          title="Passkeys and devices"
          subtitle="How and where you sign in"
          onPress={() => navigation.navigate('Security')}
        />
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
            <PrivacyCard />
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

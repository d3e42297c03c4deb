import { listNotificationPreferences } from '@worksprig/core/notifications';
import { PermissionNotice } from '../../components/notifications/PermissionNotice';
import { PreferenceTable } from '../../components/notifications/PreferenceTable';
import { Page, QueryView, Text } from '../../components/ui';
import { useOperationQuery } from '../../hooks/useOperationQuery';

export function NotificationSettingsScreen() {
  const preferences = useOperationQuery(listNotificationPreferences, {});
  return (
    <Page
      title="Notification settings"
      subtitle="For all your workspaces"
      layout="form"
    >
      <PermissionNotice />
      <QueryView query={preferences}>
        {({ items }) => <PreferenceTable preferences={items} />}
      </QueryView>
      <Text variant="small" tone="muted">
        Everything also goes to the bell on Home. While Worksprig is closed,
        news reaches you by email.
      </Text>
    </Page>
  );
}

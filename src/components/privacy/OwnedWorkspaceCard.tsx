import type { Workspace } from '@worksprig/core/workspaces';
import { View } from 'react-native';
import { useOpenWorkspace } from '../../hooks/workspaces/useOpenWorkspace';
import { Button, Card, Text } from '../ui';

export function OwnedWorkspaceCard({
  workspace: { id, name },
}: {
  workspace: Workspace;
}) {
  const openWorkspace = useOpenWorkspace();
  return (
    <Card title={`You own ${name}`} accent="warning">
      <Text variant="small" tone="secondary" className="mb-1">
        Before you delete your account, make another member its owner or delete
        it.
      </Text>
      <View className="flex-row flex-wrap gap-2">
        <Button
          label="Transfer"
          variant="secondary"
          className="grow"
          onPress={() => openWorkspace(id, '/settings/members')}
        />
        <Button
          label="Delete workspace"
          variant="danger"
          className="grow"
          onPress={() => openWorkspace(id, '/settings/delete-workspace')}
        />
      </View>
    </Card>
  );
}

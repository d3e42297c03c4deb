import { API_REFERENCE_PATH, listApiKeys } from '@worksprig/core/workspaces';
import { useState } from 'react';
import { Linking } from 'react-native';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  Page,
  PagedList,
} from '../../components/ui';
import { ApiKeyCard } from '../../components/workspaces/ApiKeyCard';
import { NewApiKeySheet } from '../../components/workspaces/NewApiKeySheet';
import { useServices } from '../../context/ServicesContext';
import { useUser, useWorkspace } from '../../hooks/accounts/useSession';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import { useMembers } from '../../hooks/workspaces/useMembers';

export function ApiKeysScreen() {
  const { api } = useServices();
  const user = useUser();
  const workspace = useWorkspace();
  const { getMemberName } = useMembers();
  const apiKeys = usePagedQuery(listApiKeys, {});
  const [isCreating, setIsCreating] = useState(false);
  const startCreating = () => setIsCreating(true);

  return (
    <Page
      title="API keys"
      subtitle={workspace.name}
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          label="New API key"
          variant="primary"
          onPress={startCreating}
        />
      }
    >
      <PagedList
        query={apiKeys}
        header={
          <Notice
            message="A key works with this workspace’s data as the member who made it. It can’t approve agent actions, buy credits or manage members."
            action={
              <Button
                label="API reference"
                icon="book-open-outline"
                variant="link"
                onPress={() =>
                  Linking.openURL(api.serverUrl + API_REFERENCE_PATH)
                }
              />
            }
          />
        }
        renderRow={apiKey => (
          <ApiKeyCard
            apiKey={apiKey}
            creatorName={
              apiKey.userId === user.id
                ? undefined
                : getMemberName(apiKey.userId)
            }
          />
        )}
        empty={
          <EmptyState
            icon="key-outline"
            title="No API keys yet"
            message="Connect your website, a spreadsheet or a script to this workspace."
          >
            <Button label="Create a key" icon="plus" onPress={startCreating} />
          </EmptyState>
        }
      />
      {isCreating && <NewApiKeySheet onClose={() => setIsCreating(false)} />}
    </Page>
  );
}

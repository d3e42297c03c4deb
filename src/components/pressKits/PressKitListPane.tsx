import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { listPressKits } from '@worksprig/core/pressKits';
import { usePagedQuery } from '../../hooks/useOperationQuery';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  type ListPaneProps,
} from '../ui';

export function PressKitListPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const kits = usePagedQuery(listPressKits, {});
  const openForm = () => navigation.navigate('PressKitForm');
  return (
    <Page
      title="Press kits"
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          label="New press kit"
          variant="primary"
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={kits}
        renderRow={kit => (
          <ListRow
            title={kit.title}
            subtitle={joinDetails(
              formatCount(kit.logos.length, 'logo'),
              formatCount(kit.assets.length, 'image'),
            )}
            status={kit.isPublic ? 'success' : 'neutral'}
            badge={kit.isPublic ? 'Public' : 'Hidden'}
            isSelected={kit.id === selectedId}
            onPress={() => onOpen(kit.id)}
          />
        )}
        empty={
          <EmptyState
            icon="newspaper-variant-outline"
            title="No press kits yet"
            message="Give journalists and partners one link with your story, logos and pictures."
          >
            <Button label="Create a press kit" icon="plus" onPress={openForm} />
          </EmptyState>
        }
      />
    </Page>
  );
}

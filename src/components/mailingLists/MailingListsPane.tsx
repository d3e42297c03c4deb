import { useNavigation } from '@react-navigation/native';
import { formatCount, joinDetails } from '@worksprig/core/common';
import { useMailingLists } from '../../hooks/mailingLists/useMailingLists';
import {
  Button,
  EmptyState,
  IconButton,
  ListRow,
  Page,
  PagedList,
  type ListPaneProps,
} from '../ui';

export function MailingListsPane({ selectedId, onOpen }: ListPaneProps) {
  const navigation = useNavigation();
  const lists = useMailingLists();
  const openForm = () => navigation.navigate('MailingListForm');

  return (
    <Page
      title="Mailing lists"
      layout="fill"
      actions={
        <IconButton
          icon="plus"
          label="New mailing list"
          variant="primary"
          onPress={openForm}
        />
      }
    >
      <PagedList
        query={lists}
        renderRow={list => (
          <ListRow
            title={list.name}
            subtitle={joinDetails(
              formatCount(list.subscriberCount, 'subscriber'),
              list.tag,
            )}
            status={list.active ? 'success' : 'neutral'}
            badge={list.active ? 'Open' : 'Closed'}
            isSelected={list.id === selectedId}
            onPress={() => onOpen(list.id)}
          />
        )}
        empty={
          <EmptyState
            icon="playlist-check"
            title="No mailing lists yet"
            message="A list gives you a sign-up form to share. People confirm by email, and then get your campaigns."
          >
            <Button label="Create a list" icon="plus" onPress={openForm} />
          </EmptyState>
        }
      />
    </Page>
  );
}

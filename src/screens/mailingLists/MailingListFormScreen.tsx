import { MailingListForm } from '../../components/mailingLists/MailingListForm';
import { QueryView } from '../../components/ui';
import { useMailingList } from '../../hooks/mailingLists/useMailingLists';
import type { ScreenProps } from '../../navigation/routeParams';

export function MailingListFormScreen({
  navigation,
  route,
}: ScreenProps<'MailingListForm'>) {
  const id = route.params?.id;
  const listQuery = useMailingList(id);

  if (!id) {
    return (
      <MailingListForm
        onSaved={list =>
          navigation.replace('MailingListDetail', { id: list.id })
        }
      />
    );
  }
  return (
    <QueryView query={listQuery} pageTitle="Edit list">
      {list => (
        <MailingListForm list={list} onSaved={() => navigation.goBack()} />
      )}
    </QueryView>
  );
}

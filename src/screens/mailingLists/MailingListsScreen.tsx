import { MailingListDetailPane } from '../../components/mailingLists/MailingListDetailPane';
import { MailingListsPane } from '../../components/mailingLists/MailingListsPane';
import { EmptyState, SplitView } from '../../components/ui';

export function MailingListsScreen() {
  return (
    <SplitView
      detailRoute="MailingListDetail"
      isNested
      renderList={props => <MailingListsPane {...props} />}
      renderDetail={props => <MailingListDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="playlist-check"
          title="No list selected"
          message="Choose a list to see its sign-up form and subscribers."
        />
      }
    />
  );
}

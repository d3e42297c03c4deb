import { ContactDetailPane } from '../../components/contacts/ContactDetailPane';
import { ContactListPane } from '../../components/contacts/ContactListPane';
import { EmptyState, SplitView } from '../../components/ui';

export function ContactsScreen() {
  return (
    <SplitView
      detailRoute="ContactDetail"
      renderList={props => <ContactListPane {...props} />}
      renderDetail={props => <ContactDetailPane {...props} />}
      placeholder={
        <EmptyState
          icon="account-outline"
          title="No contact selected"
          message="Choose someone to see their details and timeline."
        />
      }
    />
  );
}

import { instantSchema } from '@worksprig/core/common';
import { getContactName, type Contact } from '@worksprig/core/contacts';
import { EventForm } from '../../components/calendar/EventForm';
import { QueryView, showToast } from '../../components/ui';
import { useContact } from '../../hooks/contacts/useContacts';
import type { ScreenProps } from '../../navigation/routeParams';
import { formatShortDate } from '../../utils/calendarDates';

export function NewEventScreen({ navigation, route }: ScreenProps<'NewEvent'>) {
  const { contactId, start } = route.params ?? {};
  const contactQuery = useContact(contactId);

  const renderForm = (contact?: Contact) => (
    <EventForm
      start={instantSchema.safeParse(start).data}
      contact={contact && { id: contact.id, name: getContactName(contact) }}
      onSaved={event => {
        showToast(`Event added on ${formatShortDate(event.startDate)}`);
        navigation.goBack();
      }}
    />
  );

  return contactId ? (
    <QueryView query={contactQuery} pageTitle="New event">
      {renderForm}
    </QueryView>
  ) : (
    renderForm()
  );
}

import { ContactForm } from '../../components/contacts/ContactForm';
import { QueryView } from '../../components/ui';
import { useContact } from '../../hooks/contacts/useContacts';
import type { ScreenProps } from '../../navigation/routeParams';

export function ContactFormScreen({
  navigation,
  route,
}: ScreenProps<'ContactForm'>) {
  const id = route.params?.id;
  const contactQuery = useContact(id);

  if (!id) {
    return <ContactForm onSaved={navigation.goBack} />;
  }
  return (
    <QueryView query={contactQuery} pageTitle="Edit contact">
      {contact => <ContactForm contact={contact} onSaved={navigation.goBack} />}
    </QueryView>
  );
}

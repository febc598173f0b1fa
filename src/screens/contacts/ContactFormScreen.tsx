import { ContactForm } from '@/components/contacts/ContactForm';
import { ContactPlaceholder } from '@/components/contacts/ContactPlaceholder';
import { useContact } from '@/hooks/contacts/useContact';
import type { ScreenProps } from '@/navigation/navigation.types';

export function ContactFormScreen({ navigation, route }: ScreenProps<'ContactForm'>) {
  const contactId = route.params?.contactId;
  const query = useContact(contactId);
  const contact = query.data ?? null;

  return contactId === undefined || contact ? (
    <ContactForm key={contactId} contact={contact} onClose={navigation.goBack} />
  ) : (
    <ContactPlaceholder query={query} onBack={navigation.goBack} />
  );
}

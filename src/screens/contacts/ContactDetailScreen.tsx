import { ContactDetail } from '@/components/contacts/ContactDetail';
import { ContactPlaceholder } from '@/components/contacts/ContactPlaceholder';
import { useContact } from '@/hooks/contacts/useContact';
import type { ScreenProps } from '@/navigation/navigation.types';

export function ContactDetailScreen({ navigation, route }: ScreenProps<'ContactDetail'>) {
  const query = useContact(route.params.contactId);

  return query.data ? (
    <ContactDetail contact={query.data} onBack={navigation.goBack} />
  ) : (
    <ContactPlaceholder query={query} onBack={navigation.goBack} />
  );
}

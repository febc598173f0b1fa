import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ContactsScreen() {
  return <Screen header={<ScreenHeader title="Contacts" />}>{null}</Screen>;
}

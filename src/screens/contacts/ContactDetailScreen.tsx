import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ContactDetailScreen() {
  return <Screen header={<ScreenHeader title="ContactDetail" />}>{null}</Screen>;
}

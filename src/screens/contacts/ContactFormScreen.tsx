import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ContactFormScreen() {
  return <Screen header={<ScreenHeader title="ContactForm" />}>{null}</Screen>;
}

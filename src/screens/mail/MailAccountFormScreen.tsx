import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function MailAccountFormScreen() {
  return <Screen header={<ScreenHeader title="MailAccountForm" />}>{null}</Screen>;
}

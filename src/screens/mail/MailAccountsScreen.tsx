import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function MailAccountsScreen() {
  return <Screen header={<ScreenHeader title="MailAccounts" />}>{null}</Screen>;
}

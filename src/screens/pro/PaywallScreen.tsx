import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function PaywallScreen() {
  return <Screen header={<ScreenHeader title="Paywall" />}>{null}</Screen>;
}

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function PrivacyScreen() {
  return <Screen header={<ScreenHeader title="Privacy" />}>{null}</Screen>;
}

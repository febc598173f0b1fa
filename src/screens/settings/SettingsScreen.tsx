import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />}>{null}</Screen>;
}

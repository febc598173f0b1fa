import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function LicensesScreen() {
  return <Screen header={<ScreenHeader title="Licenses" />}>{null}</Screen>;
}

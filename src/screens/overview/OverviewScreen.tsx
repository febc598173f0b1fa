import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function OverviewScreen() {
  return <Screen header={<ScreenHeader title="Overview" />}>{null}</Screen>;
}

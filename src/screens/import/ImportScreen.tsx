import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ImportScreen() {
  return <Screen header={<ScreenHeader title="Import" />}>{null}</Screen>;
}

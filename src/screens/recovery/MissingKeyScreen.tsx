import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function MissingKeyScreen() {
  return <Screen header={<ScreenHeader title="MissingKey" />}>{null}</Screen>;
}

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function OwnVatIdScreen() {
  return <Screen header={<ScreenHeader title="OwnVatId" />}>{null}</Screen>;
}

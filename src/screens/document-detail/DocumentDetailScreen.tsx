import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function DocumentDetailScreen() {
  return <Screen header={<ScreenHeader title="DocumentDetail" />}>{null}</Screen>;
}

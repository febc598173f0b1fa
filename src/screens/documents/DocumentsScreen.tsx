import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function DocumentsScreen() {
  return <Screen header={<ScreenHeader title="Documents" />}>{null}</Screen>;
}

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function DocumentResultsScreen() {
  return <Screen header={<ScreenHeader title="DocumentResults" />}>{null}</Screen>;
}

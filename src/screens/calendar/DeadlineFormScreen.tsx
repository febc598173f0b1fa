import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function DeadlineFormScreen() {
  return <Screen header={<ScreenHeader title="DeadlineForm" />}>{null}</Screen>;
}

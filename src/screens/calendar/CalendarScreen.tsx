import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function CalendarScreen() {
  return <Screen header={<ScreenHeader title="Calendar" />}>{null}</Screen>;
}

import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function TagsScreen() {
  return <Screen header={<ScreenHeader title="Tags" />}>{null}</Screen>;
}

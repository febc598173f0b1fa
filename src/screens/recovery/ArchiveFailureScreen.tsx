import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ArchiveFailureScreen() {
  return <Screen header={<ScreenHeader title="ArchiveFailure" />}>{null}</Screen>;
}

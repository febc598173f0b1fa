import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ImportBackupScreen() {
  return <Screen header={<ScreenHeader title="ImportBackup" />}>{null}</Screen>;
}

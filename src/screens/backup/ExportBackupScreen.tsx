import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ExportBackupScreen() {
  return <Screen header={<ScreenHeader title="ExportBackup" />}>{null}</Screen>;
}

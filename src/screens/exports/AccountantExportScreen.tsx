import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function AccountantExportScreen() {
  return <Screen header={<ScreenHeader title="AccountantExport" />}>{null}</Screen>;
}

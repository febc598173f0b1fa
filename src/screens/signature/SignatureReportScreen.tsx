import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function SignatureReportScreen() {
  return <Screen header={<ScreenHeader title="SignatureReport" />}>{null}</Screen>;
}

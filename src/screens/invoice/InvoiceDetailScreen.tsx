import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function InvoiceDetailScreen() {
  return <Screen header={<ScreenHeader title="InvoiceDetail" />}>{null}</Screen>;
}

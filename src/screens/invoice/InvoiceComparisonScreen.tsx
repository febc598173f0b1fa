import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function InvoiceComparisonScreen() {
  return <Screen header={<ScreenHeader title="InvoiceComparison" />}>{null}</Screen>;
}

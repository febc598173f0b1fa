import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function LegalNotesScreen() {
  return <Screen header={<ScreenHeader title="LegalNotes" />}>{null}</Screen>;
}

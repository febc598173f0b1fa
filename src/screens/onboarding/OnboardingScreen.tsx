import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function OnboardingScreen() {
  return <Screen header={<ScreenHeader title="Onboarding" />}>{null}</Screen>;
}

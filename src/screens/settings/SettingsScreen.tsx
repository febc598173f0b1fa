import { useTranslation } from 'react-i18next';

import { SubscriptionSection } from '@/components/pro/SubscriptionSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { ArchiveSection } from '@/components/settings/ArchiveSection';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { ScreenProps } from '@/navigation/navigation.types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <SubscriptionSection />
      <ArchiveSection />
      <PreferencesSection />
      <SecuritySection />
      <DataSection />
      <AboutSection />
    </Screen>
  );
}

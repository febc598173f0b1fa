import { useTranslation } from 'react-i18next';

import { SubscriptionSection } from '@/components/pro/SubscriptionSection';
import { AboutSection } from '@/components/settings/AboutSection';
import { ArchiveSection } from '@/components/settings/ArchiveSection';
import { DataSection } from '@/components/settings/DataSection';
import { PreferencesSection } from '@/components/settings/PreferencesSection';
import { SecuritySection } from '@/components/settings/SecuritySection';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useDeleteAllData } from '@/hooks/backup/useDeleteAllData';
import type { ScreenProps } from '@/navigation/navigation.types';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();

  return (
    <Screen header={<ScreenHeader title={t('settings.title')} onBack={navigation.goBack} />}>
      <SubscriptionSection />
      <ArchiveSection />
      <PreferencesSection />
      <SecuritySection />
      <DataSection />
      <AboutSection />
      <ListGroup>
        <ListRow
          isDestructive
          icon="trash-outline"
          title={t('settings.deleteAllData')}
          onPress={deleteAllData}
        />
      </ListGroup>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useDeleteAllData } from '@/hooks/backup/useDeleteAllData';
import type { ScreenProps } from '@/navigation/navigation.types';

export function MissingKeyScreen({ navigation }: ScreenProps<'MissingKey'>) {
  const { t } = useTranslation();
  const deleteAllData = useDeleteAllData();

  return (
    <Screen>
      <EmptyState
        icon="key-outline"
        {...t('archive.missingKey', { returnObjects: true })}
        action={{
          label: t('settings.importBackup'),
          icon: 'download-outline',
          onPress: () => navigation.navigate('ImportBackup'),
        }}
        secondaryAction={{ label: t('archive.reset'), onPress: deleteAllData }}
      />
    </Screen>
  );
}

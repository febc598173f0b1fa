import { useQueryClient } from '@tanstack/react-query';
import { use } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ServicesContext } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/navigation.types';
import { resetArchiveStores } from '@/store/archive-store';

export function CrashScreen({
  navigation,
  onReset,
}: ScreenProps<'Crash'> & { onReset: () => void }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isArchiveOpen = use(ServicesContext) !== null;
  const backupAction = {
    label: t('settings.exportBackup'),
    onPress: () => navigation.navigate('ExportBackup'),
  };

  function restartApp() {
    // The cause can be a cached result or a filter, which would fail the next render too.
    queryClient.clear();
    resetArchiveStores();
    onReset();
  }

  return (
    <Screen>
      <EmptyState
        icon="alert-circle-outline"
        title={t('settings.crash.title')}
        message={t('settings.crash.message')}
        action={{ icon: 'refresh', label: t('settings.crash.restart'), onPress: restartApp }}
        secondaryAction={isArchiveOpen ? backupAction : undefined}
      />
    </Screen>
  );
}

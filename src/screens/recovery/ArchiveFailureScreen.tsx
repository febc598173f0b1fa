import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { useDeleteAllData } from '@/hooks/backup/useDeleteAllData';
import { useRootServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/navigation.types';

export function ArchiveFailureScreen({ navigation }: ScreenProps<'ArchiveFailure'>) {
  const { t } = useTranslation();
  const { archiveService } = useRootServices();
  const archive = useStore(archiveService.store);
  const deleteAllData = useDeleteAllData();
  if (archive.status !== 'failed') return null;

  // After any other failure the data is intact, so nothing that would replace it is offered.
  const isDamaged = archive.failure === 'database-unreadable';
  return (
    <Screen
      footer={
        isDamaged && (
          <BottomActionBar>
            <Button
              variant="secondary"
              label={t('settings.importBackup')}
              onPress={() => navigation.navigate('ImportBackup')}
            />
            <Button variant="text" label={t('archive.reset')} onPress={deleteAllData} />
          </BottomActionBar>
        )
      }
    >
      <ErrorState
        {...t(`archive.failures.${archive.failure}`, { returnObjects: true })}
        onRetry={() => void archiveService.openArchive()}
      />
    </Screen>
  );
}

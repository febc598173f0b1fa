import { useTranslation } from 'react-i18next';

import { useLastBackupDate } from '@/hooks/backup/useLastBackupDate';
import { useCache } from '@/hooks/settings/useCache';
import { useFormatters } from '@/hooks/useFormatters';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';

export function DataSection() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatDate, formatFileSize } = useFormatters();
  const lastBackupDate = useLastBackupDate();
  const { byteCount, isClearing, clearCache } = useCache();
  const backupStatus =
    lastBackupDate === null
      ? t('settings.noBackup')
      : lastBackupDate && t('settings.lastBackup', { date: formatDate(lastBackupDate) });

  return (
    <>
      <SectionHeader title={t('settings.sections.data')} />
      <ListGroup>
        <ListRow
          icon="share-outline"
          title={t('settings.exportBackup')}
          subtitle={backupStatus}
          hasChevron
          onPress={() => navigation.navigate('ExportBackup')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.importBackup')}
          hasChevron
          onPress={() => navigation.navigate('ImportBackup')}
        />
        <ListRow
          icon="hourglass-outline"
          title={t('settings.cache.title')}
          subtitle={t('settings.cache.subtitle')}
          value={byteCount === undefined ? undefined : formatFileSize(byteCount)}
          isDisabled={isClearing}
          onPress={clearCache}
        />
      </ListGroup>
    </>
  );
}

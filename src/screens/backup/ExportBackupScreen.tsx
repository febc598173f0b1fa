import { useTranslation } from 'react-i18next';

import { BackupErrorBanner } from '@/components/backup/BackupErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { Text } from '@/components/ui/Text';
import { useExportBackup } from '@/hooks/backup/useExportBackup';
import { useLastBackupDate } from '@/hooks/backup/useLastBackupDate';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/navigation.types';
import { MIN_PASSPHRASE_LENGTH } from '@/services/backup/backup.service';

export function ExportBackupScreen({ navigation }: ScreenProps<'ExportBackup'>) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const lastBackupDate = useLastBackupDate();
  const { control, progress, result, errorCode, startExport, stopExport } = useExportBackup();
  const lastBackupText = lastBackupDate ? formatDate(lastBackupDate) : t('backup.export.never');

  return (
    <Screen
      header={<ScreenHeader title={t('settings.exportBackup')} onBack={navigation.goBack} />}
      footer={
        <BottomActionBar direction="row">
          {progress === null ? (
            <Button
              isFlexible
              icon="share-outline"
              label={t('backup.export.start')}
              onPress={startExport}
            />
          ) : (
            <TaskProgress
              label={t('backup.export.running')}
              progress={progress}
              onStop={stopExport}
            />
          )}
        </BottomActionBar>
      }
    >
      <SummaryCard overline={t('backup.export.lastBackup')}>
        <Text variant="title">{lastBackupDate === undefined ? ' ' : lastBackupText}</Text>
        <Text variant="caption" tone="secondary">
          {t('backup.export.contents')}
        </Text>
      </SummaryCard>
      <BackupErrorBanner code={errorCode} />
      {result && <Banner tone="success" {...t('backup.export.created', { returnObjects: true })} />}
      {!!result?.unreadableCount && (
        <Banner
          tone="warning"
          message={t('backup.export.unreadable', { count: result.unreadableCount })}
        />
      )}
      <FormTextField
        isPassword
        control={control}
        name="passphrase"
        label={t('backup.passphrase')}
        helper={t('backup.export.passphraseHelper', { length: MIN_PASSPHRASE_LENGTH })}
      />
      <FormTextField
        isPassword
        control={control}
        name="confirmation"
        label={t('backup.export.confirmation')}
      />
      <Banner
        tone="warning"
        icon="key-outline"
        {...t('backup.export.keepPassphrase', { returnObjects: true })}
      />
    </Screen>
  );
}

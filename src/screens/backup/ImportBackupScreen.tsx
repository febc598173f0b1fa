import { useTranslation } from 'react-i18next';

import { BackupErrorBanner } from '@/components/backup/BackupErrorBanner';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SummaryCard } from '@/components/ui/SummaryCard';
import { TaskProgress } from '@/components/ui/TaskProgress';
import { Text } from '@/components/ui/Text';
import { useImportBackup } from '@/hooks/backup/useImportBackup';
import { useFormatters } from '@/hooks/useFormatters';
import type { ScreenProps } from '@/navigation/navigation.types';

export function ImportBackupScreen({ navigation }: ScreenProps<'ImportBackup'>) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { file, progress, ...restore } = useImportBackup();

  return (
    <Screen
      header={<ScreenHeader title={t('settings.importBackup')} onBack={navigation.goBack} />}
      footer={
        <BottomActionBar direction="row">
          {progress !== null ? (
            <TaskProgress
              label={t('backup.import.running')}
              progress={progress}
              onStop={restore.stopRestore}
            />
          ) : file ? (
            <Button isFlexible label={t('backup.import.start')} onPress={restore.startRestore} />
          ) : (
            <Button
              isFlexible
              icon="folder-open-outline"
              label={t('backup.import.pickFile')}
              onPress={restore.pickFile}
            />
          )}
        </BottomActionBar>
      }
    >
      <SummaryCard>
        <Text variant="heading">{t('backup.import.headline')}</Text>
        <Text variant="caption" tone="secondary">
          {t('backup.import.introduction')}
        </Text>
      </SummaryCard>
      <BackupErrorBanner code={restore.errorCode} />
      {restore.hasPickerFailed && (
        <Banner tone="danger" message={t('backup.import.pickerFailed')} />
      )}
      {file && (
        <>
          <ListGroup>
            <ListRow
              icon="archive-outline"
              title={file.name}
              subtitle={file.size === null ? undefined : formatFileSize(file.size)}
              value={t('backup.import.changeFile')}
              isDisabled={progress !== null}
              onPress={restore.pickFile}
            />
          </ListGroup>
          <FormTextField
            isPassword
            control={restore.control}
            name="passphrase"
            label={t('backup.passphrase')}
          />
        </>
      )}
      {restore.hasArchive && (
        <Banner tone="warning" {...t('backup.import.replaces', { returnObjects: true })} />
      )}
    </Screen>
  );
}

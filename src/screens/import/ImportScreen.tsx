import { useTranslation } from 'react-i18next';

import { ImportList } from '@/components/import/ImportList';
import { Banner } from '@/components/ui/Banner';
import { BottomActionBar } from '@/components/ui/BottomActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useImportScreen } from '@/hooks/import/useImportScreen';
import { useStartImport } from '@/hooks/import/useStartImport';
import type { ScreenProps } from '@/navigation/navigation.types';
import { stopImport } from '@/store/import.store';

export function ImportScreen({ navigation }: ScreenProps<'Import'>) {
  const { t } = useTranslation();
  const { phase, sessionNumber, hasFiles, title, refusal } = useImportScreen();
  const startImport = useStartImport();
  const header = (
    <ScreenHeader overline={t('import.overline')} title={title} onBack={navigation.goBack} />
  );

  if (!hasFiles) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={refusal ? 'albums-outline' : 'download-outline'}
          title={refusal?.title ?? t('import.idle.title')}
          message={refusal?.message ?? t('import.idle.message')}
          action={{ label: t('import.chooseFiles'), onPress: startImport }}
        />
      </Screen>
    );
  }

  const footer =
    phase === 'finished' ? (
      <BottomActionBar direction="row">
        <Button
          isFlexible
          variant="secondary"
          label={t('import.importMore')}
          onPress={startImport}
        />
        <Button
          isFlexible
          label={t('common.done')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Documents' })}
        />
      </BottomActionBar>
    ) : (
      <BottomActionBar>
        <Button
          variant="secondary"
          label={t('import.stop')}
          isLoading={phase === 'stopping'}
          onPress={stopImport}
        />
      </BottomActionBar>
    );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <ImportList key={sessionNumber} notice={refusal && <Banner tone="danger" {...refusal} />} />
    </Screen>
  );
}

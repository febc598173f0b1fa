import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { MAX_FILES_PER_BATCH } from '@/constants/limits';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useImportStore } from '@/store/import.store';

import { useFormatters } from '../useFormatters';

/** Selects only what changes a few times in an import; the list follows the progress by itself. */
export function useImportScreen() {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const phase = useImportStore((state) => state.phase);
  const sessionNumber = useImportStore((state) => state.sessionNumber);
  const refusedFileCount = useImportStore((state) => state.refusedFileCount);
  const hasFiles = useImportStore(({ files }) => files.length > 0);
  const isStopped = useImportStore(({ files }) => files.some(({ counts }) => counts.stopped > 0));

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const isRunning = useImportStore.getState().phase === 'running';
        if (isRunning) showToast(t('import.continuesInBackground'));
      }),
    [navigation, showToast, t],
  );

  const titleKey = phase === 'finished' && isStopped ? 'stopped' : phase;
  return {
    phase,
    sessionNumber,
    hasFiles,
    title: t(`import.titles.${hasFiles ? titleKey : 'idle'}`),
    refusal:
      refusedFileCount === null
        ? null
        : {
            title: t('import.tooManyFiles.title'),
            message: t('import.tooManyFiles.message', {
              total: formatInteger(refusedFileCount),
              limit: MAX_FILES_PER_BATCH,
            }),
          },
  };
}

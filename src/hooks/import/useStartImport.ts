import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';
import { isImportActive, useImportStore } from '@/store/import.store';

import { usePlatform } from '../useServices';
import { useImportFiles, useShowImport } from './useImportFiles';

/** Returns a function that opens the system picker, or shows the import that is running. */
export function useStartImport(): () => void {
  const { t } = useTranslation();
  const { filePicker } = usePlatform();
  const showToast = useToast();
  const showImport = useShowImport();
  const importFiles = useImportFiles();
  const picker = useMutation({
    mutationFn: () => filePicker.pickFiles({ allowsMultiple: true }),
    onSuccess: (files) => importFiles(files),
    onError: () => showToast(t('import.pickerFailed')),
  });

  return () => {
    if (isImportActive(useImportStore.getState())) showImport();
    // The system picker rejects a second request while it is open.
    else if (!picker.isPending) picker.mutate();
  };
}

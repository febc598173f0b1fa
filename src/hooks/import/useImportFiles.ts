import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { IncomingFile } from '@/platform/incoming-files';
import { runImport } from '@/store/import.store';

import { useServices } from '../useServices';

/** Returns a function that shows the Import screen, without stacking a second one. */
export function useShowImport(): () => void {
  const navigation = useAppNavigation();
  return () => navigation.navigate('Import', undefined, { pop: true });
}

export function useImportFiles(): (files: readonly IncomingFile[]) => void {
  const { importService } = useServices();
  const showImport = useShowImport();
  return (files) => {
    if (files.length === 0) return;
    void runImport(importService, files);
    showImport();
  };
}

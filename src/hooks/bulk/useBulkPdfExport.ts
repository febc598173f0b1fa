import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkProgressProps } from '@/components/bulk/BulkProgress';
import { useToast } from '@/components/ui/useToast';

import { useServices } from '../useServices';

export function useBulkPdfExport(onShared: () => void) {
  const { t } = useTranslation();
  const { exportService } = useServices();
  const showToast = useToast();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef<AbortController>(null);

  // Leaving the selection stops the export, so that no share sheet opens over another screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  const { mutate: exportPdfs, isPending } = useMutation({
    async mutationFn(documentIds: readonly number[]) {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      setProgress(0);
      try {
        await exportService.sharePdfs(documentIds, { signal, onProgress: setProgress });
        if (!signal.aborted) onShared();
      } catch {
        if (!signal.aborted) showToast(t('bulk.exportFailed'));
      }
    },
  });

  const task: BulkProgressProps | null = isPending
    ? { label: t('bulk.exporting'), progress, onStop: () => controllerRef.current?.abort() }
    : null;

  return { exportPdfs, task };
}

import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TaskProgressProps } from '@/components/ui/TaskProgress';
import { useToast } from '@/components/ui/useToast';
import type { ProgressOptions } from '@/lib/progress';
import { clearSelection, useSelectionStore } from '@/store/selection.store';

import { useCancellableExport } from '../exports/useCancellableExport';
import { useTagChanges } from '../tags/useTagChanges';
import { useDeleteDocuments } from '../useDeleteDocuments';
import { useServices } from '../useServices';
import { useUndoableChange } from './useUndoableChange';

/** The actions on the selected documents. The selection ends when one succeeds. */
export function useBulkActions() {
  const { t } = useTranslation();
  const { bulkService, exportService } = useServices();
  const showToast = useToast();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const documentIds = useMemo(() => [...selectedIds], [selectedIds]);

  const tagChanges = useTagChanges(documentIds, clearSelection);
  const statusChange = useUndoableChange(clearSelection);
  const pdfExport = useCancellableExport();
  const deletion = useMutation({
    mutationFn: (ids: readonly number[]) => bulkService.deleteDocuments(ids),
  });
  const confirmDeletion = useDeleteDocuments(clearSelection, deletion.mutateAsync);

  async function sharePdfs(options: ProgressOptions) {
    const { sharedCount, skippedCount } = await exportService.sharePdfs(documentIds, options);
    if (options.signal?.aborted) return;
    if (skippedCount > 0) {
      showToast(t('bulk.skipped', { count: skippedCount }));
    }
    if (sharedCount > 0) clearSelection();
  }

  function getRunningTask(): TaskProgressProps | null {
    if (statusChange.isPending) return { label: t('bulk.saving'), progress: statusChange.progress };
    if (deletion.isPending) return { label: t('bulk.deleting') };
    if (pdfExport.progress === null) return null;
    return {
      label: t('bulk.exporting'),
      progress: pdfExport.progress,
      onStop: pdfExport.cancelExport,
    };
  }

  return {
    documentIds,
    task: getRunningTask(),
    tagChanges,
    setPaymentStatus: (status: 'paid' | 'unpaid') =>
      statusChange.runChange({
        apply: (onProgress) => bulkService.setPaymentStatus(documentIds, status, onProgress),
        describeResult: (counts) => t(`bulk.marked.${status}`, counts),
      }),
    exportPdfs: () => pdfExport.startExport(sharePdfs),
    deleteDocuments: () => confirmDeletion(documentIds),
  };
}

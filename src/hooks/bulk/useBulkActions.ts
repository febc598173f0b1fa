import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { BulkProgressProps } from '@/components/bulk/BulkProgress';
import { clearSelection, useSelectionStore } from '@/store/selection.store';

import { useTagChanges } from '../tags/useTagChanges';
import { useDeleteDocuments } from '../useDeleteDocuments';
import { useServices } from '../useServices';
import { useBulkPdfExport } from './useBulkPdfExport';
import { useUndoableChange } from './useUndoableChange';

/** The actions on the selected documents. The selection ends when one succeeds. */
export function useBulkActions() {
  const { t } = useTranslation();
  const { bulkService } = useServices();
  const selectedIds = useSelectionStore((state) => state.selectedIds);
  const documentIds = useMemo(() => [...selectedIds], [selectedIds]);
  const tagChanges = useTagChanges(documentIds, clearSelection);
  const statusChange = useUndoableChange(clearSelection);
  const pdfExport = useBulkPdfExport(clearSelection);
  const deleteDocuments = useDeleteDocuments(clearSelection);

  const statusTask: BulkProgressProps | null = statusChange.isPending
    ? { label: t('bulk.saving'), progress: statusChange.progress }
    : null;

  return {
    documentIds,
    task: statusTask ?? pdfExport.task,
    tagChanges,
    setPaymentStatus: (status: 'paid' | 'unpaid') =>
      statusChange.runChange({
        apply: (onProgress) => bulkService.setPaymentStatus(documentIds, status, onProgress),
        describeResult: (count) => t(`bulk.marked.${status}`, { count }),
      }),
    exportPdfs: () => pdfExport.exportPdfs(documentIds),
    deleteDocuments: () => deleteDocuments(documentIds),
  };
}

import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/useToast';

import { useServices } from '../useServices';
import { useExportMutation } from './useExportMutation';

/** Returns a function that opens a stored document, or an attachment embedded in an invoice. */
export function useViewFile(): (documentId: number, attachmentIndex?: number) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const { exportService } = useServices();
  const { runExport } = useExportMutation();

  return (documentId, attachmentIndex) =>
    runExport(async () => {
      const isViewed = await exportService.viewFile(documentId, attachmentIndex);
      if (!isViewed) showToast(t('exports.noViewer'));
    });
}

import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import type { StoredDocument } from '@/services/documents/document.types';
import { hasPdfCopy } from '@/services/exports/export-rules';

import { useServices } from '../useServices';
import { useExportMutation } from './useExportMutation';

/** `actions` holds every export that applies to the document, and is empty until it has loaded. */
export function useExportActions(documentId: number) {
  const { t } = useTranslation();
  const { documentService, exportService } = useServices();
  const { isExporting, runExport } = useExportMutation();
  const { data: document } = useQuery({
    queryKey: ['export-document', documentId],
    queryFn: () => documentService.getDocument(documentId),
  });

  const generatePdf = () => runExport(() => exportService.previewPdf(documentId));
  const shareSignatureReport = () =>
    runExport(() => exportService.shareSignatureReport(documentId));

  function listPdfActions(): SheetAction[] {
    return [
      {
        label: t('exports.generatePdf'),
        description: t('exports.generatePdfHint'),
        icon: 'document-outline',
        onPress: generatePdf,
      },
      {
        label: t('exports.sharePdf'),
        icon: 'share-outline',
        onPress: () => runExport(() => exportService.sharePdf(documentId)),
      },
    ];
  }

  function listOriginalActions({ envelopeId, fileName, format }: StoredDocument): SheetAction[] {
    const shareOwnFile: SheetAction = {
      label: t('exports.shareOriginal'),
      description: fileName,
      icon: format === 'invoice' ? 'code-slash-outline' : 'attach-outline',
      onPress: () => runExport(() => exportService.shareOriginal(documentId)),
    };
    if (envelopeId === null) return [shareOwnFile];
    return [
      {
        label: t('exports.shareSignedOriginal'),
        icon: 'lock-closed-outline',
        onPress: () => runExport(() => exportService.shareOriginal(envelopeId)),
      },
      {
        ...shareOwnFile,
        label: t(format === 'invoice' ? 'exports.shareXml' : 'exports.shareUnsignedContent'),
      },
    ];
  }

  const reportAction: SheetAction = {
    label: t('exports.shareSignatureReport'),
    icon: 'shield-checkmark-outline',
    onPress: shareSignatureReport,
  };
  const actions = document
    ? [
        ...(hasPdfCopy(document) ? listPdfActions() : []),
        ...listOriginalActions(document),
        ...(document.signatureStatus === 'none' ? [] : [reportAction]),
      ]
    : [];

  return { actions, generatePdf, shareSignatureReport, isExporting };
}

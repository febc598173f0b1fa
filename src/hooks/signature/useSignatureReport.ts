import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { buildSignatureView } from '@/services/signatures/signature-view';

import { useFormatters } from '../useFormatters';
import { useServices } from '../useServices';

/** `signedFileName` is null for a deleted document, and `view` is null for an unsigned document. */
export function useSignatureReport(documentId: number) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { documentService } = useServices();

  return useQuery({
    queryKey: ['signature-report', documentId],
    queryFn: async () => {
      const document = await documentService.getDocument(documentId);
      const envelope = document?.envelopeId
        ? await documentService.getDocument(document.envelopeId)
        : null;
      const layers = await documentService.getSignatureLayers(documentId);
      return { signedFileName: (envelope ?? document)?.fileName ?? null, layers };
    },
    select: ({ signedFileName, layers }) => ({
      signedFileName,
      view: layers.length > 0 ? buildSignatureView(layers, t, formatters) : null,
    }),
  });
}

import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import type { DocumentService } from '@/services/documents/document.service';

import { useServices } from '../useServices';

/** A longer list would push the sections below it out of reach. */
const CONTENT_PREVIEW_COUNT = 20;

async function loadDetail(service: DocumentService, documentId: number, contentLimit?: number) {
  const document = await service.getDocument(documentId);
  if (!document) return null;

  const isSdiMessage = document.format === 'sdi-message';
  return {
    document,
    isListed: await service.isListed(documentId),
    email: document.format === 'email' ? await service.getEmail(documentId) : null,
    sdiMessage: isSdiMessage ? await service.getSdiMessage(documentId) : null,
    sdiInvoices: isSdiMessage ? await service.listInvoicesOfMessage(documentId) : [],
    contents: await service.listContents(documentId, contentLimit),
  };
}

export type DocumentDetail = NonNullable<Awaited<ReturnType<typeof loadDetail>>>;

/** The query's data is null once the document is deleted. */
export function useDocumentDetail(documentId: number) {
  const { documentService } = useServices();
  const [contentLimit, setContentLimit] = useState<number | undefined>(CONTENT_PREVIEW_COUNT);
  const query = useQuery({
    queryKey: ['document-detail', documentId, contentLimit],
    queryFn: () => loadDetail(documentService, documentId, contentLimit),
    placeholderData: keepPreviousData,
  });
  return { query, showAllContents: () => setContentLimit(undefined) };
}
